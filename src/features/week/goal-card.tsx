import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { loggedShares } from '@/components/charts/bars';
import { TimeRing } from '@/components/charts/time-ring';
import { Aside } from '@/components/notice';
import { useIsCramped } from '@/components/theme/room';
import { Touch } from '@/components/touch';
import { Words } from '@/components/words';
import { totalPlanned } from '@/domain/allocation';
import type { Day } from '@/domain/calendar';
import type { Goal } from '@/domain/entities';
import { latestOutcome, type LatestOutcome } from '@/domain/latest-outcome';
import type { Records } from '@/domain/records';
import { weekTime } from '@/domain/week-time';
import { calendarNote, hasBegun, isReviewDue } from '@/domain/week-timing';
import { numberText } from '@/domain/wording';

import { OutcomeBadge } from '../common/outcome-badge';
import { ReviewButton } from './review-button';

const GoalAndOutcome = ({ goal, label, change, isTargetReached }: LatestOutcome & { goal: Goal }) => (
  <Touch accessibilityHint="Records an outcome" onPress={() => router.navigate('/outcome')} className="gap-2">
    <Words kind="heading">{goal.title}</Words>
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <OutcomeBadge goal={goal} change={change} label={label} />
      {isTargetReached ? (
        <Badge tone="grow" icon="award" label="Target reached" />
      ) : (
        goal.target !== undefined && <Words kind="detail">{`target ${numberText(goal.target)}`}</Words>
      )}
    </View>
  </Touch>
);

export function GoalCard({ records, today }: { records: Records; today: Day }) {
  const { goal, open } = records;
  const isCramped = useIsCramped();
  const note = calendarNote(records, today);
  return (
    <Card>
      <View className={clsx('items-center gap-4', !isCramped && 'flex-row')}>
        <TimeRing
          shares={loggedShares(weekTime(records, open))}
          plannedMin={totalPlanned(open.allocations)}
        />
        <View className={isCramped ? 'w-full' : 'flex-1'}>
          <GoalAndOutcome goal={goal} {...latestOutcome(records, today)} />
        </View>
      </View>
      {!!note && <Aside icon="calendar">{note}</Aside>}
      <ReviewButton
        isStarted={open.state === 'in_review'}
        isDue={isReviewDue(open, today)}
        hasWeekBegun={hasBegun(open, today)}
      />
    </Card>
  );
}
