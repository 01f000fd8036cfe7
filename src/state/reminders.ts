import { create } from 'zustand';

import { reminderMoments } from '@/domain/week/reminder';
import { loadNotifications } from '@/reminders/load-notifications';
import { jobQueue } from '@/storage/job-queue';

import { changeSettings } from './saving';
import { readClock, useApp, type AppState } from './store';

/** Why a reminder that is on will not come: the phone does not allow it, or could not schedule it. */
export type ReminderProblem = 'blocked' | 'failed';

export const CAN_REMIND = loadNotifications !== undefined;

export const useReminderProblem = create<{ problem?: ReminderProblem }>(() => ({}));

export const useReminderTime = (): string | undefined =>
  useApp(({ settings }) => (CAN_REMIND ? settings.reminderTime : undefined));

export const setReminderTime = (reminderTime: string | undefined): void => changeSettings({ reminderTime });

export async function askReminderPermission(): Promise<boolean> {
  const asking = loadNotifications?.().then((phone) => phone.askPermission());
  return (await asking?.catch(() => false)) ?? false;
}

async function schedule(isDeliveredStale: boolean): Promise<ReminderProblem | undefined> {
  const phone = await loadNotifications?.();
  if (!phone) return undefined;
  if (isDeliveredStale) await phone.dismissDelivered();
  const moments = reminderMoments(useApp.getState(), readClock());
  const isBlocked = moments.length > 0 && !(await phone.isAllowed());
  await phone.scheduleOnly(isBlocked ? [] : moments);
  return isBlocked ? 'blocked' : undefined;
}

const enqueue = jobQueue();

/** Brings the phone's schedule in line with the records, the permission and the time zone. */
export function syncReminders({ isDeliveredStale = false } = {}): void {
  void enqueue(() => schedule(isDeliveredStale))
    .catch(() => 'failed' as const)
    .then((problem) => useReminderProblem.setState({ problem }));
}

/** Keeps the schedule right through a review, a changed day or time, a restore and Delete all. */
export const watchReminders = (): (() => void) =>
  useApp.subscribe((now, before) => {
    if (!now.settings.reminderTime && !before.settings.reminderTime) return;
    const changed = (part: (state: AppState) => unknown) => part(now) !== part(before);
    if (changed(({ records }) => records?.closed)) syncReminders({ isDeliveredStale: true });
    else if (changed(({ records }) => records?.goal) || changed(({ settings }) => settings.reminderTime))
      syncReminders();
  });

export function watchReminderTaps(onTap: () => void): () => void {
  const watching = loadNotifications?.().then((phone) => phone.watchTaps(onTap));
  return () => void watching?.then((stop) => stop());
}
