import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { nativeBilling } from '@/billing/native-billing';
import { goToStep } from '@/domain/review/progress';
import { checkEntitlement, isSubscribed, provideBilling } from '@/state/subscription';
import { fakeBilling, useFakeStore } from '@dev/billing/fake-billing';
import { aPurchase, mockNativeStore, MONTHLY, PRODUCT_ID } from '@dev/billing/mock-native-store';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { button, launch, relaunch, resume, saved, settle, tap } from '@dev/testing/phone-app';

const today = '2027-01-07';
const records = sampleHistory({ today, closedWeeks: 12 });

async function storeBecomes(state) {
  act(() => void useFakeStore.setState(state));
  await settle();
}

async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

beforeEach(() => {
  provideBilling(fakeBilling);
  useFakeStore.setState({ subscribed: false, online: true, nextPurchase: 'purchased' });
});

test('a pending purchase carries on to the multi-week review once it is approved', async () => {
  await launch({ records, path: '/playbook' });
  await storeBecomes({ nextPurchase: 'pending' });
  await tap(/^Multi-week review/, 'Subscribe');
  expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
  await storeBecomes({ subscribed: true });
  expect(screen.getByLabelText(/^Time by area and week/)).toBeOnTheScreen();

  await tap('Back');
  await openTab('By week');
  await tap(/^28 Dec/);
  expect(screen.getByText('Evidence, as written at the review')).toBeOnTheScreen();
});

test('a purchase that goes offline says so', async () => {
  await launch({ records, path: '/paywall' });
  await storeBecomes({ online: false });
  await tap('Subscribe');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be reached/);
  expect(isSubscribed()).toBe(false);
});

test('a slow check does not undo a purchase made meanwhile', async () => {
  await launch({ records, path: '/paywall' });
  let answer;
  provideBilling({ ...fakeBilling, getEntitlement: () => new Promise((resolve) => (answer = resolve)) });
  const checking = checkEntitlement();
  await tap('Subscribe');
  answer('inactive');
  await checking;
  expect(isSubscribed()).toBe(true);
});

test('a lapse while comparing returns to the plan', async () => {
  await launch(new Story(records, today).decide().do(goToStep, 'plan'));
  await storeBecomes({ subscribed: true });
  await tap('Continue review');
  await openTab('Compare plans');
  expect(button('Use plan B')).toBeOnTheScreen();
  await storeBecomes({ subscribed: false });
  expect(button('Confirm next week')).toBeOnTheScreen();
});

describe('with the phone’s own store', () => {
  let store;

  beforeEach(() => {
    store = mockNativeStore(Platform.OS);
    provideBilling(nativeBilling(store.store, PRODUCT_ID));
  });

  test('the Paywall states the daily limit, a purchase is confirmed, and a refund locks Plus again', async () => {
    await launch({ records, path: '/settings' });
    await tap(/^Upgrade to Plus/);
    expect(screen.getByText(/Up to 10 drafts and summaries a day/)).toBeOnTheScreen();
    await tap('Subscribe');
    expect(screen.getByText('Weekvane Plus is active.')).toBeOnTheScreen();

    act(() => store.changeOutsideApp([]));
    await settle();
    expect(button(/^Upgrade to Plus/)).toBeOnTheScreen();
    expect(button(/^Manage subscription/)).toBeOnTheScreen();
    expect(await saved()).toEqual({
      records,
      settings: expect.objectContaining({ entitlementActive: false }),
    });
  });

  test('the Paywall asks the store as it opens, and sells nothing to a subscriber', async () => {
    await launch({ records, path: '/playbook' });
    store.account.purchases = [aPurchase()];
    await tap(/^Multi-week review/);
    expect(screen).toHavePathname('/trends');
  });

  test('a restore on the Paywall is confirmed', async () => {
    await launch({ records, path: '/paywall' });
    store.account.purchases = [aPurchase()];
    await tap('Restore purchases');
    expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
  });

  test('a pending purchase outlives a relaunch, and goes a day after the store last spoke of it', async () => {
    store.account.nextPurchase = 'pending';
    await launch({ records, path: '/paywall' });
    await tap('Subscribe');
    store.account.purchases = [];
    await relaunch(today, '/paywall');
    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
    await relaunch(today, '/settings');
    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
    await resume('2027-01-08T12:30');
    expect(button(/^Upgrade to Plus/)).toBeOnTheScreen();
  });

  test('a held subscription is explained, and is managed rather than bought again', async () => {
    store.account.purchases = [aPurchase({ state: 'suspended' })];
    await launch({ records, path: '/settings' });
    expect(screen.getByText('Plus is on hold')).toBeOnTheScreen();
    await relaunch(today, '/playbook');
    await tap(/^Multi-week review/);
    expect(screen.getByRole('alert')).toHaveTextContent(/paused, or a payment/);
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

    await tap('Manage subscription');
    store.account.purchases = [aPurchase()];
    await resume();
    expect(screen).toHavePathname('/trends');
  });

  test('with nothing on sale, only this phone’s store is named, and it can be asked again', async () => {
    store.account.plans = [];
    await launch({ records, path: '/paywall' });
    const [own, other] = Platform.select({
      ios: [/App Store/, /Google/],
      android: [/Google Play/, /App Store/],
    });
    expect(screen.getByRole('alert')).toHaveTextContent(own);
    expect(screen.queryByText(other)).toBeNull();
    store.account.plans = [MONTHLY];
    await tap('Try again');
    expect(button('Subscribe')).toBeEnabled();
  });
});
