import { Notice } from '@/components/feedback/notice';
import { DRAFT_UNAVAILABLE } from '@/domain/review/draft';

export const WaitingNotice = ({ message, onCancel }: { message: string; onCancel: () => void }) => (
  <Notice
    isAlert
    tone="clay"
    icon="spinner"
    message={message}
    actions={[{ label: 'Cancel', onPress: onCancel }]}
  />
);

export const FailureNotice = ({ onRetry }: { onRetry: () => void }) => (
  <Notice
    isAlert
    tone="warning"
    icon="cloud-off"
    message={DRAFT_UNAVAILABLE}
    actions={[{ label: 'Retry', onPress: onRetry }]}
  />
);
