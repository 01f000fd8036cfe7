import { View } from 'react-native';
import { Circle, G, Polyline, Rect, Svg } from 'react-native-svg';

import { usePalette } from '@/components/theme/use-palette';

// A drawing, not data: hours shift from one area to another, week by week, under a wandering line.
const COLUMNS = [
  { split: 8, dot: 42 },
  { split: 11, dot: 38 },
  { split: 11, dot: 41 },
  { split: 18, dot: 31 },
  { split: 22, dot: 33 },
  { split: 29, dot: 22 },
  { split: 32, dot: 15 },
].map((column, place) => ({ ...column, x: 30 + place * 40 }));

export function PlusPicture() {
  const { ember, keep, 'clay-wash': wash } = usePalette();
  return (
    <View aria-hidden className="rounded-card bg-clay-wash">
      <Svg width="100%" height={112} viewBox="0 0 300 112">
        <Polyline
          points={COLUMNS.map(({ x, dot }) => `${x},${dot}`).join(' ')}
          fill="none"
          stroke={ember}
          strokeWidth={3}
        />
        {COLUMNS.map(({ x, split, dot }) => (
          <G key={x}>
            <Circle cx={x} cy={dot} r={4} fill={wash} stroke={ember} strokeWidth={2.5} />
            <Rect x={x - 13} y={58} width={26} height={40 - split} rx={4} fill={keep} opacity={0.35} />
            <Rect x={x - 13} y={100 - split} width={26} height={split} rx={4} fill={ember} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
