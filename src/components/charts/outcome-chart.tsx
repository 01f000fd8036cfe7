import { Circle, Line, Path } from 'react-native-svg';

import { spanText } from '@/domain/format/days';
import { countText, figureText } from '@/domain/format/numbers';

import { IconText } from '../display/icon-text';
import { usePalette } from '../theme/use-palette';
import { useCardWidth } from '../theme/widths';
import { Canvas, Labels } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { OUTCOME_FLOOR, outcomeLayout, type OutcomeSeries } from './layout/outcome-layout';
import { Victory } from './victory';

export type OutcomeChartProps = OutcomeSeries & { measureName: string; marksNotes?: boolean };

function describe({ measureName, unit, points, target, marksNotes }: OutcomeChartProps): string {
  const weeks = points.map((point) => {
    const notes = marksNotes && point.noteCount > 0 ? `, ${countText(point.noteCount, 'change note')}` : '';
    return `${spanText(point)}: ${point.value === undefined ? 'not recorded' : figureText(point.value, unit)}${notes}`;
  });
  return [
    `${measureName} by week`,
    ...weeks,
    ...(target === undefined ? [] : [`Target ${figureText(target, unit)}`]),
  ].join('. ');
}

// The layout has already put each point in its place.
const IN_PLACE = { x: (x: number) => x, y: (y: number) => y };

export function OutcomeChart(props: OutcomeChartProps) {
  const { points, unit, target, marksNotes } = props;
  const { ember, card, quiet } = usePalette();
  const width = useCardWidth();
  const { scale, dots, targetLevel, namesTarget, labels } = outcomeLayout(props, width);
  const newest = dots.at(-1);

  const series = {
    scale: IN_PLACE,
    interpolation: 'linear',
    // A week with no value leaves a gap in the line.
    data: points.map(({ value }, index) => ({
      _x: scale.x(index),
      _y: value === undefined ? undefined : scale.y(value),
      _y0: OUTCOME_FLOOR,
    })),
  };

  function targetText(value: number): string {
    const side = dots.every((dot) => dot.value < value) ? 'above' : 'below';
    return `Target ${figureText(value, unit)} is ${targetLevel === undefined ? `${side} this chart` : 'the dashed line'}`;
  }

  return (
    <>
      <Canvas width={width} height={CHART_HEIGHTS.outcome} description={describe(props)}>
        {targetLevel !== undefined && (
          <Line x1={0} x2={width} y1={targetLevel} y2={targetLevel} stroke={quiet} strokeDasharray="3 4" />
        )}
        <Victory.Area {...series} style={{ fill: ember, fillOpacity: 0.12, stroke: 'none' }} />
        <Victory.Curve {...series} style={{ stroke: ember, strokeWidth: 3, strokeLinejoin: 'round' }} />
        {dots.map((dot) => (
          <Circle
            key={dot.index}
            cx={dot.x}
            cy={dot.y}
            r={dot === newest ? 5.5 : 4}
            stroke={ember}
            strokeWidth={2.5}
            fill={dot === newest ? ember : card}
          />
        ))}
        {marksNotes &&
          points.map(
            ({ startDate, noteCount }, index) =>
              noteCount > 0 && (
                <Path
                  key={startDate}
                  d={`M${scale.x(index)} ${OUTCOME_FLOOR - 4}l4 4l-4 4l-4 -4z`}
                  fill={quiet}
                />
              ),
          )}
        <Labels labels={labels} />
      </Canvas>
      {target !== undefined && !namesTarget && <IconText icon="target">{targetText(target)}</IconText>}
    </>
  );
}
