import { hash } from 'node:crypto';
import type {
  LabelRequest,
  ShippingProvider,
  TrackingEvent,
} from '../../src/providers/shipping/ShippingProvider.js';
import { rejectWebhook } from '../../src/providers/webhook.js';
import type { FaultInjector } from './FaultInjector.js';
import { renderSampleLabel } from './sampleLabel.js';
import type { StandInStore } from './StandInStore.js';

interface LabelRecord extends LabelRequest {
  trackingNumber: string;
  isVoided: boolean;
}

export type LabelRenderer = typeof renderSampleLabel;

export interface ShippingStandIn extends ShippingProvider {
  recordScan(event: TrackingEvent): void;
  listLabels(): LabelRecord[];
  /** The numbers passed to `trackParcel`. */
  listExternalTrackingNumbers(): string[];
}

function createTrackingNumber(reference: string): string {
  return `1Z${hash('sha256', reference).slice(0, 16).toUpperCase()}`;
}

export function createShippingStandIn(
  store: StandInStore,
  faults: FaultInjector,
  renderLabel: LabelRenderer = renderSampleLabel,
): ShippingStandIn {
  const labels = store.openCollection<LabelRecord>('labels');
  const trackers = store.openCollection<string>('trackers');
  const scans = store.openCollection<TrackingEvent>('scans');
  return {
    buyLabel: request =>
      faults.runOperation('buyLabel', async () => {
        const trackingNumber = createTrackingNumber(request.reference);
        const label = labels.getValue(request.reference) ?? {
          ...request,
          trackingNumber,
          isVoided: false,
        };
        labels.setValue(request.reference, label);
        return {
          trackingNumber,
          carrier: 'UPS',
          pdf: await renderLabel(label, trackingNumber),
        };
      }),
    voidLabel: reference =>
      faults.runOperation('voidLabel', () => {
        const label = labels.getValue(reference);
        if (label) {
          labels.setValue(reference, { ...label, isVoided: true });
        }
      }),
    trackParcel: trackingNumber =>
      faults.runOperation('trackParcel', () => trackers.setValue(trackingNumber, trackingNumber)),
    findTrackingEvent: trackingNumber =>
      faults.runOperation('findTrackingEvent', () => scans.getValue(trackingNumber)),
    readWebhook: rejectWebhook,
    recordScan: event => scans.setValue(event.trackingNumber, event),
    listLabels: () => labels.listValues(),
    listExternalTrackingNumbers: () => trackers.listValues(),
  };
}
