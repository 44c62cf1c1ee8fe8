import { createTraderWithPairs, SKUS } from '../../test/offerFixtures';
import {
  ACCEPTED_CARD_NUMBER,
  createTraderWithoutAddress,
  createTrustedTrader,
  DECLINED_CARD_NUMBER,
  injectProviderFault,
  startTrade,
} from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, pressControl, test } from '../support/fixtures';
import { getMemberCard, openTradesSegment } from '../support/offerNavigation';
import { captureAtHeight, captureState, holdRequests } from '../support/tradeCaptures';
import { openTrade, payWithCard } from '../support/trades';

const KEYBOARD_HEIGHT = 260;

test('checkout', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { cashCents: 4000 });
  const page = await openTrade(openApp, trade, trade.sender);
  await captureState(page, 'Payment due', 'trade-payment-due');
  await pressControl(page, /^Check out/);
  await captureState(page, 'Card number', 'checkout');
  await page.getByLabel('Card number').fill('4242424242424241');
  await page.getByLabel('Expiry').fill('0121');
  await pressControl(page, 'Pay $75.00');
  await captureState(page, 'This card has expired.', 'checkout-errors');
  await payWithCard(page, DECLINED_CARD_NUMBER);
  await captureState(page, 'Your card was declined', 'checkout-declined');
  await page.context().setOffline(true);
  await captureState(page, 'Reconnect to pay', 'checkout-offline');
  await page.context().setOffline(false);
  await injectProviderFault(API_URL, 'capturePayment', 'timeout_after');
  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await captureState(page, 'We’re confirming your payment', 'checkout-processing');
});

test('checkout at the limits, without an address', async ({ openApp }) => {
  const sender = await createTraderWithoutAddress(API_URL);
  const accepter = await createTraderWithPairs(
    API_URL,
    Object.values(SKUS).slice(0, 5),
    'wmns_warehous',
  );
  const trade = await startTrade(API_URL, { sender, accepter, cashCents: 500_000 });
  const page = await openTrade(openApp, trade, sender);
  await captureAtHeight(page, 'trade-limits-full');
  await pressControl(page, /^Check out/);
  await captureState(page, 'Add shipping address', 'checkout-no-address');
});

test('the ordinary path', async ({ openApp }) => {
  const sender = await createTraderWithPairs(API_URL, [SKUS.lostAndFound]);
  const accepter = await createTrustedTrader(API_URL, [SKUS.darkMocha]);
  const trade = await startTrade(API_URL, { sender, accepter, cashCents: 3000 });
  await trade.payCharge(accepter);
  const page = await openTrade(openApp, trade, accepter);
  await captureState(page, 'Waiting for their payment', 'trade-awaiting-payment');
  await trade.payCharge(sender);
  await captureState(page, 'Your prepaid label ·', 'trade-label');
  await captureAtHeight(page, 'trade-label-full');
  await trade.shipParcel(accepter);
  await captureState(page, 'On its way to us', 'trade-inbound');
  await trade.receiveParcel(accepter);
  await trade.receiveParcel(sender);
  await captureState(page, 'has reached our centre', 'trade-in-inspection');
  await trade.passSide(accepter);
  await captureState(page, 'waiting on the other pair', 'trade-trusted-waiting');
  await trade.passSide(sender);
  await captureState(page, 'Both sides passed', 'trade-passed');
  await trade.deliverParcelTo(sender);
  await trade.dispatchParcelTo(accepter);
  await captureState(page, 'On its way to you', 'trade-onward');
  await pressControl(page, 'My parcel has arrived');
  await captureState(page, 'Do you have the parcel?', 'trade-confirm-receipt');
  await injectProviderFault(API_URL, 'sendPayout', 'unclaimed');
  await pressControl(page, 'Yes, I have it');
  await captureState(page, 'Claim your payout', 'trade-payout-claim');
  await captureAtHeight(page, 'trade-complete-full');
  await captureState(await openTrade(openApp, trade, sender), 'Open your Closet', 'trade-complete');
});

test('loading, error, offline and unknown trade', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
  const page = await openApp(trade.sender);
  await openTradesSegment(page, 'Active');
  const failRequests = await holdRequests(page, `${API_URL}/trades/${trade.id}`);
  await getMemberCard(page, trade.accepter).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'trade-loading');
  failRequests();
  await captureState(page, 'That didn’t load', 'trade-error');
  await page.unrouteAll();
  await pressControl(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Open prepaid label' })).toBeEnabled();
  await page.context().setOffline(true);
  await captureState(page, 'Reconnect to open your label', 'trade-offline');

  const outsider = await createTraderWithPairs(API_URL, []);
  const outsiderPage = await openApp(outsider, `/app/trades/${trade.id}`);
  await captureState(outsiderPage, 'We can’t find this trade', 'trade-not-found');
});

test('support', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit' });
  const page = await openTrade(openApp, trade, trade.sender);
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await pressControl(page, 'Get help');
  await captureState(page, 'How can we help?', 'support-empty');
  await trade.sendSupportMessage(trade.sender, 'I forgot the spare laces. Will that fail it?');
  await trade.replyAsAgent(
    'Thanks for telling us. I’ve let the authenticator know, and we’ll write here once it’s checked.',
  );
  await captureState(page, 'Thanks for telling us', 'support-conversation');
  const failRequests = await holdRequests(page, '**/support/messages');
  await messageField.fill('Great, thank you!');
  await pressControl(page, 'Send');
  await captureState(page, 'Sending…', 'support-sending');
  failRequests();
  await captureState(page, 'Not sent.', 'support-failed');
  await messageField.fill('One more thing');
  await captureAtHeight(page, 'support-keyboard', page.viewportSize().height - KEYBOARD_HEIGHT);
  await page.context().setOffline(true);
  await captureState(page, 'Reconnect to send', 'support-offline');
});
