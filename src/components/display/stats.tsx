import { View } from 'react-native';

import { spokenTime, timeText } from '@/domain/format/durations';

import { Words } from './text';

export type Figure = { value: string; label: string; spoken?: string };

export const NO_FIGURE = { value: '–', spoken: '' };

export const timeFigure = (minutes: number, label: string): Figure => ({
  value: timeText(minutes),
  spoken: spokenTime(minutes),
  label,
});

export const Figures = ({ figures }: { figures: Figure[] }) => (
  <View className="flex-row flex-wrap gap-x-4 gap-y-2">
    {figures.map(({ value, label, spoken }, place) => (
      <View
        key={place}
        accessible
        role="group"
        aria-label={`${spoken ?? value} ${label}`}
        className="max-w-full grow"
      >
        <Words kind="figure">{value}</Words>
        <Words kind="detail">{label}</Words>
      </View>
    ))}
  </View>
);
