import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ScrollView, TurboModuleRegistry } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Snackbar } from 'react-native-snackbar';

import { noonOf } from '@/domain/model/calendar';
import { Story } from '@dev/story';
import { launch, saved, settle, tap, type } from '@dev/testing/phone-app';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));

const logs = async () => (await saved()).records.open.timeLogs;

async function swipe(direction) {
  fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen', direction);
  await settle();
}

beforeEach(async () => {
  await launch(Story.setUp('2027-01-07').log(0, 45));
  // The log draws its rows once it has been measured, and Jest measures nothing.
  const list = screen.UNSAFE_getByType(ScrollView);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(list, 'contentSizeChange', 390, 844);
  await settle();
});

test('a quick log is felt and announced', async () => {
  impactAsync.mockClear();
  await tap('+15 minutes on Social posts');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Logged 15 minutes on Social posts',
  );
});

test('a swipe right edits a log, whose date comes from the native picker', async () => {
  await swipe(SwipeDirection.RIGHT);
  await type('Time spent', '1:30');
  await tap('Date, Thursday 7 Jan');
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props).toMatchObject({
    minimumDate: noonOf('2027-01-04'),
    maximumDate: noonOf('2027-01-07'),
  });
  fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 5, 23, 59));
  await tap('Save');
  expect(await logs()).toMatchObject([{ minutes: 90, date: '2027-01-05' }]);
});

test('a swipe left deletes a log, and Undo brings it back', async () => {
  await swipe(SwipeDirection.LEFT);
  expect(await logs()).toEqual([]);
  await tap('Undo');
  expect(await logs()).toMatchObject([{ minutes: 45 }]);
});

test('where the build has the native snackbar, Undo is offered there', async () => {
  const registry = jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => name === 'RNSnackbar' || null);
  await tap(/^Delete log/);
  registry.mockRestore();
  const [{ text, action }] = Snackbar.show.mock.lastCall;
  expect([text, screen.queryByText(text)]).toEqual(['Log deleted.', null]);
  await act(async () => action.onPress());
  await settle();
  expect(await logs()).toHaveLength(1);
});
