import { AI_SCENES } from '../scenes/ai';
import { COMPARE_SCENES } from '../scenes/compare';
import { DATA_SCENES } from '../scenes/data';
import { EVIDENCE_SCENES } from '../scenes/evidence';
import { HISTORY_SCENES } from '../scenes/history';
import { PLAN_SCENES } from '../scenes/plan';
import { PLAYBOOK_SCENES } from '../scenes/playbook';
import { REVIEW_SCENES } from '../scenes/review';
import { SETTINGS_SCENES } from '../scenes/settings';
import { SETUP_SCENES } from '../scenes/setup';
import { WEEK_SCENES } from '../scenes/week';

/** Every screen in each of its states. The gallery pictures them and the access tests check them. */
export const SCENES = {
  ...SETUP_SCENES,
  ...EVIDENCE_SCENES,
  ...REVIEW_SCENES,
  ...HISTORY_SCENES,
  ...WEEK_SCENES,
  ...AI_SCENES,
  ...PLAN_SCENES,
  ...COMPARE_SCENES,
  ...PLAYBOOK_SCENES,
  ...DATA_SCENES,
  ...SETTINGS_SCENES,
};
