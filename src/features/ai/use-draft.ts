import { allWeeks, type Records } from '@/domain/model/records';
import { hasFreeDraft } from '@/domain/review/draft';
import { requestDraft } from '@/state/ai';
import { useApp } from '@/state/store';
import { useAccess } from '@/state/subscription';

import { withPlus } from '../paywall/gate';
import { useAiConsent } from './consent';

export type DraftAccess = 'subscribed' | 'free' | 'locked';

/** The way from a tap to a request: the gate, then consent. */
export function useDraft(closed: Records['closed']) {
  const isSubscribed = useAccess() === 'subscribed';
  const withoutPlus = useApp((state) => hasFreeDraft({ closed }, state.settings)) ? 'free' : 'locked';
  const access: DraftAccess = isSubscribed ? 'subscribed' : withoutPlus;
  const { withConsent, sheet } = useAiConsent({
    eyebrow: access === 'free' ? 'AI draft · Your first is free' : 'AI draft',
    title: 'Draft this review?',
    agree: 'Send and draft',
  });

  function consentThenRequest() {
    const { records } = useApp.getState();
    if (records) withConsent(records, allWeeks(records), () => void requestDraft());
  }

  const start = () => (access === 'free' ? consentThenRequest() : withPlus('draft', consentThenRequest));
  return { access, start, consentSheet: sheet };
}
