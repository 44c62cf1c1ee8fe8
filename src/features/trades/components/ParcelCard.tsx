import type { ReactElement } from 'react';
import type { Parcel, Trade } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Divider, Section } from '../../../ui/components/Layout';
import { describeTracking } from '../trades.messages';
import { getTradeSides } from '../tradeSides';
import { Timeline } from './Timeline';
import { TrackingNumber } from './TrackingNumber';
import { TradePairList, type TradePairListProps } from './TradePairRow';

const PARCEL_TITLES: Record<Parcel['kind'], string> = {
  inbound: 'Your side',
  onward: 'You get',
  return: 'Your return',
};

function findTrackedParcel({ inboundParcel, outboundParcel }: Trade): Parcel | null {
  return outboundParcel ?? (inboundParcel?.shippedAt ? inboundParcel : null);
}

function getTitle(trade: Trade): string {
  if (getTradeSides(trade).ownSide.authResult === 'fail') {
    return 'Also in your parcel';
  }
  return PARCEL_TITLES[trade.outboundParcel?.kind ?? 'inbound'];
}

interface ParcelCardProps extends TradePairListProps {
  trade: Trade;
  onConfirmReceipt(): void;
}

/** The viewer's current parcel: its `pairs`, tracking number and progress. */
export function ParcelCard({
  trade,
  pairs,
  onOpenPair,
  onConfirmReceipt,
}: ParcelCardProps): ReactElement {
  const parcel = findTrackedParcel(trade);
  return (
    <Card>
      {pairs.length > 0 && (
        <>
          <Section title={getTitle(trade)} gap={12}>
            <TradePairList pairs={pairs} onOpenPair={onOpenPair} />
          </Section>
          <Divider />
        </>
      )}
      {parcel?.trackingNumber ? (
        <>
          <TrackingNumber label={describeTracking(parcel)} trackingNumber={parcel.trackingNumber} />
          <Divider />
        </>
      ) : null}
      <Timeline steps={trade.returnTimeline ?? trade.timeline} />
      {parcel?.kind === 'return' && trade.allowedActions.includes('confirm_receipt') && (
        <Button
          label="My parcel has arrived"
          variant="muted"
          isCompact
          onPress={onConfirmReceipt}
        />
      )}
    </Card>
  );
}
