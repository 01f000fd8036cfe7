import { Linking } from 'react-native';

import { showMessage } from '@/components/overlays/messages';
import { confirm } from '@/components/overlays/questions';
import { USUAL_REMINDER_TIME } from '@/domain/week/reminder';
import { askReminderPermission, setReminderTime, syncReminders } from '@/state/reminders';
import { useApp } from '@/state/store';

const REFUSED = {
  title: 'Notifications are off',
  message:
    'To get the reminder, allow notifications for Weekvane in your phone’s settings. It sends nothing else.',
  dismiss: 'Not now',
};

/** Someone who leaves to allow notifications keeps the reminder, which is scheduled when they come back. */
export async function turnOnReminder(): Promise<void> {
  const isAllowed = await askReminderPermission();
  if (!isAllowed && !(await confirm(REFUSED, { label: 'Open settings' }))) return;
  if (useApp.getState().settings.reminderTime) syncReminders();
  else setReminderTime(USUAL_REMINDER_TIME);
  if (!isAllowed)
    await Linking.openSettings().catch(() => showMessage('Your phone’s settings could not be opened.'));
}
