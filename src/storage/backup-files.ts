import { BACKUP_TOO_LARGE, MAX_BACKUP_BYTES, readBackup, type Backup } from '@/domain/backup/backup';
import { compiledFileSchema } from '@/domain/backup/fields';
import { accept, refuse, type Result } from '@/domain/model/result';

import { pickFile, shareJson } from './files';

/** A second tap, while the picker or the share sheet from the first is opening. */
const isAlreadyOpen = (error: { code?: string }) =>
  ['ERR_PICKING_IN_PROGRESS', 'ERR_SHARING_IN_PROGRESS'].includes(error.code ?? '');

/** True once the share sheet has closed, whether or not the file went anywhere. */
export const exportFile = (name: string, text: string): Promise<Result<boolean>> =>
  shareJson(name, text).then(
    () => accept(true),
    (error) =>
      isAlreadyOpen(error)
        ? accept(false)
        : refuse('The file could not be made. Free some space and try again.'),
  );

async function pickBytes(): Promise<Result<ArrayBuffer> | undefined> {
  const picking = pickFile();
  // About a third of the work of a restore, done while the user looks for the file.
  compiledFileSchema();
  const picked = await picking;
  if (!picked) return undefined;
  try {
    return picked.file.size > MAX_BACKUP_BYTES ? BACKUP_TOO_LARGE : accept(await picked.file.arrayBuffer());
  } finally {
    picked.removeCopy();
  }
}

function decode(bytes: ArrayBuffer): Result<string> {
  try {
    return accept(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return refuse(
      'This file is not UTF-8 text. Choose the file that Export made, or save it again as UTF-8.',
    );
  }
}

async function pickAndRead(): Promise<Result<Backup | undefined>> {
  const bytes = await pickBytes();
  if (!bytes) return accept(undefined);
  const text = bytes.ok ? decode(bytes.value) : bytes;
  return text.ok ? readBackup(text.value) : text;
}

/** The backup that the user picks, or no value if they cancel. */
export const pickBackup = (): Promise<Result<Backup | undefined>> =>
  pickAndRead().catch((error) =>
    isAlreadyOpen(error)
      ? accept(undefined)
      : refuse('That file could not be opened. Save it to this phone and choose it again.'),
  );
