import { router } from 'expo-router';

import { clearMessage } from '@/components/overlays/messages';
import { ask } from '@/components/overlays/questions';
import { hasAnswers, startReview, weekToReview } from '@/domain/review/start';
import { hasBegun } from '@/domain/week/dates';
import { readClock, useApp } from '@/state/store';

import { dispatch } from './dispatch';

const EDIT_INSTEAD = { label: 'Edit the plan instead' };
const REVIEW_ANYWAY = { label: 'Review it anyway', variant: 'outline' } as const;
const NOT_BEGUN = {
  title: 'This week has not begun',
  message: 'Reviewing it closes it and opens the week after. To change its hours, edit its plan.',
};

/** Opens the review that is waiting. It asks first if that week has not begun. */
export async function openReview(): Promise<void> {
  const { records } = useApp.getState();
  if (!records || records.open.state === 'planning') return;
  const { today } = readClock();
  const week = weekToReview(records, today);
  const reply =
    hasBegun(week, today) || hasAnswers(week)
      ? REVIEW_ANYWAY
      : await ask(NOT_BEGUN, [EDIT_INSTEAD, REVIEW_ANYWAY]);
  if (reply === EDIT_INSTEAD) router.navigate('/plan');
  if (reply !== REVIEW_ANYWAY) return;
  clearMessage();
  if (dispatch(startReview, undefined, 'start_review')) router.navigate('/review');
}
