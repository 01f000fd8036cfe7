import type { PlanLine, PlanName, Progress } from '../model/entities';
import { rowFor, type Command, type Records } from '../model/records';
import { continuingCount } from '../review/answers';
import { changeProgress, progressOf } from '../review/progress';
import { fitToBudget, stepOnGrid } from './allocation';
import { atBudget, nextPlan } from './next-plan';

/** It takes two areas to move time between. */
export const canCompare = (records: Records): boolean => continuingCount(records) >= 2;

/** Plans A and B, each at the budget. Until one is edited, both are the plan on screen. */
export function comparedPlans(records: Records): NonNullable<Progress['comparison']> {
  const { comparison } = progressOf(records);
  return {
    A: atBudget(records, comparison?.A ?? nextPlan(records)),
    B: atBudget(records, comparison?.B ?? nextPlan(records)),
    chosen: comparison?.chosen,
  };
}

/** The total is fixed, so more for one area comes from the others, in proportion. */
export const stepComparedPlan: Command<{ name: PlanName; areaId: string; direction: 1 | -1 }> = (
  records,
  { name, areaId, direction },
  now,
) => {
  const plans = comparedPlans(records);
  const budgetMin = records.goal.weeklyBudgetMin;
  const stepped = stepOnGrid(rowFor(plans[name], areaId)?.plannedMin ?? 0, direction);
  const edited = { areaId, plannedMin: Math.min(stepped, budgetMin) };
  // The others scale from where the run began, so that a step back undoes a step forward exactly.
  const earlier = progressOf(records).comparison?.run;
  const run =
    earlier?.name === name && earlier.areaId === areaId ? earlier : { name, areaId, from: plans[name] };
  const others = fitToBudget(
    atBudget(records, run.from).filter((line) => line.areaId !== areaId),
    budgetMin - edited.plannedMin,
  );
  const plan = plans[name].map((line) => rowFor(others, line.areaId) ?? edited);
  return changeProgress(records, { comparison: { ...plans, [name]: plan, run } }, now);
};

export const choosePlan: Command<PlanName> = (records, chosen, now) =>
  changeProgress(records, { comparison: { ...comparedPlans(records), chosen } }, now);

/** Whether the plan on screen has hand edits that neither A nor B holds. */
export function hasUncomparedEdits(records: Records): boolean {
  const { A, B } = comparedPlans(records);
  const own = atBudget(records, nextPlan(records));
  const holdsOwn = (plan: PlanLine[]) =>
    own.every(({ areaId, plannedMin }) => rowFor(plan, areaId)?.plannedMin === plannedMin);
  return nextPlan(records).some((row) => row.source === 'manual') && ![A, B].some(holdsOwn);
}

/** Both plans start again from the one on screen, which does not change. */
export const restartComparison: Command = (records, _, now) => {
  const plans = comparedPlans(records);
  const { chosen } = plans;
  return changeProgress(
    records,
    { comparison: chosen && { A: plans[chosen], B: plans[chosen], chosen } },
    now,
  );
};
