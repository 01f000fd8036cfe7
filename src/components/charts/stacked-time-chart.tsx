import { Line } from 'react-native-svg';

import { spanText } from '@/domain/format/days';
import { spokenTime } from '@/domain/format/durations';
import { numberText } from '@/domain/format/numbers';
import { sumOf } from '@/domain/model/arithmetic';
import type { Span } from '@/domain/model/calendar';
import type { AreaTime } from '@/domain/week/totals';

import { usePalette } from '../theme/use-palette';
import { useCardWidth } from '../theme/widths';
import { Canvas, columnsOf, cornersFor, Label, WeekLabels } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { Victory } from './victory';

const height = CHART_HEIGHTS.stackedTime;
const padding = { top: 20, bottom: 24 };
const floor = height - padding.bottom;

/** A week with no `times` was missed. */
type Column = Span & { times?: AreaTime[] };
export type StackedTimeProps = { weeks: Column[] };

const totalOf = (times: AreaTime[] = []) => sumOf(times, (time) => time.loggedMin);

function describe({ times, ...span }: Column): string {
  const areas = times?.map(({ area, loggedMin }) => `${area.name} ${spokenTime(loggedMin)}`).join(', ');
  return `${spanText(span)}: ${areas ?? 'no records'}`;
}

export function StackedTimeChart({ weeks }: StackedTimeProps) {
  const { card, line } = usePalette();
  const width = useCardWidth();
  const columns = columnsOf(width, weeks.length);
  const tallestMin = Math.max(1, ...weeks.map(({ times }) => totalOf(times)));
  const lengthOf = (minutes: number) => (minutes / tallestMin) * (floor - padding.top);

  const blocks = weeks.flatMap(({ times = [] }, column) =>
    times.flatMap(({ area, loggedMin }, index) =>
      loggedMin > 0
        ? {
            area,
            column,
            foot: floor - lengthOf(totalOf(times.slice(0, index))),
            length: lengthOf(loggedMin),
          }
        : [],
    ),
  );
  // Narrow columns have room for whole hours only.
  const labels = weeks.map(
    ({ times }) =>
      times && `${numberText(Number((totalOf(times) / 60).toFixed(columns.step < 44 ? 0 : 1)))}h`,
  );
  const longestLabel = Math.max(...labels.map((label) => label?.length ?? 0)) - 0.5;

  return (
    <Canvas
      width={width}
      height={height}
      description={['Time by area and week', ...weeks.map(describe)].join('. ')}
    >
      <Line x1={0} x2={width} y1={floor + 1} y2={floor + 1} stroke={line} />
      {blocks.map(({ area, column, foot, length }) => (
        <Victory.Bar
          key={`${column} ${area.id}`}
          x={columns.middle(column)}
          y0={foot}
          y={foot - length}
          barWidth={Math.min(40, columns.step * 0.72)}
          cornerRadius={cornersFor(length)}
          style={{ fill: area.colour, stroke: card, strokeWidth: 1.5 }}
        />
      ))}
      {labels.map(
        (label, index) =>
          label !== undefined &&
          columns.hasRoom(index, longestLabel) && (
            <Label
              key={index}
              x={columns.labelAt(index, label)}
              y={floor - lengthOf(totalOf(weeks[index]?.times)) - 6}
            >
              {label}
            </Label>
          ),
      )}
      <WeekLabels weeks={weeks} width={width} height={height} />
    </Canvas>
  );
}
