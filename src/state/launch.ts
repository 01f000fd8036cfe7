import { refuse, type Result } from '@/domain/model/result';
import { withoutPendingDraft } from '@/domain/review/draft';
import { removeExportedCopies, removePickedCopies } from '@/storage/files';
import { onSaveElsewhere } from '@/storage/other-windows';
import { phoneStore } from '@/storage/phone-store';
import { readSetupDraft } from '@/storage/setup-draft';

import { saveSoon } from './saving';
import { emptyDocument, refreshClock, showStored, useApp } from './store';

const CHECK_AFTER_MS = 1500;

/** Removes slices that nothing points to, and cached copies of backups. */
export async function sweepLeftovers(): Promise<Result<void>> {
  const swept = await phoneStore.sweep();
  try {
    removeExportedCopies();
    removePickedCopies();
    return swept;
  } catch {
    return refuse('A cached backup could not be removed.');
  }
}

export async function loadRecords({ checksOldWeeksLater = false } = {}): Promise<void> {
  const [loaded, setupDraft] = await Promise.all([
    phoneStore.load({ checksOldWeeksLater }),
    readSetupDraft().catch(() => undefined),
  ]);
  if (!loaded.ok) return useApp.setState({ load: { status: 'unreadable', reason: loaded.reason } });

  const { document: { records, settings } = emptyDocument(), damage } = loaded.value;
  refreshClock();
  useApp.setState({ setupDraft });
  showStored({ records: records && withoutPendingDraft(records), settings }, damage);
  void sweepLeftovers();
}

/** Draws the first screen before it checks old weeks, so that years of records do not hold it up. */
export async function launch(): Promise<void> {
  await loadRecords({ checksOldWeeksLater: true });
  setTimeout(async () => {
    if (!(await phoneStore.checkOldWeeks())) await loadRecords();
  }, CHECK_AFTER_MS);
}

export const watchOtherWindows = (): (() => void) =>
  onSaveElsewhere(() => useApp.setState({ isOutdated: true }));

/** Goes on with what could be read. The rest is set aside. */
export function acceptDamage(): void {
  phoneStore.acceptLoss();
  useApp.setState({ damage: undefined, saveFailure: undefined });
  saveSoon();
}
