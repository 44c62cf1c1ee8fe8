import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ClosetItem, FeedMatch } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Pill } from '../../../ui/components/Pill';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { describeOfferAction } from '../../market/market.messages';
import { describeReason } from '../feed.messages';
import type { FeedActions } from '../FeedActions';
import { FeedCard } from './FeedCard';
import { FeedPairRow } from './FeedPairRow';

const TILE_ASPECT_RATIO = 1.35;

interface OfferSideProps {
  label: string;
  pair: ClosetItem;
  onOpenPair(itemId: string): void;
}

function OfferSide({ label, pair, onOpenPair }: OfferSideProps): ReactElement {
  const styles = useStyles();
  const detail = joinDetails(
    formatSizeWithScale(pair.sizeUS, pair.shoe.sizeCategory),
    formatEstimate(pair.estimatedValueCents),
    pair.condition === 'used' && 'Used',
  );
  return (
    <Touchable
      aria-label={joinDetails(`${label} ${pair.shoe.name}`, detail)}
      onPress={() => onOpenPair(pair.id)}
      style={styles.side}
    >
      <ShoeTile url={pair.coverUrl} aspectRatio={TILE_ASPECT_RATIO} style={styles.tile} />
      <Text variant="overline" colour="secondaryText">
        {label}
      </Text>
      <Text variant="captionStrong" numberOfLines={3}>
        {pair.shoe.name}
      </Text>
      <Text variant="caption" colour="secondaryText">
        {detail}
      </Text>
    </Touchable>
  );
}

interface MatchCardProps {
  match: FeedMatch;
  actions: FeedActions;
}

export const MatchCard = memo(function MatchCardContent({
  match,
  actions,
}: MatchCardProps): ReactElement {
  const styles = useStyles();
  const { member, myPair, theirPair, offer } = match;
  return (
    <FeedCard>
      <Row gap={8} wraps>
        <Row style={styles.identity}>
          <MemberIdentity member={member} onPress={() => actions.openMember(member.id)} />
        </Row>
        <Pill {...describeReason(match)} />
      </Row>
      {myPair && offer ? (
        <>
          <Row gap={8} align="flex-start">
            <OfferSide label="You give" pair={myPair} onOpenPair={actions.openPair} />
            <OfferSide label="You get" pair={theirPair} onOpenPair={actions.openPair} />
            <View style={styles.swapOverlay}>
              <View style={styles.swapBadge}>
                <Icon name="swap-horizontal" size={20} colour="inverseText" />
              </View>
            </View>
          </Row>
          <Button
            label={describeOfferAction(offer)}
            onPress={() => actions.openOfferBuilder(offer)}
            style={styles.button}
          />
        </>
      ) : (
        <FeedPairRow pair={theirPair} onOpenPair={actions.openPair} />
      )}
    </FeedCard>
  );
});

const useStyles = createThemedStyles(colours => ({
  identity: { flexGrow: 1, flexBasis: 160 },
  side: { flex: 1, gap: 2 },
  tile: { marginBottom: 6 },
  swapOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 2 * TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  swapBadge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colours.background,
    backgroundColor: colours.text,
  },
  button: { minHeight: 46 },
}));
