import { router } from 'expo-router';

import { showMessage } from '@/components/overlays/messages';
import { confirm } from '@/components/overlays/questions';
import { reopenableWeek, reopenReview } from '@/domain/confirm/reopen';
import { discardedReviewCount, returnToToday } from '@/domain/confirm/return-to-today';
import { fullDayText, spanText } from '@/domain/format/days';
import { countText } from '@/domain/format/numbers';
import { dryRun } from '@/state/commands';
import { useApp } from '@/state/store';

import { dispatch } from './dispatch';

export const reopen = (): boolean => dispatch(reopenReview, undefined, 'reopen_review');

/** Asks, and reopens the latest review if the user agrees. */
export async function confirmReopen(): Promise<boolean> {
  const { records, today } = useApp.getState();
  const week = records && reopenableWeek(records, today);
  if (!week) return false;
  const question = {
    title: `Reopen ${spanText(week, today)}?`,
    message:
      'You can then change its records and answers. Nothing is lost, and its decisions wait until you confirm them again.',
  };
  return (await confirm(question, { label: 'Reopen' })) && reopen();
}

/** The same, and then shows the review. */
export async function offerReopen(): Promise<void> {
  if (await confirmReopen()) router.navigate('/review');
}

/** The phone's date may be the wrong one now, so it asks before it discards a review. */
export async function goBackToToday(): Promise<void> {
  const returned = dryRun(returnToToday, undefined);
  const { records, today } = useApp.getState();
  const count = records && returned.ok ? discardedReviewCount(records, returned.value) : 0;
  const reviews = countText(count, 'review');
  const question = {
    title: `Is today ${fullDayText(today)}?`,
    message: `Going back keeps your logs, notes and outcomes, but discards ${reviews} dated after today. If the date is wrong, correct it in your phone’s settings instead.`,
  };
  if (count > 0 && !(await confirm(question, { label: `Discard ${reviews}`, variant: 'danger' }))) return;
  if (dispatch(returnToToday, undefined, 'reopen_review'))
    showMessage('You are back in this week, with all your records.');
}
