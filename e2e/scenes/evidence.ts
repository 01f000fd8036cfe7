import { answered, drafted, firstWeek } from '../support/samples';
import { review } from './launch';

export const EVIDENCE_SCENES = {
  'review-evidence': review('evidence', answered, (app) =>
    app.button(/rose more/, app.card('Referral asks')).click(),
  ),
  'review-evidence-first': review('evidence', () => drafted(firstWeek())),
};
