import * as z from 'zod/mini';

import { safeColour } from '../model/area-colours';
import type { Settings } from '../model/entities';
import {
  allWeeks,
  compareText,
  inAreaOrder,
  oldestFirst,
  type Records,
  type WeekRecord,
} from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { BACKUP_VERSION, backupFileSchema, type BackupFile } from './format';
import { fieldError, historyError } from './validation';

export const MAX_BACKUP_BYTES = 50_000_000;
export const BACKUP_TOO_LARGE = refuse(
  'This file is over 50 MB, which is too large to be a Weekvane backup.',
);

export type Backup = Pick<BackupFile, 'exportedAt' | 'settings'> & { records: Records };

const NOT_A_BACKUP = refuse(
  'This file is not a Weekvane backup. Choose the JSON file that Export made, saved as UTF-8.',
);
const damaged = (fault: string) => refuse(`This backup is damaged: ${fault}.`);

export function writeBackup(records: Records, settings: Settings, exportedAt: string): string {
  const weeks = allWeeks(records);
  const file: BackupFile = {
    schemaVersion: BACKUP_VERSION,
    exportedAt,
    goals: [records.goal],
    focusAreas: records.areas,
    weeks: weeks.map(
      ({ allocations, timeLogs, changeNotes, outcomeEntries, review, comparison, ...week }) => week,
    ),
    allocations: weeks.flatMap((week) => week.allocations),
    timeLogs: weeks.flatMap((week) => week.timeLogs),
    changeNotes: weeks.flatMap((week) => week.changeNotes),
    outcomeEntries: weeks.flatMap((week) => week.outcomeEntries),
    reviews: weeks.flatMap((week) => week.review ?? []),
    planComparisons: weeks.flatMap((week) => week.comparison ?? []),
    // Parsing keeps only the format's fields, which leaves the entitlement behind.
    settings: backupFileSchema.shape.settings.parse(settings),
  };
  return JSON.stringify(file);
}

function parseJson(text: string): Result<unknown> {
  if (text === '') return refuse('This file is empty.');
  try {
    return accept(JSON.parse(text));
  } catch {
    const looksLikeOne = text.startsWith('{') || text.includes('"schemaVersion"');
    return looksLikeOne ? damaged('it is cut short or no longer valid JSON') : NOT_A_BACKUP;
  }
}

function byWeek<Row extends { weekId: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.weekId) ?? [];
    group.push(row);
    groups.set(row.weekId, group);
  }
  return (weekId: string) => groups.get(weekId) ?? [];
}

function toRecords(file: BackupFile): Records | undefined {
  const areas = file.focusAreas
    .sort((a, b) => a.order - b.order || compareText(a.id, b.id))
    .map((area, place) => ({ ...area, colour: safeColour(area.colour, place) }));
  const [allocations, logs, notes] = [
    byWeek(file.allocations),
    byWeek(file.timeLogs),
    byWeek(file.changeNotes),
  ];
  const [outcomes, reviews, comparisons] = [
    byWeek(file.outcomeEntries),
    byWeek(file.reviews),
    byWeek(file.planComparisons),
  ];
  const closed = file.weeks.map((week): WeekRecord => ({
    ...week,
    allocations: inAreaOrder(areas, allocations(week.id)),
    timeLogs: logs(week.id).sort(oldestFirst),
    changeNotes: notes(week.id).sort(oldestFirst),
    outcomeEntries: outcomes(week.id).sort(oldestFirst),
    review: reviews(week.id)[0],
    comparison: comparisons(week.id)[0],
  }));
  const [goal] = file.goals;
  const open = closed.pop();
  return goal && open && { goal, areas, closed, open };
}

/** Reads a backup whole, or says what is wrong with it. The order of its keys and rows does not matter. */
export function readBackup(text: string): Result<Backup> {
  if (text.length > MAX_BACKUP_BYTES) return BACKUP_TOO_LARGE;
  const json = parseJson(text.trim());
  if (!json.ok) return json;

  const version = z.object({ schemaVersion: z.unknown() }).safeParse(json.value).data?.schemaVersion;
  if (version === undefined) return NOT_A_BACKUP;
  if (typeof version === 'number' && version > BACKUP_VERSION)
    return refuse('This backup is from a newer Weekvane. Please update the app to restore it.');

  const { data: file, error } = z.compile(backupFileSchema).safeParse(json.value, { reportInput: true });
  if (!file) return damaged(error.issues.slice(0, 1).map(fieldError).join());

  file.weeks.sort((a, b) => compareText(a.startDate, b.startDate));
  const fault = historyError(file);
  if (fault) return damaged(fault);
  const records = toRecords(file);
  return records ? accept({ records, settings: file.settings, exportedAt: file.exportedAt }) : NOT_A_BACKUP;
}
