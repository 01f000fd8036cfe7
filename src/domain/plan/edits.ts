import type { FocusArea, PlanLine } from '../model/entities';
import { rowFor, type Command } from '../model/records';
import { changeProgress, progressOf, withoutEdits } from '../review/progress';
import { totalPlanned } from '../week/totals';
import { atBudget, isPlannable, nextBudget, nextPlan, overlaid, previewRows, UNPLANNABLE } from './next-plan';

/** Sets these areas' minutes by hand. The other rows stay as they are on screen. */
export const editByHand: Command<PlanLine[]> = (records, lines, now) => {
  const { comparison } = progressOf(records);
  const rows = nextPlan(records);
  const planEdits = overlaid(rows, lines).filter(
    (line) => line.plannedMin !== rowFor(rows, line.areaId)?.uneditedMin,
  );
  return changeProgress(
    records,
    { planEdits, comparison: comparison && { ...comparison, chosen: undefined } },
    now,
  );
};

export const editNextPlan: Command<PlanLine> = (records, line, now) =>
  isPlannable(line.plannedMin) ? editByHand(records, [line], now) : UNPLANNABLE;

export const fitNextPlan: Command = (records, _, now) =>
  editByHand(records, atBudget(records, nextPlan(records)), now);

export const resetNextPlan: Command = (records, _, now) => {
  const progress = progressOf(records);
  const { comparison } = progress;
  return changeProgress(
    records,
    { ...withoutEdits(progress), comparison: comparison && { ...comparison, chosen: undefined } },
    now,
  );
};

/** Changes which areas join next week. An edited plan stays as it is, but for time that a new area cannot find spare. */
export const setJoining: Command<FocusArea[]> = (records, joining, now) => {
  const { planEdits, comparison } = progressOf(records);
  const changed = changeProgress(records, { joining }, now);
  if (!changed.ok || planEdits.length === 0 || comparison?.chosen) return changed;

  const before = nextPlan(records);
  const lines = overlaid(previewRows(changed.value), before);
  const overMin = totalPlanned(lines) - Math.max(nextBudget(records), totalPlanned(before));
  const [largest] = [...lines].sort((a, b) => b.plannedMin - a.plannedMin);
  if (largest && overMin > 0) largest.plannedMin = Math.max(0, largest.plannedMin - overMin);
  return editByHand(changed.value, lines, now);
};
