import { memo, type ReactElement } from 'react';
import type { Offer, PairSnapshot } from '../../../core/api/generated/types';
import { PagedList } from '../../../ui/components/PagedList';
import type { PillProps } from '../../../ui/components/Pill';
import { joinDetails } from '../../../ui/format/text';
import { OfferPreview } from '../../offers/components/OfferPreview';
import { describeOfferKind, describeTerms, OFFER_STATUS_PILLS } from '../../offers/offers.messages';
import type { OfferSegment } from '../../offers/offers.service';
import { getViewerPairs } from '../../offers/offerTerms';
import { useOfferList } from '../../offers/useOffers';
import { SummaryCard } from './SummaryCard';
import { SummaryCardsSkeleton } from './SummaryCardsSkeleton';

function getOfferPill(offer: Offer): PillProps {
  if (offer.status !== 'pending') {
    return OFFER_STATUS_PILLS[offer.status];
  }
  return offer.viewerSide === 'to' ? { label: 'Your move', tone: 'accent' } : { label: 'Pending' };
}

function joinShoeNames(pairs: PairSnapshot[]): string {
  return pairs.map(pair => pair.shoe.name).join(', ');
}

interface OfferCardProps {
  offer: Offer;
  onOpenOffer(offerId: string): void;
}

const OfferCard = memo(function OfferCardContent({
  offer,
  onOpenOffer,
}: OfferCardProps): ReactElement {
  const { give, get } = getViewerPairs(offer);
  return (
    <SummaryCard
      member={offer.counterparty}
      subtitle={joinDetails(
        describeOfferKind(offer.viewerSide, offer.parentOfferId !== null),
        offer.isSizeSwap && 'Size swap',
      )}
      pill={getOfferPill(offer)}
      termsLabel={describeTerms(
        joinShoeNames(give),
        joinShoeNames(get),
        offer.cashCents,
        offer.cashPayer === offer.viewerSide,
      )}
      headline={offer.expiryMessage}
      deadline={offer.status === 'pending' ? offer.expiresAt : null}
      updatedAt={offer.updatedAt}
      onPress={() => onOpenOffer(offer.id)}
    >
      <OfferPreview offer={offer} />
    </SummaryCard>
  );
});

interface OfferListProps extends Pick<OfferCardProps, 'onOpenOffer'> {
  segment: OfferSegment;
  emptyState: ReactElement;
}

export function OfferList({ segment, emptyState, onOpenOffer }: OfferListProps): ReactElement {
  const query = useOfferList(segment);
  return (
    <PagedList
      query={query}
      getKey={offer => offer.id}
      renderItem={offer => <OfferCard offer={offer} onOpenOffer={onOpenOffer} />}
      skeleton={<SummaryCardsSkeleton />}
      emptyState={emptyState}
    />
  );
}
