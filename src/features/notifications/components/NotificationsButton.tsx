import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/components/IconButton';
import { useUnreadCount } from '../useInbox';

export function NotificationsButton({ onPress }: { onPress(): void }): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      variant="header"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={onPress}
    />
  );
}
