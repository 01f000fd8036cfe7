import { onTestSince } from '../history/tests';
import { usualTime, usualTotal } from '../history/usual-time';
import { clamp, sumOf } from '../model/arithmetic';
import type { Impact, PlanLine } from '../model/entities';
import { GRID_MINUTES } from '../model/limits';
import { rowFor, type Command, type Records } from '../model/records';
import { accept } from '../model/result';
import { answerFor, savedProgress } from '../review/answers';
import { changeProgress } from '../review/progress';
import { usualPlanned } from '../week/totals';
import { beforeBalancing, isOverTestCap } from './allocation';
import { editByHand, fitNextPlan } from './edits';
import { atBudget, continuing, nextPlan, usualBudget, type PlanRow } from './next-plan';
import { asBudget } from './short-week';

const USUAL_SHARE_OF_BUDGET = { min: 0.7, max: 1.3 };
const HALF_HOUR = 30;
const MOST_FROM_LOWEST_RATED_MIN = 60;

/** Something to do about one row, in one tap. `lines` are the minutes that taking it sets. */
export type RowOffer = { lines: PlanLine[] } & (
  | { kind: 'leaveUnplanned' | 'spreadCut' }
  | { kind: 'backFromTest'; beforeMin: number; toMin: number }
  | { kind: 'takeUnused'; from: PlanRow; minutes: number; usualMin: number }
  | { kind: 'takeLowestRated'; from: PlanRow; minutes: number; impact: Impact }
);

const floorTo = (step: number, minutes: number) => Math.floor(minutes / step) * step;
const moved = ({ areaId, plannedMin }: PlanLine, byMin: number): PlanLine => ({
  areaId,
  plannedMin: plannedMin + byMin,
});
const othersOf = (records: Records, row: PlanRow) =>
  continuing(nextPlan(records)).filter(({ areaId }) => areaId !== row.areaId);

/** For a row that meeting the budget lifted over a test's cap, or cut by more than rounding. */
function budgetRemedy(records: Records, { areaId, preview, usualMin }: PlanRow): RowOffer | undefined {
  if (usualMin !== undefined) return undefined;
  if (isOverTestCap(preview))
    return { kind: 'leaveUnplanned', lines: [{ areaId, plannedMin: beforeBalancing(preview) }] };

  const rows = continuing(nextPlan(records));
  const roundedUpMin = Math.max(
    0,
    sumOf(rows, (row) => row.preview.roundingMin),
  );
  if (-preview.balancingMin <= roundedUpMin || rows.some(({ source }) => source !== 'review'))
    return undefined;
  const lines = atBudget(
    records,
    rows.map((row) => ({ areaId: row.areaId, plannedMin: beforeBalancing(row.preview) })),
  );
  return lines.some((line) => line.plannedMin !== rowFor(rows, line.areaId)?.plannedMin)
    ? { kind: 'spreadCut', lines }
    : undefined;
}

/** A test that ends in Keep or Grow can have its earlier time back, from the areas that gained since. */
function backFromTest(records: Records, row: PlanRow): RowOffer | undefined {
  const earlier = row.preview.decision !== 'test' && onTestSince(records, row.areaId)?.weekBefore;
  if (!earlier) return undefined;
  const plannedThen = (areaId: string) => usualPlanned(rowFor(earlier.allocations, areaId));
  const gainOf = (line: PlanLine) => line.plannedMin - plannedThen(line.areaId);

  const beforeMin = plannedThen(row.areaId);
  // An area that has joined since would be left with nothing.
  const givers = othersOf(records, row)
    .filter(({ areaId }) => plannedThen(areaId) > 0)
    .map((giver) => moved(giver, 0));
  let toMin = row.plannedMin;
  for (; toMin + GRID_MINUTES <= beforeMin; toMin += GRID_MINUTES) {
    const [giver] = givers.sort((a, b) => gainOf(b) - gainOf(a));
    if (!giver || gainOf(giver) < GRID_MINUTES) break;
    giver.plannedMin -= GRID_MINUTES;
  }
  if (toMin === row.plannedMin) return undefined;
  return {
    kind: 'backFromTest',
    beforeMin,
    toMin,
    lines: [...givers, { areaId: row.areaId, plannedMin: toMin }],
  };
}

/** A Grow that gained nothing can take from the area that leaves most unused, or else from the lowest rated. */
function timeToGrow(records: Records, row: PlanRow): RowOffer | undefined {
  if (row.preview.decision !== 'grow' || (row.usualMin ?? row.plannedMin) > row.preview.previousMin)
    return undefined;
  const givers = othersOf(records, row).flatMap((from) => {
    const impact = answerFor(records, from.areaId)?.impact;
    const canGive = impact && from.preview.decision !== 'grow' && from.plannedMin >= 2 * GRID_MINUTES;
    return canGive ? { from, impact, usualMin: usualTime(records, from.area) ?? from.plannedMin } : [];
  });
  const take = (from: PlanRow, minutes: number) => ({
    from,
    minutes,
    lines: [moved(from, -minutes), moved(row, minutes)],
  });

  // A giver always keeps a quarter hour: taking it all would be a Stop.
  const unusedBy = ({ from, usualMin }: (typeof givers)[number]) =>
    from.plannedMin - Math.max(usualMin, GRID_MINUTES);
  const [idlest] = [...givers].sort((a, b) => unusedBy(b) - unusedBy(a));
  if (idlest && unusedBy(idlest) >= GRID_MINUTES) {
    return {
      kind: 'takeUnused',
      usualMin: idlest.usualMin,
      ...take(idlest.from, floorTo(HALF_HOUR, unusedBy(idlest)) || GRID_MINUTES),
    };
  }
  const [lowest] = givers.sort((a, b) => a.impact - b.impact || b.from.plannedMin - a.from.plannedMin);
  if (!lowest) return undefined;
  const minutes = Math.min(MOST_FROM_LOWEST_RATED_MIN, floorTo(GRID_MINUTES, lowest.from.plannedMin / 2));
  return { kind: 'takeLowestRated', impact: lowest.impact, ...take(lowest.from, minutes) };
}

/** At most one offer, and none for a row that the user has set. */
export function offerFor(records: Records, row: PlanRow): RowOffer | undefined {
  if (row.source !== 'review' || row.preview.decision === 'stop') return undefined;
  return budgetRemedy(records, row) ?? backFromTest(records, row) ?? timeToGrow(records, row);
}

export const takeOffer: Command<string> = (records, areaId, now) => {
  const row = rowFor(nextPlan(records), areaId);
  const offer = row && offerFor(records, row);
  return offer ? editByHand(records, offer.lines, now) : accept(records);
};

/** A budget that fits what is usually logged, when the present one is far from it. */
export function budgetOffer(records: Records): number | undefined {
  const usualMin = usualTotal(records);
  const presentMin = usualBudget(records);
  if (usualMin === undefined || savedProgress(records).shortWeek || asBudget(usualMin) === presentMin)
    return undefined;
  const share = usualMin / presentMin;
  return share === clamp(share, USUAL_SHARE_OF_BUDGET) ? undefined : asBudget(usualMin);
}

export const takeBudgetOffer: Command = (records, _, now) => {
  const newBudgetMin = budgetOffer(records);
  if (!newBudgetMin) return accept(records);
  const changed = changeProgress(records, { newBudgetMin }, now);
  return changed.ok ? fitNextPlan(changed.value, undefined, now) : changed;
};
