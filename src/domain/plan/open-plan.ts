import type { Day } from '../model/calendar';
import type { Allocation, PlanLine } from '../model/entities';
import {
  activeAreas,
  findArea,
  inAreaOrder,
  rowFor,
  runEach,
  type Command,
  type Now,
  type Records,
  type WeekRecord,
} from '../model/records';
import { accept, refuse } from '../model/result';
import { currentWeek, withWeeks, withWeeksAheadRedone } from '../week/open-weeks';
import { areaTime, budgetOf, totalPlanned } from '../week/totals';
import { fitToBudget } from './allocation';
import { isPlannable, UNPLANNABLE } from './next-plan';

/** The week with one area's minutes set by hand. */
export function withPlanned(
  { areas }: Records,
  week: WeekRecord,
  { areaId, plannedMin }: PlanLine,
  now: Now,
): WeekRecord {
  const existing = rowFor(week.allocations, areaId);
  if (existing?.plannedMin === plannedMin) return week;
  const edited: Allocation = {
    ...(existing ?? { id: now.newId(), weekId: week.id, areaId }),
    plannedMin,
    source: 'manual',
  };
  return {
    ...week,
    allocations: inAreaOrder(areas, [...week.allocations.filter((row) => row !== existing), edited]),
  };
}

/** Sets one area's planned minutes in the current week. */
export const planArea: Command<PlanLine> = (records, line, now) => {
  if (findArea(records, line.areaId)?.status !== 'active') return refuse('A stopped area gets no time.');
  if (!isPlannable(line.plannedMin)) return UNPLANNABLE;
  const week = withPlanned(records, currentWeek(records, now.today), line, now);
  return accept(withWeeksAheadRedone(withWeeks(records, [week]), week));
};

/** The current week's plan for the active areas, against its budget. */
export function openPlan(records: Records, today: Day) {
  const week = currentWeek(records, today);
  const times = activeAreas(records).map((area) => areaTime(week, area));
  return { week, times, totalMin: totalPlanned(times), budgetMin: budgetOf(records, week) };
}

export const fitOpenPlan: Command = (records, _, now) => {
  const { times, budgetMin } = openPlan(records, now.today);
  const lines = times.map(({ area, plannedMin }) => ({ areaId: area.id, plannedMin }));
  return runEach(planArea, fitToBudget(lines, budgetMin), records, now);
};
