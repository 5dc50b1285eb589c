export { keepRanges as keepSpans } from './keepRanges';
