import type { SetupInput } from '../input/forms';
import { weekContaining } from '../model/calendar';
import type { FocusArea } from '../model/entities';
import { ENTRY_LISTS, withOpenWeek, type Command, type Now, type Records } from '../model/records';
import { accept } from '../model/result';
import { fitToBudget } from '../plan/allocation';
import { newWeek } from '../week/new-week';
import { newArea } from './areas';
import { findTemplate, startingWeight } from './templates';

/** The first records: the goal, its areas, and a first week whose plan awaits confirmation. */
export function firstRecords(input: SetupInput, earlier: Records | null, now: Now): Records {
  const { roleTemplateId } = input;
  const goal = { id: now.newId(), ...input.goal, roleTemplateId, createdAt: now.instant };
  const areas: FocusArea[] = [];
  for (const area of input.areas) areas.push(newArea({ goal, areas }, area, now));

  // Going back to fix a typo keeps the hours already set.
  const kept = earlier?.areas.length === areas.length ? earlier.open.allocations : [];
  const weights = areas.map(({ id, name }, place) => ({
    areaId: id,
    plannedMin: kept[place]?.plannedMin ?? startingWeight(findTemplate(roleTemplateId), name),
    source: 'manual' as const,
  }));
  const isUnchanged = kept.length > 0 && earlier?.goal.weeklyBudgetMin === goal.weeklyBudgetMin;
  const plan = isUnchanged ? weights : fitToBudget(weights, goal.weeklyBudgetMin);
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
  (records.open.state === 'planning' &&
    records.closed.length === 0 &&
    ENTRY_LISTS.every((list) => records.open[list].length === 0));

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
