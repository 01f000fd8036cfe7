import { writeBackup, type Backup } from '@/domain/backup/backup';
import { restoredDocument } from '@/domain/backup/policy';
import { accept, refuse, type Result } from '@/domain/model/result';
import { exportFile } from '@/storage/backup-files';
import { phoneStore } from '@/storage/phone-store';

import { track } from './analytics';
import { sweepLeftovers } from './launch';
import { changeSettings, swapDocument } from './saving';
import { emptyDocument, refreshClock, useApp } from './store';

export { pickBackup } from '@/storage/backup-files';

/** Gives the time of the file once the share sheet has closed. That alone does not say that it was saved. */
export async function exportBackup(): Promise<Result<string | undefined>> {
  const { records, settings } = useApp.getState();
  if (!records) return refuse('There are no records to export yet.');
  const { today, instant } = refreshClock();
  const shared = await exportFile(`weekvane-backup-${today}.json`, writeBackup(records, settings, instant));
  return shared.ok ? accept(shared.value ? instant : undefined) : shared;
}

export function recordBackup(lastExportedAt: string): void {
  changeSettings({ lastExportedAt });
  track('export_backup');
}

export async function exportRawData(): Promise<Result<unknown>> {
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
