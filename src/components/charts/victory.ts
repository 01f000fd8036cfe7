// One by one: the package's index would bring in every kind of chart.
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

/** The shapes without their wrappers, which would work out scales that the labels need anyway. */
export const Victory = { Area, Bar, Curve };
