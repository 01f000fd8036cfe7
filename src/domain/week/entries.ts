import { dayText, namedDayText } from '../format/days';
import { exactChange, isWholeWithin } from '../model/arithmetic';
import type { Day } from '../model/calendar';
import type { ChangeNote, OutcomeEntry, TimeLog } from '../model/entities';
import { LOG_MINUTES, MAX_LENGTH } from '../model/limits';
import {
  allWeeks,
  createdMs,
  findArea,
  openWeeks,
  type Command,
  type Dated,
  type Entry,
  type EntryList,
  type Now,
  type Records,
  type WeekRecord,
} from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { recordableDays } from './dates';
import { currentWeek, firstOpenWeek, weekFor, withEntries, withWeeks } from './open-weeks';
import { outcomeOf } from './outcome';

/** With an `id` it edits that entry; without one it adds a new entry. */
type Saving<Item> = Omit<Item, 'id' | 'weekId' | 'createdAt'> & { id?: string };

function isWithinLimits({ list, item }: Entry): boolean {
  if (list === 'outcomeEntries') return Number.isFinite(item.value);
  if (list === 'changeNotes') return item.text.length <= MAX_LENGTH.note;
  return isWholeWithin(item.minutes, LOG_MINUTES) && (item.note?.length ?? 0) <= MAX_LENGTH.note;
}

const CLOSED = refuse('That week is closed, so its records cannot be changed.');

const without = (week: WeekRecord, { list, item }: Entry): WeekRecord => ({
  ...week,
  [list]: week[list].filter(({ id }) => id !== item.id),
});

/** An entry in any week that is not closed. */
export const findEntry = <List extends EntryList>(records: Records, list: List, id: string | undefined) =>
  openWeeks(records)
    .flatMap((week): WeekRecord[List][number][] => week[list])
    .find((item) => item.id === id);

/** Whether a new entry of this kind would need a closed week. A weekly total cannot count toward a week not begun. */
export function isLocked(records: Records, list: EntryList, date: Day, today: Day): boolean {
  const isWeeklyTotal = list === 'outcomeEntries' && records.goal.resetsWeekly;
  return date < (isWeeklyTotal ? firstOpenWeek(records).startDate : recordableDays(records, today).min);
}

// Always after the entries before it, so that "latest" holds for fast taps and a clock set back.
const creationTime = (items: Dated[], now: Now) =>
  new Date(
    items.reduce((ms, item) => Math.max(ms, createdMs(item) + 1), Date.parse(now.instant)),
  ).toISOString();

function save<Input extends Saving<Dated> & { areaId?: string }>(
  records: Records,
  list: EntryList,
  input: Input,
  now: Now,
): Result<Records> {
  if (records.open.state === 'planning') return refuse('Confirm your first week before you record anything.');
  if (input.areaId !== undefined && !findArea(records, input.areaId)) return refuse('Choose a focus area.');

  const existing = input.id === undefined ? undefined : findEntry(records, list, input.id);
  if (input.id !== undefined && !existing) return CLOSED;

  if (input.date !== existing?.date) {
    const { min, max } = recordableDays(records, now.today);
    if (input.date < min || input.date > max) return refuse(`Choose a day from ${dayText(min)} to today.`);
    if (isLocked(records, list, input.date, now.today)) {
      return refuse(
        `This total starts from zero on ${namedDayText(firstOpenWeek(records).startDate)}. Record it from then on.`,
      );
    }
  }

  const week = weekFor(records, input.date);
  const item = {
    ...(existing ?? { weekId: week.id, createdAt: creationTime(week[list], now) }),
    ...input,
    id: input.id ?? now.newId(),
  };
  const entry = { list, item: item as Dated } as Entry;
  if (!isWithinLimits(entry)) return refuse('That is outside what can be recorded.');
  const source = openWeeks(records).filter(({ id }) => id === existing?.weekId);
  return accept(
    withEntries(
      withWeeks(
        records,
        source.map((from) => without(from, entry)),
      ),
      [entry],
    ),
  );
}

export const saveLog: Command<Saving<TimeLog>> = (records, log, now) =>
  save(records, 'timeLogs', { ...log, note: log.note || undefined }, now);

export const saveChangeNote: Command<Saving<ChangeNote>> = (records, note, now) =>
  save(records, 'changeNotes', { ...note, areaId: note.areaId || undefined }, now);

export const saveOutcome: Command<Saving<OutcomeEntry>> = (records, outcome, now) =>
  save(records, 'outcomeEntries', outcome, now);

/** Raises a weekly count by one. A day keeps one entry, however often it is raised. */
export const countOneMore: Command = (records, _, now) => {
  const latest = outcomeOf(currentWeek(records, now.today), now.today);
  const raised = latest && latest.date >= now.today ? latest : { date: now.today };
  return saveOutcome(records, { ...raised, value: exactChange(-1, latest?.value ?? 0) }, now);
};

/** Of a closed week's records, only a log can be deleted. */
export const deleteEntry: Command<Entry> = (records, entry) => {
  const week = allWeeks(records).findLast(({ id }) => id === entry.item.weekId);
  if (week && week.state !== 'closed') return accept(withWeeks(records, [without(week, entry)]));
  if (!week || entry.list !== 'timeLogs') return CLOSED;
  return accept({
    ...records,
    closed: records.closed.map((past) => (past === week ? without(week, entry) : past)),
  });
};

/** Undoes deletions. */
export const restoreEntries: Command<Entry[]> = (records, entries) => {
  const gone = entries.filter(({ list, item }) => !findEntry(records, list, item.id));
  if (gone.some(({ item }) => !openWeeks(records).some(({ id }) => id === item.weekId))) return CLOSED;
  if (gone.some(({ item }) => 'areaId' in item && item.areaId && !findArea(records, item.areaId)))
    return refuse('Its focus area has been removed.');
  return accept(withEntries(records, gone));
};
