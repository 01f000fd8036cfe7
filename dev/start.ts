import { expo } from '../scripts/expo';
import { DEV_TOOLS } from './builds';

void expo(['start', ...process.argv.slice(2)], DEV_TOOLS);
