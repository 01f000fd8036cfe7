import { View } from 'react-native';

import { SplitBar } from '@/components/charts/bars';
import { Text } from '@/components/display/text';
import { useTextScale } from '@/components/theme/text-scale';
import { spokenTime } from '@/domain/format/durations';
import type { FocusArea } from '@/domain/model/entities';

const LABEL_WIDTH = 86;

type Props = { label: string; rows: { area: FocusArea; plannedMin: number }[]; wholeMin: number };

export function PlanBar({ label, rows, wholeMin }: Props) {
  const spoken = rows.map(({ area, plannedMin }) => `${area.name} ${spokenTime(plannedMin)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spoken}`}
      className="flex-row flex-wrap items-center"
    >
      <Text variant="detail" style={{ width: LABEL_WIDTH * useTextScale() }}>
        {label}
      </Text>
      <SplitBar
        className="grow basis-[160px]"
        shares={rows.map(({ area, plannedMin }) => ({
          id: area.id,
          colour: area.colour,
          minutes: plannedMin,
        }))}
        wholeMin={wholeMin}
      />
    </View>
  );
}
