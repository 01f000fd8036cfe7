import { refuse, type Result } from '@/domain/model/result';
import { withoutPendingDraft } from '@/domain/review/draft';
import { removeExportedCopies, removePickedCopies } from '@/storage/files';
import { phoneStore } from '@/storage/phone-store';
import { readSetupDraft } from '@/storage/setup-draft';

import { emptyDocument, refreshClock, useApp } from './store';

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

export async function loadRecords(): Promise<void> {
  const [loaded, setupDraft] = await Promise.all([
    phoneStore.load(),
    readSetupDraft().catch(() => undefined),
  ]);
  if (!loaded.ok) return useApp.setState({ load: { status: 'unreadable', reason: loaded.reason } });

  const { document: { records, settings } = emptyDocument(), fellBack } = loaded.value;
  refreshClock();
  useApp.setState({
    load: { status: 'ready' },
    records: records && withoutPendingDraft(records),
    settings,
    fellBack,
    setupDraft,
  });
  void sweepLeftovers();
}

export const dismissFallbackNotice = (): void => useApp.setState({ fellBack: false });
