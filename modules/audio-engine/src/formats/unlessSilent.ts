export { withTimeout as unlessSilent } from './withTimeout';
