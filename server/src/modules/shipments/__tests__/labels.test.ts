import { expect, test } from 'vitest';
import { ADDRESS } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { HOUR_MS } from '../../../time.js';

async function payWhileLabelsFail(failedCallCount) {
  const server = createTestServer();
  const trade = await startTrade(server);
  server.standIns.faults.injectFault('buyLabel', 'fail_before', failedCallCount);
  await trade.payCharge(trade.accepter);
  return { server, trade };
}

test('a label that cannot be bought for an hour is listed as an exception', async () => {
  const { server, trade } = await payWhileLabelsFail(10);

  await server.advanceClock(HOUR_MS);

  expect(await trade.listQueueKinds('exceptions')).toEqual(['missing_label']);
  expect((await trade.readTrade(trade.accepter)).explanation).toContain(
    'We’re preparing your prepaid label',
  );
});

test('an inbound label that is not bought yet takes a corrected address', async () => {
  const { server, trade } = await payWhileLabelsFail(1);

  await trade.accepter.api.put(`/trades/${trade.id}/address`).send(ADDRESS).expect(200);
  await server.advanceClock(HOUR_MS);

  expect(server.standIns.shipping.listLabels()).toMatchObject([{ traderAddress: ADDRESS }]);
});

test('a label is no longer served once its parcel has arrived', async () => {
  const trade = await startTrade(createTestServer(), { status: 'in_transit' });
  const { labelUrl } = await trade.readTrade();

  await trade.receiveParcel(trade.sender);

  await trade.sender.api.get(labelUrl).expect(404);
});
