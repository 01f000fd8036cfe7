import { Notice } from '@/components/feedback/notice';
import { dailyLimitText } from '@/domain/wording/draft';
import { useAiRequests } from '@/state/ai-requests';
import { useApp, useToday } from '@/state/store';

export const WaitingNotice = ({ message, onCancel }: { message: string; onCancel: () => void }) => (
  <Notice
    isAlert
    tone="clay"
    icon="spinner"
    message={message}
    actions={[{ label: 'Cancel', onPress: onCancel }]}
  />
);

type FailureProps = { message: string; onRetry: () => void; onDismiss?: () => void };

/** While a daily limit holds, it says until when in place of offering a retry. */
export function FailureNotice({ message, onRetry, onDismiss }: FailureProps) {
  const today = useToday();
  const limit = useAiRequests((requests) => requests.limit);
  const isLimited = useApp(({ instant }) => limit !== undefined && instant < limit.endsAt);
  const dismiss = onDismiss ? [{ label: 'OK', onPress: onDismiss }] : [];
  return limit && isLimited ? (
    <Notice
      isAlert
      tone="warning"
      icon="clock"
      message={`${message}\n${dailyLimitText(limit, today)}`}
      actions={dismiss}
    />
  ) : (
    <Notice
      isAlert
      tone="warning"
      icon="cloud-off"
      message={message}
      actions={[{ label: 'Retry', onPress: onRetry }, ...dismiss]}
    />
  );
}
