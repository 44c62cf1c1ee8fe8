import type { ReactElement } from 'react';
import type { OfferDetail, Trade } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { useSheet } from '../../../ui/components/Sheet';
import { formatUsername } from '../../../ui/format/text';
import { useAcceptOffer, useCloseOffer } from '../useOffers';
import { OfferCostCard } from './OfferCostCard';
import { OfferFooter, type OfferFooterCallbacks } from './OfferFooter';

export interface OfferActionCallbacks extends OfferFooterCallbacks {
  onAccepted(trade: Trade): void;
}

const CLOSING_VERBS = { decline: 'Decline', cancel: 'Cancel' };

export function OfferActions({
  offer,
  onAccepted,
  ...callbacks
}: OfferActionCallbacks & { offer: OfferDetail }): ReactElement {
  const closingAction = offer.viewerSide === 'from' ? 'cancel' : 'decline';
  const acceptSheet = useSheet();
  const closingSheet = useSheet();
  const acceptOffer = useAcceptOffer(offer.id, async trade => {
    await acceptSheet.closeSheet();
    onAccepted(trade);
  });
  const closeOffer = useCloseOffer(offer.id, closingAction, closingSheet.closeSheet);

  // The sheets stay mounted in every status, because a socket event can change it while one is open.
  return (
    <>
      <OfferFooter
        offer={offer}
        onAccept={acceptSheet.openSheet}
        onClose={closingSheet.openSheet}
        {...callbacks}
      />
      <ConfirmSheet
        controller={acceptSheet}
        title="Accept this offer?"
        message="The pairs lock for this trade, and other offers with them expire. Next you pay, then ship to our centre with a prepaid label."
        confirmLabel="Accept and check out"
        mutation={acceptOffer}
        onConfirm={acceptOffer.mutate}
      >
        <OfferCostCard offer={offer} />
      </ConfirmSheet>
      <ConfirmSheet
        controller={closingSheet}
        title={`${CLOSING_VERBS[closingAction]} this offer?`}
        message={`We’ll let ${formatUsername(offer.counterparty.username)} know. It can’t be accepted afterwards.`}
        confirmLabel={`Yes, ${closingAction} it`}
        cancelLabel="Keep it"
        isDestructive
        mutation={closeOffer}
        onConfirm={closeOffer.mutate}
      />
    </>
  );
}
