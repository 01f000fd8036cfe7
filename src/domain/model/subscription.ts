import { millisecondsInDay } from 'date-fns/constants';

import type { Settings } from './entities';

/** `unknown` is no answer at all: the store could not be reached, or there is no store here. */
export type Entitlement = 'active' | 'inactive' | 'unknown';

export type StoreFailure = 'offline' | 'failed' | 'unavailable';
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | StoreFailure;
export type RestoreOutcome = 'restored' | 'nothing' | 'cancelled' | StoreFailure;

/** The renewal price as the store words it, and how often it is charged. */
export type Offer = { price: string; period: { count: number; unit: 'day' | 'week' | 'month' | 'year' } };

/** `stale` is a subscription that the store has not confirmed lately. It is locked until the store answers. */
export type Access = 'subscribed' | 'stale' | 'free';

const CACHE_DAYS = 7;

export function accessAt({ entitlementActive, entitlementCheckedAt }: Settings, instant: string): Access {
  if (!entitlementActive || !entitlementCheckedAt) return 'free';
  const ageMs = Date.parse(instant) - Date.parse(entitlementCheckedAt);
  return ageMs <= CACHE_DAYS * millisecondsInDay && ageMs >= -millisecondsInDay ? 'subscribed' : 'stale';
}

/** Only a real answer from the store may change the cache. */
export const withEntitlement = (settings: Settings, answer: Entitlement, instant: string): Settings =>
  answer === 'unknown'
    ? settings
    : { ...settings, entitlementActive: answer === 'active', entitlementCheckedAt: instant };
