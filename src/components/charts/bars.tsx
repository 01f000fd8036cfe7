import { clsx } from 'clsx';
import { View } from 'react-native';

import { spokenTime } from '@/domain/format/durations';
import type { AreaTime } from '@/domain/week/totals';

import { Transition } from '../display/motion';

export type Share = { id: string; colour: string; minutes: number };

export const loggedShares = (times: AreaTime[]): Share[] =>
  times.map(({ area, loggedMin }) => ({ id: area.id, colour: area.colour, minutes: loggedMin }));

const fill = (colour: string, minutes: number, wholeMin: number) => ({
  width: `${(100 * minutes) / Math.max(1, wholeMin)}%` as const,
  flexShrink: 1,
  borderRadius: 4,
  backgroundColor: colour,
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
      <Transition property="width" style={fill(colour, Math.min(loggedMin, plannedMin), wholeMin)} />
      {loggedMin > plannedMin && (
        <Transition
          property="width"
          style={[fill(colour, loggedMin - plannedMin, wholeMin), { marginLeft: 2, opacity: 0.4 }]}
        />
      )}
    </View>
  );
}

const Segment = ({ colour, minutes, wholeMin }: Share & { wholeMin: number }) => (
  <Transition
    property="width"
    style={[fill(colour, minutes, wholeMin), minutes > 0 && { marginHorizontal: 1 }]}
  />
);

type SplitProps = { shares: Share[]; wholeMin: number; className?: string };

/** How a whole is split between areas. */
export const SplitBar = ({ shares, wholeMin, className }: SplitProps) => (
  <View aria-hidden className={clsx('h-4 flex-row overflow-hidden rounded-mark bg-sunken', className)}>
    {shares.map((share) => (
      <Segment key={share.id} {...share} wholeMin={wholeMin} />
    ))}
  </View>
);
