import Slider from '@react-native-community/slider';
import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { goToStep } from '@/domain/review/progress';
import { DISCLAIMER } from '@/domain/wording/evidence';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { button, choose, launch, relaunch, saved, settle, tap, type } from '@dev/testing/phone-app';

const today = '2027-01-07';

test('from a clean install through setup, logging, a kill and the review to a new week', async () => {
  await launch();
  await tap(/^Sales/, 'Choose focus areas', 'Plan the week', 'Confirm first week');
  await tap('+30 minutes on Cold outreach', '+30 minutes on Cold outreach', 'Start review');
  expect(screen.getByText('No previous week yet')).toBeOnTheScreen();
  await tap('Next');
  expect(screen.getByLabelText('Planned 4 hours, actual 1 hour')).toBeOnTheScreen();
  await tap('Next');
  await choose(/^Impact of/, 2, 5);
  fireEvent(screen.UNSAFE_getAllByType(Slider)[2], 'slidingComplete', 2);

  await tap('Next');

  await relaunch();
  await tap('Continue review');
  await choose(/^Guess for/, 'Not held', 'Held', 'Too early');
  await tap('Next');
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  await tap('Next', 'Take all hints');
  await type('Action for Referral asks', 'Ask after every call');
  await tap('Move 4h freed');
  expect(screen.getByLabelText('Time for Referral asks')).toHaveDisplayValue('8h');
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByRole('adjustable', { name: /Social posts/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(screen.getByLabelText('Time for Social posts')).toHaveDisplayValue(
      actionName === 'increment' ? '2h 15m' : '2h',
    );
  }
  notificationAsync.mockClear();
  await tap('Confirm next week');
  expect(screen.getByText('4h moved to Referral asks')).toBeOnTheScreen();
  await tap('Done');

  expect(screen).toHavePathname('/');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Ask after every call')).toBeOnTheScreen();
  expect((await saved()).records).toMatchObject({
    closed: [{ state: 'closed', timeLogs: [{ minutes: 30 }, { minutes: 30 }] }],
    open: {
      state: 'active',
      startDate: '2027-01-11',
      allocations: [{ plannedMin: 480 }, { plannedMin: 120 }],
    },
  });
});

test('the back button walks back through the steps, and then leaves the review', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  async function pressBack() {
    act(() => [...handlers].reverse().some((handler) => handler()));
    await settle();
  }

  await launch(new Story(sampleHistory({ today, closedWeeks: 6 }), today).decide().do(goToStep, 'plan'));
  await tap('Continue review', 'Add or bring back an area');
  await type('Name', 'Half typed');
  await pressBack();
  await tap('Discard');
  expect(button('Confirm next week')).toBeOnTheScreen();
  for (const step of [6, 5, 4, 3, 2, 1]) {
    await pressBack();
    expect(screen.getByText(`4–10 Jan · Step ${step} of 6`)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/^Meetings booked so far by week/)).toBeOnTheScreen();
  await pressBack();
  expect(button('Continue review')).toBeOnTheScreen();
});
