import { laterWeekFor, weekdayOf, type Day, type Span } from '../model/calendar';
import {
  compareText,
  entriesOf,
  ENTRY_LISTS,
  oldestFirst,
  openWeeks,
  type Entry,
  type Records,
  type WeekRecord,
} from '../model/records';
import { noEntries } from './new-week';
import { measureOf } from './outcome';
import { budgetOf, usualPlanned } from './totals';

/** A week that no review planned carries on the usual plan of the one before. It is stored once it is changed. */
export function carriedOn({ goal }: Records, from: WeekRecord, span: Span): WeekRecord {
  const id = `${goal.id}-${span.startDate}`;
  return {
    id,
    goalId: goal.id,
    ...span,
    state: 'planning',
    budgetMin: from.usualBudgetMin ?? budgetOf({ goal }, from),
    ...measureOf(goal, { ...from, ...span }),
    allocations: from.allocations.map((row) => ({
      id: `${span.startDate}-${row.areaId}`,
      weekId: id,
      areaId: row.areaId,
      plannedMin: usualPlanned(row),
      source: row.source,
    })),
    ...noEntries(),
  };
}

/** The week that a record of this day belongs to. A day before the first open week counts toward that week. */
export function weekFor(records: Records, day: Day): WeekRecord {
  const weeks = openWeeks(records);
  const before = weeks.findLast((week) => week.startDate <= day);
  const after = weeks.find((week) => week.startDate > day);
  if (!before) return firstOpenWeek(records);
  if (day <= before.endDate) return before;

  // A gap before a stored week was lived under that week's start day, which may have been changed since.
  const span = laterWeekFor(day, before, after ? weekdayOf(after.startDate) : records.goal.weekStartDay);
  return after && span.endDate >= after.startDate ? after : carriedOn(records, before, span);
}

export const firstOpenWeek = (records: Records): WeekRecord => openWeeks(records)[0] ?? records.open;

/** The week that holds today or, after an early review, the one that it opened. */
export const currentWeek = (records: Records, today: Day): WeekRecord =>
  records.open.state === 'planning' ? records.open : weekFor(records, today);

/** The records with these open weeks added, or replacing those with the same id. */
export function withWeeks(records: Records, weeks: WeekRecord[]): Records {
  const byId = new Map([...records.otherOpen, ...weeks].map((week) => [week.id, week]));
  const open = byId.get(records.open.id) ?? records.open;
  byId.delete(open.id);
  return {
    ...records,
    open,
    otherOpen: [...byId.values()].sort((a, b) => compareText(a.startDate, b.startDate)),
  };
}

/** Adds each entry to the week of its date. */
export function withEntries(records: Records, entries: Entry[]): Records {
  const weekOfDay = new Map(
    [...new Set(entries.map(({ item }) => item.date))].map((day) => [day, weekFor(records, day)]),
  );
  const changed = new Map<string, WeekRecord>();
  for (const { list, item } of entries) {
    const found = weekOfDay.get(item.date) ?? records.open;
    const week = changed.get(found.id) ?? {
      ...found,
      timeLogs: [...found.timeLogs],
      changeNotes: [...found.changeNotes],
      outcomeEntries: [...found.outcomeEntries],
    };
    const items: Entry['item'][] = week[list];
    items.push({ ...item, weekId: week.id });
    changed.set(week.id, week);
  }
  for (const week of changed.values()) for (const list of ENTRY_LISTS) week[list].sort(oldestFirst);
  return withWeeks(records, [...changed.values()]);
}

/** For when the open weeks have changed: files all that they hold, and all that `dropped` held, by date. */
export function refiled(records: Records, dropped: WeekRecord[] = []): Records {
  const weeks = openWeeks(records);
  const emptied = withWeeks(
    records,
    weeks.map((week) => ({ ...week, ...noEntries() })),
  );
  return withEntries(emptied, [...weeks, ...dropped].flatMap(entriesOf));
}

/** Unplanned weeks after `current` hold only a wrong clock's records. This makes them follow its plan and start day again. */
export function withWeeksAheadRedone(records: Records, current: Span): Records {
  const ahead = records.otherOpen.filter((week) => week.startDate > current.startDate && !week.confirmedAt);
  return ahead.length === 0
    ? records
    : refiled({ ...records, otherOpen: records.otherOpen.filter((week) => !ahead.includes(week)) }, ahead);
}
