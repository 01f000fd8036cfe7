import { lessonWeeks } from '@dev/evidence-weeks';
import { Story } from '@dev/story';

import { TODAY } from '../support/app';
import { afterReview, crowdedWeeks, firstWeek, oneArea, salesWeeks } from '../support/samples';
import { scrollTo, trends } from './evidence';
import { on } from './launch';

const openWeek = async (app) => {
  await app.tab('By week').click();
  await app.tap(/^28 Dec/);
};

export const PLAYBOOK_SCENES = {
  playbook: on(afterReview, '/playbook'),
  'playbook-lessons': on(lessonWeeks, '/playbook', (app) => scrollTo(app.tab('By area'))),
  'playbook-empty': on(oneArea, '/playbook'),
  'playbook-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap('Add a focus area')),
  'playbook-weeks': on(salesWeeks, '/playbook', (app) => app.tab('By week').click()),
  'playbook-weeks-empty': on(oneArea, '/playbook', (app) => app.tab('By week').click()),
  area: on(salesWeeks, '/playbook', (app) => app.tap(/^Referral asks/)),
  'area-actions': on(lessonWeeks, '/playbook', (app) => app.tap(/^Referral asks/)),
  'area-tests': on(lessonWeeks, '/playbook', (app) => app.tap(/^Social posts/)),
  'area-stopped': on(lessonWeeks, '/playbook', (app) => app.tap(/^Cold outreach/)),
  'area-waiting': on(
    () => Story.setUp('2026-12-28').log(0, 60).on(TODAY).log(0, 30),
    '/playbook',
    (app) => app.tap(/^Cold outreach/),
  ),
  'area-unused': on(firstWeek, '/playbook', (app) => app.tap(/^Social posts/)),
  'area-empty': on(oneArea, '/playbook', (app) => app.tap(/^Writing/)),
  'area-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap(/^Quarterly/)),
  'past-week': on(salesWeeks, '/playbook', openWeek),
  'past-week-evidence': on(salesWeeks, '/playbook', async (app) => {
    await openWeek(app);
    await scrollTo(app.text('Evidence, as written'));
  }),
  'past-week-crowded': on(crowdedWeeks, '/playbook', openWeek),
  trends: trends(salesWeeks),
  'trends-areas': trends(lessonWeeks, (app) => scrollTo(app.heading(/^Time, ratings/))),
  'trends-crowded': trends(crowdedWeeks, async (app) => {
    await app.tap(...Array(4).fill('One week more'));
    await scrollTo(app.heading(/^Annual/));
  }),
  'trends-values': trends(crowdedWeeks, async (app) => {
    await app.tap(/^Values by week/);
    await scrollTo(app.button(/^Values by week/));
  }),
  'trends-empty': trends(firstWeek),
  'trends-locked': on(salesWeeks, '/trends'),
};
