import { router } from 'expo-router';

import { isSubscribed } from '@/state/subscription';

export type Benefit = 'draft' | 'compare' | 'trends';

let pendingAction: (() => void) | undefined;

export function openPaywall(benefit?: Benefit, resume?: () => void): void {
  pendingAction = resume;
  router.navigate({ pathname: '/paywall', params: { benefit } });
}

/** Does it now for a subscriber. Anyone else sees the Paywall, and it is done once they have subscribed. */
export function withPlus(benefit: Benefit, action: () => void): void {
  if (isSubscribed()) action();
  else openPaywall(benefit, action);
}

export function resumeAfterPaywall(): void {
  const action = pendingAction;
  pendingAction = undefined;
  action?.();
}
