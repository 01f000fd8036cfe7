import type { PurchaseOutcome, RestoreOutcome } from '@/domain/model/subscription';

/** What to say of each answer from the store. Cancelling is no error, so it has no words. */
export const STORE_MESSAGES: Record<PurchaseOutcome | RestoreOutcome | 'opened', string | undefined> = {
  purchased: 'Welcome to Weekvane Plus.',
  restored: 'Your subscription is restored.',
  nothing: 'The store has no subscription for this account.',
  pending: 'Your purchase is waiting for approval. Plus unlocks as soon as the store confirms it.',
  failed: 'The store could not complete that. Please try again.',
  offline: 'The store cannot be reached. Connect and try again.',
  unavailable: 'Purchases are unavailable here. Subscribe in Weekvane from the App Store or Google Play.',
  cancelled: undefined,
  opened: undefined,
};

export const STALE_MESSAGE =
  'Please connect to check your subscription. The store has not confirmed it in the last 7 days.';
