import { afterReview, salesWeeks, twelfthWeek } from '../support/samples';
import { on } from './launch';

export const SETUP_SCENES = {
  welcome: on(null, '/'),
  'setup-goal': on(null, '/', (app) => app.tap(/^Sales/)),
  'setup-goal-errors': on(null, '/', async (app) => {
    await app.tap('Write your own');
    await app.field('Target').fill('lots');
    await app.tap('Choose focus areas');
  }),
  'setup-areas': on(null, '/', (app) => app.tap(/^Sales/, 'Choose focus areas')),
  'setup-plan': on(null, '/', (app) => app.tap(/^Sales/, 'Choose focus areas', 'Plan the week')),
  'area-sheet': on(afterReview, '/area', (app) => app.field('Name').fill('cold outreach')),
  goal: on(salesWeeks, '/goal'),
  'goal-dated': on(twelfthWeek, '/goal'),
  'area-sheet-delay': on(salesWeeks, '/area', (app) => app.tap('Results take a while?')),
};
