import { Line, Path, Rect } from 'react-native-svg';

import { spokenTime } from '@/domain/format/durations';
import { changeText, countText } from '@/domain/format/numbers';

import { usePalette } from '../theme/use-palette';
import { useCardWidth } from '../theme/widths';
import { Canvas, Label, Labels } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { scatterLayout, type ScatterSeries } from './layout/scatter-layout';
import { Victory } from './victory';

const height = CHART_HEIGHTS.scatter;

export type ScatterChartProps = ScatterSeries & {
  /** What the upright axis shows, such as "change that week". */
  changeName: string;
  colour: string;
};

function describe({ pairs, unit, changeName }: ScatterChartProps): string {
  const rangeText = (values: number[], write: (value: number) => string) =>
    `from ${write(Math.min(...values))} to ${write(Math.max(...values))}`;
  const time = rangeText(
    pairs.map((pair) => pair.minutes),
    spokenTime,
  );
  const change = rangeText(
    pairs.map((pair) => pair.change),
    (value) => changeText(value, unit),
  );
  return `${countText(pairs.length, 'week')} as dots: time ${time}, against the ${changeName}, ${change}`;
}

/** An area's weeks as dots: its time against the outcome's change. */
export function ScatterChart(props: ScatterChartProps) {
  const { changeName, colour } = props;
  const { page, line, quiet } = usePalette();
  const width = useCardWidth();
  const { frame, scale, trend, labels, zeroLevel, dots } = scatterLayout(props, width);
  // One path, so that ten years of weeks are still one view.
  const circles = dots.map(
    ({ x, y, radius: r }) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  );

  return (
    <Canvas width={width} height={height} description={describe(props)}>
      <Rect width={width} height={height} rx={14} fill={page} />
      <Label x={10} y={17} textAnchor="start">
        {changeName}
      </Label>
      <Path
        d={`M${frame.left} ${frame.top}V${frame.bottom}H${frame.right}`}
        fill="none"
        stroke={line}
        strokeWidth={1.5}
      />
      {zeroLevel !== undefined && (
        <Line
          x1={frame.left}
          x2={frame.right}
          y1={zeroLevel}
          y2={zeroLevel}
          stroke={quiet}
          strokeOpacity={0.5}
          strokeDasharray="3 4"
        />
      )}
      {trend.length > 0 && (
        <Victory.Curve
          scale={scale}
          interpolation="linear"
          data={trend.map(({ time, change }) => ({ _x: time, _y: change }))}
          style={{ stroke: colour, strokeOpacity: 0.3, strokeWidth: 3, strokeLinecap: 'round' }}
        />
      )}
      <Path d={circles.join('')} fill={colour} />
      <Labels labels={labels} />
    </Canvas>
  );
}
