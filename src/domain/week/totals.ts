import { sum, sumOf } from '../model/arithmetic';
import type { FocusArea } from '../model/entities';
import { memoize } from '../model/memoize';
import { rowFor, type Dated, type Records, type WeekRecord } from '../model/records';

/** Made after the open week ended. It stays out of that week's review, and moves on at confirm. */
export const isLate = (week: WeekRecord, entry: Dated): boolean =>
  week.state !== 'closed' && entry.date > week.endDate;

export const notesIn = (week: WeekRecord) => week.changeNotes.filter((note) => !isLate(week, note));

const minutesByArea = memoize((week: WeekRecord) => {
  const [logged, late] = [new Map<string, number>(), new Map<string, number>()];
  for (const log of week.timeLogs) {
    const totals = isLate(week, log) ? late : logged;
    totals.set(log.areaId, (totals.get(log.areaId) ?? 0) + log.minutes);
  }
  return { logged, late };
});

export type AreaTime = { area: FocusArea; plannedMin: number; loggedMin: number; lateMin: number };

export function areaTime(week: WeekRecord, area: FocusArea): AreaTime {
  const { logged, late } = minutesByArea(week);
  return {
    area,
    plannedMin: rowFor(week.allocations, area.id)?.plannedMin ?? 0,
    loggedMin: logged.get(area.id) ?? 0,
    lateMin: late.get(area.id) ?? 0,
  };
}

/** Whether the area was planned, worked on or reviewed in that week. */
export function tookPart(week: WeekRecord, area: FocusArea): boolean {
  const { plannedMin, loggedMin, lateMin } = areaTime(week, area);
  if (plannedMin + loggedMin + lateMin > 0) return true;
  return week.state === 'closed'
    ? rowFor(week.review?.perAreaJson, area.id) !== undefined
    : area.status === 'active';
}

export const weekTime = ({ areas }: Pick<Records, 'areas'>, week: WeekRecord): AreaTime[] =>
  areas.filter((area) => tookPart(week, area)).map((area) => areaTime(week, area));

export const totalLogged = (week: WeekRecord): number => sum([...minutesByArea(week).logged.values()]);
export const totalLate = (week: WeekRecord): number => sum([...minutesByArea(week).late.values()]);

export const timeAcross = (weeks: WeekRecord[], area: FocusArea): number =>
  sumOf(weeks, (week) => {
    const { loggedMin, lateMin } = areaTime(week, area);
    return loggedMin + lateMin;
  });

export const budgetOf = ({ goal }: Pick<Records, 'goal'>, week: WeekRecord): number =>
  week.budgetMin ?? goal.weeklyBudgetMin;

export const totalPlanned = (rows: readonly { plannedMin: number }[]): number =>
  sumOf(rows, (row) => row.plannedMin);
