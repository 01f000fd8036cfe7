import type { Settings } from '../model/entities';
import { FORMAT_VERSION, migrate } from '../model/migrations';
import { compareText, type Records } from '../model/records';
import { accept, refuse, type Result } from '../model/result';
import { FROM_NEWER_APP, type Damage } from './damage';
import { fieldError, parseFile } from './fields';
import type { BackupFile } from './format';
import { hasTooManyValues, isObject, parseJson } from './json';
import { limitFault } from './limits';
import { toRecords, toRows } from './rows';
import { isOwnKey } from './stored/keys';
import { recover } from './stored/recover';
import { historyError } from './validation';

export const MAX_BACKUP_BYTES = 50_000_000;
export const BACKUP_TOO_LARGE = refuse(
  'This file is over 50 MB, which is too large to be a Weekvane backup.',
);

/** Raw data from the recovery screen has no date, and may have damage. */
export type Backup = {
  records: Records;
  settings: BackupFile['settings'];
  exportedAt?: string;
  damage?: Damage;
};

const NOT_A_BACKUP = refuse(
  'This file is not a Weekvane backup. Choose the JSON file that Export made, saved as UTF-8.',
);
const NEWER_BACKUP = refuse('This backup is from a newer Weekvane. Please update the app to restore it.');
const damaged = (fault: string) => refuse(`This backup is damaged: ${fault}.`);

export function writeBackup(records: Records, settings: Settings, exportedAt: string): string {
  // The subscription stays with the store.
  const { entitlementActive, entitlementCheckedAt, purchasePendingAt, ...portable } = settings;
  const file: BackupFile = {
    schemaVersion: FORMAT_VERSION,
    exportedAt,
    ...toRows(records),
    // A setting that the format leaves out fails the type check until it is left out here.
    settings: portable satisfies Pick<BackupFile['settings'], keyof typeof portable>,
  };
  return JSON.stringify(file);
}

function readFile(json: unknown, version: unknown): Result<Backup> {
  if (typeof version === 'number' && version > FORMAT_VERSION) return NEWER_BACKUP;
  const parsed = parseFile(migrate(json, Number(version)));
  if (!parsed.ok) return damaged(parsed.reason);

  const file = parsed.value;
  const overLimit = limitFault(file, 'file');
  const fault = overLimit ? fieldError(overLimit) : historyError(file);
  if (fault) return damaged(fault);
  file.weeks.sort((a, b) => compareText(a.startDate, b.startDate));
  const records = toRecords(file);
  return records ? accept({ records, settings: file.settings, exportedAt: file.exportedAt }) : NOT_A_BACKUP;
}

/** The file from "Export the raw data": each stored key with its text. */
function readRawData(json: Record<string, unknown>): Result<Backup> {
  const keys = Object.keys(json).filter(isOwnKey);
  if (keys.length === 0) return NOT_A_BACKUP;
  const texts = new Map(keys.map((key) => [key, typeof json[key] === 'string' ? json[key] : null]));
  // A restore keeps the phone's own install id.
  const recovered = recover(texts, 'unknown');
  if (recovered === FROM_NEWER_APP) return NEWER_BACKUP;
  const { document, damage } = recovered.ok ? recovered.value : {};
  return document?.records
    ? accept({ records: document.records, settings: document.settings, damage })
    : refuse('No records can be read from this raw data.');
}

/** Reads a backup whole, or says what is wrong with it. The order of its keys and rows does not matter. */
export function readBackup(text: string): Result<Backup> {
  if (text.length > MAX_BACKUP_BYTES) return BACKUP_TOO_LARGE;
  const trimmed = text.trim();
  if (trimmed === '') return refuse('This file is empty.');
  if (hasTooManyValues(trimmed))
    return refuse('This file has millions of entries, which is too many for a Weekvane backup.');
  const json = parseJson(trimmed);
  if (json === undefined) {
    const looksLikeOne = trimmed.startsWith('{') || trimmed.includes('"schemaVersion"');
    return looksLikeOne ? damaged('it is cut short or no longer valid JSON') : NOT_A_BACKUP;
  }
  if (!isObject(json)) return NOT_A_BACKUP;
  return json.schemaVersion === undefined ? readRawData(json) : readFile(json, json.schemaVersion);
}
