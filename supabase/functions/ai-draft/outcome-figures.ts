import type { DraftRecords } from '../_shared/contract/draft.ts';
import { exactChange } from '../_shared/exact-change.ts';
import { weeksBetween } from './days.ts';

type Measure = DraftRecords['measure'];
type Reading = { weekOf: string; value: number };

export type OutcomeChange = {
  from: number;
  to: number;
  amount: number;
  direction: 'better' | 'worse' | 'unchanged';
  weeksApart: number;
};

export type OutcomeFigures = Measure & {
  /** `change` is against the last earlier week with a value. Null means not recorded. */
  weeks: { weekOf: string; value: number | null; change: OutcomeChange | null }[];
  changeOverPeriod: OutcomeChange | null;
  /** From the latest value, and 0 once the target is reached. */
  leftToTarget: number | null;
};

function directionOf(amount: number, { lowerIsBetter }: Measure): OutcomeChange['direction'] {
  if (amount === 0) return 'unchanged';
  const fell = amount < 0;
  return fell === lowerIsBetter ? 'better' : 'worse';
}

function changeAcross(readings: Reading[], measure: Measure): OutcomeChange | null {
  const [first, ...later] = readings;
  const last = later.at(-1);
  if (!first || !last) return null;
  const amount = exactChange(first.value, last.value);
  return {
    from: first.value,
    to: last.value,
    amount,
    direction: directionOf(amount, measure),
    weeksApart: weeksBetween(first.weekOf, last.weekOf),
  };
}

function leftToTarget(latest: Reading | undefined, { target, lowerIsBetter }: Measure): number | null {
  if (!latest || target === undefined) return null;
  return Math.max(0, lowerIsBetter ? exactChange(target, latest.value) : exactChange(latest.value, target));
}

export function outcomeFigures({ measure, weeks }: DraftRecords): OutcomeFigures {
  const readings = weeks.flatMap(({ startDate, outcome }) =>
    outcome === undefined ? [] : [{ weekOf: startDate, value: outcome }],
  );
  const lastTwoUpTo = (day: string) => readings.filter(({ weekOf }) => weekOf <= day).slice(-2);
  return {
    ...measure,
    weeks: weeks.map(({ startDate, outcome }) => ({
      weekOf: startDate,
      value: outcome ?? null,
      change: outcome === undefined ? null : changeAcross(lastTwoUpTo(startDate), measure),
    })),
    changeOverPeriod: changeAcross(readings, measure),
    leftToTarget: leftToTarget(readings.at(-1), measure),
  };
}
