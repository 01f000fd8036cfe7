import { router } from 'expo-router';

import { confirm } from '@/components/overlays/questions';
import { reopenableWeek, reopenReview } from '@/domain/confirm/reopen';
import { spanText } from '@/domain/format/days';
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
