import { dayText } from '@/domain/format/days';
import { clamp, sumOf } from '@/domain/model/arithmetic';
import type { Span } from '@/domain/model/calendar';

export const LABEL_SIZE = 12;
const LABEL_GAP = 2;

export type Point = { x: number; y: number };
export type Box = { left: number; right: number; top: number; bottom: number };

/** Text centred on `x`, with its last line's baseline at `y`. */
export type PlacedLabel = Point & { lines: string[]; isStrong?: boolean };

// Figtree's widths, rounded up. SVG text cannot be measured before it is drawn.
function letterWidth(letter: string): number {
  if (/[\s.,'’]/.test(letter)) return 3.4;
  return /[mMNO%€₩]/.test(letter) ? 10.4 : 7.7;
}

export const textWidth = (text: string): number => sumOf([...text], letterWidth);

const widthOf = ({ lines }: PlacedLabel) => Math.max(...lines.map(textWidth));

export function boxOf(label: PlacedLabel): Box {
  const { x, y, lines } = label;
  const half = widthOf(label) / 2;
  return { left: x - half, right: x + half, top: y + 2 - lines.length * LABEL_SIZE, bottom: y + 2 };
}

export const overlaps = (a: Box, b: Box, gap = 0): boolean =>
  a.left < b.right + gap && b.left < a.right + gap && a.top < b.bottom && b.top < a.bottom;

/** Whether a stroke drawn left to right passes within `clearance` of the box. A dot is a stroke of no length. */
export function touches(box: Box, [from, to]: [Point, Point], clearance: number): boolean {
  const [left, right] = [Math.max(from.x, box.left - clearance), Math.min(to.x, box.right + clearance)];
  const slope = to.x === from.x ? 0 : (to.y - from.y) / (to.x - from.x);
  const levels = [left, right].map((x) => from.y + slope * (x - from.x));
  return (
    left <= right && Math.min(...levels) < box.bottom + clearance && Math.max(...levels) > box.top - clearance
  );
}

type Room = { width: number; gap?: number; isClear?: (box: Box) => boolean };

/** Gives each label, in order of importance, the first of its spots that is free. One with no free spot is left out. */
export function placeLabels(
  choices: PlacedLabel[][],
  { width, gap = LABEL_GAP, isClear = () => true }: Room,
): PlacedLabel[] {
  const placed: { label: PlacedLabel; box: Box }[] = [];
  for (const spots of choices) {
    const free = spots
      .map((spot) => {
        const half = widthOf(spot) / 2;
        const label = { ...spot, x: clamp(spot.x, { min: half, max: width - half }) };
        return { label, box: boxOf(label) };
      })
      .find(
        ({ box }) =>
          box.top >= 0 &&
          box.right - box.left <= width &&
          isClear(box) &&
          !placed.some((other) => overlaps(box, other.box, gap)),
      );
    if (free) placed.push(free);
  }
  return placed.map(({ label }) => label);
}

export const columnMiddle = (width: number, count: number, index: number): number =>
  ((index + 0.5) * width) / count;

/** The weeks' first days under their columns, evenly spaced back from the newest and as close as they fit. */
export function weekLabels(weeks: Span[], width: number, y: number, every = 1): PlacedLabel[] {
  const wanted = weeks.flatMap(({ startDate }, index) =>
    (weeks.length - 1 - index) % every === 0
      ? [[{ lines: [dayText(startDate)], x: columnMiddle(width, weeks.length, index), y }]]
      : [],
  );
  const placed = placeLabels(wanted, { width });
  return placed.length < wanted.length && every < weeks.length
    ? weekLabels(weeks, width, y, every + 1)
    : placed;
}

/** Maps the range of `values` onto `from` to `to`. Values that are all the same sit in the middle. */
export function scaleOf(values: number[], from: number, to: number): (value: number) => number {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return (value) => from + (low === high ? 0.5 : (value - low) / (high - low)) * (to - from);
}
