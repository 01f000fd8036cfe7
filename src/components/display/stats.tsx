import { View } from 'react-native';

import { spokenTime, timeText } from '@/domain/format/durations';

import { Text } from './text';

export type Stat = { value: string; label: string; spoken?: string };

export const NO_STAT = { value: '–', spoken: '' };

export const timeStat = (minutes: number, label: string): Stat => ({
  value: timeText(minutes),
  spoken: spokenTime(minutes),
  label,
});

export const Stats = ({ stats }: { stats: Stat[] }) => (
  <View className="flex-row flex-wrap gap-x-4 gap-y-2">
    {stats.map(({ value, label, spoken }, place) => (
      <View
        key={place}
        accessible
        role="group"
        aria-label={`${spoken ?? value} ${label}`}
        className="max-w-full grow"
      >
        <Text variant="figure">{value}</Text>
        <Text variant="detail">{label}</Text>
      </View>
    ))}
  </View>
);
