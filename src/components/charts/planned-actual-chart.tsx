import { G } from 'react-native-svg';

import { spokenTime, timeText } from '@/domain/wording';

import { useCardWidth } from '../theme/room';
import { Canvas, IN_CANVAS, Label } from './canvas';
import { CHART_HEIGHTS } from './heights';
import { VictoryBar } from './victory';

const height = CHART_HEIGHTS.plannedActual;
const padding = { top: 0, bottom: 0, left: 62, right: 66 };

export type PlannedActualProps = { plannedMin: number; loggedMin: number; scaleMin: number; colour: string };

/** `scaleMin` is the longest bar of any area, so that areas can be compared with each other. */
export function PlannedActualChart({ plannedMin, loggedMin, scaleMin, colour }: PlannedActualProps) {
  const width = useCardWidth();
  const lengthOf = (minutes: number) => (minutes / scaleMin) * (width - padding.left - padding.right);
  const bars = [
    { name: 'Planned', x: 1, y: plannedMin, opacity: 0.35, baseline: 18 },
    { name: 'Actual', x: 0, y: loggedMin, opacity: 1, baseline: 44 },
  ];
  const radius = ({ datum }: { datum?: { y: number } }) => Math.min(6, lengthOf(datum?.y ?? 0) / 2);
  const drawn = bars.filter((bar) => bar.y > 0);

  return (
    <Canvas
      width={width}
      height={height}
      description={`Planned ${spokenTime(plannedMin)}, actual ${spokenTime(loggedMin)}`}
    >
      <VictoryBar
        {...IN_CANVAS}
        horizontal
        width={width}
        height={height}
        padding={padding}
        domain={{ x: [-0.5, 1.5], y: [0, scaleMin] }}
        data={drawn}
        barWidth={21}
        cornerRadius={{ top: radius, bottom: radius }}
        style={{ data: { fill: colour, stroke: 'none', fillOpacity: ({ datum }) => datum.opacity } }}
      />
      {bars.map(({ name, y: minutes, baseline }) => (
        <G key={name}>
          <Label x={0} y={baseline} fontSize={14} textAnchor="start">
            {name}
          </Label>
          <Label
            x={padding.left + (minutes > 0 ? lengthOf(minutes) + 8 : 0)}
            y={baseline}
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
