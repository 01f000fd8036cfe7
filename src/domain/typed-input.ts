export { readDuration } from './duration-reader';
export { readNumber } from './number-reader';
