import { describe, expect, test } from 'vitest';
import { ADDRESS } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { MINUTE_MS } from '../../../time.js';

const NEW_ADDRESS = { ...ADDRESS, line1: '9 Birch Road' };

const findLabel = (server, trackingNumber) =>
  server.standIns.shipping.listLabels().find(label => label.trackingNumber === trackingNumber);

const putAddress = (trade, address) =>
  trade.sender.api.put(`/trades/${trade.id}/address`).send(address);

/** The accepter's parcel is received and fails while the trade is at `status`. */
async function startFailedTrade(status = 'received') {
  const server = createTestServer();
  const trade = await startTrade(server, { status });
  await trade.receiveParcel(trade.accepter);
  return { server, trade, inspection: await trade.failSide(trade.accepter) };
}

test('a fail answers with refunded and a return label addressed to each sender', async () => {
  const { server, trade, inspection } = await startFailedTrade();

  expect(inspection.status).toBe('refunded');
  expect(inspection.sides.map(side => findLabel(server, side.outboundTracking))).toMatchObject(
    trade.traders.map(({ address }) => ({ direction: 'from_centre', traderAddress: address })),
  );
});

test('a pair stays locked until its own return is delivered', async () => {
  const { trade } = await startFailedTrade();

  await trade.deliverParcelTo(trade.sender);
  await trade.dispatchParcelTo(trade.accepter);

  expect(trade.traders.map(trader => trade.readPairRow(trader).lockTradeId)).toEqual([
    null,
    trade.id,
  ]);
});

test('the recipient’s confirmation counts as delivery, but only after dispatch', async () => {
  const { trade } = await startFailedTrade();
  const postConfirmation = () => trade.sender.api.post(`/trades/${trade.id}/confirm-receipt`);
  await postConfirmation().expect(409);
  await trade.dispatchParcelTo(trade.sender);

  const response = await postConfirmation().expect(200);

  expect(response.body.headline).toBe('Your pair is back with you');
  expect(trade.readPairRow(trade.sender).lockTradeId).toBeNull();
});

test('carrier events that arrive after delivery change nothing', async () => {
  const { trade } = await startFailedTrade();
  await trade.deliverParcelTo(trade.sender);
  const view = await trade.readTrade();

  await trade.sendTrackingEvent(view.outboundParcel.trackingNumber, 'in_transit');
  await trade.sendTrackingEvent(view.outboundParcel.trackingNumber, 'undeliverable');

  expect(await trade.readTrade()).toEqual(view);
});

describe('the other parcel', () => {
  test('if unshipped, loses its label and its lock, and its owner is told not to ship', async () => {
    const { server, trade } = await startFailedTrade('awaiting_shipment');

    const view = await trade.readTrade();

    expect(view).toMatchObject({
      headline: 'Don’t ship your pair',
      labelUrl: null,
      outboundParcel: null,
    });
    expect(findLabel(server, view.inboundParcel.trackingNumber).isVoided).toBe(true);
    expect(trade.readPairRow(trade.sender).lockTradeId).toBeNull();
  });

  test('if in transit, stays locked and is returned on arrival', async () => {
    const { trade } = await startFailedTrade('in_transit');
    expect((await trade.readTrade()).situation).toBe('return_on_arrival');
    expect(trade.readPairRow(trade.sender).lockTradeId).toBe(trade.id);

    await trade.receiveParcel(trade.sender);

    expect(await trade.readTrade()).toMatchObject({
      status: 'refunded',
      outboundParcel: { kind: 'return', trackingNumber: expect.any(String) },
    });
  });
});

