import {
  ACCEPTED_CARD_NUMBER,
  advanceClock,
  createTraderWithoutAddress,
  DECLINED_CARD_NUMBER,
  injectProviderFault,
  startTrade,
} from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { createTextCapturer } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';
import { captureAtHeight, createTraderAtLimits } from '../support/tradeCaptures';
import { openTrade, payWithCard } from '../support/trades';

const captureWithText = createTextCapturer('checkout');

test('checkout', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { cashCents: 4000 });
  const page = await openTrade(openApp, trade, trade.sender);
  await pressControl(page, /^Check out/);
  await captureWithText(page, 'Card number', 'form');
  await page.getByLabel('Card number').fill('4242424242424241');
  await page.getByLabel('Expiry').fill('0121');
  await pressControl(page, 'Pay $75.00');
  await captureWithText(page, 'This card has expired.', 'errors');
  await payWithCard(page, DECLINED_CARD_NUMBER);
  await captureWithText(page, 'Your card was declined', 'declined');
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to pay', 'offline');
  await page.context().setOffline(false);
  await injectProviderFault(API_URL, 'capturePayment', 'timeout_after');
  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await captureWithText(page, 'We’re confirming your payment', 'processing');
});

test('checkout at the limits, without an address', async ({ openApp }) => {
  const sender = await createTraderWithoutAddress(API_URL);
  const accepter = await createTraderAtLimits();
  const trade = await startTrade(API_URL, { sender, accepter, cashCents: 500_000 });
  const page = await openTrade(openApp, trade, sender);
  await pressControl(page, /^Check out/);
  await captureWithText(page, 'Add shipping address', 'no-address');
  await captureAtHeight(page, 'checkout-no-address-full');
  await advanceClock(API_URL, 25);
  await captureWithText(page, 'This trade is off', 'cancelled');
});
