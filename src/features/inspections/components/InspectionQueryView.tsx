import type { ReactElement, ReactNode } from 'react';
import type { Inspection, InspectionParcel } from '../../../core/api/generated/types';
import { EmptyState } from '../../../ui/components/EmptyState';
import { QueryView } from '../../../ui/components/QueryView';
import type { SideProps } from '../inspectionSides';
import { useInspection } from '../useInspection';
import { InspectionSkeleton } from './InspectionSkeleton';

interface InspectionQueryViewProps {
  tradeId: string;
  children(inspection: Inspection, refetch: () => Promise<unknown>): ReactNode;
}

export function InspectionQueryView({ tradeId, children }: InspectionQueryViewProps): ReactElement {
  const query = useInspection(tradeId);
  return (
    <QueryView query={query} skeleton={<InspectionSkeleton />}>
      {inspection => children(inspection, query.refetch)}
    </QueryView>
  );
}

export interface OutboundParcelProps extends SideProps {
  parcel: InspectionParcel;
}

interface OutboundParcelQueryViewProps {
  tradeId: string;
  /** The member whose pairs are in the parcel. */
  senderId: string;
  children(props: OutboundParcelProps): ReactNode;
}

export function OutboundParcelQueryView({
  tradeId,
  senderId,
  children,
}: OutboundParcelQueryViewProps): ReactElement {
  return (
    <InspectionQueryView tradeId={tradeId}>
      {inspection => {
        const side = inspection.sides.find(({ userId }) => userId === senderId);
        return side?.outboundParcel ? (
          children({ inspection, side, parcel: side.outboundParcel })
        ) : (
          <EmptyState
            icon="package-variant-closed"
            title="Don’t ship this parcel"
            message="The trade has changed. Go back to see what happens next."
          />
        );
      }}
    </InspectionQueryView>
  );
}
