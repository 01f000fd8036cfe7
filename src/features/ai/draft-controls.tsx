import { Button, IconButton } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { useIsCompact } from '@/components/theme/widths';
import type { Review } from '@/domain/model/entities';
import { DRAFT_UNAVAILABLE, isDraftStale, setDraftApplied } from '@/domain/review/draft';
import type { DraftAccess } from '@/domain/review/draft-gate';
import { cancelDraft, dismissDraftFailure } from '@/state/ai';
import { useAiRequests } from '@/state/ai-requests';

import { dispatchDecision } from '../common/dispatch';
import { useFromRecords } from '../common/use-records';
import { FailureNotice, WaitingNotice } from './request-notices';

type Props = { review?: Review; access: DraftAccess; onStart: () => void };

export function DraftButton({ review, access, onStart }: Props) {
  const button = {
    variant: 'tonal',
    icon: access === 'locked' ? 'lock' : 'zap',
    label: 'AI draft',
    disabled: review?.aiDraftStatus === 'pending',
    onPress: onStart,
  } as const;
  return useIsCompact() ? <IconButton {...button} /> : <Button {...button} size="small" />;
}

function useRequestStatus(review?: Review) {
  const isDismissed = useAiRequests((requests) => requests.isFailureDismissed);
  return {
    isWaiting: review?.aiDraftStatus === 'pending',
    hasFailed: review?.aiDraftStatus === 'failed' && !isDismissed,
  };
}

/** How the request is going. It is pinned, so that it is seen however far the step is scrolled. */
export function DraftStatus({ review, onStart }: Props) {
  const { isWaiting, hasFailed } = useRequestStatus(review);
  if (isWaiting) return <WaitingNotice message="Drafting. You can keep answering." onCancel={cancelDraft} />;
  return (
    hasFailed && (
      <FailureNotice message={DRAFT_UNAVAILABLE} onRetry={onStart} onDismiss={dismissDraftFailure} />
    )
  );
}

/** Where the draft stands. It gives way to `DraftStatus`, so a step shows one line at a time. */
export function DraftNotice({ review, access, onStart }: Props) {
  const { isWaiting, hasFailed } = useRequestStatus(review);
  const isStale = useFromRecords(isDraftStale);
  const draft = review?.progress?.draft;
  if (isWaiting || hasFailed) return null;
  if (!draft) {
    const isOffered = access === 'free' && review?.progress?.step === 'outcome';
    return isOffered && <Notice tone="clay" icon="zap" message="This review comes with a free AI draft." />;
  }

  const toggle = {
    label: draft.applied ? 'Undo draft' : 'Bring it back',
    onPress: () => dispatchDecision(setDraftApplied, !draft.applied),
  };
  if (draft.applied && isStale) {
    const again = access === 'subscribed' ? [{ label: 'Draft again', onPress: onStart }] : [];
    return (
      <Notice
        tone="warning"
        icon="zap"
        message="The week’s figures have changed since this draft, so its summary is left out."
        actions={[...again, toggle]}
      />
    );
  }
  const message = draft.applied ? 'Steps 3 to 6 are drafted. Change anything.' : 'The draft is set aside.';
  return <Notice tone="clay" icon="zap" message={message} actions={[toggle]} />;
}
