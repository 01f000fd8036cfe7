import type * as z from 'zod/mini';

import { dayText, namedDayText } from '../format/days';
import {
  changeNoteSchema,
  outcomeEntrySchema,
  timeLogSchema,
  type ChangeNote,
  type OutcomeEntry,
  type TimeLog,
} from '../model/entities';
import {
  allWeeks,
  createdMs,
  ENTRY_LISTS,
  findArea,
  oldestFirst,
  withOpenWeek,
  type Command,
  type Dated,
  type EntryList,
  type Now,
  type Records,
  type WeekRecord,
} from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { recordableDays } from './dates';

/** A log, change note or outcome, with the name of the list that it is in. */
export type Entry = { [List in EntryList]: { list: List; item: WeekRecord[List][number] } }[EntryList];

/** With an `id` it edits that entry; without one it adds a new entry. */
type Saving<Item> = Omit<Item, 'id' | 'weekId' | 'createdAt'> & { id?: string };

const SCHEMAS: Record<EntryList, z.ZodMiniType<Dated>> = {
  timeLogs: timeLogSchema,
  changeNotes: changeNoteSchema,
  outcomeEntries: outcomeEntrySchema,
};

const CLOSED = refuse('That week is closed, so its records cannot be changed.');

export const entriesOf = (week: WeekRecord): Entry[] =>
  ENTRY_LISTS.flatMap((list) => week[list].map((item) => ({ list, item }) as Entry));

const without = (items: Dated[], id: string) => items.filter((item) => item.id !== id);

const withEntry = (records: Records, list: EntryList, item: Dated) =>
  withOpenWeek(records, { [list]: [...without(records.open[list], item.id), item].sort(oldestFirst) });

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
  const { open } = records;
  if (open.state === 'planning') return refuse('Confirm your first week before you record anything.');
  if (input.areaId !== undefined && !findArea(records, input.areaId)) return refuse('Choose a focus area.');

  const items: Dated[] = open[list];
  const existing = items.find((item) => item.id === input.id);
  if (input.id !== undefined && !existing) return CLOSED;

  const { min, max } = recordableDays(open, now.today);
  if (input.date !== existing?.date && (input.date < min || input.date > max)) {
    return refuse(`Choose a day from ${dayText(min)} to today.`);
  }
  const { data } = SCHEMAS[list].safeParse({
    ...(existing ?? { weekId: open.id, createdAt: creationTime(items, now) }),
    ...input,
    id: input.id ?? now.newId(),
  });
  return data ? accept(withEntry(records, list, data)) : refuse('That is outside what can be recorded.');
}

export const saveLog: Command<Saving<TimeLog>> = (records, log, now) =>
  save(records, 'timeLogs', { ...log, note: log.note || undefined }, now);

/** Dated by the clock at the tap, not by the day that the screen was drawn. */
export const logToday: Command<Pick<TimeLog, 'areaId' | 'minutes'>> = (records, log, now) =>
  saveLog(records, { ...log, date: now.today }, now);

export const saveChangeNote: Command<Saving<ChangeNote>> = (records, note, now) =>
  save(records, 'changeNotes', { ...note, areaId: note.areaId || undefined }, now);

export const saveOutcome: Command<Saving<OutcomeEntry>> = (records, outcome, now) =>
  records.goal.resetsWeekly && outcome.date < records.open.startDate
    ? refuse(
        `This total starts from zero on ${namedDayText(records.open.startDate)}. Record it from then on.`,
      )
    : save(records, 'outcomeEntries', outcome, now);

/** Of a closed week's records, only a log can be deleted. */
export const deleteEntry: Command<Entry> = (records, { list, item }) => {
  const week = allWeeks(records).find(({ id }) => id === item.weekId);
  if (!week) return CLOSED;
  const change = { [list]: without(week[list], item.id) };
  if (week === records.open) return accept(withOpenWeek(records, change));
  if (list !== 'timeLogs') return CLOSED;
  return accept({
    ...records,
    closed: records.closed.map((past) => (past === week ? { ...week, ...change } : past)),
  });
};

/** Undoes a deletion. */
export const putEntryBack: Command<Entry> = (records, { list, item }) =>
  item.weekId === records.open.id ? accept(withEntry(records, list, item)) : CLOSED;
