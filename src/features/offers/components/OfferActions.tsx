import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OfferDetail, Trade } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Row } from '../../../ui/components/Layout';
import { OfflineNote } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { formatUsername } from '../../../ui/format/text';
import type { OfferDraft } from '../offers.service';
import { createDraftFromOffer } from '../offerTerms';
import { useAcceptOffer, useCloseOffer } from '../useOffers';
import { OfferCostCard } from './OfferCostCard';

export interface OfferActionCallbacks {
  onAccepted(trade: Trade): void;
  onCounter(): void;
  onOpenTrade(tradeId: string): void;
  onOpenVersion(offerId: string): void;
  onStartOffer(draft: OfferDraft): void;
}

const CLOSING_VERBS = { decline: 'Decline', cancel: 'Cancel' };

export function OfferActions({
  offer,
  onAccepted,
  onCounter,
  onOpenTrade,
  onOpenVersion,
  onStartOffer,
}: OfferActionCallbacks & { offer: OfferDetail }): ReactElement {
  const { allowedActions, tradeId, counterparty } = offer;
  const closingAction = offer.viewerSide === 'from' ? 'cancel' : 'decline';
  const acceptSheet = useSheet();
  const closingSheet = useSheet();
  const acceptOffer = useAcceptOffer(offer.id, async trade => {
    await acceptSheet.closeSheet();
    onAccepted(trade);
  });
  const closeOffer = useCloseOffer(offer.id, closingAction, closingSheet.closeSheet);

  function renderButtons(): ReactNode {
    const latestVersionId = offer.versions.at(-1)?.id ?? offer.id;
    if (allowedActions.includes('accept')) {
      return (
        <>
          <OfflineNote action="answer this offer" />
          <Row gap={8} wraps>
            <Button
              label="Decline"
              variant="secondary"
              requiresNetwork
              onPress={closingSheet.openSheet}
              style={styles.secondaryAction}
            />
            <Button
              label="Counter"
              variant="secondary"
              onPress={onCounter}
              style={styles.secondaryAction}
            />
            <Button
              label="Accept"
              requiresNetwork
              onPress={acceptSheet.openSheet}
              style={styles.primaryAction}
            />
          </Row>
        </>
      );
    }
    if (allowedActions.includes('cancel')) {
      return (
        <>
          <OfflineNote action="cancel this offer" />
          <Button
            label="Cancel offer"
            variant="secondary"
            requiresNetwork
            onPress={closingSheet.openSheet}
          />
        </>
      );
    }
    if (tradeId) {
      return <Button label="View trade" onPress={() => onOpenTrade(tradeId)} />;
    }
    if (latestVersionId !== offer.id) {
      return (
        <Button label="See the latest version" onPress={() => onOpenVersion(latestVersionId)} />
      );
    }
    const isCounterpartyAvailable =
      counterparty.username !== null && offer.expiryReason !== 'member_unavailable';
    return (
      isCounterpartyAvailable && (
        <Button
          label="Make a new offer"
          onPress={() => onStartOffer(createDraftFromOffer(offer))}
        />
      )
    );
  }

  const buttons = renderButtons();
  // The sheets stay mounted in every status, because a socket event can change it while one is open.
  return (
    <>
      {buttons && <Footer>{buttons}</Footer>}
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
        message={`We’ll let ${formatUsername(counterparty.username)} know. It can’t be accepted afterwards.`}
        confirmLabel={`Yes, ${closingAction} it`}
        cancelLabel="Keep it"
        isDestructive
        mutation={closeOffer}
        onConfirm={closeOffer.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 4 },
});
