import type { ReactElement } from 'react';
import type { InspectionParcel } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import type { SheetController } from '../../../ui/components/Sheet';
import { formatUsername } from '../../../ui/format/text';
import { resolveShipment, type ShipmentResolution } from '../inspections.service';
import { useInspectionMutation } from '../useInspection';

export interface ParcelResolution extends Pick<ShipmentResolution, 'outcome'> {
  parcel: InspectionParcel;
}

function describeConsequence({ parcel, outcome }: ParcelResolution): string {
  const trader = formatUsername(parcel.trader.username);
  const isInbound = parcel.kind === 'inbound';
  if (outcome === 'delivered') {
    return `This records that ${trader} has the parcel. It can’t be undone.`;
  }
  const loss = `The pairs are archived and ${trader} gets their fee back. You confirm any compensation next.`;
  return isInbound ? `If the trade is still open, it’s cancelled with full refunds. ${loss}` : loss;
}

interface ResolutionSheetProps {
  controller: SheetController<ParcelResolution>;
  tradeId: string;
}

export function ResolutionSheet({ controller, tradeId }: ResolutionSheetProps): ReactElement {
  const resolution = controller.value;
  const isLost = resolution?.outcome === 'lost';
  const resolve = useInspectionMutation({
    mutationFn: (api, { parcel, outcome }: ParcelResolution) =>
      resolveShipment(api, tradeId, { shipmentId: parcel.id, outcome }),
    successMessage: 'Parcel updated',
    errorDisplay: 'inline',
  });
  return (
    <ConfirmSheet
      controller={controller}
      title={isLost ? 'Is this parcel lost?' : 'Was this parcel delivered?'}
      message={resolution ? describeConsequence(resolution) : ''}
      confirmLabel={isLost ? 'Yes, it’s lost' : 'Yes, it was delivered'}
      isDestructive={isLost}
      mutation={resolve}
      onConfirm={() =>
        resolution && resolve.mutate(resolution, { onSuccess: controller.closeSheet })
      }
    />
  );
}
