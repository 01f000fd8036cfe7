import { sum, sumOf } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import type { Allocation, FocusArea, TimeLog } from '../model/entities';
import { memoize } from '../model/memoize';
import { rowFor, type Records, type WeekRecord } from '../model/records';

const minutesByArea = memoize((logs: TimeLog[]) => {
  const totals = new Map<string, number>();
  for (const { areaId, minutes } of logs) totals.set(areaId, (totals.get(areaId) ?? 0) + minutes);
  return totals;
});

export const loggedIn = (week: WeekRecord, area: FocusArea): number =>
  minutesByArea(week.timeLogs).get(area.id) ?? 0;

export type AreaTime = { area: FocusArea; plannedMin: number; loggedMin: number };

export const areaTime = (week: WeekRecord, area: FocusArea): AreaTime => ({
  area,
  plannedMin: rowFor(week.allocations, area.id)?.plannedMin ?? 0,
  loggedMin: loggedIn(week, area),
});

/** An allocation's minutes before any fit to a short week. */
export const usualPlanned = (row: Allocation | undefined): number => row?.usualMin ?? row?.plannedMin ?? 0;

/** Whether the area was planned, worked on or reviewed in that week. */
export function tookPart(week: WeekRecord, area: FocusArea): boolean {
  if (loggedIn(week, area) > 0 || areaTime(week, area).plannedMin > 0) return true;
  return week.state === 'closed'
    ? rowFor(week.review?.perAreaJson, area.id) !== undefined
    : area.status === 'active' && rowFor(week.allocations, area.id) !== undefined;
}

export const weekTime = ({ areas }: Pick<Records, 'areas'>, week: WeekRecord): AreaTime[] =>
  areas.filter((area) => tookPart(week, area)).map((area) => areaTime(week, area));

export const totalLogged = (week: WeekRecord): number => sum([...minutesByArea(week.timeLogs).values()]);

export const timeAcross = (weeks: WeekRecord[], area: FocusArea): number =>
  sumOf(weeks, (week) => loggedIn(week, area));

/** One day's minutes in a week, on one area or on all. */
export const loggedOn = (week: WeekRecord, day: Day, areaId?: string): number =>
  sumOf(week.timeLogs, (log) =>
    log.date === day && log.areaId === (areaId ?? log.areaId) ? log.minutes : 0,
  );

export const budgetOf = ({ goal }: Pick<Records, 'goal'>, week: WeekRecord): number =>
  week.budgetMin ?? goal.weeklyBudgetMin;

export const totalPlanned = (rows: readonly { plannedMin: number }[]): number =>
  sumOf(rows, (row) => row.plannedMin);
