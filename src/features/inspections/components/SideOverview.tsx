import type { ReactElement } from 'react';
import type { InspectionParcel, InspectionTransfer } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { describeInspectionProgress } from '../inspections.messages';
import { HistoryRow } from './HistoryRow';
import { InspectionHeader, type SideSelectionProps } from './InspectionHeader';
import { ListedPairCard } from './ListedPairCard';
import { PairVerdict, type VerdictActions } from './PairVerdict';
import { ResolutionSheet, type ParcelResolution } from './ResolutionSheet';
import { ReviewDecisionCard } from './ReviewDecisionCard';
import { ShipmentCard } from './ShipmentCard';
import { SideFooter, type SideFooterCallbacks } from './SideFooter';
import { TransferCard } from './TransferCard';
import { TransferSheet } from './TransferSheet';

export interface InspectionCallbacks extends SideFooterCallbacks {
  onRefresh(): Promise<unknown>;
  onEnterAddress(senderId: string): void;
}

interface SideOverviewProps extends SideSelectionProps {
  callbacks: InspectionCallbacks;
  verdictActions: VerdictActions;
}

function isParcelException(parcel: InspectionParcel): boolean {
  return parcel.isStalled || parcel.canSetAddress;
}

/** Reviews and exceptions go above the pairs, and other parcels and transfers below them. */
export function SideOverview({
  callbacks,
  verdictActions,
  ...selection
}: SideOverviewProps): ReactElement {
  const { inspection, side } = selection;
  const resolutionSheet = useSheet<ParcelResolution>();
  const transferSheet = useSheet<InspectionTransfer>();
  const parcels = [side.outboundParcel, side.inboundParcel].filter(parcel => parcel !== null);

  function renderParcel(parcel: InspectionParcel): ReactElement {
    return (
      <ShipmentCard
        key={parcel.id}
        parcel={parcel}
        onResolve={outcome => resolutionSheet.openSheet({ parcel, outcome })}
        onEnterAddress={() => callbacks.onEnterAddress(side.userId)}
      />
    );
  }

  function renderTransfer(transfer: InspectionTransfer): ReactElement {
    return (
      <TransferCard
        key={transfer.id}
        side={side}
        transfer={transfer}
        onSend={transferSheet.openSheet}
      />
    );
  }

  return (
    <>
      <ScrollBody gap={10} onRefresh={callbacks.onRefresh}>
        <InspectionHeader {...selection} />
        {side.review && (
          <ReviewDecisionCard inspection={inspection} side={side} review={side.review} />
        )}
        {parcels.filter(isParcelException).map(renderParcel)}
        {side.transfers.filter(transfer => transfer.allowedAction).map(renderTransfer)}
        {side.pairs.length > 1 && <Section title={describeInspectionProgress(side)} />}
        {side.pairs.map(pair => (
          <ListedPairCard key={pair.itemId} pair={pair}>
            <PairVerdict side={side} pair={pair} {...verdictActions} />
          </ListedPairCard>
        ))}
        {parcels.filter(parcel => !isParcelException(parcel)).map(renderParcel)}
        {side.transfers.filter(transfer => !transfer.allowedAction).map(renderTransfer)}
        <HistoryRow inspection={inspection} />
      </ScrollBody>
      <SideFooter {...selection} onScan={callbacks.onScan} onDispatch={callbacks.onDispatch} />
      <ResolutionSheet controller={resolutionSheet} tradeId={inspection.id} />
      <TransferSheet controller={transferSheet} inspection={inspection} side={side} />
    </>
  );
}
