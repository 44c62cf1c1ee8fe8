import type { ReactElement } from 'react';
import type { Offer, PairSnapshot } from '../../../core/api/generated/types';
import { SwapPreview, type SwapSide } from '../../../ui/components/SwapPreview';
import { formatEstimate } from '../../../ui/format/money';
import { formatCount, joinDetails } from '../../../ui/format/text';
import { describePairValue } from '../offers.messages';
import { getViewerPairs, sumEstimates } from '../offerTerms';

interface OfferPreviewProps {
  offer: Offer;
  onOpenPair?(pair: PairSnapshot): void;
}

/** The first pair of each side, with the side's value. */
export function OfferPreview({ offer, onOpenPair }: OfferPreviewProps): ReactElement {
  function toSwapSide(pairs: PairSnapshot[]): SwapSide {
    const [firstPair] = pairs;
    if (!firstPair) {
      throw new Error(`Offer ${offer.id} has a side without pairs`);
    }
    return {
      imageUrl: firstPair.coverUrl,
      title: firstPair.shoe.name,
      detail:
        pairs.length === 1
          ? describePairValue(firstPair)
          : joinDetails(formatCount(pairs.length, 'pair'), formatEstimate(sumEstimates(pairs))),
      extraPairCount: pairs.length - 1,
      onPress: onOpenPair && (() => onOpenPair(firstPair)),
    };
  }

  const { give, get } = getViewerPairs(offer);
  return <SwapPreview give={toSwapSide(give)} get={toSwapSide(get)} />;
}
