export const loadNotifications = undefined;
