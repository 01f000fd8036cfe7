import { setImmediate as settled } from 'node:timers/promises';

import { Linking, Platform } from 'react-native';

import { aPurchase, mockNativeStore, MONTHLY, PRODUCT_ID, storeError } from '@dev/billing/mock-native-store';

import type { StorePurchase } from '../../modules/store-billing';
import { nativeBilling } from './native-billing';

function storeHolding(purchases: StorePurchase[] = [], platform: string = Platform.OS) {
  const mock = mockNativeStore(platform);
  mock.account.purchases = purchases;
  return {
    ...mock,
    billing: nativeBilling(mock.store, PRODUCT_ID),
    finish: jest.spyOn(mock.store, 'finish'),
    paymentSheet: jest.spyOn(mock.store, 'purchase'),
  };
}

describe('what the store holds', () => {
  test.each([
    ['pending', 'pending', 'pending'],
    ['suspended', 'held', 'held'],
    ['unverified', 'unknown', 'failed'],
  ] as const)(
    'a purchase that is %s is neither granted nor finished',
    async (state, entitlement, restored) => {
      const { billing, finish } = storeHolding([aPurchase({ state })]);
      expect(await billing.getEntitlement()).toBe(entitlement);
      expect(await billing.restore()).toBe(restored);
      expect(finish).not.toHaveBeenCalled();
    },
  );

  test('one good purchase outweighs an unverified one', async () => {
    const { billing } = storeHolding([aPurchase({ state: 'unverified', token: 'old' }), aPurchase()]);
    expect(await billing.getEntitlement()).toBe('active');
  });

  test('another product is left alone', async () => {
    const { billing, finish } = storeHolding([aPurchase({ productIds: ['another'] })]);
    expect(await billing.getEntitlement()).toBe('inactive');
    expect(finish).not.toHaveBeenCalled();
  });

  test('an unacknowledged purchase is finished once', async () => {
    const { billing, finish } = storeHolding([aPurchase({ token: 'interrupted' })]);
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(finish.mock.calls).toEqual([['interrupted']]);
  });

  test('a finish that fails keeps access and is tried again', async () => {
    const { billing, finish, account } = storeHolding([aPurchase()]);
    finish.mockRejectedValueOnce(storeError('PLAY_NETWORK_ERROR'));
    expect(await billing.getEntitlement()).toBe('active');
    expect(account.purchases).toMatchObject([{ finished: false }]);
    await billing.getEntitlement();
    expect(account.purchases).toMatchObject([{ finished: true }]);
  });

  test('a renewal that ended unseen is finished but not granted', async () => {
    const { billing, account } = storeHolding([aPurchase({ state: 'ended' })]);
    expect(await billing.getEntitlement()).toBe('inactive');
    expect(account.purchases).toMatchObject([{ finished: true }]);
  });
});

describe('buying', () => {
  test('quotes, buys and finishes the base plan when an offer is listed first', async () => {
    const { billing, account, paymentSheet } = storeHolding();
    account.plans = [{ token: 'promotion', isBasePlan: false, price: '1 €', period: 'P1W' }, MONTHLY];
    expect(await billing.getOffer()).toMatchObject({ price: MONTHLY.price });
    await billing.purchase();
    expect(paymentSheet).toHaveBeenCalledWith(PRODUCT_ID, MONTHLY.token);
    expect(account.purchases).toMatchObject([{ finished: true }]);
  });

  test('a double tap opens one sheet', async () => {
    const { billing, paymentSheet } = storeHolding();
    expect(await Promise.all([billing.purchase(), billing.purchase()])).toEqual(['purchased', 'purchased']);
    expect(paymentSheet).toHaveBeenCalledTimes(1);
  });

  test('an unverified result fails and stays unfinished', async () => {
    const { billing, paymentSheet, finish } = storeHolding();
    paymentSheet.mockResolvedValue([aPurchase({ state: 'unverified' })]);
    expect(await billing.purchase()).toBe('failed');
    expect(finish).not.toHaveBeenCalled();
  });

  test.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['suspended', 'held'],
  ] as const)('"already owned" with a %s purchase ends as %s', async (state, outcome) => {
    const { billing, paymentSheet } = storeHolding([aPurchase({ state })]);
    paymentSheet.mockRejectedValue(storeError('PLAY_ITEM_ALREADY_OWNED'));
    expect(await billing.purchase()).toBe(outcome);
  });

  test.each([
    [storeError('STOREKIT_PURCHASE_NOT_ALLOWED'), 'unavailable'],
    [storeError('PLAY_SERVICE_UNAVAILABLE'), 'offline'],
    [storeError('PLAY_BILLING_UNAVAILABLE'), 'failed'],
    [{ code: 'ERR_MISSING_ACTIVITY' }, 'failed'],
    [null, 'failed'],
  ])('a sheet that rejects with %p ends as %s', async (error, outcome) => {
    const { billing, paymentSheet } = storeHolding();
    paymentSheet.mockRejectedValue(error);
    expect(await billing.purchase()).toBe(outcome);
  });

  test('a phone without Play billing has nothing to sell', async () => {
    const { billing, store } = storeHolding();
    jest.spyOn(store, 'getPlans').mockRejectedValue(storeError('PLAY_BILLING_UNAVAILABLE'));
    expect(await billing.getOffer()).toBe('unavailable');
    expect(await billing.purchase()).toBe('unavailable');
  });

  test('a product that the store does not list is unavailable', async () => {
    const { billing, account } = storeHolding();
    account.plans = [];
    expect(await billing.getOffer()).toBe('unavailable');
    expect(await billing.purchase()).toBe('unavailable');
  });
});

describe('changes outside the app', () => {
  test('a slow answer does not undo a later one', async () => {
    const { billing, store, changeOutsideApp } = storeHolding();
    const listener = jest.fn();
    billing.onChange(listener);
    jest.spyOn(store, 'getPurchases').mockReturnValueOnce(settled([]));
    changeOutsideApp([]);
    changeOutsideApp([aPurchase()]);
    await settled();
    expect(listener.mock.calls).toEqual([['active']]);
  });

  test('an answer that comes after the listener stopped is dropped', async () => {
    const { billing, changeOutsideApp } = storeHolding();
    const listener = jest.fn();
    const stop = billing.onChange(listener);
    changeOutsideApp([aPurchase()]);
    stop();
    await settled();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('where the stores differ', () => {
  test('the App Store asks for a sign-in only on restore, and the user may decline', async () => {
    const { billing, store } = storeHolding([aPurchase()], 'ios');
    store.sync = jest.fn().mockRejectedValue(storeError('STOREKIT_USER_CANCELLED'));
    await billing.getEntitlement();
    expect(store.sync).not.toHaveBeenCalled();
    expect(await billing.restore()).toBe('cancelled');
  });

  test('the App Store manages in its own sheet, which needs the network', async () => {
    const { billing, account } = storeHolding([], 'ios');
    account.online = false;
    expect(await billing.manage()).toBe('offline');
  });

  test('Google Play manages on its subscriptions page', async () => {
    const { billing } = storeHolding([], 'android');
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    expect(await billing.manage()).toBe('opened');
    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    openURL.mockRejectedValueOnce(new Error('No app opens this link'));
    expect(await billing.manage()).toBe('failed');
  });
});
