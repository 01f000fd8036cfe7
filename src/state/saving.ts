import type { Settings } from '@/domain/model/entities';
import type { StoredDocument } from '@/domain/model/records';
import type { Result } from '@/domain/model/result';
import { jobQueue } from '@/storage/job-queue';
import { phoneStore } from '@/storage/phone-store';
import { writeSetupDraft } from '@/storage/setup-draft';

import { forgetAiRequests } from './ai-requests';
import { showStored, useApp } from './store';

const enqueue = jobQueue();
let isSaveWaiting = false;

/** Saves the state as it is when its turn comes, so a burst of taps makes few writes. */
export function saveSoon(): void {
  if (isSaveWaiting) return;
  isSaveWaiting = true;
  void enqueue(async () => {
    isSaveWaiting = false;
    const { records, settings } = useApp.getState();
    const saved = await phoneStore.save({ records, settings });
    useApp.setState({
      hasUnsaved: isSaveWaiting || !saved.ok,
      saveFailure: saved.ok ? undefined : saved.reason,
    });
  });
}

/** Shows a change at once, and saves it. */
export function commit(change: Partial<StoredDocument>): void {
  useApp.setState({ ...change, hasUnsaved: true });
  saveSoon();
}

export const changeSettings = (changes: Partial<Settings>): void =>
  commit({ settings: { ...useApp.getState().settings, ...changes } });

/** Keeps setup's half-typed form over a restart. No value clears it. */
export function saveSetupDraft(setupDraft: unknown): void {
  useApp.setState({ setupDraft });
  // The form is still on screen if this fails, and finishing it reports a full disk.
  void enqueue(() => writeSetupDraft(useApp.getState().setupDraft)).catch(() => undefined);
}

/** Swaps the whole document. The screens change only once it is safely stored. */
export const swapDocument = (document: StoredDocument, how: 'replace' | 'erase'): Promise<Result<void>> =>
  enqueue(async () => {
    const stored = await (how === 'erase' ? phoneStore.erase() : phoneStore.replace(document));
    if (!stored.ok) return stored;
    forgetAiRequests();
    saveSetupDraft(undefined);
    showStored(document);
    return stored;
  });
