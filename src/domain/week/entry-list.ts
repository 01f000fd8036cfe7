import { sumOf } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import { oldestFirst, type WeekRecord } from '../model/records';
import { entriesOf, type Entry } from './entries';
import { isLate } from './totals';

export type EntryListDay = { date: Day; loggedMin: number; isLate: boolean };
export type EntryListItem = { key: string } & ({ day: EntryListDay } | { entry: Entry });

/** A week's entries, newest first, each day under a heading of its own. */
export function entryListOf(week: WeekRecord): EntryListItem[] {
  const entries = entriesOf(week).sort((a, b) => oldestFirst(b.item, a.item));
  return entries.flatMap((entry, index): EntryListItem[] => {
    const { id, date } = entry.item;
    const line = { key: `${entry.list} ${id}`, entry };
    if (entries[index - 1]?.item.date === date) return [line];
    const loggedMin = sumOf(week.timeLogs, (log) => (log.date === date ? log.minutes : 0));
    return [{ key: date, day: { date, loggedMin, isLate: isLate(week, entry.item) } }, line];
  });
}