describe('dispatch', () => {
  test('with an edited number voids the purchased label and tracks that number', async () => {
    const { server, trade, inspection } = await startFailedTrade();

    await trade
      .postSideAction(trade.sender, 'dispatch', { trackingNumber: '9400 1112 0621' })
      .expect(200);
    await trade.sendTrackingEvent('940011120621', 'delivered');

    expect(findLabel(server, inspection.sides[0].outboundTracking).isVoided).toBe(true);
    expect(server.standIns.shipping.listExternalTrackingNumbers()).toEqual(['940011120621']);
    expect((await trade.readTrade()).situation).toBe('return_delivered');
  });

  test('refuses the other parcel’s number', async () => {
    const { trade, inspection } = await startFailedTrade();
    const trackingNumber = inspection.sides[1].outboundTracking;

    const response = await trade.postSideAction(trade.sender, 'dispatch', { trackingNumber });

    expect(response.body.code).toBe('tracking_number_in_use');
  });

  test('changes nothing when replayed', async () => {
    const { trade } = await startFailedTrade();
    const inspection = await trade.dispatchParcelTo(trade.sender);

    expect(await trade.dispatchParcelTo(trade.sender)).toEqual(inspection);
  });

  test('refuses a second number', async () => {
    const { trade } = await startFailedTrade();
    await trade.dispatchParcelTo(trade.sender);

    await trade
      .postSideAction(trade.sender, 'dispatch', { trackingNumber: 'OTHER123' })
      .expect(409);
  });

  test('gets its label after a purchase that timed out, without buying two', async () => {
    const server = createTestServer();
    const trade = await startTrade(server, { status: 'received' });
    server.standIns.faults.injectFault('buyLabel', 'timeout_after');
    expect((await trade.failSide(trade.accepter)).sides[0].outboundTracking).toBeNull();

    await server.advanceClock(MINUTE_MS);

    await trade.dispatchParcelTo(trade.sender);
    expect(server.standIns.shipping.listLabels()).toHaveLength(4);
  });
});

describe('changing the address', () => {
  test('reissues the outbound label', async () => {
    const { server, trade, inspection } = await startFailedTrade();

    const { body } = await putAddress(trade, NEW_ADDRESS).expect(200);

    expect(findLabel(server, inspection.sides[0].outboundTracking).isVoided).toBe(true);
    expect(findLabel(server, body.outboundParcel.trackingNumber).traderAddress).toEqual(
      NEW_ADDRESS,
    );
    expect(findLabel(server, inspection.sides[1].outboundTracking).isVoided).toBe(false);
  });

  test('keeps the inbound label', async () => {
    const trade = await startTrade(createTestServer(), { status: 'awaiting_shipment' });
    const { inboundParcel } = await trade.readTrade();

    expect((await putAddress(trade, NEW_ADDRESS)).body).toMatchObject({
      inboundParcel,
      address: NEW_ADDRESS,
    });
  });

  test('is refused after dispatch', async () => {
    const { trade } = await startFailedTrade();
    await trade.dispatchParcelTo(trade.sender);

    await putAddress(trade, NEW_ADDRESS).expect(409);
  });

  test('on the account leaves a trade’s address alone', async () => {
    const { trade } = await startFailedTrade();

    await trade.sender.api.put('/account/address').send(NEW_ADDRESS).expect(200);

    expect((await trade.readTrade()).address).toEqual(trade.sender.address);
  });
});

describe('an undeliverable parcel', () => {
  test('is held, with its pair locked, and listed as an exception', async () => {
    const { trade } = await startFailedTrade();

    await trade.deliverParcelTo(trade.sender, 'undeliverable');

    expect((await trade.readTrade()).allowedActions[0]).toBe('confirm_address');
    expect(await trade.listQueueKinds('exceptions')).toEqual(['undeliverable_parcel']);
    expect(trade.readPairRow(trade.sender).lockTradeId).toBe(trade.id);
  });

  test('ships again once the trader confirms an address, even the same one', async () => {
    const { trade, inspection } = await startFailedTrade();
    await trade.deliverParcelTo(trade.sender, 'undeliverable');

    const { body } = await putAddress(trade, trade.sender.address).expect(200);
    await trade.deliverParcelTo(trade.sender);

    expect(body.outboundParcel.trackingNumber).not.toBe(inspection.sides[0].outboundTracking);
    expect(trade.readPairRow(trade.sender).lockTradeId).toBeNull();
  });

  test('can be addressed by an authenticator, unlike a parcel that is not held', async () => {
    const { trade } = await startFailedTrade();
    await trade.deliverParcelTo(trade.sender, 'undeliverable');

    await trade.postSideAction(trade.sender, 'address', NEW_ADDRESS).expect(200);
    await trade.postSideAction(trade.accepter, 'address', NEW_ADDRESS).expect(409);
  });
});
