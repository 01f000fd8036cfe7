import { briefFigures, figureText } from '@/domain/format/numbers';
import type { OutcomePoint } from '@/domain/history/timeline';

import { CHART_HEIGHTS } from '../heights';
import {
  columnMiddle,
  placeLabels,
  scaleOf,
  textWidth,
  touches,
  weekLabels,
  type Box,
  type PlacedLabel,
  type Point,
} from './labels';

const height = CHART_HEIGHTS.outcome;
export const OUTCOME_FLOOR = height - 24;
// Room for a label over the highest dot and under the lowest.
const [TOP, BOTTOM] = [26, OUTCOME_FLOOR - 28];

type Dot = Point & { value: number; index: number };

const spreadOf = (values: number[]) => Math.max(...values) - Math.min(...values);

/** A target is drawn only if the values keep at least half of the chart's height. */
const isNear = (target: number, values: number[]) => spreadOf([...values, target]) <= 2 * spreadOf(values);

/** Over the dot or under it, then to either side, then further off. */
function spotsAround({ x, y }: Point, text: string, step: number): PlacedLabel[] {
  // Never so far that it stands nearer the next week's dot.
  const aside = Math.min(textWidth(text) / 2, step / 3);
  return [0, 6, 12].flatMap((further) =>
    [x, x - aside, x + aside].flatMap((middle) =>
      [y - 11 - further, y + 19 + further].map((level) => ({ lines: [text], x: middle, y: level })),
    ),
  );
}

/** The newest, the oldest, the extremes, then the rest from the newest back, as long as each has `room` to itself. */
function dotsToLabel(dots: Dot[], room: number): Dot[] {
  const ranked = [...dots].sort((a, b) => a.value - b.value);
  const chosen: Dot[] = [];
  for (const dot of [dots.at(-1), dots[0], ranked.at(-1), ranked[0], ...[...dots].reverse()]) {
    if (dot && chosen.every(({ x }) => Math.abs(x - dot.x) >= room)) chosen.push(dot);
  }
  return chosen;
}

export type OutcomeSeries = { points: OutcomePoint[]; unit: string; target?: number };

export function outcomeLayout({ points, unit, target }: OutcomeSeries, width: number) {
  const values = points.flatMap(({ value }) => value ?? []);
  const drawsTarget = target !== undefined && isNear(target, values);
  const scaled = drawsTarget ? [...values, target] : values;
  const scale = {
    x: (index: number) => columnMiddle(width, points.length, index),
    y: scaleOf(scaled, BOTTOM, TOP),
  };
  const write = briefFigures(scaled, unit);

  const dots = points.flatMap(({ value }, index) =>
    value === undefined ? [] : { value, index, x: scale.x(index), y: scale.y(value) },
  );
  const strokes = dots.map((dot, place): [Point, Point] => {
    const next = dots[place + 1];
    return [dot, next?.index === dot.index + 1 ? next : dot];
  });
  const targetLine = drawsTarget
    ? { y: scale.y(target), text: `Target ${figureText(target, unit)}` }
    : undefined;

  const room = Math.max(...values.map((value) => textWidth(write(value))));
  const [newest = [], ...others] = dotsToLabel(dots, room).map((dot, rank) => {
    const spots = spotsAround(dot, write(dot.value), width / points.length);
    // Beyond the dashed line a value could be taken for the target's, so only the bold one may go there.
    const onOwnSide = spots.filter(
      ({ y }) => !targetLine || (y - targetLine.y) * (dot.y - targetLine.y) >= 0,
    );
    return rank === 0 ? [...onOwnSide, ...spots].map((spot) => ({ ...spot, isStrong: true })) : onOwnSide;
  });
  const targetSpots = targetLine
    ? [-6, 14].flatMap((dy) =>
        [0, width, width / 2].map((x) => ({ lines: [targetLine.text], x, y: targetLine.y + dy })),
      )
    : [];
  const isClear = (box: Box) =>
    box.bottom < OUTCOME_FLOOR - 4 &&
    !strokes.some((stroke) => touches(box, stroke, 2)) &&
    !dots.some((dot) => touches(box, [dot, dot], 7)) &&
    !(targetLine && targetLine.y > box.top - 1 && targetLine.y < box.bottom + 1);
  const labels = placeLabels([newest, targetSpots, ...others], { width, gap: 5, isClear });

  return {
    scale,
    dots,
    targetLevel: targetLine?.y,
    namesTarget: labels.some(({ lines }) => lines[0] === targetLine?.text),
    labels: [...labels, ...weekLabels(points, width, height - 4)],
  };
}
