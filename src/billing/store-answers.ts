import type { Entitlement, Offer, PurchaseOutcome, RestoreOutcome } from '@/domain/model/subscription';

import type { StorePlan, StorePurchase } from '../../modules/store-billing';

const anyIs = (purchases: StorePurchase[], wanted: StorePurchase['state']) =>
  purchases.some(({ state }) => state === wanted);

export function entitlementFrom(purchases: StorePurchase[]): Entitlement {
  if (anyIs(purchases, 'purchased')) return 'active';
  if (anyIs(purchases, 'suspended')) return 'held';
  if (anyIs(purchases, 'pending')) return 'pending';
  // A receipt that fails its check proves nothing either way, so it neither unlocks nor locks.
  return anyIs(purchases, 'unverified') ? 'unknown' : 'inactive';
}

const OUTCOMES: Record<Entitlement, { purchase: PurchaseOutcome; restore: RestoreOutcome }> = {
  active: { purchase: 'purchased', restore: 'restored' },
  held: { purchase: 'held', restore: 'held' },
  pending: { purchase: 'pending', restore: 'pending' },
  inactive: { purchase: 'failed', restore: 'nothing' },
  unknown: { purchase: 'failed', restore: 'failed' },
};

/** How a purchase, or a restore, has ended if it left the account with these. */
export const outcomesFrom = (purchases: StorePurchase[]) => OUTCOMES[entitlementFrom(purchases)];

/** Finishing tells the store that the app delivered, so it is only for what was paid and verified. */
export const needsFinishing = ({ state, finished }: StorePurchase): boolean =>
  !finished && (state === 'purchased' || state === 'ended');

const unitByLetter: Record<string, Offer['period']['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** A price is never shown without its period, so a period that cannot be read fails the offer. */
export function offerFrom({ price, period }: StorePlan): Offer | 'failed' {
  const [, count, letter = ''] = /^P([1-9]\d*)([DWMY])$/.exec(period) ?? [];
  const unit = unitByLetter[letter];
  return unit ? { price, period: { count: Number(count), unit } } : 'failed';
}
