import type { Address } from '../../modules/account/address.schemas.js';
import { createProviderClient, ProviderError, type ProviderClient } from '../providerClient.js';
import { assertSignature, parseWebhookEvent } from '../webhook.js';
import {
  documentSchema,
  errorCodeSchema,
  shipmentListSchema,
  shipmentSchema,
  trackerListSchema,
  trackerSchema,
  webhookEventSchema,
  type KarrioSettings,
  type KarrioShipment,
} from './karrio.schemas.js';
import { toTrackingEvent } from './karrioTracking.js';
import { PAGE_HEIGHT, PAGE_WIDTH, renderLabelDocument } from './labelDocument.js';
import type { LabelRequest, ShippingProvider } from './ShippingProvider.js';

/** Karrio's UPS and FedEx connectors return no image, which the label document needs. */
const CARRIER = { code: 'usps', name: 'USPS' };

const PARCEL_DIMENSIONS = { length: 16, width: 12, height: 8, dimension_unit: 'IN' };
// Karrio passes these fields on unchecked, and the USPS label API refuses longer ones.
const MAX_REFERENCE_LENGTH = 30;
const MAX_CITY_LENGTH = 28;
const ZIP_CODE_LENGTH = 5;

/** Keeps the end of `reference`, which is the random part of an id. */
function shortenReference(reference: string): string {
  return reference.slice(-MAX_REFERENCE_LENGTH);
}

function toKarrioAddress(address: Address): object {
  return {
    person_name: address.name,
    address_line1: address.line1,
    address_line2: address.line2,
    city: address.city.slice(0, MAX_CITY_LENGTH),
    state_code: address.state,
    // Karrio refuses a ZIP+4 code without its dash, and never sends the last four digits to USPS.
    postal_code: address.postalCode.slice(0, ZIP_CODE_LENGTH),
    country_code: 'US',
  };
}

function createShipmentBody(settings: KarrioSettings, request: LabelRequest): object {
  const centre = {
    ...toKarrioAddress({
      name: settings.CENTRE_NAME,
      line1: settings.CENTRE_STREET,
      city: settings.CENTRE_CITY,
      state: settings.CENTRE_STATE,
      postalCode: settings.CENTRE_POSTAL_CODE,
    }),
    phone_number: settings.CENTRE_PHONE,
  };
  const trader = { ...toKarrioAddress(request.traderAddress), residential: true };
  const [shipper, recipient] =
    request.direction === 'to_centre' ? [trader, centre] : [centre, trader];
  return {
    reference: shortenReference(request.reference),
    service: settings.KARRIO_SERVICE,
    label_type: 'PNG',
    shipper,
    recipient,
    parcels: [{ ...PARCEL_DIMENSIONS, weight: settings.PARCEL_WEIGHT_POUNDS, weight_unit: 'LB' }],
  };
}

async function listActiveShipments(
  client: ProviderClient,
  reference: string,
): Promise<KarrioShipment[]> {
  const shortReference = shortenReference(reference);
  const { results } = await client.sendRequest({
    operation: 'list shipments',
    method: 'GET',
    path: `/v1/shipments?${new URLSearchParams({ reference: shortReference })}`,
    responseSchema: shipmentListSchema,
  });
  // Karrio's filters match substrings.
  return results.filter(
    shipment =>
      shortenReference(shipment.reference ?? '') === shortReference &&
      shipment.tracking_number &&
      shipment.status !== 'cancelled',
  );
}

async function downloadLabelImage(client: ProviderClient, shipmentId: string): Promise<Buffer> {
  const { base64 } = await client.sendRequest({
    operation: 'download label',
    method: 'POST',
    path: `/v1/shipments/${shipmentId}/documents/label`,
    responseSchema: documentSchema,
  });
  return Buffer.from(base64, 'base64');
}

export function createKarrioShipping(settings: KarrioSettings): ShippingProvider {
  const client = createProviderClient({
    providerName: 'Karrio',
    baseUrl: settings.KARRIO_URL,
    headers: { Authorization: `Token ${settings.KARRIO_API_KEY}` },
    timeoutMs: settings.PROVIDER_TIMEOUT_MS,
    errorCodeSchema,
  });

  return {
    async buyLabel(request) {
      // Karrio has no idempotency key, so only this look-up stops a retry from buying twice.
      const [existingShipment] = await listActiveShipments(client, request.reference);
      const shipment =
        existingShipment ??
        (await client.sendRequest({
          operation: 'create shipment',
          method: 'POST',
          path: '/v1/shipments',
          body: createShipmentBody(settings, request),
          responseSchema: shipmentSchema,
        }));
      if (!shipment.tracking_number) {
        throw new ProviderError(`Karrio bought no label: status=${shipment.status}`);
      }
      const image = await downloadLabelImage(client, shipment.id);
      const pdf = await renderLabelDocument(request, document =>
        document.image(image, 0, 0, { fit: [PAGE_WIDTH, PAGE_HEIGHT] }),
      );
      return { trackingNumber: shipment.tracking_number, carrier: CARRIER.name, pdf };
    },
    async voidLabel(reference) {
      const shipments = await listActiveShipments(client, reference);
      for (const { id } of shipments.filter(({ status }) => status === 'created')) {
        await client.sendRequest({
          operation: 'cancel shipment',
          method: 'POST',
          path: `/v1/shipments/${id}/cancel`,
          responseSchema: shipmentSchema,
        });
      }
    },
    async trackParcel(trackingNumber) {
      await client.sendRequest({
        operation: 'create tracker',
        method: 'POST',
        path: '/v1/trackers?pending_pickup=true',
        body: { tracking_number: trackingNumber, carrier_name: CARRIER.code },
        responseSchema: trackerSchema,
      });
    },
    async findTrackingEvent(trackingNumber) {
      const { results } = await client.sendRequest({
        operation: 'list trackers',
        method: 'GET',
        path: `/v1/trackers?${new URLSearchParams({ tracking_number: trackingNumber })}`,
        responseSchema: trackerListSchema,
      });
      const tracker = results.find(result => result.tracking_number === trackingNumber);
      return tracker && toTrackingEvent(tracker);
    },
    readWebhook(webhook) {
      // Karrio signs nothing. It sends the shared secret itself in this header.
      assertSignature(webhook.getHeader('X-Event-Id'), settings.KARRIO_WEBHOOK_SECRET);
      const event = parseWebhookEvent(webhook, webhookEventSchema);
      return event && toTrackingEvent(event.data);
    },
  };
}
