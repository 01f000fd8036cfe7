import { View } from 'react-native';

import { spokenTime, timeText } from '@/domain/wording';

import { Grid } from './grid';
import { Words } from './words';

export type Figure = { value: string; label: string; spoken?: string };

export const NO_FIGURE = { value: '–', spoken: '' };

export const timeFigure = (minutes: number, label: string): Figure => ({
  value: timeText(minutes),
  spoken: spokenTime(minutes),
  label,
});

const DIGIT_WIDTH = 13;

export const Figures = ({ figures }: { figures: Figure[] }) => (
  <Grid cellWidth={Math.max(80, ...figures.map(({ value }) => value.length * DIGIT_WIDTH))}>
    {figures.map(({ value, label, spoken }, place) => (
      <View key={place} accessible role="group" aria-label={`${spoken ?? value} ${label}`} className="flex-1">
        <Words kind="figure">{value}</Words>
        <Words kind="detail">{label}</Words>
      </View>
    ))}
  </Grid>
);
