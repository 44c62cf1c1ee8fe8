import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Divider } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { GridSkeleton, ListSkeleton } from '../../../ui/components/Skeleton';
import { PairTile } from '../../closet/components/PairTile';
import { useMemberCloset } from '../../closet/useCloset';
import { MemberWishlistRow } from '../../wishlist/components/MemberWishlistRow';
import { useMemberWishlist } from '../../wishlist/useWishlist';

export interface MemberCollectionProps {
  userId: string;
  header: ReactElement;
  /** Refetches the header's data on pull to refresh. */
  onRefresh(): Promise<unknown>;
  onOpenPair(itemId: string): void;
  onOpenShoe(shoeId: string): void;
}

export function MemberCloset({
  userId,
  header,
  onRefresh,
  onOpenPair,
}: MemberCollectionProps): ReactElement {
  const pairs = useMemberCloset(userId, {});
  return (
    <PagedList
      query={{ ...pairs, refetch: () => Promise.all([pairs.refetch(), onRefresh()]) }}
      columnCount={2}
      header={header}
      getKey={pair => pair.id}
      renderItem={pair => <PairTile item={pair} onPress={() => onOpenPair(pair.id)} />}
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          icon="shoe-sneaker"
          title="No pairs on show"
          message="This Closet has no public pairs yet."
        />
      }
    />
  );
}

export function MemberWishlist({
  userId,
  header,
  onRefresh,
  onOpenShoe,
}: MemberCollectionProps): ReactElement {
  const items = useMemberWishlist(userId);
  return (
    <PagedList
      query={{ ...items, refetch: () => Promise.all([items.refetch(), onRefresh()]) }}
      header={header}
      getKey={item => item.id}
      renderItem={item => <MemberWishlistRow item={item} onPress={() => onOpenShoe(item.shoeId)} />}
      Separator={Divider}
      skeleton={<ListSkeleton />}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title="Nothing on the Wishlist"
          message="No shoes have been added yet."
        />
      }
    />
  );
}
