import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ClosetItem, OwnerListing, SuggestedOffer } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Column, Row } from '../../../ui/components/Layout';
import type { PillProps } from '../../../ui/components/Pill';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { describeBox, describePair, WILLINGNESS_LABELS } from '../../closet/closet.messages';
import { describeOfferAction } from '../market.messages';
import { OwnerHeader } from './OwnerHeader';

const MUTUAL_PILL: PillProps = {
  label: 'Wants your pair',
  tone: 'accent',
  icon: 'swap-horizontal',
};

export interface OwnerActions {
  onOpenMember(userId: string): void;
  onOpenPair(itemId: string): void;
  onMakeOffer(offer: SuggestedOffer): void;
}

interface OfferLineProps {
  label: string;
  pair: ClosetItem;
  title: string;
  detail: string;
  onOpenPair(itemId: string): void;
}

function OfferLine({ label, pair, title, detail, onOpenPair }: OfferLineProps): ReactElement {
  const estimate = formatEstimate(pair.estimatedValueCents);
  return (
    <Touchable
      aria-label={joinDetails(`${label} ${title}`, detail, estimate)}
      onPress={() => onOpenPair(pair.id)}
    >
      <Row gap={12}>
        <ShoeTile url={pair.coverUrl} size={60} />
        <Column flex={1}>
          <Text variant="overline" colour="secondaryText">
            {joinDetails(label, estimate)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" colour="secondaryText">
            {detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

/** One owner's pair, and the offer that would get it. */
export function OwnerCard({
  listing,
  onOpenMember,
  onOpenPair,
  onMakeOffer,
}: OwnerActions & { listing: OwnerListing }): ReactElement {
  const { owner, pair, myPair, isMutual, offer } = listing;
  return (
    <Card style={styles.card}>
      <OwnerHeader
        owner={owner}
        pill={isMutual ? MUTUAL_PILL : { label: WILLINGNESS_LABELS[pair.willingness] }}
        onOpenMember={onOpenMember}
      />
      <OfferLine
        label="You get"
        pair={pair}
        title={describePair(pair)}
        detail={joinDetails(
          describeBox(pair.hasBox),
          pair.verifiedAt && 'Verified',
          pair.flawNote && 'Has a flaw note',
        )}
        onOpenPair={onOpenPair}
      />
      {myPair && (
        <OfferLine
          label="You give"
          pair={myPair}
          title={myPair.shoe.name}
          detail={describePair(myPair)}
          onOpenPair={onOpenPair}
        />
      )}
      <Button
        label={myPair ? describeOfferAction(offer) : 'Make offer'}
        variant={isMutual ? 'primary' : 'muted'}
        onPress={() => onMakeOffer(offer)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
});
