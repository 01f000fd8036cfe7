import { create } from 'zustand';

import type { Billing } from '@/billing/billing';
import { storeBilling } from '@/billing/store-billing';
import {
  accessAt,
  withEntitlement,
  type Access,
  type Entitlement,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/domain/model/subscription';

import { track } from './analytics';
import { commit } from './saving';
import { refreshClock, useApp } from './store';

let billing: Billing = storeBilling;
let answerCount = 0;
// Not saved, since the store reports a hold at every launch.
const useIsHeld = create(() => false);

/** Called before launch by a build that has another store behind the same interface. */
export function provideBilling(store: Billing): void {
  billing = store;
}

export function useAccess(): Access {
  const access = useApp(({ settings, instant }) => accessAt(settings, instant));
  return useIsHeld() ? 'held' : access;
}

export const isSubscribed = (): boolean =>
  accessAt(useApp.getState().settings, refreshClock().instant) === 'subscribed';

function cacheEntitlement(answer: Entitlement = 'unknown') {
  if (answer === 'unknown') return;
  answerCount += 1;
  useIsHeld.setState(answer === 'held');
  commit({ settings: withEntitlement(useApp.getState().settings, answer, refreshClock().instant) });
}

export async function checkEntitlement(): Promise<void> {
  const countBefore = answerCount;
  const answer = await billing.getEntitlement();
  // A slow check must not undo a purchase that finished meanwhile.
  if (answerCount === countBefore) cacheEntitlement(answer);
}

/** Follows the store's own reports, and asks it again when Delete all has wiped its last answer. */
export function watchEntitlement(): () => void {
  const stops = [
    billing.onChange(cacheEntitlement),
    useApp.subscribe(({ settings }, before) => {
      if (before.settings.entitlementCheckedAt && !settings.entitlementCheckedAt) void checkEntitlement();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export const loadOffer = () => billing.getOffer();
export const manageSubscription = () => billing.manage();

const ENTITLEMENT_AFTER: Partial<Record<PurchaseOutcome | RestoreOutcome, Entitlement>> = {
  purchased: 'active',
  restored: 'active',
  held: 'held',
  pending: 'pending',
  nothing: 'inactive',
};

export async function subscribe(): Promise<PurchaseOutcome> {
  const outcome = await billing.purchase();
  cacheEntitlement(ENTITLEMENT_AFTER[outcome]);
  if (outcome === 'purchased') track('subscribe');
  return outcome;
}

export async function restorePurchases(): Promise<RestoreOutcome> {
  track('restore_purchases');
  const outcome = await billing.restore();
  cacheEntitlement(ENTITLEMENT_AFTER[outcome]);
  return outcome;
}
