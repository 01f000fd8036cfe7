import { clamp } from '../model/arithmetic';
import { DAYS_IN_WEEK, lengthInDays, type Span } from '../model/calendar';
import { BUDGET_MINUTES, GRID_MINUTES } from '../model/limits';
import type { Command, Records } from '../model/records';
import { refuse } from '../model/result';
import { changeProgress, progressOf } from '../review/progress';
import { fitToBudget } from './allocation';
import { nextPlan, overlaid, usualBudget } from './next-plan';

/** The nearest budget that can be set. */
export const asBudget = (minutes: number): number =>
  clamp(Math.round(minutes / GRID_MINUTES) * GRID_MINUTES, BUDGET_MINUTES);

/** Gives next week a budget of its own, and fits the plan to it. The usual budget brings the plan back as it was. */
export const setNextBudget: Command<number> = (records, budgetMin, now) => {
  const { shortWeek, planEdits, comparison } = progressOf(records);
  const onScreen = overlaid(nextPlan(records), []);
  const usualEdits = shortWeek?.usualEdits ?? (comparison?.chosen ? onScreen : planEdits);
  if (budgetMin === usualBudget(records))
    return changeProgress(records, { shortWeek: undefined, planEdits: usualEdits }, now);
  if (budgetMin !== asBudget(budgetMin)) return refuse('Choose from 1 to 100 hours, in quarter hours.');
  // Edits made within a short week keep their proportions when its budget changes.
  const edits = shortWeek && planEdits.length > 0 ? fitToBudget(onScreen, budgetMin) : [];
  return changeProgress(records, { shortWeek: { budgetMin, usualEdits }, planEdits: edits }, now);
};

/** A bridge week's share of the budget, by its days. */
export const bridgeBudget = (records: Records, week: Span): number =>
  asBudget((usualBudget(records) * lengthInDays(week)) / DAYS_IN_WEEK);
