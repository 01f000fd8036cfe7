import { act, fireEvent, screen } from 'expo-router/testing-library';

import { goToStep } from '@/domain/review/answers';
import { checkEntitlement, isSubscribed, provideBilling } from '@/state/subscription';
import { fakeBilling, useFakeStore } from '@dev/billing/fake-billing';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { button, launch, settle, tap } from '@dev/testing/phone-app';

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
