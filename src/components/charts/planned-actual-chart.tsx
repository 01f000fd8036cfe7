import { G } from 'react-native-svg';

import { spokenTime, timeText } from '@/domain/format/durations';

import { useCardWidth } from '../theme/widths';
import { Canvas, cornersFor, Label } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { Victory } from './victory';

const height = CHART_HEIGHTS.plannedActual;
const padding = { left: 62, right: 66 };

// Victory's types leave out the x0 that a horizontal bar needs.
const FROM_THE_LEFT = { horizontal: true, x0: padding.left };

export type PlannedActualProps = { plannedMin: number; loggedMin: number; scaleMin: number; colour: string };

/** `scaleMin` is the longest bar of any area, so that areas can be compared with each other. */
export function PlannedActualChart({ plannedMin, loggedMin, scaleMin, colour }: PlannedActualProps) {
  const width = useCardWidth();
  const lengthOf = (minutes: number) => (minutes / scaleMin) * (width - padding.left - padding.right);
  const bars = [
    { name: 'Planned', minutes: plannedMin, fillOpacity: 0.35, middle: 13 },
    { name: 'Actual', minutes: loggedMin, fillOpacity: 1, middle: 39 },
  ];

  return (
    <Canvas
      width={width}
      height={height}
      description={`Planned ${spokenTime(plannedMin)}, actual ${spokenTime(loggedMin)}`}
    >
      {bars.map(({ name, minutes, fillOpacity, middle }) => (
        <G key={name}>
          {minutes > 0 && (
            <Victory.Bar
              {...FROM_THE_LEFT}
              x={padding.left + lengthOf(minutes)}
              y={middle}
              barWidth={21}
              cornerRadius={cornersFor(lengthOf(minutes))}
              style={{ fill: colour, fillOpacity, stroke: 'none' }}
            />
          )}
          <Label x={0} y={middle + 5} fontSize={14} textAnchor="start">
            {name}
          </Label>
          <Label
            x={padding.left + (minutes > 0 ? lengthOf(minutes) + 8 : 0)}
            y={middle + 5}
            fontSize={14}
            textAnchor="start"
            isStrong
          >
            {timeText(minutes)}
          </Label>
        </G>
      ))}
    </Canvas>
  );
}
