import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'weekly-review';
// It shows on a locked screen, so it holds nothing from the records.
const CONTENT = {
  title: 'Time for your weekly review',
  body: 'See what worked, and plan next week.',
  sound: true,
};

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel if it is missing. The user can turn it off apart from the permission. */
async function isChannelOpen(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { DEFAULT, NONE } = Notifications.AndroidImportance;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Review reminder',
    importance: DEFAULT,
  });
  return channel?.importance !== NONE;
}

// On Android, `granted` can be true while the app's notifications are off. `status` covers both.
const allows = ({ status }: Notifications.NotificationPermissionsStatus) => status === 'granted';

export const isAllowed = async (): Promise<boolean> =>
  (await isChannelOpen()) && allows(await Notifications.getPermissionsAsync());

/** The phone prompts only while it still may. After that it answers at once. */
export const askPermission = async (): Promise<boolean> =>
  (await isChannelOpen()) &&
  allows(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));

/** Makes these the only reminders. Those already in place are left alone. */
export async function scheduleOnly(moments: Date[]): Promise<void> {
  const missing = new Map(moments.map((date) => [`review-${date.getTime()}`, date]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, date] of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: CONTENT,
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

export const dismissDelivered = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** Reports each tap once, the one that launched the app included. Returns a function that stops. */
export function watchTaps(onTap: () => void): () => void {
  function report() {
    Notifications.clearLastNotificationResponse();
    onTap();
  }
  const listening = Notifications.addNotificationResponseReceivedListener(report);
  if (Notifications.getLastNotificationResponse()) report();
  return () => listening.remove();
}
