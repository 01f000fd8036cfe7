import { setImmediate as settled } from 'node:timers/promises';

import { Platform } from 'react-native';

import type { Billing } from '@/billing/billing';
import { nativeBilling } from '@/billing/native-billing';

import { fakeBilling, useFakeStore, type FakeStore } from './fake-billing';
import { aPurchase, mockNativeStore, PRODUCT_ID } from './mock-native-store';

type Subject = { billing: Billing; arrange(changes: Partial<FakeStore>): void };

async function theFake(): Promise<Subject> {
  await fakeBilling.getEntitlement();
  useFakeStore.setState(useFakeStore.getInitialState());
  return { billing: fakeBilling, arrange: useFakeStore.setState };
}

async function theAdapter(): Promise<Subject> {
  const { store, account, changeOutsideApp } = mockNativeStore(Platform.OS);
  return {
    billing: nativeBilling(store, PRODUCT_ID),
    arrange({ subscribed, held, ...conditions }) {
      Object.assign(account, conditions);
      if (held) changeOutsideApp([aPurchase({ state: 'suspended' })]);
      if (subscribed !== undefined) changeOutsideApp(subscribed ? [aPurchase()] : []);
    },
  };
}

describe.each([
  ['the fake', theFake],
  ['the store adapter', theAdapter],
])('%s', (_name, createSubject) => {
  let billing: Billing;
  let arrange: Subject['arrange'];
  let heard: string[];
  let stopListening: () => void;

  beforeEach(async () => {
    ({ billing, arrange } = await createSubject());
    heard = [];
    stopListening = billing.onChange((entitlement) => heard.push(entitlement));
  });

  afterEach(() => stopListening());

  test('has nothing for a new user', async () => {
    expect(await billing.getEntitlement()).toBe('inactive');
    expect(await billing.restore()).toBe('nothing');
  });

  test('quotes a price with its period', async () => {
    expect(await billing.getOffer()).toEqual({
      price: expect.stringMatching(/\d/),
      period: { count: 1, unit: 'month' },
    });
  });

  test('entitles the user after a purchase', async () => {
    expect(await billing.purchase()).toBe('purchased');
    expect(await billing.getEntitlement()).toBe('active');
  });

  test.each(['cancelled', 'failed', 'pending'] as const)(
    'grants nothing for a %s purchase',
    async (ending) => {
      arrange({ nextPurchase: ending });
      expect(await billing.purchase()).toBe(ending);
      // Only Google Play goes on listing a pending purchase.
      const isListed = ending === 'pending' && createSubject === theAdapter && Platform.OS === 'android';
      expect(await billing.getEntitlement()).toBe(isListed ? 'pending' : 'inactive');
    },
  );

  test('sells on a second try', async () => {
    arrange({ nextPurchase: 'failed' });
    await billing.purchase();
    arrange({ nextPurchase: 'purchased' });
    expect(await billing.purchase()).toBe('purchased');
  });

  test('restores and manages a subscription bought elsewhere', async () => {
    arrange({ subscribed: true });
    expect(await billing.restore()).toBe('restored');
    expect(await billing.manage()).toBe('opened');
  });

  test('reports the approval of a pending purchase, then its lapse', async () => {
    arrange({ nextPurchase: 'pending' });
    await billing.purchase();
    arrange({ subscribed: true });
    await settled();
    arrange({ subscribed: false });
    await settled();
    expect(heard).toEqual(['active', 'inactive']);
  });

  test('reports a hold, which a restore does not lift', async () => {
    arrange({ held: true });
    expect(await billing.restore()).toBe('held');
    await settled();
    expect(heard).toEqual(['held']);
  });

  test('reports nothing to a listener that has stopped', async () => {
    stopListening();
    arrange({ subscribed: true });
    await settled();
    expect(heard).toEqual([]);
  });

  test('gives no verdict and never rejects while the store is out of reach', async () => {
    arrange({ online: false, subscribed: true });
    expect(await billing.getEntitlement()).toBe('unknown');
    expect(await billing.getOffer()).toBe('offline');
    expect(await billing.purchase()).toBe('offline');
    expect(await billing.restore()).toBe('offline');
    expect(heard).toEqual([]);
  });
});
