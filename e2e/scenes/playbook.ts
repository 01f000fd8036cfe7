import { afterReview, crowdedWeeks, firstWeek, oneArea, salesWeeks } from '../support/samples';
import { on, PLUS } from './launch';

const openWeek = async (app) => {
  await app.tab('By week').click();
  await app.tap(/^28 Dec/);
};

export const PLAYBOOK_SCENES = {
  playbook: on(afterReview, '/playbook'),
  'playbook-empty': on(oneArea, '/playbook'),
  'playbook-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap('Add a focus area')),
  'playbook-weeks': on(salesWeeks, '/playbook', (app) => app.tab('By week').click()),
  'playbook-weeks-empty': on(oneArea, '/playbook', (app) => app.tab('By week').click()),
  area: on(salesWeeks, '/playbook', (app) => app.tap(/^Referral asks/)),
  'area-empty': on(oneArea, '/playbook', (app) => app.tap(/^Writing/)),
  'area-crowded': on(crowdedWeeks, '/playbook', (app) => app.tap(/^Quarterly/)),
  'past-week': on(salesWeeks, '/playbook', openWeek),
  'past-week-crowded': on(crowdedWeeks, '/playbook', openWeek),
  trends: on(salesWeeks, '/trends', undefined, PLUS),
  'trends-crowded': on(
    crowdedWeeks,
    '/trends',
    async (app) => {
      await app.radio('12 weeks').click();
      await app.heading(/^Annual/).evaluate((heading) => heading.scrollIntoView());
    },
    PLUS,
  ),
  'trends-empty': on(firstWeek, '/trends', undefined, PLUS),
  'trends-locked': on(salesWeeks, '/trends'),
};
