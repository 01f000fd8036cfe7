import type { Day } from '../model/calendar';
import { memoize } from '../model/memoize';
import { entriesOf, oldestFirst, type Entry, type WeekRecord } from '../model/records';
import { loggedOn } from './totals';

export type EntryListDay = { date: Day; loggedMin: number };
export type EntryListItem = { key: string } & ({ day: EntryListDay } | { entry: Entry });

/** A week's entries, newest first, each day under a heading of its own. */
export const entryListOf = memoize((week: WeekRecord): EntryListItem[] => {
  const entries = entriesOf(week).sort((a, b) => oldestFirst(b.item, a.item));
  return entries.flatMap((entry, index): EntryListItem[] => {
    const { id, date } = entry.item;
    const line = { key: `${entry.list} ${id}`, entry };
    if (entries[index - 1]?.item.date === date) return [line];
    const loggedMin = loggedOn(week, date);
    return [{ key: date, day: { date, loggedMin } }, line];
  });
});
