import type { GoalInput } from '../input/forms';
import type { Goal } from '../model/entities';
import type { Command, Records, WeekRecord } from '../model/records';
import { accept } from '../model/result';
import { goalSnapshot } from '../week/new-week';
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

export const editGoal: Command<{ goal: GoalInput; isNewMeasure: boolean }> = (records, edit) => {
  const { open } = records;
  const formerMeasure = measureOf(records.goal, open);
  const goal = { ...records.goal, ...edit.goal, ...(edit.isNewMeasure && { measureSince: open.startDate }) };
  return accept({
    ...records,
    goal,
    closed: records.closed.map((week) => withGoalSnapshot(records, week)),
    open: {
      ...open,
      ...goalSnapshot(goal),
      budgetMin: budgetOf(records, open),
      outcomeEntries: edit.isNewMeasure
        ? open.outcomeEntries.map((entry) => ({ formerMeasure, ...entry }))
        : open.outcomeEntries,
    },
  });
};

export type FigureName = 'baseline' | 'target';

/** For a different measure: a baseline or target that was not retyped belongs to the old one. */
export const withoutOldFigures = (edit: GoalInput, retyped: ReadonlySet<FigureName>): GoalInput => ({
  ...edit,
  baseline: retyped.has('baseline') ? edit.baseline : undefined,
  target: retyped.has('target') ? edit.target : undefined,
});
