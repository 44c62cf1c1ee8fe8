export const notificationKeys = {
  inbox: ['notifications', 'inbox'] as const,
  unreadCount: ['notifications', 'unread-count'] as const,
  settings: ['account', 'notification-settings'] as const,
};
