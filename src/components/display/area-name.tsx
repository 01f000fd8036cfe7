import type { ReactNode } from 'react';
import { View } from 'react-native';

import { timeText } from '@/domain/format/durations';
import type { FocusArea } from '@/domain/model/entities';
import type { AreaTime } from '@/domain/week/totals';

import { useTextScale } from '../theme/text-scale';
import { Text } from './text';

export const Dot = ({ colour }: { colour: string }) => (
  <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
);

// Enough for the dot and a long word.
const LEAST_NAME_WIDTH = 140;

/** An area's dot and name. What stands at the right drops to its own line rather than squeeze the name. */
export const AreaName = ({ area, children }: { area: FocusArea; children?: ReactNode }) => (
  <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
    <View
      className="shrink grow flex-row items-center gap-2"
      style={{ width: LEAST_NAME_WIDTH * useTextScale() }}
    >
      <Dot colour={area.colour} />
      <Text variant="heading" className="shrink">
        {area.name}
      </Text>
    </View>
    {!!children && (
      <View className="ml-auto max-w-full flex-row flex-wrap items-center justify-end gap-2">{children}</View>
    )}
  </View>
);

export const Legend = ({ areas }: { areas: FocusArea[] }) => (
  <View className="flex-row flex-wrap gap-x-4 gap-y-1">
    {areas.map(({ id, colour, name }) => (
      <View key={id} className="max-w-full flex-row items-center gap-1.5">
        <Dot colour={colour} />
        <Text variant="detail" className="shrink">
          {name}
        </Text>
      </View>
    ))}
  </View>
);

type TimeProps = Pick<AreaTime, 'loggedMin' | 'plannedMin'> & { minWidth?: number };

/** "2h of 4h". */
export const LoggedOfPlanned = ({ loggedMin, plannedMin, minWidth }: TimeProps) => (
  <Text variant="detail" className="text-right" style={{ minWidth }}>
    <Text variant="amount">{timeText(loggedMin)}</Text>
    {plannedMin > 0 && ` of ${timeText(plannedMin)}`}
  </Text>
);
