import type { ReactElement } from 'react';
import type { PairSnapshot } from '../../../core/api/generated/types';
import { ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { SwapSkeletonBlocks } from '../../../ui/components/SwapPreview';
import { describeOfferState, OFFER_STATUS_PILLS } from '../offers.messages';
import { useOffer } from '../useOffers';
import { CounterpartyRow } from './CounterpartyRow';
import { OfferActions, type OfferActionCallbacks } from './OfferActions';
import { OfferTermsView } from './OfferTermsView';
import { OfferVersions } from './OfferVersions';
import { PairSheet } from './PairSheet';
import { ParticipantQueryView } from './ParticipantQueryView';
import { StatusHeadline } from './StatusHeadline';
import { TimeLeft } from './TimeLeft';

function OfferDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={28} />
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock width="90%" />
      <SwapSkeletonBlocks />
    </Skeleton>
  );
}

interface OfferDetailViewProps extends OfferActionCallbacks {
  offerId: string;
  onOpenMember(userId: string): void;
}

export function OfferDetailView({
  offerId,
  onOpenMember,
  ...callbacks
}: OfferDetailViewProps): ReactElement {
  const query = useOffer(offerId);
  const pairSheet = useSheet<PairSnapshot>();
  return (
    <ParticipantQueryView subject="offer" query={query} skeleton={<OfferDetailSkeleton />}>
      {offer => (
        <>
          <ScrollBody gap={18} onRefresh={query.refetch}>
            <StatusHeadline
              pill={OFFER_STATUS_PILLS[offer.status]}
              isSizeSwap={offer.isSizeSwap}
              {...describeOfferState(offer)}
            >
              {offer.status === 'pending' && <TimeLeft deadline={offer.expiresAt} />}
            </StatusHeadline>
            <CounterpartyRow member={offer.counterparty} onOpenMember={onOpenMember} />
            <OfferTermsView offer={offer} onOpenPair={pairSheet.openSheet} />
            {offer.versions.length > 1 && (
              <OfferVersions offer={offer} onOpenVersion={callbacks.onOpenVersion} />
            )}
          </ScrollBody>
          <OfferActions offer={offer} {...callbacks} />
          <PairSheet controller={pairSheet} />
        </>
      )}
    </ParticipantQueryView>
  );
}
