import { Router } from 'express';
import { createImage } from '../media.js';
import { startProviderServer } from './providerServer.js';

const SETTINGS = {
  KARRIO_API_KEY: 'karrio-api-key',
  KARRIO_WEBHOOK_SECRET: 'karrio-webhook-secret',
  CENTRE_NAME: 'Crosslace Centre',
  CENTRE_STREET: '9 Depot Road',
  CENTRE_CITY: 'Columbus',
  CENTRE_STATE: 'OH',
  CENTRE_POSTAL_CODE: '43215',
  CENTRE_PHONE: '6145550100',
};

function createTracker(trackingNumber, status = 'pending', eventCodes = []) {
  return {
    tracking_number: trackingNumber,
    status,
    events: eventCodes.map(code => ({ code })),
    carrier_name: 'usps',
    carrier_id: 'usps',
    test_mode: true,
  };
}

/** Karrio's own ZIP code format, and the field lengths of the USPS label API. */
function isValidShipment({ reference, shipper, recipient }) {
  return (
    reference.length <= 30 &&
    [shipper, recipient].every(
      ({ city, postal_code }) => city.length <= 28 && /^\d{5}(-\d{4})?$/.test(postal_code),
    )
  );
}

function createRouter(shipments, trackers, labelImage) {
  const router = Router();
  router.use((request, response, next) =>
    request.get('Authorization') === `Token ${SETTINGS.KARRIO_API_KEY}`
      ? next()
      : response.status(401).json({ errors: [{ code: 'authentication_failed' }] }),
  );
  router.get('/v1/shipments', ({ query }, response) =>
    response.json({
      results: shipments.filter(({ reference }) => reference.includes(query.reference)),
    }),
  );
  router.post('/v1/shipments', ({ body }, response) => {
    if (!isValidShipment(body)) {
      return response.status(400).json({ errors: [{ code: 'validation' }] });
    }
    const shipment = {
      ...body,
      id: `shp_${shipments.length}`,
      status: 'created',
      tracking_number: `9400${String(shipments.length).padStart(18, '0')}`,
      created_at: '2027-01-04T12:00:00Z',
      test_mode: true,
    };
    shipments.push(shipment);
    response.status(201).json(shipment);
  });
  router.post('/v1/shipments/:id/documents/label', (_request, response) =>
    response.json({ category: 'label', format: 'JPG', base64: labelImage.toString('base64') }),
  );
  router.post('/v1/shipments/:id/cancel', ({ params }, response) => {
    const shipment = shipments.find(({ id }) => id === params.id);
    if (shipment.status !== 'created') {
      return response.status(409).json({ errors: [{ code: 'state_error' }] });
    }
    shipment.status = 'cancelled';
    response.json(shipment);
  });
  router.get('/v1/trackers', ({ query }, response) =>
    response.json({
      results: [...trackers.values()].filter(tracker =>
        tracker.tracking_number.includes(query.tracking_number),
      ),
    }),
  );
  router.post('/v1/trackers', ({ body: { tracking_number: trackingNumber } }, response) => {
    trackers.set(trackingNumber, trackers.get(trackingNumber) ?? createTracker(trackingNumber));
    response.status(202).json(trackers.get(trackingNumber));
  });
  return router;
}

export async function startKarrioServer() {
  const shipments = [];
  const trackers = new Map();
  const labelImage = await createImage(400, 600).jpeg().toBuffer();
  const server = await startProviderServer(createRouter(shipments, trackers, labelImage));
  return {
    ...server,
    shipments,
    trackers,
    labelImage,
    settings: { ...SETTINGS, KARRIO_URL: server.url },
    /** Updates the parcel's tracker, and returns the webhook that reports the change. */
    scanParcel(trackingNumber, status, eventCodes = ['03', 'GX', 'CREATED']) {
      trackers.set(trackingNumber, createTracker(trackingNumber, status, eventCodes));
      return {
        body: JSON.stringify({ event: 'tracker_updated', data: trackers.get(trackingNumber) }),
        headers: { 'X-Event-Id': SETTINGS.KARRIO_WEBHOOK_SECRET },
      };
    },
  };
}
