import { exactChange, sumOf } from '../model/arithmetic';
import type { FocusArea, Goal } from '../model/entities';
import type { Records } from '../model/records';
import { tookPart, totalLogged, totalPlanned } from '../week/totals';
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
