import { clamp, sum } from '../model/arithmetic';

export const MIN_PAIRS = 3;

export const isConstant = (values: number[]): boolean => values.every((value) => value === values[0]);

// Scaled to at most 1, so that squaring neither overflows nor vanishes.
function deviations(values: number[]): number[] {
  const mean = sum(values.map((value) => value / values.length));
  const widest = values.reduce((most, value) => Math.max(most, Math.abs(value - mean)), 0);
  return values.map((value) => (value - mean) / widest);
}

const dot = (xs: number[], ys: number[]) => sum(xs.map((x, index) => x * (ys[index] ?? 0)));

/** Pearson's r, or null where it means nothing: under three pairs, or one side that never varies. */
export function pearson(xs: number[], ys: number[]): number | null {
  if (xs.length !== ys.length || xs.length < MIN_PAIRS || isConstant(xs) || isConstant(ys)) return null;
  const [dx, dy] = [deviations(xs), deviations(ys)];
  const r = dot(dx, dy) / Math.sqrt(dot(dx, dx) * dot(dy, dy));
  return Number.isFinite(r) ? clamp(r, { min: -1, max: 1 }) : null;
}
