import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Divider, Row } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { formatNumber } from '../../../ui/format/text';
import { useCurrentTime } from '../../../ui/hooks/useCurrentTime';
import {
  useInbox,
  useMarkAllRead,
  useOpenNotification,
  useUnreadCount,
  type OpenSubject,
} from '../useInbox';
import { NotificationRow } from './NotificationRow';

function UnreadSummary(): ReactElement | null {
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return unreadCount === 0 ? null : (
    <Row wraps justify="space-between" gap={8}>
      <Text variant="heading">{formatNumber(unreadCount)} unread</Text>
      <Button
        label="Mark all read"
        variant="muted"
        isCompact
        requiresNetwork
        isLoading={markAllRead.isPending}
        onPress={markAllRead.mutate}
      />
    </Row>
  );
}

interface InboxProps {
  onOpenSubject: OpenSubject;
  onAddToWishlist(): void;
}

export function Inbox({ onOpenSubject, onAddToWishlist }: InboxProps): ReactElement {
  const inbox = useInbox();
  const now = useCurrentTime();
  const openNotification = useOpenNotification(onOpenSubject);
  return (
    <PagedList
      query={inbox}
      getKey={notification => notification.id}
      renderItem={notification => (
        <NotificationRow notification={notification} now={now} onPress={openNotification} />
      )}
      Separator={Divider}
      header={<UnreadSummary />}
      skeleton={<ListSkeleton imageSize={44} isImageRound />}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title="Nothing yet"
          message="Offers, trade updates and Wishlist matches in your size will show up here."
        >
          <Button label="Add to your Wishlist" onPress={onAddToWishlist} />
        </EmptyState>
      }
    />
  );
}
