import { memo } from 'react';
import { View } from 'react-native';

import { spokenTime } from '@/domain/format/durations';
import type { AreaTime } from '@/domain/week/totals';

import { Transition } from '../display/motion';

export type Share = { id: string; colour: string; minutes: number };

export const loggedShares = (times: AreaTime[]): Share[] =>
  times.map(({ area, loggedMin }) => ({ id: area.id, colour: area.colour, minutes: loggedMin }));

const widthOf = (minutes: number, wholeMin: number) => ({
  width: `${(100 * minutes) / Math.max(1, wholeMin)}%` as const,
  overflow: 'hidden' as const,
});

/** Logged time against the plan. Time over it follows in a lighter tint. */
export function PlanProgress({
  label,
  loggedMin,
  plannedMin,
  colour,
}: {
  label: string;
  loggedMin: number;
  plannedMin: number;
  colour: string;
}) {
  const wholeMin = Math.max(loggedMin, plannedMin);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spokenTime(loggedMin)} logged of ${spokenTime(plannedMin)} planned`}
      className="h-2 flex-row overflow-hidden rounded-full bg-sunken"
    >
      <Transition property="width" style={widthOf(Math.min(loggedMin, plannedMin), wholeMin)}>
        <View className="flex-1 rounded-full" style={{ backgroundColor: colour }} />
      </Transition>
      <Transition property="width" style={widthOf(wholeMin - plannedMin, wholeMin)}>
        <View className="ml-0.5 flex-1 rounded-full opacity-40" style={{ backgroundColor: colour }} />
      </Transition>
    </View>
  );
}

const Segment = memo(function Segment({ colour, minutes, wholeMin }: Share & { wholeMin: number }) {
  return (
    <Transition property="width" style={widthOf(minutes, wholeMin)}>
      <View className="mx-px flex-1 rounded-mark" style={{ backgroundColor: colour }} />
    </Transition>
  );
});

/** How a whole is split between areas. */
export const SplitBar = ({ shares, wholeMin }: { shares: Share[]; wholeMin: number }) => (
  <View aria-hidden className="h-4 flex-row overflow-hidden rounded-mark bg-sunken">
    {shares.map((share) => (
      <Segment key={share.id} {...share} wholeMin={wholeMin} />
    ))}
  </View>
);
