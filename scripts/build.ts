import { expo } from './expo';

void expo(['export', '--platform', 'web', ...process.argv.slice(2)], { WEEKVANE_DEV_TOOLS: '' });
