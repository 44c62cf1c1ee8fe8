import type { ApiClient } from '../../core/api/client';
import type { Notification, NotificationSettings } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';

export function fetchInboxPage(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  return api.get('/notifications', { query: { cursor } });
}

export function fetchNotification(api: ApiClient, id: string): Promise<Notification> {
  return api.get('/notifications/{id}', { path: { id } });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get('/notifications/unread-count')).unreadCount;
}

/** Without `id`, marks the whole inbox. */
export function markNotificationsRead(api: ApiClient, id: string | undefined): Promise<void> {
  return api.post('/notifications/read', { body: { id } });
}

export function fetchNotificationSettings(api: ApiClient): Promise<NotificationSettings> {
  return api.get('/account/notification-settings');
}

export function updateNotificationSettings(
  api: ApiClient,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return api.patch('/account/notification-settings', { body: changes });
}

export function savePushToken(api: ApiClient, pushToken: string): Promise<void> {
  return api.put('/account/push-token', { body: { pushToken } });
}
