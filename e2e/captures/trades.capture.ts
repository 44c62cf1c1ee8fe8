import { createTraderWithPairs, SKUS } from '../../test/offerFixtures';
import { createTrustedTrader, injectProviderFault, startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, pressControl, test } from '../support/fixtures';
import { getMemberCard, openTradesSegment } from '../support/offerNavigation';
import { captureAtHeight, createTraderAtLimits } from '../support/tradeCaptures';
import { openTrade } from '../support/trades';

const captureWithText = createTextCapturer('trade');

test('payment at the limits', async ({ openApp }) => {
  const trade = await startTrade(API_URL, {
    sender: await createTraderAtLimits(),
    cashCents: 500_000,
  });
  const page = await openTrade(openApp, trade, trade.accepter);
  await captureWithText(page, 'to get your label', 'payment-due');
  await captureAtHeight(page, 'trade-limits-full');
  await trade.payCharge(trade.accepter);
  await captureWithText(page, 'Waiting for their payment', 'awaiting-payment');
});

test('the ordinary path', async ({ openApp }) => {
  const sender = await createTraderWithPairs(API_URL, [SKUS.lostAndFound]);
  const accepter = await createTrustedTrader(API_URL, [SKUS.darkMocha]);
  const trade = await startTrade(API_URL, { sender, accepter, cashCents: 3000 });
  await trade.payCharge(accepter);
  const page = await openTrade(openApp, trade, accepter);
  await trade.payCharge(sender);
  await captureWithText(page, 'Your prepaid label ·', 'label');
  await captureAtHeight(page, 'trade-label-full');
  await trade.shipParcel(accepter);
  await captureWithText(page, 'On its way to us', 'inbound');
  await trade.receiveParcel(accepter);
  await trade.receiveParcel(sender);
  await captureWithText(page, 'has reached our centre', 'in-inspection');
  await trade.passSide(accepter);
  await captureWithText(page, 'waiting on the other pair', 'trusted-waiting');
  await trade.passSide(sender);
  await captureWithText(page, 'Both sides passed', 'passed');
  await trade.dispatchParcelTo(accepter);
  await captureWithText(page, 'On its way to you', 'onward');
  await pressControl(page, 'My parcel has arrived');
  await captureWithText(page, 'Do you have the parcel?', 'confirm-receipt');
  await injectProviderFault(API_URL, 'sendPayout', 'unclaimed');
  await pressControl(page, 'Yes, I have it');
  await captureWithText(page, 'Your new pair has arrived', 'delivered');
  await trade.deliverParcelTo(sender);
  await captureWithText(page, 'Claim your payout', 'payout-claim');
  await captureAtHeight(page, 'trade-complete-full');
  await captureWithText(await openTrade(openApp, trade, sender), 'Open your Closet', 'complete');
});

test('loading, error, offline and unknown trade', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
  const page = await openApp(trade.sender);
  await openTradesSegment(page, 'Active');
  await captureRequestStates(page, `${API_URL}/trades/${trade.id}`, 'trade', () =>
    getMemberCard(page, trade.accepter).click(),
  );
  await expect(page.getByRole('button', { name: 'Open prepaid label' })).toBeEnabled();
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to open your label', 'offline');

  const outsider = await createTraderWithPairs(API_URL, []);
  const outsiderPage = await openApp(outsider, `/app/trades/${trade.id}`);
  await captureWithText(outsiderPage, 'We can’t find this trade', 'not-found');
});
