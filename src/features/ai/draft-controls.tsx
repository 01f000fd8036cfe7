import { Button, IconButton } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { useIsCompact } from '@/components/theme/widths';
import type { Review } from '@/domain/model/entities';
import { setDraftApplied } from '@/domain/review/draft';
import { cancelDraft } from '@/state/ai';

import { dispatchDecision } from '../common/dispatch';
import { FailureNotice, WaitingNotice } from './request-notices';
import type { DraftAccess } from './use-draft';

type Props = { review?: Review; access: DraftAccess; onStart: () => void };

export function DraftButton({ review, access, onStart }: Props) {
  const isBusy = review?.aiDraftStatus === 'pending';
  const button = {
    variant: 'tonal',
    icon: access === 'locked' ? 'lock' : 'zap',
    label: 'AI draft',
    onPress: onStart,
  } as const;
  return useIsCompact() ? (
    <IconButton {...button} disabled={isBusy} />
  ) : (
    <Button {...button} size="small" isBusy={isBusy} />
  );
}

/** Where the draft stands, and the one thing to do about it. */
export function DraftNotice({ review, access, onStart }: Props) {
  if (review?.aiDraftStatus === 'pending') {
    return <WaitingNotice message="Drafting. You can keep answering." onCancel={cancelDraft} />;
  }

  const draft = review?.progress?.draft;
  const hasFailed = review?.aiDraftStatus === 'failed';
  return (
    <>
      {hasFailed && <FailureNotice onRetry={onStart} />}
      {draft && (
        <Notice
          tone="clay"
          icon="zap"
          message={draft.applied ? 'Steps 3 to 6 are drafted. Change anything.' : 'The draft is set aside.'}
          actions={[
            {
              label: draft.applied ? 'Undo draft' : 'Bring it back',
              onPress: () => dispatchDecision(setDraftApplied, !draft.applied),
            },
          ]}
        />
      )}
      {access === 'free' && !hasFailed && review?.progress?.step === 'outcome' && (
        <Notice tone="clay" icon="zap" message="You have one free AI draft, for this review." />
      )}
    </>
  );
}
