import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { useIsCompact } from '@/components/theme/widths';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { countText, signedText } from '@/domain/format/numbers';
import type { Pattern } from '@/domain/history/evidence';
import { useToday } from '@/state/store';

const WEEKS_AT_A_TIME = 12;

function Line({ cells: [week, time, change], variant }: { cells: string[]; variant: 'caption' | 'detail' }) {
  const isCompact = useIsCompact();
  return (
    <View accessible className="flex-row flex-wrap gap-x-2">
      <Text variant={variant} className={isCompact ? 'w-full' : 'flex-[2]'}>
        {week}
      </Text>
      <Text variant={variant} tone="ink" className="flex-1 text-right">
        {time}
      </Text>
      <Text variant={variant} tone="ink" className="flex-1 text-right">
        {change}
      </Text>
    </View>
  );
}

/** The weeks that a label rests on, newest first. */
export function PatternWeeks({ pattern: { pairs, r } }: { pattern: Pattern }) {
  const today = useToday();
  const [count, setCount] = useState(WEEKS_AT_A_TIME);
  return (
    <View className="gap-1.5 rounded-control bg-page p-3">
      <Line variant="caption" cells={['Week', 'Time', 'Change']} />
      {pairs
        .slice(-count)
        .reverse()
        .map(({ week, minutes, change }) => (
          <Line
            key={week.id}
            variant="detail"
            cells={[spanText(week, today), timeText(minutes), signedText(change)]}
          />
        ))}
      {pairs.length > count && (
        <Button variant="link" size="small" label="Show earlier weeks" onPress={() => setCount(count * 3)} />
      )}
      <Text variant="caption" tone="quiet">
        {r === null
          ? `No correlation can be worked out from ${countText(pairs.length, 'week')}.`
          : `Pearson r is ${signedText(Number(r.toFixed(2)))} over ${countText(pairs.length, 'week')}.`}
      </Text>
    </View>
  );
}
