import { allWeeks, type Records, type WeekRecord } from '@/domain/model/records';
import { receiveDraft, setDraftStatus } from '@/domain/review/draft';
import { fetchDraft } from '@/supabase/ai-draft';

import { track } from './analytics';
import { dryRun, run } from './commands';
import { changeSettings, commit } from './saving';
import { refreshClock, useApp } from './store';
import { isSubscribed } from './subscription';

export { DAILY_AI_LIMIT } from '@/supabase/ai-draft';
export { AI_PROVIDER } from '@/supabase/backend';
export { recordsToSend, type DraftRecords } from '@/supabase/draft-records';

export const hasAiConsent = (): boolean => useApp.getState().settings.aiConsentAt !== undefined;

export const setAiConsent = (given: boolean): void =>
  changeSettings({ aiConsentAt: given ? refreshClock().instant : undefined });

const draftStatus = () => useApp.getState().records?.open.review?.aiDraftStatus ?? 'none';

let statusBeforeRequest = draftStatus();

export async function requestDraft(): Promise<void> {
  if (!hasAiConsent() || draftStatus() === 'pending') return;
  statusBeforeRequest = draftStatus();
  const isFreeDraft = !isSubscribed();
  const started = run(setDraftStatus, 'pending', 'request_draft');
  if (!started.ok) return;

  // Cancel, confirm, restore and delete all end the pending status, and with it any interest in the reply.
  const request = new AbortController();
  let isAwaited = true;
  const stopWatching = useApp.subscribe(() => {
    isAwaited &&= draftStatus() === 'pending';
    if (!isAwaited) request.abort();
  });
  const { installId } = useApp.getState().settings;
  const records = started.value;
  const draft = await fetchDraft({ installId, kind: 'review', records, weeks: allWeeks(records) }, request);
  stopWatching();
  if (!isAwaited) return;

  const drafted = draft && dryRun(receiveDraft, draft);
  if (!drafted?.ok) return void run(setDraftStatus, 'failed');
  // One save, so the free draft is never spent without the draft being kept.
  const { settings } = useApp.getState();
  commit({
    records: drafted.value,
    settings: isFreeDraft ? { ...settings, freeAiDraftUsed: true } : settings,
  });
}

export function cancelDraft(): void {
  if (draftStatus() === 'pending') run(setDraftStatus, statusBeforeRequest);
}

export async function requestSummary(
  records: Records,
  weeks: WeekRecord[],
  request: AbortController,
): Promise<string | undefined> {
  if (!hasAiConsent()) return undefined;
  track('request_summary');
  const { installId } = useApp.getState().settings;
  return (await fetchDraft({ installId, kind: 'summary', records, weeks }, request))?.summary;
}
