import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useApp } from '@/state/store';
import { saveSetupDraft } from '@/state/saving';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';
import { launch, relaunch, saved, settle, tap } from '@dev/testing/phone-app';

const today = '2027-01-07';
const { records } = Story.setUp(today);
const CHIP = /^\+15 minutes on/;

test('a write that never answers shows the notice within seconds, and the log can be saved again', async () => {
  await launch({ records });
  AsyncStorage.multiSet.mockReturnValueOnce(new Promise(() => undefined));
  await tap(CHIP);
  await settle(2000);
  expect(screen.getByText(/Your latest changes are not saved/)).toBeOnTheScreen();
  expect(useApp.getState().hasUnsaved).toBe(true);

  await tap('Save again');
  expect([useApp.getState().hasUnsaved, (await saved()).records.open.timeLogs.length]).toEqual([false, 1]);
});

test('the analytics switch says so if off could not be stored', async () => {
  await launch({ records, settings: { analyticsEnabled: true }, path: '/settings' });
  await AsyncStorage.multiSet.withImplementation(
    () => Promise.reject(new Error('disk is full')),
    async () => {
      fireEvent.press(screen.getByRole('switch', { name: /analytics/ }));
      await settle();
    },
  );
  expect(screen.getByText(/Off for now, but not saved/)).toBeOnTheScreen();
  await tap('Save again');
  expect([screen.queryByText(/not saved/), (await saved()).settings.analyticsEnabled]).toEqual([null, false]);
});

test('damage in an old week is reported soon after launch, and a log waits until it is accepted', async () => {
  const history = sampleHistory({ today, closedWeeks: 70, logsPerWeek: 4 });
  await launch({ records: history });
  const [key] = JSON.parse(await AsyncStorage.getItem('weekvane/pointer')).current[1];
  await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).replace('"source"', '"sourcd"'));
  await relaunch();
  await settle(2000);
  expect(screen.getByText(/Your records for 1–7 Sep 2025 could not be read/)).toBeOnTheScreen();

  const pointer = await AsyncStorage.getItem('weekvane/pointer');
  await tap(CHIP);
  expect(await AsyncStorage.getItem('weekvane/pointer')).toBe(pointer);
  await tap('Options', /^Carry on/);
  expect(screen).toHavePathname('/');
  const { closed, open } = (await saved()).records;
  expect([closed.length, open.timeLogs.length]).toEqual([69, history.open.timeLogs.length + 1]);
});

test('setup’s draft outlives a restart, but not Delete all', async () => {
  await launch({ records });
  act(() => saveSetupDraft({ title: 'Half typed' }));
  await settle();
  await relaunch(today, '/settings');
  expect(useApp.getState().setupDraft).toEqual({ title: 'Half typed' });
  await tap(/^Delete all data/, 'Delete all data', 'Delete everything for good');
  await relaunch();
  expect(useApp.getState().setupDraft).toBeUndefined();
});
