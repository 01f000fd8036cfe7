import { View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import type { IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Grid } from '@/components/layout/grid';
import { countText } from '@/domain/format/numbers';
import { RANGE_WEEKS } from '@/domain/history/timeline';

/** `count` calendar weeks, ending `weeksBack` closed weeks before the newest. */
export type Range = { count: number; weeksBack: number };

const PRESETS = [4, 8, 12].map((value) => ({ value, label: countText(value, 'week') }));

type Step = { icon: IconName; label: string; to: Range | false };

function Stepper({
  text,
  steps,
  onChange,
}: {
  text: string;
  steps: [Step, Step];
  onChange: (range: Range) => void;
}) {
  const [down, up] = steps.map(({ icon, label, to }) => (
    <IconButton key={label} icon={icon} label={label} disabled={!to} onPress={() => to && onChange(to)} />
  ));
  return (
    <View className="flex-1 flex-row items-center">
      {down}
      <Text variant="caption" aria-live="polite" className="flex-1 text-center">
        {text}
      </Text>
      {up}
    </View>
  );
}

type Props = {
  range: Range;
  /** Fewer than `range.count` where the history is shorter. */
  shownCount: number;
  ending: string;
  canGrow: boolean;
  canGoEarlier: boolean;
  onChange: (range: Range) => void;
};

export function RangePicker({
  range: { count, weeksBack },
  shownCount,
  ending,
  canGrow,
  canGoEarlier,
  onChange,
}: Props) {
  return (
    <>
      <SegmentedControl
        label="Range"
        options={PRESETS}
        value={shownCount}
        onChange={(preset) => onChange({ count: preset, weeksBack })}
      />
      <Grid cellWidth={125}>
        <Stepper
          text={countText(shownCount, 'week')}
          onChange={onChange}
          steps={[
            {
              icon: 'minus',
              label: 'One week fewer',
              to: shownCount > RANGE_WEEKS.min && { count: shownCount - 1, weeksBack },
            },
            {
              icon: 'plus',
              label: 'One week more',
              to: canGrow && count < RANGE_WEEKS.max && { count: count + 1, weeksBack },
            },
          ]}
        />
        <Stepper
          text={`to ${ending}`}
          onChange={onChange}
          steps={[
            {
              icon: 'chevron-left',
              label: 'Earlier weeks',
              to: canGoEarlier && { count, weeksBack: weeksBack + 1 },
            },
            {
              icon: 'chevron-right',
              label: 'Later weeks',
              to: weeksBack > 0 && { count, weeksBack: weeksBack - 1 },
            },
          ]}
        />
      </Grid>
    </>
  );
}
