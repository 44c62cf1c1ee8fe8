import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity, ClosetActivity, WishlistActivity } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { formatTimeAgo } from '../../../ui/format/time';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { formatSizeList } from '../../wishlist/wishlist.messages';
import { describeActivity } from '../feed.messages';
import type { FeedActions } from '../FeedActions';
import { FeedCard } from './FeedCard';
import { FEED_IMAGE_SIZE, FeedPairRow } from './FeedPairRow';

interface ActivityProps<Entry> {
  activity: Entry;
  actions: FeedActions;
}

function AddedPairs({ activity, actions }: ActivityProps<ClosetActivity>): ReactElement {
  const { pairs, pairCount, member } = activity;
  const [firstPair] = pairs;
  if (firstPair && pairCount === 1) {
    return <FeedPairRow pair={firstPair} onOpenPair={actions.openPair} />;
  }
  return (
    <>
      <Row gap={8} align="flex-start">
        {pairs.map(pair => (
          <Touchable
            key={pair.id}
            aria-label={pair.shoe.name}
            onPress={() => actions.openPair(pair.id)}
            style={styles.preview}
          >
            <ShoeTile url={pair.coverUrl} aspectRatio={1.2} />
            <Text variant="badge" numberOfLines={4} maxFontSizeMultiplier={1.1}>
              {pair.shoe.name}
            </Text>
          </Touchable>
        ))}
      </Row>
      {pairCount > pairs.length && (
        <Button
          label="See their Closet"
          variant="muted"
          isCompact
          onPress={() => actions.openMember(member.id)}
        />
      )}
    </>
  );
}

function WishlistShoe({ activity, actions }: ActivityProps<WishlistActivity>): ReactElement {
  const { shoe, sizes } = activity;
  return (
    <ShoeRow
      shoe={shoe}
      imageSize={FEED_IMAGE_SIZE}
      detail={`Wants ${formatSizeList(sizes, shoe.sizeCategory)}`}
      onPress={() => actions.openShoe(shoe.id)}
    />
  );
}

export function ActivityCard({
  activity,
  actions,
  now,
}: ActivityProps<Activity> & { now: number }): ReactElement {
  const { member, createdAt } = activity;
  return (
    <FeedCard>
      <Row>
        <MemberIdentity
          member={member}
          detail={joinDetails(describeActivity(activity), formatTimeAgo(createdAt, now))}
          onPress={() => actions.openMember(member.id)}
        />
      </Row>
      {activity.type === 'closet' ? (
        <AddedPairs activity={activity} actions={actions} />
      ) : (
        <View style={styles.shoeRow}>
          <WishlistShoe activity={activity} actions={actions} />
        </View>
      )}
    </FeedCard>
  );
}

const styles = StyleSheet.create({
  // Cancels the vertical padding that ShoeRow has for lists.
  shoeRow: { marginVertical: -11 },
  preview: { flex: 1, gap: 6 },
});
