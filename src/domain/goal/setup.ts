import type { SetupInput } from '../input/forms';
import { weekContaining } from '../model/calendar';
import type { FocusArea, Goal, PlanLine } from '../model/entities';
import {
  hasEntries,
  inAreaOrder,
  openWeeks,
  rowFor,
  withOpenWeek,
  type Command,
  type Now,
  type Records,
} from '../model/records';
import { accept } from '../model/result';
import { fitToBudget } from '../plan/allocation';
import { newWeek } from '../week/new-week';
import { totalPlanned } from '../week/totals';
import { newArea } from './areas';
import { findTemplate, startingWeight } from './templates';

const startingPlan = ({ goal, areas }: Pick<Records, 'goal' | 'areas'>): PlanLine[] =>
  fitToBudget(
    areas.map(({ id, name }) => ({
      areaId: id,
      plannedMin: startingWeight(findTemplate(goal.roleTemplateId), name),
    })),
    goal.weeklyBudgetMin,
  );

/** Hours that the user has set stay with their areas. New areas share what is left, and get at least an hour. */
function firstPlan(goal: Goal, areas: FocusArea[], earlier: Records | null): PlanLine[] {
  const set = earlier?.open.allocations;
  const wasEdited =
    earlier && startingPlan(earlier).some((line) => line.plannedMin !== rowFor(set, line.areaId)?.plannedMin);
  if (!wasEdited) return startingPlan({ goal, areas });

  const kept = areas.flatMap(({ id }) => rowFor(set, id) ?? []);
  const added = areas.filter(({ id }) => !rowFor(set, id)).map(({ id }) => ({ areaId: id, plannedMin: 0 }));
  const leftMin = Math.max(earlier.goal.weeklyBudgetMin - totalPlanned(kept), 60 * added.length);
  const plan = inAreaOrder(areas, [...kept, ...fitToBudget(added, leftMin)]);
  return earlier.goal.weeklyBudgetMin === goal.weeklyBudgetMin
    ? plan
    : fitToBudget(plan, goal.weeklyBudgetMin);
}

/** The first records: the goal, its areas, and a first week whose plan awaits confirmation. */
export function firstRecords(input: SetupInput, earlier: Records | null, now: Now): Records {
  const goal = {
    id: now.newId(),
    ...input.goal,
    roleTemplateId: input.roleTemplateId,
    createdAt: now.instant,
  };
  const areas: FocusArea[] = [];
  for (const { areaId, ...area } of input.areas)
    areas.push({ ...newArea({ goal, areas }, area, now), ...(areaId && { id: areaId }) });

  const plan = firstPlan(goal, areas, earlier).map((line) => ({ ...line, source: 'manual' as const }));
  const span = weekContaining(now.today, goal.weekStartDay);
  return {
    goal,
    areas,
    closed: [],
    otherOpen: [],
    open: newWeek({ goal, span, state: 'planning', plan }, now),
  };
}

/** Setup can be done again only while that would replace nothing but its own answers. */
export const canRedoSetup = (records: Records | null): boolean =>
  !records ||
  (records.open.state === 'planning' && records.closed.length === 0 && !openWeeks(records).some(hasEntries));

/** The week that confirming opens. A plan left waiting past its week starts in the present one. */
export const firstWeekSpan = ({ goal, open }: Records, today: Now['today']) =>
  today > open.endDate
    ? weekContaining(today, goal.weekStartDay)
    : { startDate: open.startDate, endDate: open.endDate };

export const confirmFirstWeek: Command = (records, _, now) =>
  accept(
    records.open.state === 'planning'
      ? withOpenWeek(records, {
          ...firstWeekSpan(records, now.today),
          state: 'active',
          confirmedAt: now.instant,
        })
      : records,
  );
