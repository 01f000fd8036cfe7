/** Undefined on the web, which has no reminders. The library loads on first use, so that launch does not wait for it. */
export const loadNotifications: (() => Promise<typeof import('./notifications')>) | undefined = () =>
  import('./notifications');
