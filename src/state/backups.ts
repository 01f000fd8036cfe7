import { writeBackup, type Backup } from '@/domain/backup/backup';
import { restoredDocument } from '@/domain/backup/policy';
import { refuse, type Result } from '@/domain/model/result';
import { exportFile } from '@/storage/backup-files';
import { phoneStore } from '@/storage/phone-store';

import { track } from './analytics';
import { sweepLeftovers } from './launch';
import { changeSettings, swapDocument } from './saving';
import { emptyDocument, refreshClock, useApp } from './store';

export { pickBackup } from '@/storage/backup-files';

export async function exportBackup(): Promise<Result<void>> {
  const { records, settings } = useApp.getState();
  if (!records) return refuse('There are no records to export yet.');
  const { today, instant } = refreshClock();
  const shared = await exportFile(`weekvane-backup-${today}.json`, writeBackup(records, settings, instant));
  if (shared.ok) {
    changeSettings({ lastExportedAt: instant });
    track('export_backup');
  }
  return shared;
}

export async function exportRawData(): Promise<Result<void>> {
  const raw = await phoneStore.rawText();
  return raw.ok ? exportFile(`weekvane-raw-data-${refreshClock().today}.json`, raw.value) : raw;
}

export async function restoreBackup(backup: Backup): Promise<Result<void>> {
  const swapped = await swapDocument(restoredDocument(backup, useApp.getState().settings), 'replace');
  if (!swapped.ok)
    return refuse(`The backup could not be stored beside your present records. ${swapped.reason}`);
  track('restore_backup');
  return swapped;
}

export async function deleteAllData(): Promise<Result<void>> {
  const erased = await swapDocument(emptyDocument(), 'erase');
  if (!erased.ok) return refuse(`Nothing was deleted. ${erased.reason}`);
  const swept = await sweepLeftovers();
  return swept.ok
    ? swept
    : refuse('Some stored copies remain. Weekvane will remove them when it next opens.');
}
