import { crowdedReview, crowdedWeeks, drafted, firstWeek, salesWeeks } from '../support/samples';
import { review } from './launch';

export const REVIEW_SCENES = {
  'review-outcome': review('outcome'),
  'review-outcome-first': review('outcome', firstWeek),
  'review-outcome-late': review('outcome', () => salesWeeks().on('2027-01-11').outcome(12), undefined, {
    now: '2027-01-11T15:00Z',
  }),
  'review-outcome-crowded': review('outcome', crowdedWeeks),
  'review-time': review('time'),
  'review-time-empty': review('time', firstWeek),
  'review-impact': review('impact', () => salesWeeks().answer(0, { impact: 2 }).answer(1, { impact: 5 })),
  'review-impact-missing': review('impact', crowdedWeeks, (app) => app.tap('Next')),
  'review-check': review('check'),
  'review-decide': review('decide'),
  'review-decide-drafted': review('decide', () => drafted(salesWeeks().answer(0, { decision: 'test' }))),
  'review-decide-crowded': review('decide', crowdedReview),
};
