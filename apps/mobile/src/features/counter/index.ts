export { useLevelMark } from './levelMark';
