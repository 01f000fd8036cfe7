import { useState } from 'react';
import { View } from 'react-native';

import { FigureTable } from '@/components/charts/figure-table';
import { Button } from '@/components/controls/button';
import { Disclosure } from '@/components/controls/disclosure';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { changeText, countText } from '@/domain/format/numbers';
import type { Pattern } from '@/domain/history/evidence';
import type { Goal } from '@/domain/model/entities';
import {
  correlationText,
  delayText,
  PATTERN_WORDS,
  steadinessReason,
  steadinessText,
  weekCountText,
} from '@/domain/wording/evidence';
import { useToday } from '@/state/store';

const WEEKS_AT_A_TIME = 12;

type Props = { goal: Goal; pattern: Pattern };

function WeeksTable({ goal, pattern: { pairs, r, delayWeeks } }: Props) {
  const today = useToday();
  const [count, setCount] = useState(WEEKS_AT_A_TIME);
  return (
    <FigureTable
      headings={['Week', 'Time', delayWeeks > 0 ? delayText(delayWeeks) : 'Change']}
      rows={pairs
        .slice(-count)
        .reverse()
        .map(({ week, minutes, change }) => ({
          cells: [spanText(week, today), timeText(minutes), changeText(change, goal.measureUnit)],
        }))}
    >
      {pairs.length > count && (
        <Button variant="link" size="small" label="Show earlier weeks" onPress={() => setCount(count * 3)} />
      )}
      {r !== null && <Text variant="caption" tone="quiet">{`Pearson r is ${correlationText(r)}.`}</Text>}
    </FigureTable>
  );
}

/**
 * How steady a label is. A tap gives the reason, and the weeks it rests on, newest first.
 * Beside a delayed pattern, the same week's is secondary.
 */
export function PatternWeeks({ goal, pattern, isSecondary }: Props & { isSecondary?: boolean }) {
  const today = useToday();
  const steadiness = steadinessText(pattern);
  return (
    <Disclosure
      summary={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {isSecondary && (
            <Text variant="detail" className="w-full">
              {`${PATTERN_WORDS[pattern.label]} in the same week`}
            </Text>
          )}
          {!!steadiness && (
            <Badge
              label={steadiness}
              {...(pattern.doubt || isSecondary ? { tone: 'quiet' } : { tone: 'success', icon: 'check' })}
            />
          )}
          <Text variant="detail">
            {steadiness ? weekCountText(pattern) : `See the ${countText(pattern.pairs.length, 'week')}`}
          </Text>
        </View>
      }
    >
      <View className="gap-2 pb-2">
        {pattern.r !== null && <Text variant="detail">{steadinessReason(pattern, today)}</Text>}
        <WeeksTable goal={goal} pattern={pattern} />
      </View>
    </Disclosure>
  );
}
