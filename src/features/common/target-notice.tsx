import { router } from 'expo-router';

import { Notice } from '@/components/feedback/notice';
import { dayText } from '@/domain/format/days';
import type { Pace } from '@/domain/history/pace';
import type { Goal } from '@/domain/model/entities';
import { paceText } from '@/domain/wording/pace';

const SET_THE_NEXT = [{ label: 'Set the next', onPress: () => router.navigate('/goal') }];

/** For a target that is reached, or whose date has passed. */
export function TargetNotice({ goal, pace }: { goal: Goal; pace?: Pace }) {
  if (pace?.kind === 'reached')
    return <Notice tone="success" icon="award" message={paceText(goal, pace)} actions={SET_THE_NEXT} />;
  if (!pace?.passedDate) return null;
  return (
    <Notice
      icon="flag"
      message={`Your target’s date, ${dayText(pace.passedDate)}, has passed.`}
      tone="clay"
      actions={SET_THE_NEXT}
    />
  );
}
