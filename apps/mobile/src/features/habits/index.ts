export { Checklist } from './Checklist';
export { useHeatWeeks } from './useHeatWeeks';
