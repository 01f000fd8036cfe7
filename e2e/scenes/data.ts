import { firstWeek, salesWeeks } from '../support/samples';
import { on } from './launch';

export const DATA_SCENES = {
  'settings-delete': on(salesWeeks, '/settings', (app) => app.tap(/^Delete all data/)),
  recovery: on(null, '/', undefined, { storage: { 'weekvane/pointer': '{' } }),
  'save-failed': on(firstWeek, '/', async (app) => {
    await app.fillStorage();
    await app.tap('+15 minutes on Cold outreach');
  }),
};
