import { Line } from 'react-native-svg';

import { spanText } from '@/domain/format/days';
import { spokenTime } from '@/domain/format/durations';

import { usePalette } from '../theme/use-palette';
import { useCardWidth } from '../theme/widths';
import { Canvas, cornersFor, Labels } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { TIME_FLOOR, timeLayout, type TimeColumn } from './layout/time-layout';
import { Victory } from './victory';

export type StackedTimeProps = { weeks: TimeColumn[] };

function describe({ times, ...span }: TimeColumn): string {
  const areas = times?.map(({ area, loggedMin }) => `${area.name} ${spokenTime(loggedMin)}`).join(', ');
  return `${spanText(span)}: ${areas ?? 'no records'}`;
}

export function StackedTimeChart({ weeks }: StackedTimeProps) {
  const { card, line } = usePalette();
  const width = useCardWidth();
  const { blocks, barWidth, labels } = timeLayout(weeks, width);

  return (
    <Canvas
      width={width}
      height={CHART_HEIGHTS.stackedTime}
      description={['Time by area and week', ...weeks.map(describe)].join('. ')}
    >
      <Line x1={0} x2={width} y1={TIME_FLOOR + 1} y2={TIME_FLOOR + 1} stroke={line} />
      {blocks.map(({ area, x, top, bottom }) => (
        <Victory.Bar
          key={`${x} ${area.id}`}
          x={x}
          y0={bottom}
          y={top}
          barWidth={barWidth}
          cornerRadius={cornersFor(bottom - top)}
          style={{ fill: area.colour, stroke: card, strokeWidth: 1.5 }}
        />
      ))}
      <Labels labels={labels} />
    </Canvas>
  );
}
