import { router } from 'expo-router';

import { Button } from '@/components/controls/button';
import { clearMessage } from '@/components/overlays/messages';
import { ask } from '@/components/overlays/questions';
import { startReview } from '@/domain/review/answers';

import { dispatch } from '../common/dispatch';

const EDIT_INSTEAD = { label: 'Edit the plan instead' };
const REVIEW_ANYWAY = { label: 'Review it anyway', variant: 'outline' } as const;

function openReview() {
  clearMessage();
  if (dispatch(startReview, undefined, 'start_review')) router.navigate('/review');
}

async function warnThenOpen() {
  const question = {
    title: 'This week has not begun',
    message: 'Reviewing it closes it and opens the week after. To change its hours, edit its plan.',
  };
  const reply = await ask(question, [EDIT_INSTEAD, REVIEW_ANYWAY]);
  if (reply === EDIT_INSTEAD) router.navigate('/plan');
  if (reply === REVIEW_ANYWAY) openReview();
}

/** Always there, and the screen's main button from the week's last day on. */
export function ReviewButton({
  isStarted,
  isDue,
  hasWeekBegun,
}: Record<'isStarted' | 'isDue' | 'hasWeekBegun', boolean>) {
  const isSuggested = isStarted || isDue;
  return (
    <Button
      variant={isSuggested ? 'primary' : 'tonal'}
      size={isSuggested ? 'large' : 'small'}
      label={isStarted ? 'Continue review' : 'Start review'}
      iconAfter="arrow-right"
      onPress={isStarted || hasWeekBegun ? openReview : warnThenOpen}
    />
  );
}
