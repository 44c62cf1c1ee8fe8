import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { Notification } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { notificationKeys } from './notifications.keys';
import { fetchInboxPage, fetchUnreadCount, markNotificationsRead } from './notifications.service';

export type OpenSubject = (subject: Notification['subject']) => void;

export function useInbox(): PagedQuery<Notification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: notificationKeys.inbox,
    fetchPage: cursor => fetchInboxPage(api, cursor),
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  return (
    useQuery({ queryKey: notificationKeys.unreadCount, queryFn: () => fetchUnreadCount(api) })
      .data ?? 0
  );
}

export function useMarkAllRead(): ApiMutation<void> {
  return useApiMutation({
    mutationFn: api => markNotificationsRead(api, undefined),
    invalidates: ['notifications'],
  });
}

/** Opens the subject at once. If marking it read fails, as it does offline, it stays unread. */
export function useOpenNotification(
  onOpenSubject: OpenSubject,
): (notification: Notification) => void {
  const markRead = useApiMutation({
    mutationFn: markNotificationsRead,
    invalidates: ['notifications'],
    errorDisplay: 'inline',
  });
  return notification => {
    if (!notification.isRead) {
      markRead.mutate(notification.id);
    }
    onOpenSubject(notification.subject);
  };
}
