import type { Span } from '../model/calendar';
import type { Allocation, Goal, Week } from '../model/entities';
import type { EntryList, Now, WeekRecord } from '../model/records';

export type SourcedLine = Omit<Allocation, 'id' | 'weekId'>;

export const allocate = (weekId: string, plan: SourcedLine[], now: Now): Allocation[] =>
  plan.map(({ areaId, plannedMin, usualMin, source }) => ({
    id: now.newId(),
    weekId,
    areaId,
    plannedMin,
    usualMin,
    source,
  }));

/** What a week keeps of the goal, so that later edits do not rewrite history. */
export const goalSnapshot = ({ weeklyBudgetMin, measureName, measureUnit }: Goal) => ({
  budgetMin: weeklyBudgetMin,
  measureName,
  measureUnit,
});

export const noEntries = (): Pick<WeekRecord, EntryList> => ({
  timeLogs: [],
  changeNotes: [],
  outcomeEntries: [],
});

type NewWeek = { goal: Goal; span: Span; state: Week['state']; plan: SourcedLine[] };

export function newWeek({ goal, span, state, plan }: NewWeek, now: Now): WeekRecord {
  const id = now.newId();
  return {
    id,
    goalId: goal.id,
    ...span,
    state,
    ...goalSnapshot(goal),
    allocations: allocate(id, plan, now),
    ...noEntries(),
  };
}
