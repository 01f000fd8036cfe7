import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Words } from '@/components/display/text';
import { useIsCramped } from '@/components/theme/widths';
import { spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { counted, signed } from '@/domain/format/numbers';
import type { Pattern } from '@/domain/history/evidence';
import { useToday } from '@/state/store';

const WEEKS_AT_A_TIME = 12;

function Line({ cells: [week, time, change], kind }: { cells: string[]; kind: 'caption' | 'detail' }) {
  const isCramped = useIsCramped();
  return (
    <View accessible className="flex-row flex-wrap gap-x-2">
      <Words kind={kind} className={isCramped ? 'w-full' : 'flex-[2]'}>
        {week}
      </Words>
      <Words kind={kind} tone="ink" className="flex-1 text-right">
        {time}
      </Words>
      <Words kind={kind} tone="ink" className="flex-1 text-right">
        {change}
      </Words>
    </View>
  );
}

/** The weeks that a label rests on, newest first. */
export function PatternWeeks({ pattern: { pairs, r } }: { pattern: Pattern }) {
  const today = useToday();
  const [count, setCount] = useState(WEEKS_AT_A_TIME);
  return (
    <View className="gap-1.5 rounded-control bg-page p-3">
      <Line kind="caption" cells={['Week', 'Time', 'Change']} />
      {pairs
        .slice(-count)
        .reverse()
        .map(({ week, minutes, change }) => (
          <Line
            key={week.id}
            kind="detail"
            cells={[spanText(week, today), timeText(minutes), signed(change)]}
          />
        ))}
      {pairs.length > count && (
        <Button look="link" size="small" label="Show earlier weeks" onPress={() => setCount(count * 3)} />
      )}
      <Words kind="caption" tone="quiet">
        {r === null
          ? `No correlation can be worked out from ${counted(pairs.length, 'week')}.`
          : `Pearson r is ${signed(Number(r.toFixed(2)))} over ${counted(pairs.length, 'week')}.`}
      </Words>
    </View>
  );
}
