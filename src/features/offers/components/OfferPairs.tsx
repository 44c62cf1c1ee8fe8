import type { ReactElement } from 'react';
import type { Offer, PairSnapshot } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { PairRow } from '../../closet/components/PairRow';
import { getViewerPairs, sumEstimates } from '../offerTerms';
import { OfferPreview } from './OfferPreview';

interface OfferPairsProps {
  offer: Offer;
  onOpenPair(pair: PairSnapshot): void;
}

/** Every pair of the offer: side by side when it is one for one, otherwise as two lists. */
export function OfferPairs({ offer, onOpenPair }: OfferPairsProps): ReactElement {
  const { give, get } = getViewerPairs(offer);
  const [theirPair] = get;

  if (theirPair && give.length === 1 && get.length === 1) {
    const caveats = joinDetails(!theirPair.hasBox && 'No box', theirPair.flawNote);
    return (
      <>
        <OfferPreview offer={offer} onOpenPair={onOpenPair} />
        {caveats !== '' && <Notice title="About their pair" message={caveats} />}
      </>
    );
  }

  const renderSide = (title: string, pairs: PairSnapshot[]): ReactElement => (
    <Section title={joinDetails(title, formatEstimate(sumEstimates(pairs)))}>
      {pairs.map(pair => (
        <PairRow key={pair.itemId} pair={pair} onPress={() => onOpenPair(pair)}>
          <Text variant="captionStrong">
            {joinDetails(formatEstimate(pair.estimatedValueCents), pair.flawNote && 'Flaws noted')}
          </Text>
        </PairRow>
      ))}
    </Section>
  );
  return (
    <>
      {renderSide('You give', give)}
      {renderSide('You get', get)}
    </>
  );
}
