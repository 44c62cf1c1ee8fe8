import type {
  InspectionParcel,
  InspectionSide,
  PairsPreview,
  QueueName,
} from '../../core/api/generated/types';
import { formatUsername, joinDetails } from '../../ui/format/text';

export const QUEUE_MESSAGES: Record<
  QueueName,
  { label: string; emptyTitle: string; emptyMessage: string }
> = {
  expected: {
    label: 'Expected',
    emptyTitle: 'No parcels expected',
    emptyMessage: 'A parcel shows here once its label is issued.',
  },
  toInspect: {
    label: 'To inspect',
    emptyTitle: 'Nothing to inspect',
    emptyMessage: 'Scan a parcel and mark it received to start.',
  },
  toShipOnward: {
    label: 'To ship',
    emptyTitle: 'Nothing to ship',
    emptyMessage: 'Parcels show here once both sides have passed.',
  },
  toReturn: {
    label: 'To return',
    emptyTitle: 'Nothing to return',
    emptyMessage: 'Parcels of failed or cancelled trades show here.',
  },
  reviews: {
    label: 'Reviews',
    emptyTitle: 'No reviews waiting',
    emptyMessage: 'Requests for a second opinion show here.',
  },
  exceptions: {
    label: 'Exceptions',
    emptyTitle: 'Nothing is stuck',
    emptyMessage: 'Stalled parcels and failed refunds show here.',
  },
};

const PARCEL_ROUTE_PREFIXES: Record<InspectionParcel['kind'], string> = {
  inbound: 'Parcel from',
  onward: 'Onward to',
  return: 'Return to',
};

/** "Return to @ana". */
export function describeParcelRoute({ kind, trader }: InspectionParcel): string {
  return `${PARCEL_ROUTE_PREFIXES[kind]} ${formatUsername(trader.username)}`;
}

/** "The 2 pairs from @ana go to @ben." `parcel` is the side's outbound parcel. */
export function describeDispatch(side: InspectionSide, parcel: InspectionParcel): string {
  const sender = formatUsername(side.member.username);
  const subject =
    side.pairs.length === 1
      ? `The pair from ${sender} goes`
      : `The ${side.pairs.length} pairs from ${sender} go`;
  return parcel.kind === 'return'
    ? `${subject} back to them.`
    : `${subject} to ${formatUsername(parcel.trader.username)}.`;
}

/** "5 pairs in this parcel · 2 inspected". */
export function describeInspectionProgress({ pairs }: InspectionSide): string {
  const inspectedCount = pairs.filter(pair => pair.authResult !== 'pending').length;
  return joinDetails(
    `${pairs.length} pairs in this parcel`,
    inspectedCount > 0 && `${inspectedCount} inspected`,
  );
}

/** "3 pairs · Dunk Low Panda". The count is first, because a long name is truncated. */
export function describePairsPreview({ shoeName, pairCount }: PairsPreview): string {
  return joinDetails(pairCount > 1 && `${pairCount} pairs`, shoeName);
}
