import type { ReactElement } from 'react';
import type { Parcel, Trade } from '../../../core/api/generated/types';
import { Card, Divider } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { describeTracking } from '../trades.messages';
import { ReceiptConfirmation } from './ReceiptConfirmation';
import { Timeline } from './Timeline';
import { TrackingNumber } from './TrackingNumber';
import { TradePairList, type TradePairListProps } from './TradePairRow';

function findTrackedParcel({ inboundParcel, outboundParcel }: Trade): Parcel | null {
  return outboundParcel ?? (inboundParcel?.shippedAt ? inboundParcel : null);
}

/** The viewer's current parcel: its `pairs`, tracking number and progress. */
export function ParcelCard({
  trade,
  pairs,
  onOpenPair,
}: TradePairListProps & { trade: Trade }): ReactElement {
  const parcel = findTrackedParcel(trade);
  return (
    <Card>
      {!trade.outboundParcel && (
        <Text role="heading" variant="overline" colour="secondaryText">
          Your side
        </Text>
      )}
      <TradePairList pairs={pairs} onOpenPair={onOpenPair} />
      {pairs.length > 0 && <Divider />}
      {parcel?.trackingNumber ? (
        <>
          <TrackingNumber label={describeTracking(parcel)} trackingNumber={parcel.trackingNumber} />
          <Divider />
        </>
      ) : null}
      <Timeline steps={trade.returnTimeline ?? trade.timeline} />
      <ReceiptConfirmation trade={trade} />
    </Card>
  );
}
