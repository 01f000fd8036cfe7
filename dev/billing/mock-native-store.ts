import type { StoreErrorCode } from '@/billing/store-errors';

import type { NativeStore, StorePlan, StorePurchase } from '../../modules/store-billing';
import type { FakeStore } from './fake-billing';

export const PRODUCT_ID = 'weekvane_plus';
export const MONTHLY: StorePlan = { token: 'monthly', isBasePlan: true, price: '4,99 €', period: 'P1M' };

export const aPurchase = (changes: Partial<StorePurchase> = {}): StorePurchase => ({
  token: 'purchase-1',
  productIds: [PRODUCT_ID],
  state: 'purchased',
  finished: false,
  ...changes,
});

export const storeError = (code: StoreErrorCode) => Object.assign(new Error(code), { code });

const appStoreCodes = {
  offline: 'STOREKIT_NETWORK_ERROR',
  cancelled: 'STOREKIT_USER_CANCELLED',
  failed: 'STOREKIT_ERROR',
} as const;
const playCodes = {
  offline: 'PLAY_NETWORK_ERROR',
  cancelled: 'PLAY_USER_CANCELED',
  failed: 'PLAY_ERROR',
} as const;

type Account = Pick<FakeStore, 'online' | 'nextPurchase'> & {
  plans: StorePlan[];
  purchases: StorePurchase[];
};

/** Stands in for one platform's native module. A test sets the scene through `account`. */
export function mockNativeStore(platform: string) {
  const codes = platform === 'ios' ? appStoreCodes : playCodes;
  const account: Account = { online: true, nextPurchase: 'purchased', plans: [MONTHLY], purchases: [] };
  const listeners = new Set<() => void>();

  async function reachStore() {
    if (!account.online) throw storeError(codes.offline);
  }

  const store: NativeStore = {
    getPlans: (productId) => reachStore().then(() => (productId === PRODUCT_ID ? account.plans : [])),
    getPurchases: () => reachStore().then(() => account.purchases),

    async purchase() {
      await reachStore();
      const ending = account.nextPurchase;
      if (ending === 'cancelled' || ending === 'failed') throw storeError(codes[ending]);
      const bought = [aPurchase({ state: ending })];
      if (ending === 'purchased' || platform !== 'ios') account.purchases = bought;
      return bought;
    },

    async finish(token) {
      account.purchases = account.purchases.map((purchase) =>
        purchase.token === token ? { ...purchase, finished: true } : purchase,
      );
    },

    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    ...(platform === 'ios' && { sync: reachStore, showSubscriptions: reachStore }),
  };

  function changeOutsideApp(purchases: StorePurchase[]) {
    account.purchases = purchases;
    listeners.forEach((listener) => listener());
  }

  return { store, account, changeOutsideApp };
}
