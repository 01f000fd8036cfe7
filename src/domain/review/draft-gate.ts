import { pastReviews } from '../history/past-reviews';
import type { Settings } from '../model/entities';
import type { Records } from '../model/records';
import { accessAt } from '../model/subscription';
import { outcomeOf } from '../week/outcome';
import { draftStatusOf } from './draft';

/** Raise it when more is sent, so that everyone is asked again. */
export const AI_CONSENT_VERSION = 2;

export type DraftAccess = 'subscribed' | 'free' | 'locked';
export type DraftGate = { access: DraftAccess; needsConsent: boolean; asksForOutcome: boolean };

/** A refusal by the server. `perDay` is absent when it is the limit for all users together that is used up. */
export type DailyLimit = { perDay?: number; endsAt: string };

export const hasAiConsent = ({ aiConsentAt, aiConsentVersion }: Settings): boolean =>
  aiConsentAt !== undefined && aiConsentVersion === AI_CONSENT_VERSION;

/** The free draft belongs to the first review, and outlives it only if it failed there. */
function accessOf({ closed }: Records, settings: Settings, instant: string): DraftAccess {
  if (accessAt(settings, instant) === 'subscribed') return 'subscribed';
  const firstReview = pastReviews(closed).at(-1);
  return !settings.freeAiDraftUsed && (!firstReview || firstReview.aiDraftStatus === 'failed')
    ? 'free'
    : 'locked';
}

/** All that stands between a tap on "AI draft" and the request. */
export function draftGate(records: Records, settings: Settings, instant: string): DraftGate {
  const access = accessOf(records, settings, instant);
  return {
    access,
    needsConsent: !hasAiConsent(settings),
    // The free draft cannot be made again. After a failure the user has already chosen to go without the outcome.
    asksForOutcome: access === 'free' && !outcomeOf(records.open) && draftStatusOf(records) !== 'failed',
  };
}
