import { Platform } from 'react-native';

import { showMessage } from '@/components/overlays/messages';
import type { PurchaseOutcome, RestoreOutcome, StoreFailure } from '@/domain/model/subscription';

export type StoreAnswer = PurchaseOutcome | RestoreOutcome | 'opened';

// App Review refuses an app that names another platform's store.
const STORE = Platform.select({ ios: 'The App Store', android: 'Google Play', default: 'The store' });

/** What to say of each answer from the store. Cancelling is no error, so it has no words. */
export const STORE_MESSAGES = {
  purchased: 'Weekvane Plus is active.',
  restored: 'Your subscription is restored.',
  nothing: `${STORE} has no subscription for this account.`,
  pending: 'Your purchase is waiting for approval. Plus will unlock when it goes through.',
  held: 'Your subscription is paused, or a payment did not go through. Choose Manage subscription to get Plus back.',
  stale: 'Please connect to check your subscription. Plus works offline for 7 days at a time.',
  failed: `${STORE} could not complete that. Please try again.`,
  offline: `${STORE} cannot be reached. Connect and try again.`,
  unavailable: Platform.select({
    web: 'Purchases are unavailable here. You can subscribe in the phone app.',
    default: `${STORE} is not offering Plus right now. Check that you are signed in and that purchases are allowed.`,
  }),
  cancelled: undefined,
  opened: undefined,
} satisfies Record<StoreAnswer | 'stale', string | undefined>;

/** A phone's store may answer differently next time. The web has none. */
export const canRetry = (failure: StoreFailure): boolean =>
  failure !== 'unavailable' || Platform.OS !== 'web';

export function reportStoreAnswer(answer: StoreAnswer): void {
  const message = STORE_MESSAGES[answer];
  if (message) showMessage(message);
}
