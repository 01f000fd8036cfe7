// Loads Victory with this module, not at the first chart.
import './victory';

export { OutcomeChart } from './outcome-chart';
export { PlannedActualChart } from './planned-actual-chart';
export { ScatterChart } from './scatter-chart';
export { StackedTimeChart } from './stacked-time-chart';
