import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Story } from '@dev/story';
import { launch, pressBack, resume, saved, settle, tap, type } from '@dev/testing/phone-app';

const launchAt = (path) => launch({ ...Story.setUp('2027-01-07').log(0, 45), path });

async function openSheet(path) {
  act(() => router.navigate(path));
  await settle();
}

afterEach(() => jest.clearAllMocks());

test('coming back after midnight moves today, on screen and in what is logged', async () => {
  await launchAt('/');
  expect(screen.getByText('Today · Thursday 7 Jan')).toBeOnTheScreen();
  await resume('2027-01-08T00:02');
  expect(screen.getByText('Yesterday · Thursday 7 Jan')).toBeOnTheScreen();
  await tap('+30 minutes on Cold outreach');
  expect((await saved()).records.open.timeLogs.at(-1)).toMatchObject({ date: '2027-01-08', minutes: 30 });
});

test('a sheet closes the keyboard of the screen behind it', async () => {
  await launchAt('/');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openSheet('/area');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('only a field of several lines has a line height', async () => {
  await launchAt('/area');
  const styles = screen.UNSAFE_getAllByType('TextInput').map(({ props }) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
    return [!!props.multiline, fontSize, lineHeight];
  });
  expect(styles).toEqual([
    [false, 16, undefined],
    [true, 16, 22],
  ]);
});

test('a focused field is scrolled clear of the keyboard', async () => {
  await launchAt('/goal');
  const resize = (height) =>
    fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
      nativeEvent: { layout: { height } },
    });
  const measuring = jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, report) => report(0, 500, 350, 44));
  resize(700);
  fireEvent(screen.UNSAFE_getAllByType('TextInput').at(-1), 'focus');
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

  resize(400);
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(y + 400).toBeGreaterThan(500 + 44);
  expect(y).toBeLessThanOrEqual(500);
  measuring.mockReset();
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, and asks first if that would lose text', async () => {
    await launchAt('/');
    await openSheet('/outcome');
    await pressBack();
    expect(screen).toHavePathname('/');

    await openSheet('/note');
    await type('What changed', 'New pricing page');
    await pressBack();
    // While a dialog is up, Android sends Back to it alone.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await settle();
    expect(screen.queryByText('Discard what you typed?')).toBeNull();
    expect(screen.getByLabelText('What changed')).toHaveDisplayValue('New pricing page');

    await pressBack();
    await tap('Discard');
    expect(screen).toHavePathname('/');
    expect((await saved()).records.open.changeNotes).toEqual([]);
  });
}
