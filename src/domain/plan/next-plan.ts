import { spokenTime } from '../format/durations';
import { allocationSchema, type FocusArea, type PlanLine, type PlanName } from '../model/entities';
import { PLANNED_MINUTES } from '../model/limits';
import { memoize } from '../model/memoize';
import { rowFor, type Command, type Now, type Records } from '../model/records';
import { refuse } from '../model/result';
import { answersOf, changeProgress, progressOf } from '../review/answers';
import type { SourcedLine } from '../week/new-week';
import { areaTime } from '../week/totals';
import { beforeBalancing, fitToBudget, previewAllocation, type PreviewRow } from './allocation';

export type PlanRow = SourcedLine & { area: FocusArea; isJoining: boolean; preview: PreviewRow };

export const isPlannable = (minutes: number): boolean =>
  allocationSchema.shape.plannedMin.safeParse(minutes).success;
export const UNPLANNABLE = refuse(`Plan whole minutes, up to ${spokenTime(PLANNED_MINUTES.max)}.`);

export const continuing = (rows: PlanRow[]): PlanRow[] =>
  rows.filter((row) => row.preview.decision !== 'stop');

/** The plan that the decisions give. An area still undecided counts as kept. */
export const previewRows = memoize((records: Records): PlanRow[] => {
  const decided = [
    ...answersOf(records).map(({ area, decision = 'keep' }) => ({ area, decision, isJoining: false })),
    ...progressOf(records).joining.map((area) => ({ area, decision: 'test' as const, isJoining: true })),
  ].sort((a, b) => a.area.order - b.area.order);

  const previews = previewAllocation(
    decided.map(({ area, decision, isJoining }) => ({
      areaId: area.id,
      previousMin: isJoining ? 0 : areaTime(records.open, area).plannedMin,
      decision,
    })),
    records.goal.weeklyBudgetMin,
  );
  return decided.flatMap(({ area, isJoining }) => {
    const preview = rowFor(previews, area.id);
    return preview
      ? { area, isJoining, preview, areaId: area.id, plannedMin: preview.plannedMin, source: 'review' }
      : [];
  });
});

/** These minutes for the areas that now continue, at the present budget. Either may have changed since. */
export const atBudget = (records: Records, plan: PlanLine[]): PlanLine[] =>
  fitToBudget(
    continuing(previewRows(records)).map((row) => ({
      areaId: row.areaId,
      plannedMin: (rowFor(plan, row.areaId) ?? row).plannedMin,
    })),
    records.goal.weeklyBudgetMin,
  );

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

function editByHand(records: Records, rows: PlanRow[], now: Now) {
  const { comparison } = progressOf(records);
  const planEdits = rows
    .filter((row) => row.plannedMin !== row.preview.plannedMin)
    .map(({ areaId, plannedMin }) => ({ areaId, plannedMin }));
  return changeProgress(
    records,
    { planEdits, comparison: comparison && { ...comparison, chosen: undefined } },
    now,
  );
}

export const editNextPlan: Command<PlanLine> = (records, { areaId, plannedMin }, now) => {
  if (!isPlannable(plannedMin)) return UNPLANNABLE;
  const rows = continuing(nextPlan(records)).map((row) =>
    row.areaId === areaId ? { ...row, plannedMin } : row,
  );
  return editByHand(records, rows, now);
};

export const fitNextPlan: Command = (records, _, now) =>
  editByHand(records, fitToBudget(continuing(nextPlan(records)), records.goal.weeklyBudgetMin), now);

export const resetNextPlan: Command = (records, _, now) => editByHand(records, [], now);

/** The preview with a budget cut shared by all areas, instead of falling on the largest. */
export const withCutSpread = (records: Records): PlanRow[] =>
  fitToBudget(
    continuing(previewRows(records)).map((row) => ({ ...row, plannedMin: beforeBalancing(row.preview) })),
    records.goal.weeklyBudgetMin,
  );

export const spreadCut: Command = (records, _, now) => editByHand(records, withCutSpread(records), now);

/** Gives an area only what its decision called for, without what was added to meet the budget. */
export const leaveRestUnplanned: Command<string> = (records, areaId, now) => {
  const row = rowFor(previewRows(records), areaId);
  return row ? editNextPlan(records, { areaId, plannedMin: beforeBalancing(row.preview) }, now) : UNPLANNABLE;
};
