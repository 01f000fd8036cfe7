import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg, Text, type TextProps } from 'react-native-svg';

import { dayText } from '@/domain/format/days';
import type { Span } from '@/domain/model/calendar';

import { FONTS } from '../theme/shape';
import { usePalette } from '../theme/use-palette';

const LETTER_WIDTH = 7;

type Size = { width: number; height: number };

/** A drawing, which a screen reader hears as its `description`. */
export const Canvas = ({
  width,
  height,
  description,
  children,
}: Size & { description: string; children: ReactNode }) => (
  <View accessible role="img" aria-label={description}>
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
      {children}
    </Svg>
  </View>
);

export function cornersFor(barLength: number) {
  const radius = Math.min(5, barLength / 2);
  return { top: radius, bottom: radius };
}

export function Label({ isStrong, ...text }: TextProps & { isStrong?: boolean }) {
  const { ink, quiet } = usePalette();
  return (
    <Text
      fontFamily={isStrong ? FONTS.heavy : FONTS.semi}
      fontSize={12}
      textAnchor="middle"
      fill={isStrong ? ink : quiet}
      {...text}
    />
  );
}

/** Where each of `count` equal columns has its middle, and which of them have room for a label. */
export function columnsOf(width: number, count: number) {
  const step = width / count;
  return {
    step,

    middle: (index: number) => (index + 0.5) * step,
    /** The middle, moved in where a label would cross the edge. */
    labelAt(index: number, label: string) {
      const half = (label.length * LETTER_WIDTH) / 2;
      return Math.min(width - half, Math.max(half, (index + 0.5) * step));
    },
    /** Counted back from `last`, which always has its label. */
    hasRoom: (index: number, letters: number, last = count - 1) =>
      (last - index) % Math.ceil(((letters + 1) * LETTER_WIDTH) / step) === 0,
  };
}

export function WeekLabels({ weeks, width, height }: Size & { weeks: Span[] }) {
  const columns = columnsOf(width, weeks.length);
  return weeks.map(({ startDate }, index) => {
    const label = dayText(startDate);
    return (
      columns.hasRoom(index, weeks.length > 8 ? 7 : 6) && (
        <Label key={startDate} x={columns.labelAt(index, label)} y={height - 4}>
          {label}
        </Label>
      )
    );
  });
}
