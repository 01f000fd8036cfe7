import type { Billing } from '@/billing/billing';
import { storeBilling } from '@/billing/store-billing';
import { accessAt, withEntitlement, type Access, type Entitlement } from '@/domain/model/subscription';

import { track } from './analytics';
import { commit } from './saving';
import { refreshClock, useApp } from './store';

let billing: Billing = storeBilling;
let answerCount = 0;

/** Called before launch by a build that has another store behind the same interface. */
export function provideBilling(store: Billing): void {
  billing = store;
}

export const useAccess = (): Access => useApp(({ settings, instant }) => accessAt(settings, instant));

export const isSubscribed = (): boolean =>
  accessAt(useApp.getState().settings, refreshClock().instant) === 'subscribed';

function cacheEntitlement(answer: Entitlement) {
  if (answer === 'unknown') return;
  answerCount += 1;
  commit({ settings: withEntitlement(useApp.getState().settings, answer, refreshClock().instant) });
}

export async function checkEntitlement(): Promise<void> {
  const countBefore = answerCount;
  const answer = await billing.getEntitlement();
  // A slow check must not undo a purchase that finished meanwhile.
  if (answerCount === countBefore) cacheEntitlement(answer);
}

export const watchEntitlement = (): (() => void) => billing.onChange(cacheEntitlement);

export const loadOffer = () => billing.getOffer();
export const manageSubscription = () => billing.manage();

export async function subscribe() {
  const outcome = await billing.purchase();
  if (outcome === 'purchased') {
    cacheEntitlement('active');
    track('subscribe');
  }
  return outcome;
}

export async function restorePurchases() {
  track('restore_purchases');
  const outcome = await billing.restore();
  if (outcome === 'restored') cacheEntitlement('active');
  if (outcome === 'nothing') cacheEntitlement('inactive');
  return outcome;
}
