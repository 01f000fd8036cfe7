import { spokenTime } from '../format/durations';
import { isWholeWithin, sumOf } from '../model/arithmetic';
import type { FocusArea, PlanLine, PlanName } from '../model/entities';
import { PLANNED_MINUTES } from '../model/limits';
import { memoize } from '../model/memoize';
import { rowFor, type Records } from '../model/records';
import { refuse } from '../model/result';
import { answersOf, isBroughtBack, savedProgress, type Answer } from '../review/answers';
import { progressOf } from '../review/progress';
import type { SourcedLine } from '../week/new-week';
import { satOutAreas } from '../week/reviewed-areas';
import { usualPlanned } from '../week/totals';
import { fitToBudget, previewAllocation, type PreviewRow } from './allocation';

export type PlanRow = SourcedLine & {
  area: FocusArea;
  /** Rated in this review, added to its plan, or added in the days since the week reviewed. */
  role: 'reviewed' | 'joining' | 'satOut';
  /** Worked out at the goal's budget, even for a short week. */
  preview: PreviewRow;
  /** Its minutes before hand edits: the preview's, fitted to a short week if there is one. */
  uneditedMin: number;
};

export const isPlannable = (minutes: number): boolean => isWholeWithin(minutes, PLANNED_MINUTES);
export const UNPLANNABLE = refuse(`Plan whole minutes, up to ${spokenTime(PLANNED_MINUTES.max)}.`);

export const continuing = (rows: PlanRow[]): PlanRow[] =>
  rows.filter((row) => row.preview.decision !== 'stop');

/** The budget from next week on, short weeks aside. */
export const usualBudget = (records: Records): number =>
  savedProgress(records).newBudgetMin ?? records.goal.weeklyBudgetMin;

export const nextBudget = (records: Records): number =>
  savedProgress(records).shortWeek?.budgetMin ?? usualBudget(records);

/** An area still undecided counts as kept. One that was not in the week reviewed starts as a Test from nothing. */
function decidedAreas(records: Records) {
  const starting = (role: PlanRow['role']) => (area: FocusArea) => ({
    role,
    area,
    areaId: area.id,
    previousMin: 0,
    decision: 'test' as const,
  });
  const reviewed = ({ area, decision = 'keep' }: Answer) => ({
    role: 'reviewed' as const,
    area,
    areaId: area.id,
    previousMin: usualPlanned(rowFor(records.open.allocations, area.id)),
    decision,
  });
  return [
    ...answersOf(records).map((answer) =>
      isBroughtBack(records, answer) ? starting('satOut')(answer.area) : reviewed(answer),
    ),
    ...satOutAreas(records).map(starting('satOut')),
    ...savedProgress(records).joining.map(starting('joining')),
  ].sort((a, b) => a.area.order - b.area.order);
}

/** These minutes, where they name an area that continues. */
export const overlaid = (rows: PlanRow[], plan: PlanLine[]): PlanLine[] =>
  continuing(rows).map((row) => ({
    areaId: row.areaId,
    plannedMin: (rowFor(plan, row.areaId) ?? row).plannedMin,
  }));

/** The plan that the decisions give. */
export const previewRows = memoize((records: Records): PlanRow[] => {
  const decided = decidedAreas(records);
  const previews = previewAllocation(decided, records.goal.weeklyBudgetMin);
  const rows = decided.flatMap(({ area, areaId, role }): PlanRow | [] => {
    const preview = rowFor(previews, areaId);
    return preview
      ? {
          area,
          areaId,
          role,
          preview,
          plannedMin: preview.plannedMin,
          uneditedMin: preview.plannedMin,
          source: 'review',
        }
      : [];
  });

  const { shortWeek } = savedProgress(records);
  if (!shortWeek) return rows;
  const usual = fitToBudget(overlaid(rows, shortWeek.usualEdits), usualBudget(records));
  const fitted = fitToBudget(usual, shortWeek.budgetMin);
  return rows.map((row) => {
    const plannedMin = rowFor(fitted, row.areaId)?.plannedMin ?? 0;
    return { ...row, plannedMin, uneditedMin: plannedMin, usualMin: rowFor(usual, row.areaId)?.plannedMin };
  });
});

/** These minutes for the areas that now continue, at the present budget. Either may have changed since. */
export const atBudget = (records: Records, plan: PlanLine[]): PlanLine[] =>
  fitToBudget(overlaid(previewRows(records), plan), nextBudget(records));

export const sourceOf = (name: PlanName) => `compare${name}` as const;

/** The plan on screen: the preview, under the user's hand edits or the compared plan they chose. */
export const nextPlan = memoize((records: Records): PlanRow[] => {
  const { planEdits, comparison } = progressOf(records);
  const overrides = comparison?.chosen ? atBudget(records, comparison[comparison.chosen]) : planEdits;
  const source = comparison?.chosen ? sourceOf(comparison.chosen) : 'manual';
  return previewRows(records).map((row) => {
    const override = row.preview.decision === 'stop' ? undefined : rowFor(overrides, row.areaId);
    return override ? { ...row, plannedMin: override.plannedMin, source } : row;
  });
});

/** The time that Stop and Test give up. A test that the budget lifts back over its cap gives up less. */
export const freedByDecisions = (records: Records): number =>
  sumOf(previewRows(records), ({ preview }) =>
    Math.max(0, preview.previousMin - Math.max(preview.startMin, preview.plannedMin)),
  );
