import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { create } from 'zustand';

import type { Billing } from '@/billing/billing';
import type { Offer } from '@/domain/model/subscription';

// A key of its own, so that the subscription outlives the app's records as a real one does.
const STORAGE_KEY = 'fake-store';
const OFFER: Offer = { price: '$4.99', period: { count: 1, unit: 'month' } };

const RESTORES = { active: 'restored', held: 'held', inactive: 'nothing' } as const;

const fakeStoreSchema = z.object({
  subscribed: z._default(z.boolean(), false),
  /** The subscription is paused, or behind on payment. */
  held: z.optional(z.boolean()),
  online: z._default(z.boolean(), true),
  nextPurchase: z._default(z.enum(['purchased', 'cancelled', 'failed', 'pending']), 'purchased'),
});

export type FakeStore = z.infer<typeof fakeStoreSchema>;

/** Drive it with `useFakeStore.setState`. */
export const useFakeStore = create<FakeStore>(() => fakeStoreSchema.parse({}));

const listeners = new Set<Parameters<Billing['onChange']>[0]>();

function entitlementIn({ subscribed, held }: FakeStore) {
  if (held) return 'held';
  return subscribed ? 'active' : 'inactive';
}

function saveAndAnnounce(store: FakeStore, before: FakeStore) {
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(store));
  if (store.online && entitlementIn(store) !== entitlementIn(before)) {
    listeners.forEach((listener) => listener(entitlementIn(store)));
  }
}

const loaded = AsyncStorage.getItem(STORAGE_KEY).then((saved) => {
  useFakeStore.setState(fakeStoreSchema.parse(JSON.parse(saved ?? '{}')));
  useFakeStore.subscribe(saveAndAnnounce);
});

async function ask<const Answer>(answer: (store: FakeStore) => Answer): Promise<Answer | 'offline'> {
  await loaded;
  const store = useFakeStore.getState();
  return store.online ? answer(store) : 'offline';
}

export const fakeBilling: Billing = {
  getEntitlement: () => ask(entitlementIn).then((answer) => (answer === 'offline' ? 'unknown' : answer)),
  getOffer: () => ask(() => OFFER),
  restore: () => ask((store) => RESTORES[entitlementIn(store)]),
  manage: () => ask(() => 'opened'),

  purchase: () =>
    ask(({ subscribed, nextPurchase }) => {
      const outcome = subscribed ? 'purchased' : nextPurchase;
      useFakeStore.setState({ subscribed: outcome === 'purchased' });
      return outcome;
    }),

  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
