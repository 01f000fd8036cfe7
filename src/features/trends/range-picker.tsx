import { View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import type { IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { countText } from '@/domain/format/numbers';
import { RANGE_WEEKS } from '@/domain/history/timeline';

/** `count` calendar weeks, ending `weeksBack` closed weeks before the newest. */
export type Range = { count: number; weeksBack: number };

type Props = {
  range: Range;
  /** Fewer than `range.count` where the history is shorter. */
  shownCount: number;
  canGrow: boolean;
  canGoEarlier: boolean;
  onChange: (range: Range) => void;
};

/** A window on a track: its own buttons set its length, and the track's slide it through the weeks. */
export function RangePicker({ range, shownCount, canGrow, canGoEarlier, onChange }: Props) {
  const { count, weeksBack } = range;
  const step = (icon: IconName, label: string, change: Partial<Range> | false) => (
    <IconButton
      variant="link"
      icon={icon}
      label={label}
      disabled={!change}
      onPress={() => onChange({ ...range, ...change })}
    />
  );
  return (
    <View role="group" aria-label="Range" className="flex-row items-center rounded-button bg-sunken p-1">
      {step('chevron-left', 'Earlier weeks', canGoEarlier && { weeksBack: weeksBack + 1 })}
      <View className="flex-1 flex-row items-center rounded-control border border-line bg-raised">
        {step('minus', 'One week fewer', shownCount > RANGE_WEEKS.min && { count: shownCount - 1 })}
        <Text variant="amount" aria-live="polite" className="flex-1 text-center">
          {countText(shownCount, 'week')}
        </Text>
        {step('plus', 'One week more', canGrow && count < RANGE_WEEKS.max && { count: count + 1 })}
      </View>
      {step('chevron-right', 'Later weeks', weeksBack > 0 && { weeksBack: weeksBack - 1 })}
    </View>
  );
}
