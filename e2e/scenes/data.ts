import { damageSection, twentyWeeks } from '../support/damage';
import { firstWeek, salesWeeks } from '../support/samples';
import { on } from './launch';

export const DATA_SCENES = {
  'settings-delete': on(salesWeeks, '/settings', (app) => app.tap(/^Delete all data/)),
  'settings-delete-again': on(salesWeeks, '/settings', async (app) => {
    await app.tap(/^Delete all data/);
    await app.reply('Delete all data');
  }),
  'backup-question': on(salesWeeks, '/settings', (app) => app.tap(/^Export a backup/)),
  recovery: on(null, '/', undefined, { storage: { 'weekvane/pointer': '{' } }),
  'weeks-lost': on(twentyWeeks, '/', (app) => damageSection(app, 1)),
  'weeks-lost-choices': on(twentyWeeks, '/', async (app) => {
    await damageSection(app, 1);
    await app.tap('Options');
  }),
  'save-failed': on(firstWeek, '/', async (app) => {
    await app.fillStorage();
    await app.tap('+15 minutes on Cold outreach');
  }),
  'other-window': on(firstWeek, '/', async (app) => {
    const other = await app.page.context().newPage();
    await other.goto(app.url);
    await other.getByRole('button', { name: '+15 minutes on Cold outreach' }).click();
    await app.button('Reload').waitFor();
    await other.close();
  }),
};
