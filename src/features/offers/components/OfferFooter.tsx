import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OfferDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/components/Layout';
import { OfflineNote } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import type { OfferDraft } from '../offers.service';
import { createDraftFromOffer } from '../offerTerms';

export interface OfferFooterCallbacks {
  onCounter(): void;
  onOpenTrade(tradeId: string): void;
  onOpenVersion(offerId: string): void;
  onStartOffer(draft: OfferDraft): void;
}

interface OfferFooterProps extends OfferFooterCallbacks {
  offer: OfferDetail;
  onAccept(): void;
  /** Declines a received offer, or cancels a sent one. */
  onClose(): void;
}

export function OfferFooter({
  offer,
  onAccept,
  onClose,
  onCounter,
  onOpenTrade,
  onOpenVersion,
  onStartOffer,
}: OfferFooterProps): ReactElement | null {
  const { allowedActions, tradeId, counterparty } = offer;
  const latestVersionId = offer.versions.at(-1)?.id ?? offer.id;
  if (allowedActions.includes('accept')) {
    return (
      <Footer>
        <OfflineNote action="answer this offer" />
        <Row gap={8} wraps>
          <Button
            label="Decline"
            variant="secondary"
            requiresNetwork
            onPress={onClose}
            style={styles.secondaryAction}
          />
          <Button
            label="Counter"
            variant="secondary"
            onPress={onCounter}
            style={styles.secondaryAction}
          />
          <Button label="Accept" requiresNetwork onPress={onAccept} style={styles.primaryAction} />
        </Row>
      </Footer>
    );
  }
  if (allowedActions.includes('cancel')) {
    return (
      <Footer>
        <OfflineNote action="cancel this offer" />
        <Button label="Cancel offer" variant="secondary" requiresNetwork onPress={onClose} />
      </Footer>
    );
  }
  if (tradeId) {
    return (
      <Footer>
        <Button label="View trade" onPress={() => onOpenTrade(tradeId)} />
      </Footer>
    );
  }
  if (latestVersionId !== offer.id) {
    return (
      <Footer>
        <Button label="See the latest version" onPress={() => onOpenVersion(latestVersionId)} />
      </Footer>
    );
  }
  const isCounterpartyAvailable =
    counterparty.username !== null && offer.expiryReason !== 'member_unavailable';
  return isCounterpartyAvailable ? (
    <Footer>
      <Button label="Make a new offer" onPress={() => onStartOffer(createDraftFromOffer(offer))} />
    </Footer>
  ) : null;
}

const styles = StyleSheet.create({
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 4 },
});
