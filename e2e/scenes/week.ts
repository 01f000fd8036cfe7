import { afterReview, crowdedWeeks, firstWeek, LAST_DAY, oneArea, salesWeeks } from '../support/samples';
import { on } from './launch';

export const WEEK_SCENES = {
  week: on(salesWeeks, '/', undefined, { now: `${LAST_DAY}T15:00Z` }),
  'week-empty': on(oneArea, '/'),
  'week-undo': on(firstWeek, '/', (app) => app.tap('+30 minutes on Cold outreach')),
  'week-log': on(salesWeeks, '/', (app) =>
    app.page.mouse.move(150, 400).then(() => app.page.mouse.wheel(0, 900)),
  ),
  'week-early': on(afterReview, '/'),
  'week-late': on(() => salesWeeks().on('2027-01-12').log(0, 60), '/', undefined, {
    now: '2027-01-12T15:00Z',
  }),
  'week-crowded': on(crowdedWeeks, '/'),
  'week-not-begun': on(afterReview, '/', (app) => app.tap('Start review')),
  'week-plan': on(salesWeeks, '/plan'),
  'log-sheet': on(salesWeeks, '/', async (app) => {
    await app.tap('Custom time on Referral asks');
    await app.field('Time spent').fill('1:30');
  }),
  'log-sheet-errors': on(crowdedWeeks, '/log', (app) => app.tap('Save')),
  'note-sheet': on(salesWeeks, '/note'),
  'outcome-sheet': on(salesWeeks, '/outcome'),
  'outcome-sheet-weekly': on(() => salesWeeks().changeGoal({ resetsWeekly: true }), '/outcome'),
};
