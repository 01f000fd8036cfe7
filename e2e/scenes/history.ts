import { setNextBudget } from '@/domain/plan/short-week';
import { takeHints } from '@/domain/review/hints';
import { startReview } from '@/domain/review/start';
import { Story } from '@dev/story';

import { TODAY } from '../support/app';
import {
  answered,
  FIVE_AREAS,
  oneArea,
  rated,
  salesWeeks,
  twelfthWeek,
  WORLD_AREAS,
} from '../support/samples';
import { onItsDay, review } from './launch';

const HISTORIES = {
  '1-one': oneArea,
  '1-five': () => Story.setUp(TODAY, { areas: FIVE_AREAS }).log(0, 90),
  '12': twelfthWeek,
  '12-one': () => twelfthWeek(FIVE_AREAS.slice(0, 1)),
  '12-five': () => twelfthWeek(FIVE_AREAS),
  world: () => twelfthWeek(WORLD_AREAS),
};

async function confirmPlan(app) {
  await app.tap('Confirm next week');
  await app.button('Done').waitFor();
}

/** Deciding, the plan and the recap: in weeks 1 and 12, with one to five areas, and with names in other scripts. */
export const HISTORY_SCENES = {
  ...Object.fromEntries(
    Object.entries(HISTORIES).flatMap(([name, history]) => {
      const decided = () => rated(history()).do(takeHints);
      return [
        [`decide-${name}`, review('decide', decided)],
        [`plan-${name}`, review('plan', decided)],
        [`recap-${name}`, review('plan', decided, confirmPlan)],
      ];
    }),
  ),
  'outcome-12': review('outcome', twelfthWeek),
  'decide-test-over-cap': review('decide', () => rated(oneArea()).answer(0, { decision: 'test' })),
  'plan-offer': review('plan', () => twelfthWeek().decide('keep', 'grow', 'test')),
  'plan-short-week': review('plan', answered, (app) => app.tap(/^Less time( next week)?\?/)),
  'plan-short': review('plan', () => answered().do(setNextBudget, 240)),
  'recap-target': review('plan', () => rated(twelfthWeek().outcome(51)).do(takeHints), confirmPlan),
  'recap-unsaved': review('plan', answered, async (app) => {
    await app.fillStorage();
    await app.tap('Confirm next week');
  }),
  'review-other-weeks': onItsDay(
    () => salesWeeks().on('2027-01-17').log(0, 60).do(startReview),
    '/review',
    (app) => app.tap(/^Review another week/),
  ),
};
