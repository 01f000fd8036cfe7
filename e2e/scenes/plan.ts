import { answered, crowdedReview } from '../support/samples';
import { review } from './launch';

export const PLAN_SCENES = {
  plan: review('plan'),
  'plan-crowded': review('plan', crowdedReview),
  'plan-over-budget': review('plan', answered, (app) =>
    app.tap('More time for Social posts', 'Confirm next week'),
  ),
};
