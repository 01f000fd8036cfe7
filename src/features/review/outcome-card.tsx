import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { CHART_HEIGHTS } from '@/components/charts/heights';
import { OutcomeChart } from '@/components/charts/lazy-charts';
import { Button, IconButton } from '@/components/controls/button';
import { Badge } from '@/components/display/badge';
import { IconText } from '@/components/display/icon-text';
import { Figure } from '@/components/display/stats';
import { Text } from '@/components/display/text';
import { AfterPaint } from '@/components/layout/after-paint';
import { Card } from '@/components/layout/card';
import { namedDayText, spanText } from '@/domain/format/days';
import { amountText, changeText, figureText } from '@/domain/format/numbers';
import { isBehindPace, paceOf } from '@/domain/history/pace';
import { outcomePoints, recentSlots } from '@/domain/history/timeline';
import { exactChange } from '@/domain/model/arithmetic';
import type { Records } from '@/domain/model/records';
import { reviewableDays } from '@/domain/week/dates';
import {
  earlierWithSameMeasure,
  hasCurrentMeasure,
  measureOf,
  newestOutcome,
  outcomeOf,
  reachesTarget,
  readOutcome,
} from '@/domain/week/outcome';
import { comparisonText } from '@/domain/wording/outcome';
import { paceText } from '@/domain/wording/pace';
import { useToday } from '@/state/store';

import { OutcomeBadge } from '../common/outcome-badge';
import { TargetNotice } from '../common/target-notice';

const WEEKS_CHARTED = 6;

const openSheet = (id?: string) =>
  router.navigate({ pathname: '/outcome', params: { within: 'review', id } });

function baselineText(baseline: number, value: number | undefined, unit: string): string {
  const change = value === undefined ? 0 : exactChange(baseline, value);
  return change === 0
    ? `Your baseline is ${figureText(baseline, unit)}`
    : `${changeText(change, unit)} from your baseline of ${figureText(baseline, unit)}`;
}

export function OutcomeCard({ records }: { records: Records }) {
  const { goal, open } = records;
  const today = useToday();
  // The goal's baseline, target and direction say nothing of a measure that has been replaced since.
  const isCurrent = hasCurrentMeasure(goal, open);
  const { measureName, measureUnit: unit } = measureOf(goal, open);
  const reading = readOutcome(records, open, today);
  const { value, change, before } = reading;
  const points = outcomePoints(
    goal,
    recentSlots([...earlierWithSameMeasure(records, open), open], WEEKS_CHARTED),
  );
  const entry = outcomeOf(open, today);
  const pace = isCurrent ? paceOf(records, today) : undefined;
  // The pace counts from the newest value, which in a late review is not the one shown.
  const newest = newestOutcome(records, today);
  const now =
    newest && newest.date > open.endDate && pace?.kind === 'running'
      ? `It is ${figureText(newest.value, unit)} now. `
      : '';
  const needsValue = !entry || entry.date < open.startDate;

  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Text variant="eyebrow">{measureName}</Text>
          {value === undefined ? (
            <Text variant="figure" tone="quiet">
              Not recorded
            </Text>
          ) : (
            <Figure largest="headline" inset={52}>
              {amountText(value, unit)}
            </Figure>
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
            isNeutral={!isCurrent || isBehindPace(pace, reading)}
            label={change === 0 ? 'No change' : changeText(change, unit)}
          />
        )}
        {isCurrent && goal.resetsWeekly && reachesTarget(goal, value) && (
          <Badge tone="success" icon="award" label="Target reached" />
        )}
        <View className="shrink">
          <Text variant="detail">{comparisonText(reading, unit)}</Text>
          {isCurrent && !before && goal.baseline !== undefined && (
            <Text variant="detail">{baselineText(goal.baseline, value, unit)}</Text>
          )}
        </View>
      </View>
      {pace && pace.kind !== 'reached' && (
        <IconText icon="flag" tone="ink">
          {now + paceText(goal, pace)}
        </IconText>
      )}
      <TargetNotice goal={goal} pace={pace} />

      {entry && entry.date < reviewableDays(records, today).max && (
        <View
          className={clsx('flex-row flex-wrap items-center justify-between gap-x-2', !needsValue && '-my-2')}
        >
          <Text variant="detail">{`As of ${namedDayText(entry.date)}${needsValue ? ', before this week began' : ''}`}</Text>
          {!needsValue && (
            <Button variant="link" size="compact" label="Record a newer value" onPress={openSheet} />
          )}
        </View>
      )}
      {needsValue && (
        <Button
          variant="tonal"
          size="small"
          icon="activity"
          label={`Record the outcome for ${spanText(open)}`}
          onPress={openSheet}
        />
      )}

      {points.length > 1 && points.some((point) => point.value !== undefined) && (
        <AfterPaint placeholder={<View style={{ height: CHART_HEIGHTS.outcome }} />}>
          <OutcomeChart measureName={measureName} unit={unit} points={points} target={goal.target} />
        </AfterPaint>
      )}
    </Card>
  );
}
