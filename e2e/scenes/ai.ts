import { firstWeek } from '../support/samples';
import { review } from './launch';

export const AI_SCENES = {
  'draft-consent': review(
    'impact',
    () => firstWeek().log(0, 90).outcome(3),
    (app) => app.tap('AI draft'),
  ),
  'draft-failed': review('impact', firstWeek, async (app) => {
    await app.tap('AI draft');
    await app.reply('Send and draft');
  }),
};
