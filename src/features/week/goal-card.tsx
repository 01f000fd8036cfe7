import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { loggedShares } from '@/components/charts/bars';
import { TimeRing } from '@/components/charts/time-ring';
import { Pressable } from '@/components/controls/pressable';
import { Badge } from '@/components/display/badge';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useIsCompact } from '@/components/theme/widths';
import { numberText } from '@/domain/format/numbers';
import type { Day } from '@/domain/model/calendar';
import type { Goal } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { hasBegun, isReviewDue } from '@/domain/week/dates';
import { latestOutcome, type LatestOutcome } from '@/domain/week/latest-outcome';
import { totalPlanned, weekTime } from '@/domain/week/totals';
import { latestOutcomeText } from '@/domain/wording/outcome';
import { calendarNote } from '@/domain/wording/week';

import { OutcomeBadge } from '../common/outcome-badge';
import { ReviewButton } from './review-button';

const GoalAndOutcome = ({ goal, ...latest }: LatestOutcome & { goal: Goal }) => (
  <Pressable
    accessibilityHint="Records an outcome"
    onPress={() => router.navigate('/outcome')}
    className="gap-2"
  >
    <Text variant="heading">{goal.title}</Text>
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <OutcomeBadge goal={goal} change={latest.reading?.change} label={latestOutcomeText(goal, latest)} />
      {latest.isTargetReached ? (
        <Badge tone="success" icon="award" label="Target reached" />
      ) : (
        goal.target !== undefined && <Text variant="detail">{`target ${numberText(goal.target)}`}</Text>
      )}
    </View>
  </Pressable>
);

export function GoalCard({ records, today }: { records: Records; today: Day }) {
  const { goal, open } = records;
  const isCompact = useIsCompact();
  const note = calendarNote(records, today);
  return (
    <Card>
      <View className={clsx('items-center gap-4', !isCompact && 'flex-row')}>
        <TimeRing
          shares={loggedShares(weekTime(records, open))}
          plannedMin={totalPlanned(open.allocations)}
        />
        <View className={isCompact ? 'w-full' : 'flex-1'}>
          <GoalAndOutcome goal={goal} {...latestOutcome(records, today)} />
        </View>
      </View>
      {!!note && <IconText icon="calendar">{note}</IconText>}
      <ReviewButton
        isStarted={open.state === 'in_review'}
        isDue={isReviewDue(open, today)}
        hasWeekBegun={hasBegun(open, today)}
      />
    </Card>
  );
}
