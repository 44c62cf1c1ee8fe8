import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ClosetItem, FeedMatch } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { SwapPreview, type SwapSide } from '../../../ui/components/SwapPreview';
import { OwnerHeader } from '../../market/components/OwnerHeader';
import { describeOfferAction } from '../../market/market.messages';
import { describePairValue } from '../../offers/offers.messages';
import { describeReason } from '../feed.messages';
import type { FeedActions } from '../FeedActions';
import { FeedCard } from './FeedCard';
import { FeedPairRow } from './FeedPairRow';

interface MatchCardProps {
  match: FeedMatch;
  actions: FeedActions;
}

function MatchCardContent({ match, actions }: MatchCardProps): ReactElement {
  const { member, myPair, theirPair, offer } = match;

  function toSwapSide(pair: ClosetItem): SwapSide {
    return {
      imageUrl: pair.coverUrl,
      title: pair.shoe.name,
      detail: describePairValue({ ...pair, itemId: pair.id }),
      onPress: () => actions.openPair(pair.id),
    };
  }

  return (
    <FeedCard>
      <OwnerHeader owner={member} pill={describeReason(match)} onOpenMember={actions.openMember} />
      {myPair && offer ? (
        <>
          <SwapPreview give={toSwapSide(myPair)} get={toSwapSide(theirPair)} />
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
}

export const MatchCard = memo(MatchCardContent);

const styles = StyleSheet.create({
  button: { minHeight: 46 },
});
