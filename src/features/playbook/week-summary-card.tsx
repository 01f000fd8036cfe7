import { router } from 'expo-router';
import { View } from 'react-native';

import { loggedShares, SplitBar } from '@/components/charts/bars';
import { Pressable } from '@/components/controls/pressable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { DECISION_WORDS } from '@/domain/format/labels';
import { DECISIONS } from '@/domain/model/options';
import type { Records, WeekRecord } from '@/domain/model/records';
import { hasCurrentMeasure, measureOf, readOutcome } from '@/domain/week/outcome';
import { totalLogged, totalPlanned, weekTime } from '@/domain/week/totals';
import { chipText } from '@/domain/wording/outcome';
import { useToday } from '@/state/store';

import { OutcomeBadge } from '../common/outcome-badge';

/** "1 Stop, 2 Keep". */
function decisionsText({ review }: WeekRecord): string {
  if (!review) return 'Not reviewed';
  return DECISIONS.flatMap((decision) => {
    const count = review.perAreaJson.filter((verdict) => verdict.decision === decision).length;
    return count > 0 ? `${count} ${DECISION_WORDS[decision]}` : [];
  }).join(', ');
}

export function WeekSummaryCard({ records, week }: { records: Records; week: WeekRecord }) {
  const today = useToday();
  const reading = readOutcome(records, week);
  const { value, change } = reading;
  const [loggedMin, plannedMin] = [totalLogged(week), totalPlanned(week.allocations)];

  return (
    <Pressable onPress={() => router.navigate({ pathname: '/playbook/week/[id]', params: { id: week.id } })}>
      <Card>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="heading" className="shrink">
              {spanText(week, today)}
            </Text>
            {value !== undefined && (
              <OutcomeBadge
                goal={records.goal}
                // Which way was better is not kept for a replaced measure, so its change gets no colour.
                change={hasCurrentMeasure(records.goal, week) ? change : undefined}
                label={chipText(value, measureOf(records.goal, week).measureUnit, reading)}
              />
            )}
          </View>
          <Icon name="chevron-right" tone="quiet" />
        </View>
        <SplitBar shares={loggedShares(weekTime(records, week))} wholeMin={Math.max(loggedMin, plannedMin)} />
        <Text variant="detail">{`${timeText(loggedMin)} of ${timeText(plannedMin)} · ${decisionsText(week)}`}</Text>
      </Card>
    </Pressable>
  );
}
