import { inspect } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { ADDRESS } from '../../../test/members.js';
import { startKarrioServer } from '../../../test/providerServers/karrioServer.js';
import { toWebhook } from '../../../test/providerServers/providerServer.js';
import { karrioSettingsSchema } from '../shipping/karrio.schemas.js';
import { createKarrioShipping } from '../shipping/karrioShipping.js';

const REQUEST = {
  reference: '01a2c3d4-7e5f-7a10-8b2c-5d6e7f8091a2',
  direction: 'to_centre',
  traderAddress: ADDRESS,
  tradeCode: '7K2M-9QXD',
  qrPayload: '7K2M9QXD',
};

let karrio, settings, shipping;

beforeEach(async () => {
  karrio = await startKarrioServer();
  settings = karrioSettingsSchema.parse(karrio.settings);
  shipping = createKarrioShipping(settings);
});

describe('labels', () => {
  it('returns a PDF of the carrier’s label and a packing slip', async () => {
    const { trackingNumber, pdf } = await shipping.buyLabel(REQUEST);
    expect(trackingNumber).toBe(karrio.shipments[0].tracking_number);
    expect(pdf.includes(karrio.labelImage)).toBe(true);
    expect(pdf.includes(REQUEST.tradeCode)).toBe(true);
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });

  it.each([
    ['to_centre', ADDRESS.line1, '9 Depot Road'],
    ['from_centre', '9 Depot Road', ADDRESS.line1],
  ])('addresses a label %s', async (direction, expectedOrigin, expectedDestination) => {
    await shipping.buyLabel({ ...REQUEST, direction });
    expect(karrio.shipments).toMatchObject([
      {
        shipper: { address_line1: expectedOrigin },
        recipient: { address_line1: expectedDestination },
      },
    ]);
  });

  it.each([
    ['a ZIP+4 code without its dash', { postalCode: '972051234' }],
    ['a city name over the USPS limit', { city: 'Village of Grosse Pointe Shores' }],
  ])('buys a label for an address with %s', async (_description, overrides) => {
    await shipping.buyLabel({ ...REQUEST, traderAddress: { ...ADDRESS, ...overrides } });
    expect(karrio.shipments).toHaveLength(1);
  });

  it('buys one label for a repeated reference', async () => {
    await shipping.buyLabel(REQUEST);
    await shipping.buyLabel(REQUEST);
    expect(karrio.shipments).toHaveLength(1);
  });

  it('does not reuse a label whose reference only contains ours', async () => {
    await shipping.buyLabel({ ...REQUEST, reference: 'shipment-10' });
    await shipping.buyLabel({ ...REQUEST, reference: 'shipment-1' });
    expect(karrio.shipments).toHaveLength(2);
  });

  it('buys one label when the first response times out', async () => {
    karrio.timeOutNextWrite();
    const shortTimeoutShipping = createKarrioShipping({ ...settings, PROVIDER_TIMEOUT_MS: 300 });
    await expect(shortTimeoutShipping.buyLabel(REQUEST)).rejects.toThrow('TimeoutError');
    await shipping.buyLabel(REQUEST);
    expect(karrio.shipments).toHaveLength(1);
  });

  it.each([424, 503])('rejects on status %i without quoting the address or key', async status => {
    karrio.failNextWrite(status);
    const error = await shipping.buyLabel(REQUEST).catch(reason => reason);
    expect(error.message).toContain(`status=${status}`);
    expect(inspect(error)).not.toContain(ADDRESS.line1);
    expect(inspect(error)).not.toContain(settings.KARRIO_API_KEY);
  });

  it.each([
    ['created', 'cancelled'],
    ['cancelled', 'cancelled'],
    ['in_transit', 'in_transit'],
  ])('voiding a label with status %s leaves it %s', async (status, expected) => {
    await shipping.buyLabel(REQUEST);
    karrio.shipments[0].status = status;
    await shipping.voidLabel(REQUEST.reference);
    expect(karrio.shipments[0].status).toBe(expected);
  });
});

describe('tracking', () => {
  it('creates a tracker for an external number', async () => {
    await shipping.trackParcel('9400111');
    expect([...karrio.trackers.keys()]).toEqual(['9400111']);
  });

  it.each([
    ['pending', [], undefined],
    ['in_transit', ['MA', 'GX'], undefined],
    ['in_transit', ['GX', 'CREATED'], undefined],
    ['in_transit', ['UNKNOWN'], undefined],
    ['picked_up', ['03', 'GX'], 'in_transit'],
    ['delivery_failed', ['02', '03'], 'in_transit'],
    ['delivered', ['01', '03'], 'delivered'],
    ['delivered', ['01', '09', '03'], 'undeliverable'],
  ])('reads status %s with events %j as %s', async (status, eventCodes, expectedStatus) => {
    const webhook = karrio.scanParcel('9400111', status, eventCodes);
    const expected = expectedStatus && { trackingNumber: '9400111', status: expectedStatus };
    expect(shipping.readWebhook(toWebhook(webhook))).toEqual(expected);
    expect(await shipping.findTrackingEvent('9400111')).toEqual(expected);
  });
});
