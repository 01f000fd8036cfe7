import { Circle, G, Line, Path } from 'react-native-svg';

import { spanText } from '@/domain/format/days';
import { briefNumber, countText, numberText } from '@/domain/format/numbers';
import type { OutcomePoint } from '@/domain/history/timeline';

import { usePalette } from '../theme/use-palette';
import { useCardWidth } from '../theme/widths';
import { Canvas, columnsOf, Label, WeekLabels } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { Victory } from './victory';

const height = CHART_HEIGHTS.outcome;
const padding = { top: 24, bottom: 24 };
const floor = height - padding.bottom;

export type OutcomeChartProps = {
  measureName: string;
  unit?: string;
  points: OutcomePoint[];
  target?: number;
  marksNotes?: boolean;
};

function describe({ measureName, points, target, marksNotes }: OutcomeChartProps): string {
  const weeks = points.map((point) => {
    const notes = marksNotes && point.noteCount > 0 ? `, ${countText(point.noteCount, 'change note')}` : '';
    return `${spanText(point)}: ${point.value === undefined ? 'not recorded' : numberText(point.value)}${notes}`;
  });
  return [
    `${measureName} by week`,
    ...weeks,
    ...(target === undefined ? [] : [`Target ${numberText(target)}`]),
  ].join('. ');
}

/** From a little under the lowest value, so that its dot stands clear of the dates. */
function rangeOf(values: number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = (high - low) * 0.15 || Math.abs(high) || 1;
  return [low - margin, low === high ? high + margin : high];
}

export function OutcomeChart(props: OutcomeChartProps) {
  const { points, target, marksNotes } = props;
  const { ember, card, quiet } = usePalette();
  const width = useCardWidth();
  const columns = columnsOf(width, points.length);

  const recorded = points.flatMap(({ value }, index) =>
    value === undefined ? [] : { value, index, label: briefNumber(value) },
  );
  const [low, high] = rangeOf([
    ...recorded.map(({ value }) => value),
    ...(target === undefined ? [] : [target]),
  ]);
  const level = (value: number) => floor - ((value - low) / (high - low)) * (floor - padding.top);
  const newest = recorded.at(-1)?.index;
  const longestLabel = Math.max(...recorded.map(({ label }) => label.length));

  const series = {
    scale: { x: columns.middle, y: level },
    interpolation: 'linear',
    // A week with no value leaves a gap in the line.
    data: points.map(({ value }, index) => ({ _x: index, _y: value, _y0: low })),
  };
  // The target's name goes at the end that the line is further from.
  const distance = (point?: { value: number }) => Math.abs((point?.value ?? 0) - (target ?? 0));
  const isTargetNamedFirst = distance(recorded[0]) >= distance(recorded.at(-1));

  return (
    <Canvas width={width} height={height} description={describe(props)}>
      {target !== undefined && (
        <G>
          <Line
            x1={0}
            x2={width}
            y1={level(target)}
            y2={level(target)}
            stroke={quiet}
            strokeDasharray="3 4"
          />
          <Label
            x={isTargetNamedFirst ? 0 : width}
            y={level(target) - 6}
            textAnchor={isTargetNamedFirst ? 'start' : 'end'}
          >
            {`Target ${numberText(target)}`}
          </Label>
        </G>
      )}
      <Victory.Area {...series} style={{ fill: ember, fillOpacity: 0.12, stroke: 'none' }} />
      <Victory.Curve {...series} style={{ stroke: ember, strokeWidth: 3, strokeLinejoin: 'round' }} />
      {recorded.map(({ value, index, label }) => (
        <G key={index}>
          <Circle
            cx={columns.middle(index)}
            cy={level(value)}
            r={index === newest ? 5.5 : 4}
            stroke={ember}
            strokeWidth={2.5}
            fill={index === newest ? ember : card}
          />
          {columns.hasRoom(index, longestLabel, newest) && (
            <Label x={columns.labelAt(index, label)} y={level(value) - 11} isStrong={index === newest}>
              {label}
            </Label>
          )}
        </G>
      ))}
      {marksNotes &&
        points.map(
          ({ startDate, noteCount }, index) =>
            noteCount > 0 && (
              <Path
                key={startDate}
                d={`M${columns.middle(index)} ${floor - 4}l4 4l-4 4l-4 -4z`}
                fill={quiet}
              />
            ),
        )}
      <WeekLabels weeks={points} width={width} height={height} />
    </Canvas>
  );
}
