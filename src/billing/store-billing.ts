import { nativeStore } from '../../modules/store-billing';
import type { Billing } from './billing';
import { nativeBilling } from './native-billing';

/** The product id of Weekvane Plus, the same in both stores. */
const SUBSCRIPTION_ID = process.env.EXPO_PUBLIC_SUBSCRIPTION_ID || 'weekvane_plus';

const withoutStore: Billing = {
  getEntitlement: async () => 'unknown',
  getOffer: async () => 'unavailable',
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
  manage: async () => 'unavailable',
  onChange: () => () => {},
};

export const storeBilling: Billing = nativeStore ? nativeBilling(nativeStore, SUBSCRIPTION_ID) : withoutStore;
