import { format } from 'date-fns/format';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { readBackup, writeBackup } from '@/domain/backup/backup';
import { freshSettings } from '@/domain/model/records';
import { goToStep } from '@/domain/review/progress';
import { restoreBackup } from '@/state/backups';
import { Story } from '@dev/story';
import { centre } from '@dev/testing/notification-centre';
import { choose, launch, relaunch, resume, saved, settle, tap } from '@dev/testing/phone-app';

const THURSDAY = '2027-01-07';
const aWeek = () => Story.setUp(THURSDAY).log(0, 60);

const openSettings = (settings) => launch({ records: aWeek().records, settings, path: '/settings' });

const scheduled = () =>
  [...centre.scheduled.values()]
    .map(({ trigger }) => trigger.date)
    .sort((a, b) => a - b)
    .map((date) => format(date, 'EEE d MMM HH:mm'));

async function withReminder() {
  centre.permission = 'granted';
  await openSettings({ reminderTime: '17:00' });
  await settle(3000);
  expect(scheduled()[0]).toBe('Sun 10 Jan 17:00');
}

async function flipSwitch() {
  fireEvent.press(screen.getByRole('switch', { name: /^Remind me/ }));
  await settle();
}

test('the reminder is off until asked for, then follows its day and time, and can be turned off', async () => {
  await openSettings();
  await settle(3000);
  expect([centre.permission, scheduled()]).toEqual(['undetermined', []]);

  await flipSwitch();
  expect(scheduled()).toHaveLength(52);
  expect(scheduled().slice(0, 2)).toEqual(['Sun 10 Jan 17:00', 'Sun 17 Jan 17:00']);
  expect(JSON.stringify([...centre.scheduled.values()])).not.toMatch(/meetings|outreach/i);

  await choose('Review day', 'Friday');
  await tap(/^Reminder time/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 0, 7, 8, 30));
  await settle();
  expect(scheduled()).toEqual(Array(52).fill(expect.stringMatching(/^Fri .* 08:30$/)));
  expect(await saved()).toMatchObject({
    records: { goal: { reviewDayOffset: -2 } },
    settings: { reminderTime: '08:30' },
  });

  await flipSwitch();
  expect(scheduled()).toEqual([]);
});

test('a refusal is explained, and allowing notifications in the phone’s settings starts the reminder', async () => {
  centre.reply = 'denied';
  await openSettings();
  await flipSwitch();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await tap('Not now');
  expect(screen.getByRole('switch', { name: /^Remind me/ })).not.toBeChecked();

  Linking.openSettings.mockResolvedValueOnce();
  await flipSwitch();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/cannot remind you/)).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);

  centre.permission = 'granted';
  await resume();
  expect(scheduled()[0]).toBe('Sun 10 Jan 17:00');
  expect(screen.queryByText(/cannot remind you/)).toBeNull();
});

test('Settings says so when the reminder is later silenced in the phone’s settings', async () => {
  await withReminder();
  if (Platform.OS === 'android') centre.closeChannels();
  else centre.permission = 'denied';
  await resume();
  expect(screen.getByText(/cannot remind you/)).toBeOnTheScreen();
});

test('a failure to schedule is shown, and can be tried again', async () => {
  await openSettings();
  jest.spyOn(centre.scheduled, 'set').mockImplementationOnce(() => {
    throw new Error('Failed to schedule the notification.');
  });
  await flipSwitch();
  expect(screen.getByText('The reminder could not be set.')).toBeOnTheScreen();
  await tap('Try again');
  expect(scheduled()).toHaveLength(52);
});

test('a tap opens the review, whether the app was running or not, and only once', async () => {
  await withReminder();
  await resume(centre.deliverNext());
  act(() => centre.tapDelivered());
  await settle();
  expect(screen).toHavePathname('/review');
  expect(scheduled()[0]).toBe('Sun 17 Jan 17:00');

  screen.unmount();
  await settle();
  centre.deliverNext();
  centre.tapDelivered();
  await relaunch('2027-01-17');
  expect(screen).toHavePathname('/review');
  await relaunch('2027-01-17');
  expect(screen).toHavePathname('/');
});

test('the recap offers the reminder, and a reviewed week gets none unless it is reopened', async () => {
  await launch({ ...aWeek().decide().do(goToStep, 'plan'), path: '/review' });
  await tap('Confirm next week');
  expect(screen.getByText('Next review: Sunday 17 Jan')).toBeOnTheScreen();
  await tap('Remind me');
  expect(screen.getByText('Next review: Sunday 17 Jan at 17:00')).toBeOnTheScreen();
  expect(scheduled()[0]).toBe('Sun 17 Jan 17:00');

  await tap('Reopen');
  expect(scheduled()[0]).toBe('Sun 10 Jan 17:00');
});

test('Delete all removes every reminder, and a restore brings the backup’s day and time', async () => {
  await withReminder();
  centre.deliverNext();
  await tap(/^Delete all data/, 'Delete all data', 'Delete everything for good');
  expect([scheduled(), centre.delivered]).toEqual([[], []]);

  const { records } = Story.setUp(THURSDAY, { weekStartDay: 0 });
  const file = writeBackup(
    records,
    { ...freshSettings('other'), reminderTime: '09:15' },
    `${THURSDAY}T10:00:00Z`,
  );
  await act(() => restoreBackup(readBackup(file).value));
  await settle();
  expect(scheduled()[0]).toBe('Sat 9 Jan 09:15');
});
