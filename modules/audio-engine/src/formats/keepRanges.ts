export { keepRanges } from './pieces';
