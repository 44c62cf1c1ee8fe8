import type { ReactElement } from 'react';
import { Card, Row } from '../../src/ui/components/Layout';
import { Text } from '../../src/ui/components/Text';
import { formatUsername, joinDetails } from '../../src/ui/format/text';
import { DevActionButton } from './DevActionButton';
import { DevList } from './DevList';

const KIND_LABELS = { inbound: 'To the centre', onward: 'Onward', return: 'Return' };
const STATUS_LABELS = { pending: 'Not shipped', in_transit: 'In transit' };

interface Parcel {
  trackingNumber: string;
  tradeCode: string;
  kind: keyof typeof KIND_LABELS;
  username: string | null;
  status: keyof typeof STATUS_LABELS;
}

const CARRIER_EVENT_LABELS = {
  in_transit: 'In transit',
  delivered: 'Delivered',
  undeliverable: 'Undeliverable',
};

export function ParcelsPanel(): ReactElement {
  return (
    <DevList<Parcel>
      path="/shipments"
      emptyMessage="No parcel is moving. Pay for a trade to get a label."
    >
      {parcels =>
        parcels.map(parcel => (
          <Card key={parcel.trackingNumber} gap={6} aria-label={`Parcel ${parcel.trackingNumber}`}>
            <Text variant="bodyStrong" selectable>
              {joinDetails(parcel.tradeCode, formatUsername(parcel.username))}
            </Text>
            <Text variant="caption" colour="secondaryText" selectable>
              {joinDetails(
                KIND_LABELS[parcel.kind],
                STATUS_LABELS[parcel.status],
                parcel.trackingNumber,
              )}
            </Text>
            <Row wraps gap={6}>
              {Object.entries(CARRIER_EVENT_LABELS).map(([status, label]) => (
                <DevActionButton
                  key={status}
                  label={label}
                  path={`/shipments/${parcel.trackingNumber}`}
                  body={{ status }}
                />
              ))}
            </Row>
          </Card>
        ))
      }
    </DevList>
  );
}
