import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS, HOUR_MS } from '../../../time.js';

describe('queues', () => {
  test('count each parcel once, by its next step', async () => {
    const server = createTestServer();
    for (const status of ['in_transit', 'received', 'passed', 'complete']) {
      await startTrade(server, { status });
    }
    const trade = await startTrade(server, { status: 'in_transit' });
    await trade.receiveParcel(trade.sender);
    await trade.failSide(trade.sender);

    const response = await trade.authenticator.api.get('/inspection-queues');

    expect(response.body).toEqual({
      expected: 3,
      toInspect: 2,
      toShipOnward: 2,
      toReturn: 1,
      reviews: 0,
      exceptions: 0,
    });
  });

  test('page oldest first, each entry due one day after its parcel arrived', async () => {
    const server = createTestServer();
    const laterArrival = await startTrade(server, { status: 'in_transit' });
    const earlierArrival = await startTrade(server, { status: 'received' });
    await server.advanceClock(HOUR_MS);
    await laterArrival.receiveParcel(laterArrival.sender);
    const readPage = async query =>
      (await laterArrival.authenticator.api.get('/inspection-queues/toInspect').query(query)).body;

    const firstPage = await readPage({ limit: 1 });
    const entries = [
      ...firstPage.items,
      ...(await readPage({ cursor: firstPage.nextCursor })).items,
    ];

    expect(entries.map(entry => entry.tradeId)).toEqual([
      earlierArrival.id,
      earlierArrival.id,
      laterArrival.id,
    ]);
    expect(Date.parse(entries[2].dueAt)).toBe(server.context.clock.getTime() + DAY_MS);
  });
});

describe('look-up', () => {
  const getLookup = (trade, code) => trade.authenticator.api.get('/parcel-lookup').query({ code });

  test.each([
    ['a QR payload', view => view.qrPayload, true],
    [
      'a tracking number in lower case with spaces',
      view => view.inboundParcel.trackingNumber.toLowerCase().replace(/.{4}/g, '$& '),
      true,
    ],
    ['a code as printed', view => view.code, false],
    [
      'a code in lower case without its dash',
      view => view.code.toLowerCase().replace('-', ''),
      false,
    ],
    ['a trade id', view => view.id, false],
  ])('finds %s', async (_name, getCode, identifiesSide) => {
    const trade = await startTrade(createTestServer(), { status: 'awaiting_shipment' });

    const response = await getLookup(trade, getCode(await trade.readTrade(trade.accepter)));

    expect(response.body).toEqual({
      tradeId: trade.id,
      userId: identifiesSide ? trade.accepter.id : null,
    });
  });

  test('gives 404 for an unknown code', async () => {
    await getLookup(await startTrade(createTestServer()), '0000-0000').expect(404);
  });
});

describe('receiving', () => {
  test('a second scan changes nothing', async () => {
    const server = createTestServer();
    const trade = await startTrade(server, { status: 'in_transit' });
    const inspection = await trade.receiveParcel(trade.sender);
    await server.advanceClock(HOUR_MS);

    expect(await trade.receiveParcel(trade.sender)).toEqual(inspection);
  });

  test('the centre’s scan counts as shipping', async () => {
    const trade = await startTrade(createTestServer(), { status: 'awaiting_shipment' });
    await trade.shipParcel(trade.sender);

    expect((await trade.receiveParcel(trade.accepter)).status).toBe('in_transit');
  });

  test('the carrier’s delivery does not count as the centre’s scan', async () => {
    const trade = await startTrade(createTestServer(), { status: 'in_transit' });

    await trade.sendTrackingEvent(
      (await trade.readOwnSide(trade.sender)).inboundTracking,
      'delivered',
    );

    expect((await trade.readInspectionSide(trade.sender)).allowedActions).toEqual(['receive']);
  });

  test('is refused before the primary payment', async () => {
    const trade = await startTrade(createTestServer());

    await trade.postSideAction(trade.sender, 'receive').expect(409);
  });

  test('is refused to a trader', async () => {
    const trade = await startTrade(createTestServer(), { status: 'in_transit' });

    await trade.postSideAction(trade.sender, 'receive', {}, trade.sender).expect(403);
  });
});

test('the inspection states the consequences of a fail', async () => {
  const trade = await startTrade(createTestServer(), { status: 'received', cashCents: 4000 });

  expect((await trade.readInspectionSide(trade.accepter)).failConsequences).toEqual([
    'Both boxes go back.',
    `@${trade.sender.username} is refunded $75.`,
  ]);
});

test('the inspection shows whose pairs go to whom', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed' });

  expect(await trade.readInspectionSide(trade.sender)).toMatchObject({
    guidance: `Ship this parcel onward to @${trade.accepter.username}.`,
    outboundParcel: {
      address: trade.accepter.address,
      trackingNumber: (await trade.readOwnSide(trade.accepter)).outboundTracking,
    },
  });
});

test('each console action records who did it', async () => {
  const trade = await startTrade(createTestServer(), { status: 'complete' });

  const { events } = await trade.readInspection();

  const staffEvents = events.filter(
    event =>
      event.authenticatorName === trade.authenticator.username && event.userId === trade.sender.id,
  );
  expect(staffEvents.map(event => event.type)).toEqual([
    'parcel_received',
    'verdict_recorded',
    'parcel_dispatched',
  ]);
});
