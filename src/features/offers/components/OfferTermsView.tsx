import type { ReactElement } from 'react';
import type { Offer, PairSnapshot } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { describeBox } from '../../closet/closet.messages';
import { PairRow } from '../../closet/components/PairRow';
import { getViewerPairs, sumEstimates } from '../offerTerms';
import { OfferCostCard } from './OfferCostCard';
import { OfferPreview } from './OfferPreview';

interface PairSectionProps {
  title: string;
  pairs: PairSnapshot[];
  onOpenPair(pair: PairSnapshot): void;
}

function PairSection({ title, pairs, onOpenPair }: PairSectionProps): ReactElement {
  return (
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
}

function FlawNotice({ pair }: { pair: PairSnapshot }): ReactElement | null {
  const message = joinDetails(!pair.hasBox && describeBox(false), pair.flawNote);
  return message === '' ? null : <Notice title="About their pair" message={message} />;
}

interface OfferTermsViewProps extends Pick<PairSectionProps, 'onOpenPair'> {
  offer: Offer;
}

/** The preview shows all of a one-for-one offer. A larger offer also lists its pairs, under the cost. */
export function OfferTermsView({ offer, onOpenPair }: OfferTermsViewProps): ReactElement {
  const { give, get } = getViewerPairs(offer);
  const isOneForOne = give.length === 1 && get.length === 1;
  return (
    <>
      <OfferPreview offer={offer} onOpenPair={onOpenPair} />
      {isOneForOne && get[0] && <FlawNotice pair={get[0]} />}
      <OfferCostCard offer={offer} />
      {!isOneForOne && (
        <>
          <PairSection title="You get" pairs={get} onOpenPair={onOpenPair} />
          <PairSection title="You give" pairs={give} onOpenPair={onOpenPair} />
        </>
      )}
    </>
  );
}
