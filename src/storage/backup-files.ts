import { getDocumentAsync } from 'expo-document-picker';

import { BACKUP_TOO_LARGE, MAX_BACKUP_BYTES, readBackup, type Backup } from '@/domain/backup/backup';
import { accept, refuse, type Result } from '@/domain/model/result';

import { openPicked, removePickedCopies, shareJson } from './files';

export const exportFile = (name: string, text: string): Promise<Result<void>> =>
  shareJson(name, text).then(accept, () =>
    refuse('The file could not be made. Free some space and try again.'),
  );

async function pickAndRead(): Promise<Result<Backup | undefined>> {
  // Any type: mail apps and older Androids label JSON as something else.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0] && openPicked(assets[0]);
  if (!file) return accept(undefined);
  try {
    return file.size > MAX_BACKUP_BYTES
      ? BACKUP_TOO_LARGE
      : readBackup(new TextDecoder().decode(await file.arrayBuffer()));
  } finally {
    removePickedCopies();
  }
}

/** The backup that the user picks, or no value if they cancel. */
export const pickBackup = (): Promise<Result<Backup | undefined>> =>
  pickAndRead().catch(() =>
    refuse('That file could not be opened. Save it to this phone and choose it again.'),
  );
