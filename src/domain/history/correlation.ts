import { clamp, sum } from '../model/arithmetic';

export const MIN_PAIRS = 3;
export const MIN_STEADY_PAIRS = 6;
export const CLEAR_R = 0.3;
// One-sided 5% of a normal distribution.
const STEADY_SCORE = 1.64;
// From here on, drift costs a third of the weeks.
const CLEAR_DRIFT = 0.2;

export const isConstant = (values: number[]): boolean => values.every((value) => value === values[0]);

const meanOf = (values: number[]) => sum(values.map((value) => value / values.length));

// Scaled to at most 1, so that squaring neither overflows nor vanishes.
function deviations(values: number[]): number[] {
  const mean = meanOf(values);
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

/** The least-squares line through the pairs. `xs` must vary. */
export function fittedLine(xs: number[], ys: number[]): (x: number) => number {
  const [meanX, meanY] = [meanOf(xs), meanOf(ys)];
  const dx = xs.map((x) => x - meanX);
  const slope = dot(dx, ys) / dot(dx, dx);
  return (x) => meanY + slope * (x - meanX);
}

// Rounded, so that an r of exactly 0.3 does not fall either way by a float's last digit.
export const isClear = (r: number): boolean => Math.abs(Number(r.toFixed(10))) >= CLEAR_R;

/** r with each pair left out in turn, in linear time: each pair's part is taken out of the sums for all. */
function leaveOneOut(xs: number[], ys: number[]): number[] {
  const [dx, dy] = [deviations(xs), deviations(ys)];
  const [xx, yy, xy] = [dot(dx, dx), dot(dy, dy), dot(dx, dy)];
  const weight = xs.length / (xs.length - 1);
  return dx.map((x, index) => {
    const y = dy[index] ?? 0;
    const [restX, restY] = [xx - weight * x * x, yy - weight * y * y];
    if (Math.min(restX, restY) > 1e-6) return (xy - weight * x * y) / Math.sqrt(restX * restY);
    // This pair holds nearly all the variation, so subtracting it would leave only rounding error.
    const others = (values: number[]) => values.filter((_, place) => place !== index);
    return pearson(others(xs), others(ys)) ?? 0;
  });
}

const autocorrelation = (values: number[]) => Math.max(0, pearson(values.slice(1), values.slice(0, -1)) ?? 0);

/** Why a correlation could be chance. `index` is the pair that it leans on. */
export type Doubt = { reason: 'few_weeks' | 'drift' } | { reason: 'odd_week'; index: number };

/** Nothing when the correlation is steady. docs/evidence.md gives the test. */
export function doubtAbout(xs: number[], ys: number[]): Doubt | undefined {
  const r = pearson(xs, ys);
  if (r === null || !isClear(r) || xs.length < MIN_STEADY_PAIRS) return { reason: 'few_weeks' };

  const strengths = leaveOneOut(xs, ys).map((each) => clamp(each * Math.sign(r), { min: -1, max: 1 }));
  const weakest = Math.min(...strengths);
  const drift = autocorrelation(xs) * autocorrelation(ys);
  // Fisher's z. Weeks that resemble their neighbours count as fewer.
  const freedom = (xs.length * (1 - drift)) / (1 + drift) - 3;
  if (freedom > 0 && Math.atanh(weakest) * Math.sqrt(freedom) >= STEADY_SCORE) return undefined;

  if (Math.abs(r) - weakest >= CLEAR_R) return { reason: 'odd_week', index: strengths.indexOf(weakest) };
  return { reason: drift >= CLEAR_DRIFT ? 'drift' : 'few_weeks' };
}

export const isSteady = (xs: number[], ys: number[]): boolean => doubtAbout(xs, ys) === undefined;
