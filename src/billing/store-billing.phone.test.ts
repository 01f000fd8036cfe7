import { Platform } from 'react-native';

import { mockNativeStore } from '@dev/billing/mock-native-store';

import type { NativeStore } from '../../modules/store-billing';

const platform = Platform.OS;

function launchWith(nativeStore: NativeStore | null) {
  jest.resetModules();
  jest.doMock('../../modules/store-billing', () => ({ nativeStore }));
  return jest.requireActual<typeof import('./store-billing')>('./store-billing').storeBilling;
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SUBSCRIPTION_ID;
});

test('without the native module nothing is sold and no verdict is given', async () => {
  const billing = launchWith(null);
  expect(await billing.getEntitlement()).toBe('unknown');
  expect(await billing.getOffer()).toBe('unavailable');
  expect(await billing.purchase()).toBe('unavailable');
  expect(await billing.restore()).toBe('unavailable');
  expect(await billing.manage()).toBe('unavailable');
  expect(billing.onChange(jest.fn())).not.toThrow();
});

test.each([
  ['', 'weekvane_plus'],
  ['plus_yearly', 'plus_yearly'],
])('with the setting %p the store is asked for %s', async (setting, productId) => {
  process.env.EXPO_PUBLIC_SUBSCRIPTION_ID = setting;
  const { store } = mockNativeStore(platform);
  const getPlans = jest.spyOn(store, 'getPlans');
  await launchWith(store).getOffer();
  expect(getPlans).toHaveBeenCalledWith(productId);
});
