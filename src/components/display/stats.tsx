import { View } from 'react-native';

import { spokenTime, timeText } from '@/domain/format/durations';

import { useTextScale } from '../theme/text-scale';
import { useCardWidth } from '../theme/widths';
import { Text } from './text';

export type Stat = { value: string; label: string; spoken?: string };

export const NO_STAT = { value: '–', spoken: '' };

export const timeStat = (minutes: number, label: string): Stat => ({
  value: timeText(minutes),
  spoken: spokenTime(minutes),
  label,
});

// Sizes as in the Tailwind theme, largest first.
const FIGURE_SIZES = [
  ['headline', 36],
  ['figure', 22],
  ['heading', 17],
  ['amount', 15],
] as const;
const DIGIT_WIDTH_EM = 0.6;

type FigureProps = { children: string; largest?: 'headline' | 'figure'; inset?: number };

/** A value in the largest type that keeps its number on one line of a card. `inset` is the width of what stands beside it. */
export function Figure({ children, largest = 'figure', inset = 0 }: FigureProps) {
  const room = (useCardWidth() - inset) / useTextScale();
  const letters = Math.max(...children.split(' ').map((word) => word.length));
  const fitting = FIGURE_SIZES.slice(largest === 'headline' ? 0 : 1).find(
    ([, size]) => letters * size * DIGIT_WIDTH_EM <= room,
  );
  return <Text variant={fitting?.[0] ?? 'caption'}>{children}</Text>;
}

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
        <Figure>{value}</Figure>
        <Text variant="detail">{label}</Text>
      </View>
    ))}
  </View>
);
