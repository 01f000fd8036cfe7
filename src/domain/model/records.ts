import type * as z from 'zod/mini';

import type { Day } from './calendar';
import { weekRecordSchema, type FocusArea, type Goal, type Settings } from './entities';
import { accept, type Result } from './result';

export type WeekRecord = z.infer<typeof weekRecordSchema>;

export const ENTRY_LISTS = ['timeLogs', 'changeNotes', 'outcomeEntries'] as const;
export type EntryList = (typeof ENTRY_LISTS)[number];

/**
 * Immutable: a command shares every part that it did not change, so storage and caches tell by identity
 * what is new. Areas and allocations are in area order, weeks oldest first, entries by `oldestFirst`.
 */
export type Records = {
  goal: Goal;
  areas: FocusArea[];
  closed: WeekRecord[];
  /** The one week that is active or in review. During a review it is the week reviewed. */
  open: WeekRecord;
  /** The other weeks that are not closed, before or after `open`. Their state is `planning`. */
  otherOpen: WeekRecord[];
};

/** All that the phone keeps. There are no records until the setup form is finished. */
export type StoredDocument = { records: Records | null; settings: Settings };

/** The clock and the source of ids, passed in so that the rules stay pure. */
export type Now = { today: Day; instant: string; newId: () => string };

export type Command<Input = void> = (records: Records, input: Input, now: Now) => Result<Records>;

/** Runs a command once for each input. One refusal refuses them all. */
export const runEach = <Input>(
  command: Command<Input>,
  inputs: Input[],
  records: Records,
  now: Now,
): Result<Records> =>
  inputs.reduce((soFar, input) => (soFar.ok ? command(soFar.value, input, now) : soFar), accept(records));

export const freshSettings = (installId: string): Settings => ({
  installId,
  analyticsEnabled: false,
  freeAiDraftUsed: false,
  entitlementActive: false,
});

export const withOpenWeek = (records: Records, changes: Partial<WeekRecord>): Records => ({
  ...records,
  open: { ...records.open, ...changes },
});

/** The weeks that are not closed, oldest first. */
export const openWeeks = ({ open, otherOpen }: Records): WeekRecord[] =>
  [open, ...otherOpen].sort((a, b) => compareText(a.startDate, b.startDate));

export const allWeeks = (records: Records): WeekRecord[] => [...records.closed, ...openWeeks(records)];

export const activeAreas = ({ areas }: Pick<Records, 'areas'>): FocusArea[] =>
  areas.filter((area) => area.status === 'active');

/** The areas that an entry can name: the active ones, and its own even if that has stopped. */
export const choosableAreas = ({ areas }: Pick<Records, 'areas'>, ownId: string | undefined): FocusArea[] =>
  areas.filter((area) => area.status === 'active' || area.id === ownId);

export const findArea = ({ areas }: Pick<Records, 'areas'>, id: string | undefined): FocusArea | undefined =>
  areas.find((area) => area.id === id);

export const inAreaOrder = <Row extends { areaId: string }>(areas: FocusArea[], rows: Row[]): Row[] => {
  const place = (row: Row) => areas.findIndex((area) => area.id === row.areaId);
  return [...rows].sort((a, b) => place(a) - place(b));
};

/** The row of a plan, a review or a draft that is about one area. */
export const rowFor = <Row extends { areaId: string }>(rows: Row[] | undefined, areaId: string) =>
  rows?.find((row) => row.areaId === areaId);

export type Dated = { id: string; date: Day; createdAt?: string };

export const createdMs = ({ createdAt }: Dated): number => (createdAt ? Date.parse(createdAt) : 0);

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

export const oldestFirst = (a: Dated, b: Dated): number =>
  compareText(a.date, b.date) || createdMs(a) - createdMs(b) || compareText(a.id, b.id);

/** For what is left after destructuring. A field added later then fails the type check until it is handled. */
export type NoFields = Record<string, never>;

/** A log, change note or outcome, with the name of the list that it is in. */
export type Entry = { [List in EntryList]: { list: List; item: WeekRecord[List][number] } }[EntryList];

export const entriesOf = (week: WeekRecord): Entry[] =>
  ENTRY_LISTS.flatMap((list) => week[list].map((item) => ({ list, item }) as Entry));

export const hasEntries = (week: WeekRecord): boolean => ENTRY_LISTS.some((list) => week[list].length > 0);
