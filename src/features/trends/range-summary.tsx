import { Button } from '@/components/controls/button';
import type { Records, WeekRecord } from '@/domain/model/records';
import { useSummary } from '@/state/ai-summary';

import { AiSummary } from '../ai/ai-summary';
import { useAiConsent } from '../ai/consent';
import { FailureNotice, WaitingNotice } from '../ai/request-notices';

export function RangeSummary({ records, weeks }: { records: Records; weeks: WeekRecord[] }) {
  const { request, hasFailed, text, send, cancel } = useSummary(records, weeks);
  const { withConsent, sheet } = useAiConsent({
    eyebrow: 'AI summary',
    title: 'Summarise these weeks?',
    agree: 'Send and summarise',
  });
  const start = () => withConsent(records, weeks, send);

  return (
    <>
      {!!text && <AiSummary text={text} />}
      {request && <WaitingNotice message="Summarising these weeks." onCancel={cancel} />}
      {hasFailed && <FailureNotice message="Summary unavailable for now" onRetry={start} />}
      {!text && !request && !hasFailed && (
        <Button variant="tonal" size="small" icon="zap" label="Get an AI summary" onPress={start} />
      )}
      {sheet}
    </>
  );
}
