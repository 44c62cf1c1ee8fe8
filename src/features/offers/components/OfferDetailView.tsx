import type { ReactElement } from 'react';
import type { OfferDetail, PairSnapshot } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Pill } from '../../../ui/components/Pill';
import { QueryView } from '../../../ui/components/QueryView';
import { ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { SwapSkeletonBlocks } from '../../../ui/components/SwapPreview';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { describeOfferState, OFFER_STATUS_PILLS } from '../offers.messages';
import { useOffer } from '../useOffers';
import { OfferActions, type OfferActionCallbacks } from './OfferActions';
import { OfferTermsView } from './OfferTermsView';
import { OfferVersions } from './OfferVersions';
import { PairSheet } from './PairSheet';
import { TimeLeft } from './TimeLeft';

function OfferHeadline({ offer }: { offer: OfferDetail }): ReactElement {
  return (
    <Column gap={6} aria-live="polite">
      <Row gap={8} wraps>
        <Pill {...OFFER_STATUS_PILLS[offer.status]} />
        {offer.isSizeSwap && <Pill label="Size swap" />}
        {offer.status === 'pending' && <TimeLeft deadline={offer.expiresAt} />}
      </Row>
      <TitleBlock {...describeOfferState(offer)} />
    </Column>
  );
}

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
    <QueryView query={query} skeleton={<OfferDetailSkeleton />}>
      {offer => (
        <>
          <ScrollBody gap={18} onRefresh={query.refetch}>
            <OfferHeadline offer={offer} />
            <Row>
              <MemberIdentity
                member={offer.counterparty}
                onPress={
                  offer.counterparty.username === null
                    ? undefined
                    : () => onOpenMember(offer.counterparty.id)
                }
              />
            </Row>
            <OfferTermsView offer={offer} onOpenPair={pairSheet.openSheet} />
            {offer.versions.length > 1 && (
              <OfferVersions offer={offer} onOpenVersion={callbacks.onOpenVersion} />
            )}
          </ScrollBody>
          <OfferActions offer={offer} {...callbacks} />
          <PairSheet controller={pairSheet} />
        </>
      )}
    </QueryView>
  );
}
