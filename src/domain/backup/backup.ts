import * as z from 'zod/mini';

import type { Settings } from '../model/entities';
import { FORMAT_VERSION, migrate } from '../model/migrations';
import { compareText, type Records } from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { backupFileSchema, type BackupFile } from './format';
import { toRecords, toRows } from './rows';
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
  const file: BackupFile = {
    schemaVersion: FORMAT_VERSION,
    exportedAt,
    ...toRows(records),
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

/** Reads a backup whole, or says what is wrong with it. The order of its keys and rows does not matter. */
export function readBackup(text: string): Result<Backup> {
  if (text.length > MAX_BACKUP_BYTES) return BACKUP_TOO_LARGE;
  const json = parseJson(text.trim());
  if (!json.ok) return json;

  const version = z.object({ schemaVersion: z.unknown() }).safeParse(json.value).data?.schemaVersion;
  if (version === undefined) return NOT_A_BACKUP;
  if (typeof version === 'number' && version > FORMAT_VERSION)
    return refuse('This backup is from a newer Weekvane. Please update the app to restore it.');

  const migrated = migrate(json.value, Number(version));
  const { data: file, error } = z.compile(backupFileSchema).safeParse(migrated, { reportInput: true });
  if (!file) return damaged(error.issues.slice(0, 1).map(fieldError).join());

  file.weeks.sort((a, b) => compareText(a.startDate, b.startDate));
  const fault = historyError(file);
  if (fault) return damaged(fault);
  const records = toRecords(file);
  return records ? accept({ records, settings: file.settings, exportedAt: file.exportedAt }) : NOT_A_BACKUP;
}
