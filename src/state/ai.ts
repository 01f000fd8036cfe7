import { draftBasis, draftStatusOf, receiveDraft, setDraftStatus } from '@/domain/review/draft';
import { AI_CONSENT_VERSION, draftGate } from '@/domain/review/draft-gate';
import { fetchDraft } from '@/supabase/ai-draft';
import { weeksToDraft } from '@/supabase/draft-records';

import { useAiRequests } from './ai-requests';
import { dryRun, run } from './commands';
import { changeSettings, commit } from './saving';
import { refreshClock, useApp } from './store';

export { DAILY_AI_LIMIT } from '@/supabase/ai-draft';
export { AI_PROVIDER } from '@/supabase/backend';
export { recordsToSend, weeksToDraft, type DraftRecords } from '@/supabase/draft-records';

export const setAiConsent = (given: boolean): void =>
  changeSettings({
    aiConsentAt: given ? refreshClock().instant : undefined,
    aiConsentVersion: given ? AI_CONSENT_VERSION : undefined,
  });

// Confirm, restore, delete and a move to another week all end the pending status.
const isDraftAwaited = () => useApp.getState().records?.open.review?.aiDraftStatus === 'pending';

export async function requestDraft(): Promise<void> {
  const { today, instant } = refreshClock();
  const { records, settings } = useApp.getState();
  if (!records || isDraftAwaited()) return;
  const { access, needsConsent } = draftGate(records, settings, instant);
  if (access === 'locked' || needsConsent || !run(setDraftStatus, 'pending', 'request_draft').ok) return;

  const request = new AbortController();
  useAiRequests.setState({ draft: { request, statusBefore: draftStatusOf(records) } });
  const weeks = weeksToDraft(records);
  const { draft, limit } = await fetchDraft(
    { installId: settings.installId, kind: 'review', records, weeks, today },
    request,
  );
  if (useAiRequests.getState().draft?.request !== request) return;
  useAiRequests.setState({ draft: undefined, isFailureDismissed: false, limit });
  if (!isDraftAwaited()) return;

  const drafted = draft && dryRun(receiveDraft, { ...draft, basis: draftBasis(records) });
  if (!drafted?.ok) return void run(setDraftStatus, 'failed');
  // One save, so the free draft is never spent without the draft being kept.
  const latest = useApp.getState().settings;
  commit({
    records: drafted.value,
    settings: access === 'free' ? { ...latest, freeAiDraftUsed: true } : latest,
  });
}

export function cancelDraft(): void {
  const { draft } = useAiRequests.getState();
  useAiRequests.setState({ draft: undefined });
  draft?.request.abort();
  if (isDraftAwaited()) run(setDraftStatus, draft?.statusBefore ?? 'none');
}

export const dismissDraftFailure = (): void => useAiRequests.setState({ isFailureDismissed: true });
