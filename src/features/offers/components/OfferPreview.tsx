import type { ReactElement } from 'react';
import type { Offer, PairSnapshot } from '../../../core/api/generated/types';
import { Column } from '../../../ui/components/Layout';
import { SwapPreview, type SwapSide } from '../../../ui/components/SwapPreview';
import { formatEstimate } from '../../../ui/format/money';
import { formatCount, joinDetails } from '../../../ui/format/text';
import { describePairValue } from '../offers.messages';
import { getViewerPairs, sumEstimates } from '../offerTerms';
import { SwapCash } from './SwapCash';

interface OfferPreviewProps {
  offer: Offer;
  onOpenPair?(pair: PairSnapshot): void;
}

/** The first pair of each side, with the side's value and cash. */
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
  return (
    <Column gap={8}>
      <SwapPreview give={toSwapSide(give)} get={toSwapSide(get)} />
      <SwapCash cashCents={offer.cashCents} isViewerPayer={offer.cashPayer === offer.viewerSide} />
    </Column>
  );
}
