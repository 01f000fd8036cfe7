import { millisecondsInDay } from 'date-fns/constants';

import type { Settings } from './entities';

/**
 * `held` is a subscription that is paused or behind on payment, and `pending` a purchase that awaits approval.
 * `unknown` is no answer at all: the store could not be reached, or there is no store here.
 */
export type Entitlement = 'active' | 'held' | 'pending' | 'inactive' | 'unknown';

export type StoreFailure = 'offline' | 'failed' | 'unavailable';
export type PurchaseOutcome = 'purchased' | 'pending' | 'held' | 'cancelled' | StoreFailure;
export type RestoreOutcome = 'restored' | 'nothing' | 'pending' | 'held' | 'cancelled' | StoreFailure;

/** The renewal price as the store words it, and how often it is charged. */
export type Offer = { price: string; period: { count: number; unit: 'day' | 'week' | 'month' | 'year' } };

/** Only `subscribed` unlocks Plus. `stale` is a subscription that the store has not confirmed lately. */
export type Access = 'subscribed' | 'stale' | 'held' | 'pending' | 'free';

const CACHE_DAYS = 7;
// The App Store never reports that Ask to Buy was declined, and the request lapses after a day.
const PENDING_DAYS = 1;

export function accessAt(settings: Settings, instant: string): Access {
  const { entitlementActive, entitlementCheckedAt, purchasePendingAt } = settings;
  function isWithin(days: number, since: string) {
    const age = (Date.parse(instant) - Date.parse(since)) / millisecondsInDay;
    return age <= days && age >= -1;
  }
  if (entitlementActive && entitlementCheckedAt) {
    return isWithin(CACHE_DAYS, entitlementCheckedAt) ? 'subscribed' : 'stale';
  }
  return purchasePendingAt && isWithin(PENDING_DAYS, purchasePendingAt) ? 'pending' : 'free';
}

/** Only a real answer from the store may change the cache. */
export function withEntitlement(settings: Settings, answer: Entitlement, instant: string): Settings {
  if (answer === 'unknown') return settings;
  const checked = { ...settings, entitlementActive: answer === 'active', entitlementCheckedAt: instant };
  // The App Store lists no pending purchase, so "inactive" does not end the wait.
  if (answer === 'inactive') return checked;
  return { ...checked, purchasePendingAt: answer === 'pending' ? instant : undefined };
}
