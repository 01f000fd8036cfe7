import { timeText } from '@/domain/format/durations';
import { briefFigures, signedText } from '@/domain/format/numbers';
import { fittedLine } from '@/domain/history/correlation';
import type { Pair } from '@/domain/history/evidence';

import { CHART_HEIGHTS } from '../heights';
import { placeLabels, scaleOf, textWidth, type Point } from './labels';

const height = CHART_HEIGHTS.scatter;
const MARGIN = 10;
const DOT_RADIUS = 5;

export type ScatterSeries = {
  pairs: Pick<Pair, 'minutes' | 'change'>[];
  unit: string;
  showsTrend: boolean;
};

/** Weeks that fall on one spot share a larger dot. Many weeks get smaller ones. */
function dotsAt(points: Point[]) {
  const spots = new Map<string, Point & { count: number }>();
  for (const point of points) {
    const key = `${Math.round(point.x)} ${Math.round(point.y)}`;
    spots.set(key, { ...point, count: (spots.get(key)?.count ?? 0) + 1 });
  }
  const radius = Math.max(1.5, DOT_RADIUS * Math.min(1, Math.sqrt(16 / points.length)));
  return [...spots.values()].map(({ x, y, count }) => ({
    x,
    y,
    radius: radius * Math.sqrt(Math.min(3, count)),
  }));
}

export function scatterLayout({ pairs, unit, showsTrend }: ScatterSeries, width: number) {
  const [minutes, changes] = [pairs.map((pair) => pair.minutes), pairs.map((pair) => pair.change)];
  const endsOf = (values: number[]) => [...new Set([Math.min(...values), Math.max(...values)])];
  const write = briefFigures(endsOf(changes), unit);
  const ticks = endsOf(changes).map((change) => ({ change, text: signedText(change, write) }));
  const fit = showsTrend && fittedLine(minutes, changes);
  const trend = fit ? endsOf(minutes).map((time) => ({ time, change: fit(time) })) : [];

  const left = MARGIN + Math.max(...ticks.map(({ text }) => textWidth(text))) + 6;
  const frame = { left, right: width - MARGIN, top: 24, bottom: height - 24 };
  const scale = {
    x: scaleOf(minutes, frame.left + 12, frame.right - 12),
    y: scaleOf([...changes, ...trend.map(({ change }) => change)], frame.bottom - 10, frame.top + 8),
  };

  const label = (text: string, x: number, y: number) => [{ lines: [text], x, y }];
  const labels = placeLabels(
    [
      ...ticks.map(({ change, text }) => label(text, left - 6 - textWidth(text) / 2, scale.y(change) + 4)),
      ...endsOf(minutes).map((time) => {
        const text = timeText(time);
        return label(text, Math.min(scale.x(time), frame.right - textWidth(text) / 2), height - 8);
      }),
      ['time in the week', 'time'].flatMap((text) => label(text, (frame.left + frame.right) / 2, height - 8)),
    ],
    { width },
  );

  const crossesZero = Math.min(...changes) < 0 && Math.max(...changes) > 0;
  return {
    frame,
    scale,
    trend,
    labels,
    zeroLevel: crossesZero ? scale.y(0) : undefined,
    dots: dotsAt(pairs.map((pair) => ({ x: scale.x(pair.minutes), y: scale.y(pair.change) }))),
  };
}
