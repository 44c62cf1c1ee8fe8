import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Column, Divider } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { GridSkeleton, ListSkeleton } from '../../../ui/components/Skeleton';
import { useCurrentUser } from '../../account/useAccount';
import { PairTile } from '../../closet/components/PairTile';
import { useMemberCloset } from '../../closet/useCloset';
import { MemberWishlistRow } from '../../wishlist/components/MemberWishlistRow';
import { useMemberWishlist } from '../../wishlist/useWishlist';
import type { ProfileActions } from '../ProfileActions';

const SEGMENTS = [
  { value: 'closet', label: 'Closet' },
  { value: 'wishlist', label: 'Wishlist' },
] as const;

export interface MemberCollectionsProps {
  userId: string;
  actions: ProfileActions;
  /** Refetches the header's data on pull to refresh. */
  onRefresh(): Promise<unknown>;
}

interface CollectionProps extends MemberCollectionsProps {
  header: ReactElement;
  isCurrentUser: boolean;
}

function MemberCloset({
  userId,
  actions,
  onRefresh,
  header,
  isCurrentUser,
}: CollectionProps): ReactElement {
  const pairs = useMemberCloset(userId, {});
  return (
    <PagedList
      query={{ ...pairs, refetch: () => Promise.all([pairs.refetch(), onRefresh()]) }}
      columnCount={2}
      header={header}
      getKey={pair => pair.id}
      renderItem={pair => <PairTile item={pair} onPress={() => actions.openPair(pair.id)} />}
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          isCompact
          title="No pairs on show"
          message={`${isCurrentUser ? 'Your' : 'This'} Closet has no public pairs yet.`}
        >
          {isCurrentUser && <Button label="Add a pair" onPress={actions.openAddToCloset} />}
        </EmptyState>
      }
    />
  );
}

function MemberWishlist({
  userId,
  actions,
  onRefresh,
  header,
  isCurrentUser,
}: CollectionProps): ReactElement {
  const items = useMemberWishlist(userId);
  return (
    <PagedList
      query={{ ...items, refetch: () => Promise.all([items.refetch(), onRefresh()]) }}
      header={header}
      getKey={item => item.id}
      renderItem={item => (
        <MemberWishlistRow item={item} onPress={() => actions.openShoe(item.shoeId)} />
      )}
      Separator={Divider}
      skeleton={<ListSkeleton />}
      emptyState={
        <EmptyState
          isCompact
          title="Nothing on the Wishlist"
          message={
            isCurrentUser
              ? 'Add the shoes you’re after, and their owners can find you.'
              : 'They haven’t said which shoes they’re after.'
          }
        >
          {isCurrentUser && <Button label="Add a shoe" onPress={actions.openAddToWishlist} />}
        </EmptyState>
      }
    />
  );
}

/** A member's Closet and Wishlist segments. Children scroll above them. */
export function MemberCollections({
  children,
  ...props
}: PropsWithChildren<MemberCollectionsProps>): ReactElement {
  const [segment, setSegment] = useState<'closet' | 'wishlist'>('closet');
  const isCurrentUser = useCurrentUser().id === props.userId;
  const Collection = segment === 'closet' ? MemberCloset : MemberWishlist;
  return (
    <Collection
      isCurrentUser={isCurrentUser}
      header={
        <Column gap={12} style={styles.header}>
          {children}
          <SegmentedControl
            label="Collection"
            segments={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </Column>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
});
