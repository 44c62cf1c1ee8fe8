import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { PairSnapshot, Trade } from '../../../core/api/generated/types';
import { Card, Section } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { TrustedProgress } from '../../account/components/TrustedProgress';
import { PairSheet } from '../../offers/components/PairSheet';
import { StatusHeadline } from '../../offers/components/StatusHeadline';
import { getTradeSides } from '../tradeSides';
import { AddressCard } from './AddressCard';
import { CounterpartyCard } from './CounterpartyCard';
import { DeadlineBanner } from './DeadlineBanner';
import { FailedPairCard } from './FailedPairCard';
import { LabelCard } from './LabelCard';
import { ChargeCard, PayoutCard, RefundCard } from './MoneyCards';
import { NewPairsShowcase } from './NewPairsShowcase';
import { ParcelCard } from './ParcelCard';
import { ReceiptSheet } from './ReceiptSheet';
import { ReviewCard } from './ReviewCard';
import { ReviewRequest } from './ReviewRequest';
import { Timeline } from './Timeline';
import { TradeFooter, type TradeFooterCallbacks } from './TradeFooter';

/** A charge that was never made has no receipt, and a full refund lists the same lines. */
function isChargeVisible({ charge, refund, amountDueCents }: Trade): boolean {
  return charge.status === 'unpaid'
    ? amountDueCents > 0
    : refund?.amountCents !== charge.amountCents;
}

interface TradeDetailProps extends TradeFooterCallbacks {
  trade: Trade;
  onRefresh(): Promise<unknown>;
  onOpenMember(userId: string): void;
  onOpenOffer(): void;
}

export function TradeDetail({
  trade,
  onRefresh,
  onOpenMember,
  onOpenOffer,
  ...callbacks
}: TradeDetailProps): ReactElement {
  const pairSheet = useSheet<PairSnapshot>();
  const receiptSheet = useSheet();
  const scrollView = useRef<ScrollView>(null);
  const openPair = pairSheet.openSheet;
  const { allowedActions, inboundParcel, address } = trade;
  const { ownSide, otherSide } = getTradeSides(trade);
  const canChangeAddress = allowedActions.includes('change_address');
  const isParcelHeld = allowedActions.includes('confirm_address');
  const isComplete = trade.situation === 'complete';
  // Once the pairs ship onward, the viewer's parcel holds the other side's pairs.
  const [parcelSide, counterpartySide] =
    trade.outboundParcel?.kind === 'onward' ? [otherSide, ownSide] : [ownSide, otherSide];
  const addressCard = address && (
    <AddressCard
      address={address}
      onChange={canChangeAddress ? callbacks.onEditAddress : undefined}
    />
  );

  // Receipt and review are requested far down the screen, and their outcome appears at the top.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [trade.situation, trade.review?.status]);

  return (
    <>
      <ScrollBody ref={scrollView} gap={12} onRefresh={onRefresh}>
        <StatusHeadline
          pill={trade.statusPill}
          isSizeSwap={trade.isSizeSwap}
          title={trade.headline}
          message={trade.explanation}
        />
        <DeadlineBanner deadline={trade.deadline} />
        {isParcelHeld && addressCard}
        {isComplete && <NewPairsShowcase pairs={otherSide.pairs} onOpenPair={openPair} />}
        {allowedActions.includes('view_label') && inboundParcel && (
          <LabelCard parcel={inboundParcel} side={ownSide} />
        )}
        {trade.review && <ReviewCard review={trade.review} />}
        {ownSide.pairs.map(
          pair =>
            pair.evidence && (
              <FailedPairCard
                key={pair.itemId}
                trade={trade}
                pair={pair}
                evidence={pair.evidence}
                onOpenPair={openPair}
              />
            ),
        )}
        {trade.payouts.map(payout => (
          <PayoutCard key={payout.id} payout={payout} />
        ))}
        {trade.refund && <RefundCard refund={trade.refund} />}
        {isComplete && <TrustedProgress />}
        <ParcelCard
          trade={trade}
          pairs={isComplete ? [] : parcelSide.pairs.filter(pair => !pair.evidence)}
          onOpenPair={openPair}
          onConfirmReceipt={receiptSheet.openSheet}
        />
        {trade.outboundParcel && !isParcelHeld && addressCard}
        <ReviewRequest trade={trade} />
        <CounterpartyCard
          trade={trade}
          side={counterpartySide}
          onOpenMember={onOpenMember}
          onOpenPair={openPair}
        />
        {!trade.outboundParcel && canChangeAddress && addressCard}
        {isChargeVisible(trade) && <ChargeCard charge={trade.charge} />}
        {trade.returnTimeline && (
          <Card>
            <Section title="Before the return">
              <Timeline steps={trade.timeline} />
            </Section>
          </Card>
        )}
        <ListRow title="See the accepted offer" icon="history" onPress={onOpenOffer} />
      </ScrollBody>
      <TradeFooter trade={trade} onConfirmReceipt={receiptSheet.openSheet} {...callbacks} />
      <ReceiptSheet controller={receiptSheet} tradeId={trade.id} />
      <PairSheet controller={pairSheet} />
    </>
  );
}
