// The same components without victory-native's wrappers, whose native-only props a browser rejects.
export { VictoryArea } from 'victory-area';
export { VictoryBar } from 'victory-bar';
export { VictoryLine } from 'victory-line';
