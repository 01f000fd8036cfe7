// Run now, while nobody is waiting, rather than at the first drawing.
import './victory';

export { OutcomeChart } from './outcome-chart';
export { PlannedActualChart } from './planned-actual-chart';
export { StackedTimeChart } from './stacked-time-chart';
