// By component: the package's index would bring in every kind of chart.
export { VictoryArea } from 'victory-native/lib/components/victory-area';
export { VictoryBar } from 'victory-native/lib/components/victory-bar';
export { VictoryLine } from 'victory-native/lib/components/victory-line';
