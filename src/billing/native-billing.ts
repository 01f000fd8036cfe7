import { Linking } from 'react-native';

import type { Entitlement, PurchaseOutcome } from '@/domain/model/subscription';

import type { NativeStore, StorePurchase } from '../../modules/store-billing';
import type { Billing } from './billing';
import { entitlementFrom, needsFinishing, offerFrom, outcomesFrom } from './store-answers';
import { codeOf, failureOf, outcomeOfError } from './store-errors';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Sells one subscription through the App Store or Google Play. */
export function nativeBilling(store: NativeStore, productId: string): Billing {
  let purchaseUnderWay: Promise<PurchaseOutcome> | null = null;

  // Google refunds what stays unacknowledged for three days. Every read passes through here,
  // so a finish that fails is tried again at the next one and never holds back access.
  function accept(purchases: StorePurchase[]) {
    const ours = purchases.filter(({ productIds }) => productIds.includes(productId));
    void Promise.allSettled(ours.filter(needsFinishing).map(({ token }) => store.finish(token)));
    return ours;
  }

  const ownedPurchases = async () => accept(await store.getPurchases());
  const basePlan = async () => (await store.getPlans(productId)).find((plan) => plan.isBasePlan);
  const getEntitlement = (): Promise<Entitlement> => ownedPurchases().then(entitlementFrom, () => 'unknown');

  async function buy(): Promise<PurchaseOutcome> {
    const plan = await basePlan();
    if (!plan) return 'unavailable';
    try {
      return outcomesFrom(accept(await store.purchase(productId, plan.token))).purchase;
    } catch (error) {
      if (codeOf(error) === 'PLAY_ITEM_ALREADY_OWNED') return outcomesFrom(await ownedPurchases()).purchase;
      // Play has just quoted a price, so here this code means a declined payment.
      if (codeOf(error) === 'PLAY_BILLING_UNAVAILABLE') return 'failed';
      throw error;
    }
  }

  async function restore() {
    await store.sync?.();
    return outcomesFrom(await ownedPurchases()).restore;
  }

  async function manage() {
    await (store.showSubscriptions?.() ?? Linking.openURL(PLAY_SUBSCRIPTIONS_URL));
    return 'opened' as const;
  }

  return {
    getEntitlement,
    getOffer: () => basePlan().then((plan) => (plan ? offerFrom(plan) : 'unavailable'), failureOf),
    restore: () => restore().catch(outcomeOfError),
    manage: () => manage().catch(failureOf),

    purchase() {
      // A double tap shares one payment sheet.
      purchaseUnderWay ??= buy()
        .catch(outcomeOfError)
        .finally(() => (purchaseUnderWay = null));
      return purchaseUnderWay;
    },

    onChange(listener) {
      // Only the newest read is reported, so that a slow answer cannot undo a later one.
      let newestRead: Promise<Entitlement> | null = null;
      const subscription = store.addListener('onPurchasesChanged', async () => {
        const read = getEntitlement();
        newestRead = read;
        const entitlement = await read;
        if (read === newestRead && entitlement !== 'unknown') listener(entitlement);
      });
      return () => {
        newestRead = null;
        subscription.remove();
      };
    },
  };
}
