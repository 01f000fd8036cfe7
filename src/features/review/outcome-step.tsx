import { router } from 'expo-router';
import { View } from 'react-native';

import { Dot } from '@/components/area-name';
import { Badge } from '@/components/badge';
import { Button, IconButton } from '@/components/button';
import { Card, Rule } from '@/components/card';
import { OutcomeChart } from '@/components/charts/lazy-charts';
import { useIsCramped } from '@/components/theme/room';
import { Words } from '@/components/words';
import { exactChange } from '@/domain/arithmetic';
import type { Goal } from '@/domain/entities';
import {
  comparisonText,
  measuredWeeks,
  outcomeOf,
  reachesTarget,
  readOutcome,
  trendOf,
} from '@/domain/outcome';
import { findArea, type Records } from '@/domain/records';
import { lastVerdict } from '@/domain/review';
import { outcomePoints, recentSlots } from '@/domain/timeline';
import { notesIn } from '@/domain/week-time';
import { amountText, numberText, signed, spanText, weekdayText } from '@/domain/wording';

import { OutcomeBadge } from '../common/outcome-badge';

const WEEKS_CHARTED = 6;

function changeLabel(goal: Goal, change: number): string {
  const trend = trendOf(goal, change);
  if (trend === 'level') return 'No change';
  return `${signed(change)} ${trend === 'better' ? 'toward your goal' : 'away from your goal'}`;
}

function baselineText(baseline: number, value: number | undefined): string {
  const change = value === undefined ? 0 : exactChange(baseline, value);
  return change === 0
    ? `Your baseline is ${numberText(baseline)}`
    : `${signed(change)} from your baseline of ${numberText(baseline)}`;
}

function OutcomeCard({ records }: { records: Records }) {
  const { goal, open } = records;
  const isCramped = useIsCramped();
  const reading = readOutcome(records, open);
  const { value, change, before } = reading;
  const points = outcomePoints(goal, recentSlots(measuredWeeks(records), WEEKS_CHARTED));
  const record = () =>
    router.navigate({ pathname: '/outcome', params: { within: 'review', id: outcomeOf(open)?.id } });

  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Words kind="eyebrow">{goal.measureName}</Words>
          {value === undefined ? (
            <Words kind="figure" tone="quiet">
              Not recorded
            </Words>
          ) : (
            <Words kind={isCramped ? 'figure' : 'headline'}>{amountText(value, goal.measureUnit)}</Words>
          )}
        </View>
        {value !== undefined && <IconButton icon="edit-2" label="Correct the outcome" onPress={record} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {change !== undefined && (
          <OutcomeBadge goal={goal} change={change} label={changeLabel(goal, change)} />
        )}
        {reachesTarget(goal, value) && <Badge tone="grow" icon="award" label="Target reached" />}
        <View className="shrink">
          <Words kind="detail">{comparisonText(reading)}</Words>
          {!before && goal.baseline !== undefined && (
            <Words kind="detail">{baselineText(goal.baseline, value)}</Words>
          )}
        </View>
      </View>
      {value === undefined && (
        <Button
          look="wash"
          size="small"
          icon="activity"
          label={`Record the outcome for ${spanText(open)}`}
          onPress={record}
        />
      )}
      {points.length > 1 && points.some((point) => point.value !== undefined) && (
        <OutcomeChart measureName={goal.measureName} points={points} target={goal.target} />
      )}
    </Card>
  );
}

function ContextCard({ records }: { records: Records }) {
  const actions = records.areas.flatMap((area) => {
    const action = lastVerdict(records, area.id)?.action;
    return action ? { area, action } : [];
  });
  const notes = notesIn(records.open);

  return (
    <Card>
      {actions.length > 0 && (
        <>
          <Words kind="eyebrow">Last review, you planned to</Words>
          {actions.map(({ area, action }) => (
            <View key={area.id} className="flex-row gap-2">
              <View className="pt-1.5">
                <Dot colour={area.colour} />
              </View>
              <View className="flex-1">
                <Words>{action}</Words>
                <Words kind="detail">{area.name}</Words>
              </View>
            </View>
          ))}
          <Rule />
        </>
      )}
      <Words kind="eyebrow">What changed</Words>
      {notes.map(({ id, date, areaId, text }) => (
        <View key={id}>
          <Words>{text}</Words>
          <Words kind="detail">
            {[weekdayText(date), findArea(records, areaId)?.name].filter(Boolean).join(' · ')}
          </Words>
        </View>
      ))}
      {notes.length === 0 && <Words tone="quiet">You noted no changes this week.</Words>}
      <Button
        look="chip"
        size="small"
        icon="edit-3"
        label="Add change note"
        onPress={() => router.navigate({ pathname: '/note', params: { within: 'review' } })}
      />
    </Card>
  );
}

export const OutcomeStep = ({ records }: { records: Records }) => (
  <>
    <OutcomeCard records={records} />
    <ContextCard records={records} />
  </>
);
