const { Platform } = require('react-native');

const IMPORTANCE = { NONE: 2, DEFAULT: 5 };

/** The phone behind expo-notifications. A test reads and sets it directly. */
const centre = {
  reset: () =>
    Object.assign(centre, {
      permission: 'undetermined',
      /** What the user answers when prompted. */
      reply: 'granted',
      channels: {},
      scheduled: new Map(),
      delivered: [],
      lastResponse: null,
      listeners: new Set(),
    }),

  closeChannels: () =>
    Object.values(centre.channels).forEach((channel) => (channel.importance = IMPORTANCE.NONE)),

  /** Delivers the earliest notification, and gives its time. */
  deliverNext() {
    const [next] = [...centre.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
    centre.scheduled.delete(next.identifier);
    centre.delivered.push(next);
    return next.trigger.date;
  },

  tapDelivered() {
    const response = { notification: { request: centre.delivered.pop() } };
    centre.lastResponse = response;
    centre.listeners.forEach((listener) => listener(response));
  },
};

/** The local part of expo-notifications, with each platform's limits. Any call for a push token would throw. */
const library = {
  AndroidImportance: IMPORTANCE,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},

  // Android keeps the importance that a channel already has.
  setNotificationChannelAsync: async (id, channel) => (centre.channels[id] ??= channel),
  getPermissionsAsync: async () => ({ status: centre.permission }),
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || Object.keys(centre.channels).length > 0;
    if (canPrompt && centre.permission === 'undetermined') centre.permission = centre.reply;
    return { status: centre.permission };
  },

  async scheduleNotificationAsync(request) {
    const { date, channelId } = request.trigger;
    if (date <= Date.now()) throw new Error('The date has passed.');
    if (Platform.OS === 'ios' && centre.scheduled.size >= 64) throw new Error('Too many notifications.');
    if (Platform.OS === 'android' && !centre.channels[channelId]) throw new Error('No such channel.');
    centre.scheduled.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void centre.scheduled.delete(identifier),
  dismissAllNotificationsAsync: async () => void (centre.delivered = []),

  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
};

module.exports = { centre, library: { __esModule: true, ...library } };
