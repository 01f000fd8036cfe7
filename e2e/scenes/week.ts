import { Story } from '@dev/story';

import { TODAY } from '../support/app';
import {
  afterReview,
  crowdedWeeks,
  firstWeek,
  FIVE_AREAS,
  LAST_DAY,
  oneArea,
  salesWeeks,
  twelfthWeek,
  WORLD_AREAS,
} from '../support/samples';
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

  'week-12': on(twelfthWeek, '/'),
  'week-12-one': on(() => twelfthWeek(FIVE_AREAS.slice(0, 1)), '/'),
  'week-12-five': on(() => twelfthWeek(FIVE_AREAS), '/'),
  'week-1-five': on(() => Story.setUp(TODAY, { areas: FIVE_AREAS }), '/'),
  'week-world': on(() => twelfthWeek(WORLD_AREAS), '/'),
  'week-count': on(() => firstWeek().changeGoal({ resetsWeekly: true, target: 5 }).outcome(3), '/'),
  'week-target': on(() => twelfthWeek().outcome(51), '/'),
  'week-ahead': on(() => firstWeek().log(0, 30).on('2028-01-06').review(), '/'),
  'fill-in': on(salesWeeks, '/fill-in', async (app) => {
    await app.radio(/^Tuesday/).click();
    await app.tap('+30 minutes on Referral asks');
  }),
  'fill-in-crowded': on(crowdedWeeks, '/fill-in'),
  'log-sheet-closed': on(salesWeeks, '/log', (app) => app.radio(/^Friday/).click()),
  'outcome-slip': on(salesWeeks, '/outcome', async (app) => {
    await app.field('Meetings booked so far').fill('120');
    await app.tap('Save');
    await app.heading(/right\?$/).waitFor();
  }),
};
