import { router } from 'expo-router';

import { draftGate } from '@/domain/review/draft-gate';
import { requestDraft, weeksToDraft } from '@/state/ai';
import { refreshClock, useApp } from '@/state/store';

import { openPaywall } from '../paywall/gate';
import { useAiConsent } from './consent';

const RECORD_OUTCOME_FIRST = {
  title: 'No outcome yet',
  lead: 'Your one free draft can tell you more once this week’s number is in.',
  label: 'Record it first',
  onPress: () => router.navigate({ pathname: '/outcome', params: { within: 'review' } }),
};

/** The way from a tap to a request: the Paywall, the outcome and consent, as far as the gate asks for them. */
export function useDraft() {
  const access = useApp(({ records, settings, instant }) =>
    records ? draftGate(records, settings, instant).access : 'locked',
  );
  const { withConsent, sheet } = useAiConsent({
    eyebrow: access === 'free' ? 'AI draft · Your first is free' : 'AI draft',
    title: 'Draft this review?',
    agree: 'Send and draft',
  });

  function consentThenRequest(asksForOutcome = false) {
    const { records } = useApp.getState();
    const advice = asksForOutcome ? RECORD_OUTCOME_FIRST : undefined;
    if (records) withConsent(records, weeksToDraft(records), () => void requestDraft(), advice);
  }

  function start() {
    const { records, settings } = useApp.getState();
    if (!records) return;
    const gate = draftGate(records, settings, refreshClock().instant);
    if (gate.access === 'locked') openPaywall('draft', () => consentThenRequest());
    else consentThenRequest(gate.asksForOutcome);
  }

  return { access, start, consentSheet: sheet };
}
