import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

async function launchWith(saved: string | null) {
  jest.resetModules();
  const storage = jest.requireMock<AsyncStorageStatic>('@react-native-async-storage/async-storage');
  if (saved) await storage.setItem('fake-store', saved);
  return { storage, ...jest.requireActual<typeof import('./fake-billing')>('./fake-billing') };
}

test('a purchase is saved as plain JSON and outlives a relaunch', async () => {
  const first = await launchWith(null);
  await first.fakeBilling.purchase();
  const saved = await first.storage.getItem('fake-store');
  expect(saved).toBe('{"subscribed":true,"online":true,"nextPurchase":"purchased"}');

  const second = await launchWith(saved);
  expect(await second.fakeBilling.getEntitlement()).toBe('active');
});

test('the first call sees a seed that names only some fields', async () => {
  const { fakeBilling, useFakeStore } = await launchWith('{"nextPurchase":"pending"}');
  expect(await fakeBilling.purchase()).toBe('pending');
  expect(useFakeStore.getState()).toEqual({ subscribed: false, online: true, nextPurchase: 'pending' });
});
