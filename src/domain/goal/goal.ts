import type { GoalInput } from '../input/forms';
import type { Goal } from '../model/entities';
import { openWeeks, type Command, type Records, type WeekRecord } from '../model/records';
import { accept } from '../model/result';
import { savedProgress } from '../review/answers';
import { changeProgress } from '../review/progress';
import { goalSnapshot } from '../week/new-week';
import { currentWeek, withWeeks, withWeeksAheadRedone } from '../week/open-weeks';
import { measureOf } from '../week/outcome';
import { budgetOf } from '../week/totals';

/** Such an edit needs an answer: the same number renamed, or a different one? */
export const changesMeasure = (goal: Goal, edit: GoalInput): boolean =>
  edit.measureName !== goal.measureName ||
  edit.measureUnit !== goal.measureUnit ||
  edit.resetsWeekly !== (goal.resetsWeekly ?? false);

/** The week with its measure and budget stored on it. It is the same object if nothing was missing. */
function withGoalSnapshot(records: Records, week: WeekRecord): WeekRecord {
  const shown = { ...measureOf(records.goal, week), budgetMin: budgetOf(records, week) };
  const isUpToDate =
    week.budgetMin === shown.budgetMin &&
    week.measureName === shown.measureName &&
    week.measureUnit === shown.measureUnit;
  return isUpToDate ? week : { ...week, ...shown };
}

/** Ended weeks keep their measure, and every week that has opened keeps its dates and budget. */
export const editGoal: Command<{ goal: GoalInput; isNewMeasure: boolean }> = (records, edit, now) => {
  const current = currentWeek(records, now.today);
  const formerMeasure = measureOf(records.goal, current);
  const goal = {
    ...records.goal,
    ...edit.goal,
    ...(edit.isNewMeasure && { measureSince: current.startDate }),
  };
  const weeks = openWeeks(withWeeks(records, [current])).map((week) =>
    week.startDate < current.startDate
      ? withGoalSnapshot(records, week)
      : {
          ...week,
          ...goalSnapshot(goal),
          budgetMin: budgetOf(records, week),
          outcomeEntries: week.outcomeEntries.map((entry) =>
            edit.isNewMeasure ? { formerMeasure, ...entry } : entry,
          ),
        },
  );
  const edited = withWeeks(
    { ...records, goal, closed: records.closed.map((week) => withGoalSnapshot(records, week)) },
    weeks,
  );
  const redone = withWeeksAheadRedone(edited, current);

  // A budget taken from an offer would otherwise replace this one at confirm.
  return goal.weeklyBudgetMin !== records.goal.weeklyBudgetMin && savedProgress(records).newBudgetMin
    ? changeProgress(redone, { newBudgetMin: undefined }, now)
    : accept(redone);
};

export const setReviewDay: Command<Goal['reviewDayOffset']> = (records, reviewDayOffset) =>
  accept({ ...records, goal: { ...records.goal, reviewDayOffset } });

export type FigureName = 'baseline' | 'target';

/** For a different measure: a baseline or target that was not retyped belongs to the old one. */
export const withoutOldFigures = (edit: GoalInput, retyped: ReadonlySet<FigureName>): GoalInput => ({
  ...edit,
  baseline: retyped.has('baseline') ? edit.baseline : undefined,
  ...(!retyped.has('target') && { target: undefined, targetDate: undefined }),
});
