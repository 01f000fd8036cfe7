// The same shapes without victory-native's layer, whose native-only props a browser rejects.
import { Area } from 'victory-area';
import { Bar } from 'victory-bar';
import { Curve } from 'victory-line';

export const Victory = { Area, Bar, Curve };
