import { useEffect, useState } from 'react';

import { Button } from '@/components/controls/button';
import type { Records, WeekRecord } from '@/domain/model/records';
import { requestSummary } from '@/state/ai';

import { AiSummary } from '../ai/ai-summary';
import { useAiConsent } from '../ai/consent';
import { FailureNotice, WaitingNotice } from '../ai/request-notices';

type State = { request?: AbortController; hasFailed?: boolean; text?: string };

/** Give it a new key for each range, so that a summary is never shown beside other weeks than its own. */
export function RangeSummary({ records, weeks }: { records: Records; weeks: WeekRecord[] }) {
  const [{ request, hasFailed, text }, setState] = useState<State>({});
  const { withConsent, sheet } = useAiConsent({
    eyebrow: 'AI summary',
    title: 'Summarise these weeks?',
    agree: 'Send and summarise',
  });
  useEffect(() => () => request?.abort(), [request]);

  async function send() {
    const sent = new AbortController();
    setState({ request: sent });
    const summary = await requestSummary(records, weeks, sent);
    setState((state) => (state.request === sent ? { text: summary, hasFailed: !summary } : state));
  }
  const start = () => withConsent(records, weeks, () => void send());

  return (
    <>
      {!!text && <AiSummary text={text} />}
      {request && <WaitingNotice message="Summarising these weeks." onCancel={() => setState({})} />}
      {hasFailed && <FailureNotice onRetry={start} />}
      {!text && !request && !hasFailed && (
        <Button variant="tonal" size="small" icon="zap" label="Get an AI summary" onPress={start} />
      )}
      {sheet}
    </>
  );
}
