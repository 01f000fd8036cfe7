import { router } from 'expo-router';
import { View } from 'react-native';

import { OutcomeChart } from '@/components/charts/lazy-charts';
import { Button, IconButton } from '@/components/controls/button';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useIsCompact } from '@/components/theme/widths';
import { namedDayText, spanText } from '@/domain/format/days';
import { amountText, numberText, signedText } from '@/domain/format/numbers';
import { outcomePoints, recentSlots } from '@/domain/history/timeline';
import { exactChange } from '@/domain/model/arithmetic';
import type { Goal } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { reviewableDays } from '@/domain/week/dates';
import { measuredWeeks, outcomeOf, reachesTarget, readOutcome, trendOf } from '@/domain/week/outcome';
import { comparisonText } from '@/domain/wording/outcome';
import { useToday } from '@/state/store';

import { OutcomeBadge } from '../common/outcome-badge';

const WEEKS_CHARTED = 6;

const openSheet = (id?: string) =>
  router.navigate({ pathname: '/outcome', params: { within: 'review', id } });

function changeLabel(goal: Goal, change: number): string {
  const trend = trendOf(goal, change);
  if (trend === 'level') return 'No change';
  return `${signedText(change)} ${trend === 'better' ? 'toward your goal' : 'away from your goal'}`;
}

function baselineText(baseline: number, value: number | undefined): string {
  const change = value === undefined ? 0 : exactChange(baseline, value);
  return change === 0
    ? `Your baseline is ${numberText(baseline)}`
    : `${signedText(change)} from your baseline of ${numberText(baseline)}`;
}

export function OutcomeCard({ records }: { records: Records }) {
  const { goal, open } = records;
  const isCompact = useIsCompact();
  const reading = readOutcome(records, open);
  const { value, change, before } = reading;
  const points = outcomePoints(goal, recentSlots(measuredWeeks(records), WEEKS_CHARTED));
  const entry = outcomeOf(open);
  const lastDay = reviewableDays(open, useToday()).max;
  const isAtTarget = reachesTarget(goal, value);

  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Text variant="eyebrow">{goal.measureName}</Text>
          {value === undefined ? (
            <Text variant="figure" tone="quiet">
              Not recorded
            </Text>
          ) : (
            <Text variant={isCompact ? 'figure' : 'headline'}>{amountText(value, goal.measureUnit)}</Text>
          )}
        </View>
        {entry && (
          <IconButton icon="edit-2" label="Correct the outcome" onPress={() => openSheet(entry.id)} />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {change !== undefined && (
          <OutcomeBadge
            goal={goal}
            change={change}
            label={isAtTarget && change !== 0 ? signedText(change) : changeLabel(goal, change)}
          />
        )}
        {isAtTarget && <Badge tone="success" icon="award" label="Target reached" />}
        <View className="shrink">
          <Text variant="detail">{comparisonText(reading)}</Text>
          {!before && goal.baseline !== undefined && (
            <Text variant="detail">{baselineText(goal.baseline, value)}</Text>
          )}
        </View>
      </View>
      {value === undefined && (
        <Button
          variant="tonal"
          size="small"
          icon="activity"
          label={`Record the outcome for ${spanText(open)}`}
          onPress={openSheet}
        />
      )}
      {entry && entry.date < lastDay && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="detail">{`As of ${namedDayText(entry.date)}`}</Text>
          <Button variant="link" size="compact" label="Record a newer value" onPress={openSheet} />
        </View>
      )}
      {points.length > 1 && points.some((point) => point.value !== undefined) && (
        <OutcomeChart measureName={goal.measureName} points={points} target={goal.target} />
      )}
    </Card>
  );
}
