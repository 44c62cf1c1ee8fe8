import type { ApiClient } from '../../core/api/client';
import type {
  AddressInput,
  Inspection,
  PairVerdict,
  ParcelLookup,
  QueueCounts,
  QueueEntry,
  QueueName,
} from '../../core/api/generated/types';
import type { BodyOf, Page } from '../../core/api/operations';

export interface SideKey {
  tradeId: string;
  userId: string;
}

export type ReviewDecision = BodyOf<'decideReview'>;

export type ShipmentResolution = BodyOf<'resolveShipment'> & { shipmentId: string };

export function fetchQueueCounts(api: ApiClient): Promise<QueueCounts> {
  return api.get('/inspection-queues');
}

export function fetchQueue(
  api: ApiClient,
  queue: QueueName,
  cursor: string | undefined,
): Promise<Page<QueueEntry>> {
  return api.get('/inspection-queues/{queue}', { path: { queue }, query: { cursor } });
}

export function lookUpParcel(api: ApiClient, code: string): Promise<ParcelLookup> {
  return api.get('/parcel-lookup', { query: { code } });
}

export function fetchInspection(api: ApiClient, tradeId: string): Promise<Inspection> {
  return api.get('/inspections/{tradeId}', { path: { tradeId } });
}

export function receiveParcel(api: ApiClient, sender: SideKey): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/sides/{userId}/receive', { path: sender });
}

export function recordVerdict(
  api: ApiClient,
  sender: SideKey,
  verdict: PairVerdict,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/sides/{userId}/verdict', {
    path: sender,
    body: { items: [verdict] },
  });
}

export function dispatchParcel(
  api: ApiClient,
  recipient: SideKey,
  trackingNumber: string,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/sides/{userId}/dispatch', {
    path: recipient,
    body: { trackingNumber },
  });
}

export function addressHeldParcel(
  api: ApiClient,
  recipient: SideKey,
  address: AddressInput,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/sides/{userId}/address', {
    path: recipient,
    body: address,
  });
}

export function decideReview(
  api: ApiClient,
  sender: SideKey,
  decision: ReviewDecision,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/sides/{userId}/review-decision', {
    path: sender,
    body: decision,
  });
}

export function resolveShipment(
  api: ApiClient,
  tradeId: string,
  { shipmentId, outcome }: ShipmentResolution,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/shipments/{shipmentId}/resolve', {
    path: { tradeId, shipmentId },
    body: { outcome },
  });
}

export function retryRefund(
  api: ApiClient,
  tradeId: string,
  refundId: string,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/refunds/{refundId}/retry', {
    path: { tradeId, refundId },
  });
}

export function confirmPayout(
  api: ApiClient,
  tradeId: string,
  payoutId: string,
): Promise<Inspection> {
  return api.post('/inspections/{tradeId}/payouts/{payoutId}/confirm', {
    path: { tradeId, payoutId },
  });
}
