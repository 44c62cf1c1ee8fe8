import type { ReactElement } from 'react';
import { Card, Row } from '../../src/ui/components/Layout';
import { QueryView } from '../../src/ui/components/QueryView';
import { Text } from '../../src/ui/components/Text';
import { formatUsername, joinDetails } from '../../src/ui/format/text';
import { DevActionButton } from './DevActionButton';
import { useDevList } from './useDevRoute';

interface Parcel {
  trackingNumber: string;
  tradeCode: string;
  kind: string;
  username: string | null;
  status: string;
}

const CARRIER_EVENT_LABELS = {
  in_transit: 'In transit',
  delivered: 'Delivered',
  undeliverable: 'Undeliverable',
};

export function ParcelsPanel(): ReactElement {
  const parcelsQuery = useDevList<Parcel>('/shipments');
  return (
    <QueryView query={parcelsQuery} skeleton={null}>
      {parcels =>
        parcels.map(parcel => (
          <Card key={parcel.trackingNumber} gap={6} aria-label={`Parcel ${parcel.trackingNumber}`}>
            <Text variant="bodyStrong" selectable>
              {joinDetails(parcel.tradeCode, formatUsername(parcel.username))}
            </Text>
            <Text variant="caption" colour="secondaryText" selectable>
              {joinDetails(parcel.kind, parcel.status, parcel.trackingNumber)}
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
    </QueryView>
  );
}
