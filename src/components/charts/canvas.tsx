import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg, Text, type TextProps } from 'react-native-svg';

import { FONTS } from '../theme/shape';
import { usePalette } from '../theme/use-palette';
import { LABEL_SIZE, type PlacedLabel } from './layout/labels';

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
      fontSize={LABEL_SIZE}
      textAnchor="middle"
      fill={isStrong ? ink : quiet}
      {...text}
    />
  );
}

export const Labels = ({ labels }: { labels: PlacedLabel[] }) =>
  labels.flatMap(({ lines, x, y, isStrong }, place) =>
    lines.map((line, row) => (
      <Label key={`${place} ${row}`} x={x} y={y - (lines.length - 1 - row) * LABEL_SIZE} isStrong={isStrong}>
        {line}
      </Label>
    )),
  );
