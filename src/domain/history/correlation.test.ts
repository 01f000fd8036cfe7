import { seededRandom } from '@dev/seeded-random';

import { doubtAbout, isClear, isSteady, pearson } from './correlation';

test.each([
  [[60, 180, 90, 240, 120, 210, 75, 150], [0, 3, 1, 5, 2, 4, 1, 3], 0.99, undefined],
  [[180, 195, 0, 165, 210, 180, 150, 195], [3, 2, -6, 3, 2, 4, 3, 3], 0.91, { reason: 'odd_week', index: 2 }],
  [[60, 90, 120, 150, 180, 210, 240, 270], [1, 2, 2, 3, 4, 4, 5, 6], 0.99, { reason: 'drift' }],
  [[60, 180, 120, 300, 240], [1, 3, 2, 5, 4], 1, { reason: 'few_weeks' }],
  [[60, 240, 60, 240, 60, 240, 60, 240], [1, 2, 2, 3, 1, 2, 3, 4], 0.52, { reason: 'few_weeks' }],
  [[60, 60, 60, 0, 60, 60], [2, 2, 2, 0, 2, 2], 1, { reason: 'odd_week', index: 3 }],
  [[60, 300, 120, 360, 180, 240], [-1, -5, -2, -6, -3, -4], -1, undefined],
])('minutes %p and changes %p have an r of %p, and the doubt %p', (minutes, changes, r, doubt) => {
  expect(pearson(minutes, changes)).toBeCloseTo(r);
  expect([doubtAbout(minutes, changes), isSteady(minutes, changes)]).toEqual([doubt, !doubt]);
});

const series = (length, valueAt) => Array.from({ length }, (_, index) => valueAt(index));

test('the quick test agrees with working out r afresh for each week left out', () => {
  function byDefinition(xs, ys) {
    const r = pearson(xs, ys);
    if (r === null || Math.abs(r) < 0.3) return false;
    const w = Math.min(
      ...xs.map((_, out) => Math.sign(r) * (pearson(xs.toSpliced(out, 1), ys.toSpliced(out, 1)) ?? 0)),
    );
    const [ax, ay] = [xs, ys].map((side) => Math.max(0, pearson(side.slice(1), side.slice(0, -1)) ?? 0));
    return Math.atanh(w) * Math.sqrt((xs.length * (1 - ax * ay)) / (1 + ax * ay) - 3) >= 1.64;
  }
  const random = seededRandom('definition');
  const histories = series(1000, () => {
    const xs = series(6 + random.below(12), () => 60 * random.below(4));
    const slope = random.pick([-2, 0, 1, 3]);
    return [xs, xs.map((x) => (random.chance(0.03) ? 1e12 : (slope * x) / 60 + random.below(3)))];
  });
  const answers = histories.map(([xs, ys]) => isSteady(xs, ys));
  expect(answers).toEqual(histories.map(([xs, ys]) => byDefinition(xs, ys)));
  expect(new Set(answers).size).toBe(2);
});

describe('in simulated histories', () => {
  const TRIES = 2000;

  // Each gives [time, change] for one week, in standard deviations.
  const KINDS = {
    noise: (normal) => () => [normal(), normal()],
    drift(normal) {
      let [time, change] = [0, 0];
      return () => [(time += normal()), (change += normal())];
    },
    oddWeek: (normal, oddOne) => (week) => (week === oddOne ? [-5, -5] : [normal(), normal()]),
    related: (normal) => () => {
      const time = normal();
      return [time, 0.8 * time + 0.6 * normal()];
    },
  };

  /** The percentages of histories that get a label, and that are called steady. */
  function simulate(kind, weekCount) {
    const random = seededRandom(`${kind} ${weekCount}`);
    const normal = () => Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next());
    const histories = series(TRIES, () => {
      const weeks = series(weekCount, KINDS[kind](normal, random.below(weekCount)));
      return [weeks.map(([time]) => time), weeks.map(([, change]) => change)];
    });
    const percent = (passes) => (100 * histories.filter(([xs, ys]) => passes(xs, ys)).length) / TRIES;
    return { weekCount, labelled: percent((xs, ys) => isClear(pearson(xs, ys))), steady: percent(isSteady) };
  }

  function ratesOf(kind) {
    const rates = [6, 8, 12, 16, 26].map((weekCount) => simulate(kind, weekCount));
    if (process.env.SHOW_RATES) console.table(rates.map((rate) => ({ kind, ...rate })));
    return rates;
  }

  test.each([
    ['noise', 5],
    ['drift', 10],
    ['oddWeek', 10],
  ])('%s is called steady at most %p times in 100', (kind, limit) => {
    expect(ratesOf(kind).filter(({ steady }) => steady > limit)).toEqual([]);
  });

  test('a true r of 0.8 is called steady at least 80 times in 100, from 12 weeks on', () => {
    expect(ratesOf('related').filter(({ weekCount, steady }) => weekCount >= 12 && steady < 80)).toEqual([]);
  });
});
