import { Notice } from '@/components/feedback/notice';
import { dailyLimitText } from '@/domain/wording/draft';
import { useAiRequests } from '@/state/ai-requests';
import { useApp } from '@/state/store';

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
  const limit = useAiRequests((requests) => requests.limit);
  const isLimited = useApp(({ instant }) => limit !== undefined && instant < limit.endsAt);
  const dismiss = (label: string) => (onDismiss ? [{ label, onPress: onDismiss }] : []);
  return limit && isLimited ? (
    <Notice
      isAlert
      tone="warning"
      icon="clock"
      message={`${message}. ${dailyLimitText(limit)}`}
      actions={dismiss('Dismiss')}
    />
  ) : (
    <Notice
      isAlert
      tone="warning"
      icon="cloud-off"
      message={message}
      actions={[{ label: 'Retry', onPress: onRetry }, ...dismiss('OK')]}
    />
  );
}
