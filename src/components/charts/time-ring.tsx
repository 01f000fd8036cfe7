import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { spokenTime, timeText } from '@/domain/format/durations';
import { sumOf } from '@/domain/model/arithmetic';

import { AnimatedArc } from '../display/motion';
import { Text } from '../display/text';
import { useTextScale } from '../theme/text-scale';
import { usePalette } from '../theme/use-palette';
import type { Share } from './bars';

const SIZE = 88;
const STROKE = 8;
const GAP = 2.5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const totalOf = (shares: Share[]) => sumOf(shares, (share) => share.minutes);

function variantThatFits({ length }: string) {
  if (length > 6) return 'caption';
  return length > 4 ? 'amount' : 'heading';
}

export function TimeRing({ shares, plannedMin }: { shares: Share[]; plannedMin: number }) {
  const size = SIZE * useTextScale();
  const loggedMin = totalOf(shares);
  const perMinute = CIRCUMFERENCE / Math.max(1, loggedMin, plannedMin);
  const logged = timeText(loggedMin);
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenTime(loggedMin)} logged of ${spokenTime(plannedMin)} planned`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={usePalette().sunken} />
          {shares.map(({ id, colour, minutes }, index) => (
            <AnimatedArc
              key={id}
              {...RING}
              stroke={colour}
              circumference={CIRCUMFERENCE}
              start={totalOf(shares.slice(0, index)) * perMinute}
              length={Math.max(0, minutes * perMinute - GAP)}
            />
          ))}
        </Svg>
      </View>
      <Text variant={variantThatFits(logged)}>{logged}</Text>
      <Text variant="small" tone="quiet">{`of ${timeText(plannedMin)}`}</Text>
    </View>
  );
}
