import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WishlistItem } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { IconButton } from '../../../ui/components/IconButton';
import { Divider } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { useSheet } from '../../../ui/components/Sheet';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { formatCount } from '../../../ui/format/text';
import { PartialListNotice } from '../../closet/components/PartialListNotice';
import { useWishlistItems, useWishlistSummary } from '../useWishlist';
import type { WishlistTarget } from '../useWishlistEditor';
import { describeMatches } from '../wishlist.messages';
import { WISHLIST_IMAGE_SIZE, WishlistRow } from './WishlistRow';
import { WishlistSheet } from './WishlistSheet';

interface WishlistListProps {
  /** Trimmed and debounced. */
  searchText: string;
  onAddShoe(): void;
  onOpenShoe(shoeId: string): void;
  onSeeOwners(shoeId: string, sizes: number[]): void;
}

export function WishlistList({
  searchText,
  onAddShoe,
  onOpenShoe,
  onSeeOwners,
}: WishlistListProps): ReactElement {
  const { offlineCount, ...itemsQuery } = useWishlistItems(searchText);
  const totalCount = useWishlistSummary().data?.itemCount ?? 0;
  const sheet = useSheet<WishlistTarget>();
  const { openSheet } = sheet;

  const renderItem = useCallback(
    (item: WishlistItem) => {
      const { shoe, sizes, estimatedValueCents, availableCount, mutualOwnerCount } = item;
      return (
        <WishlistRow
          item={item}
          extraDetail={
            mutualOwnerCount > 0 ? `${formatCount(availableCount, 'pair')} available` : undefined
          }
          pill={shoe.status === 'approved' ? describeMatches(item) : undefined}
          onPress={() => (availableCount > 0 ? onSeeOwners(shoe.id, sizes) : onOpenShoe(shoe.id))}
          action={
            <View style={styles.editButton}>
              <IconButton
                icon="dots-vertical"
                label={`Edit or remove ${shoe.name}`}
                onPress={() =>
                  openSheet({ shoe: { ...shoe, estimatedValueCents }, savedSizes: sizes })
                }
              />
            </View>
          }
        />
      );
    },
    [onOpenShoe, onSeeOwners, openSheet],
  );

  const emptyState = searchText ? (
    <EmptyState
      isCompact
      title="Not on your Wishlist"
      message={`Nothing you’ve saved matches “${searchText}”.`}
    >
      <Button label="Add a shoe" variant="secondary" onPress={onAddShoe} />
    </EmptyState>
  ) : (
    <EmptyState
      title="What are you after?"
      message="Save the shoes you want and we’ll tell you when a pair turns up in your size."
    >
      <Button label="Add a shoe" onPress={onAddShoe} />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={itemsQuery}
        renderItem={renderItem}
        getKey={item => item.id}
        header={
          <PartialListNotice offlineCount={offlineCount} totalCount={totalCount} noun="shoe" />
        }
        Separator={Divider}
        skeleton={<ListSkeleton imageSize={WISHLIST_IMAGE_SIZE} />}
        emptyState={emptyState}
      />
      <WishlistSheet controller={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  // The icon is much narrower than its touch area, which leaves this width to the match pill.
  editButton: { marginLeft: -10, marginRight: -14 },
});
