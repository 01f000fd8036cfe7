import type { Records, WeekRecord } from '@/domain/model/records';
import { hasAiConsent } from '@/domain/review/draft-gate';
import { fetchDraft } from '@/supabase/ai-draft';
import { recordsToSend } from '@/supabase/draft-records';

import { useAiRequests, type Summary } from './ai-requests';
import { track } from './analytics';
import { useApp, useToday } from './store';

const summaryAt = (key: string) => useAiRequests.getState().summaries[key];

const setSummary = (key: string, summary?: Summary) =>
  useAiRequests.setState(({ summaries }) => ({ summaries: { ...summaries, [key]: summary } }));

async function requestSummary(key: string, records: Records, weeks: WeekRecord[]) {
  const { settings, today } = useApp.getState();
  if (!hasAiConsent(settings) || summaryAt(key)?.request) return;
  track('request_summary');
  const request = new AbortController();
  setSummary(key, { request });
  const { draft, limit } = await fetchDraft(
    { installId: settings.installId, kind: 'summary', records, weeks, today },
    request,
  );
  if (summaryAt(key)?.request !== request) return;
  useAiRequests.setState({ limit });
  setSummary(key, { text: draft?.summary, hasFailed: !draft });
}

function cancelSummary(key: string) {
  summaryAt(key)?.request?.abort();
  setSummary(key);
}

/** The AI summary of these weeks. It is kept, or goes on loading, while the user looks at others. */
export function useSummary(records: Records, weeks: WeekRecord[]) {
  const key = JSON.stringify(recordsToSend(records, weeks, useToday()));
  const summary = useAiRequests(({ summaries }) => summaries[key]);
  return {
    ...summary,
    send: () => void requestSummary(key, records, weeks),
    cancel: () => cancelSummary(key),
  };
}
