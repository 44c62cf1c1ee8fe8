import type { ReactElement } from 'react';
import type { InspectionParcel } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Row } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { AddressLines } from '../../trades/components/AddressLines';
import { CardHeading } from '../../trades/components/CardHeading';
import { TrackingNumber } from '../../trades/components/TrackingNumber';
import { describeParcelRoute } from '../inspections.messages';
import type { ShipmentResolution } from '../inspections.service';

type Outcome = ShipmentResolution['outcome'];

interface ShipmentCardProps {
  parcel: InspectionParcel;
  onResolve(outcome: Outcome): void;
  onEnterAddress(): void;
}

export function ShipmentCard({
  parcel,
  onResolve,
  onEnterAddress,
}: ShipmentCardProps): ReactElement {
  const { address, trackingNumber, isStalled } = parcel;
  // “Mark received” records the delivery of an inbound parcel.
  const outcomes: Outcome[] = parcel.kind === 'inbound' ? ['lost'] : ['delivered', 'lost'];
  return (
    <Card gap={10}>
      <CardHeading title={describeParcelRoute(parcel)} statusPill={parcel.statusPill} />
      {isStalled && (
        <Notice
          tone="accent"
          icon="clock-alert-outline"
          message={`No scan since ${formatDate(parcel.lastEventAt)}. Ask the carrier, then record what happened.`}
        />
      )}
      {address && parcel.kind !== 'inbound' && <AddressLines address={address} />}
      {trackingNumber !== null && (
        <TrackingNumber
          label={joinDetails('Tracking', parcel.carrier)}
          trackingNumber={trackingNumber}
        />
      )}
      {parcel.canSetAddress && (
        <Button label="Enter address" icon="map-marker-outline" onPress={onEnterAddress} />
      )}
      {parcel.canResolve && (
        <Row wraps gap={8}>
          {outcomes.map(outcome => (
            <Button
              key={outcome}
              label={`Mark ${outcome}`}
              variant="muted"
              isCompact
              requiresNetwork
              onPress={() => onResolve(outcome)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
