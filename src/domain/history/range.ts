import { exactChange, sumOf } from '../model/arithmetic';
import type { FocusArea, Goal } from '../model/entities';
import type { Records } from '../model/records';
import { timeAcross, tookPart, totalLogged, totalPlanned } from '../week/totals';
import { tallyVerdicts } from './playbook';
import { outcomePoints, weeksIn, type Slot } from './timeline';

/** Time and outcome across a range of weeks. `change` needs two weeks with a value. */
export function rangeTotals(goal: Goal, slots: Slot[]) {
  const weeks = weeksIn(slots);
  const [first, ...later] = outcomePoints(goal, slots).flatMap((point) => point.value ?? []);
  const last = later.at(-1);
  const loggedMin = sumOf(weeks, totalLogged);
  const plannedMin = sumOf(weeks, (week) => totalPlanned(week.allocations));
  return {
    change: first === undefined || last === undefined ? undefined : exactChange(first, last),
    loggedMin,
    ofPlan: plannedMin > 0 ? loggedMin / plannedMin : undefined,
  };
}

export const areasIn = ({ areas }: Records, slots: Slot[]): FocusArea[] =>
  areas.filter((area) => weeksIn(slots).some((week) => tookPart(week, area)));

// Less than a point of impact, or a quarter more time, is too close to call a disagreement.
const CLEAR_IMPACT_GAP = 1;
const CLEAR_TIME_RATIO = 1.25;

export type RangeArea = ReturnType<typeof rangeAreas>[number];

/** Each area's time and ratings across a range. `ratedHigher` is the best-rated area that got clearly less time. */
export function rangeAreas(records: Records, slots: Slot[]) {
  const weeks = weeksIn(slots);
  const allMin = sumOf(weeks, totalLogged);
  const rows = areasIn(records, slots).map((area) => {
    const loggedMin = timeAcross(weeks, area);
    return { area, loggedMin, share: loggedMin / Math.max(1, allMin), ...tallyVerdicts(weeks, area) };
  });
  const bestFirst = [...rows].sort((a, b) => (b.meanImpact ?? 0) - (a.meanImpact ?? 0));

  // Over the weeks they shared, so that an area added late does not seem starved.
  function tookMoreTime(area: FocusArea, other: FocusArea): boolean {
    const shared = weeks.filter((week) => tookPart(week, area) && tookPart(week, other));
    return timeAcross(shared, area) > CLEAR_TIME_RATIO * timeAcross(shared, other);
  }
  return rows.map((row) => ({
    ...row,
    ratedHigher: bestFirst.find(
      ({ area, meanImpact = 0 }) =>
        row.meanImpact !== undefined &&
        exactChange(row.meanImpact, meanImpact) >= CLEAR_IMPACT_GAP &&
        tookMoreTime(row.area, area),
    )?.area,
  }));
}
