import { uploadPhoto } from '../../test/pairFixtures';
import {
  advanceClock,
  createTraderWithoutAddress,
  injectProviderFault,
  startFailedTrade,
  startTrade,
} from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { createTextCapturer } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';
import { openTradesSegment } from '../support/offerNavigation';
import { captureAtHeight, createTraderAtLimits } from '../support/tradeCaptures';
import { openTrade } from '../support/trades';

const captureWithText = createTextCapturer('return');

/** Uploads three close-ups of the pair's stock image. */
async function uploadEvidence(page, authenticator, pair) {
  const photoUrls = [];
  for (const position of ['8% 70%', '50% 55%', '90% 75%']) {
    const background = `#d8d2c4 url(${API_URL}${pair.coverUrl}) ${position} / 320% no-repeat`;
    await page.setContent(`<div style="width: 300px; height: 300px; background: ${background}">`);
    const image = await page.locator('div').screenshot();
    photoUrls.push(
      await uploadPhoto(authenticator, new File([image], 'evidence.png', { type: 'image/png' })),
    );
  }
  return photoUrls;
}

test('my pair failed, and theirs failed', async ({ openApp, page: blankPage }) => {
  const trade = await startTrade(API_URL, { status: 'received', cashCents: 4000 });
  const { sender, accepter, authenticator } = trade;
  await trade.passSide(sender);
  await trade.failSide(accepter, {
    photoUrls: await uploadEvidence(blankPage, authenticator, accepter.pairs[0]),
  });
  await trade.dispatchParcelTo(sender);
  const refundedPage = await openTrade(openApp, trade, sender);
  await captureWithText(refundedPage, 'Refunded in full', 'theirs-failed');
  await captureAtHeight(refundedPage, 'return-theirs-failed-full');
  await pressControl(refundedPage, 'Back');
  await openTradesSegment(refundedPage, 'Active');
  await captureWithText(refundedPage, 'Was for', 'list-active');
  await refundedPage.close();

  const page = await openTrade(openApp, trade, accepter);
  await captureWithText(page, 'We’re sending your pair back', 'pending');
  await trade.dispatchParcelTo(accepter);
  await captureWithText(page, 'on its way back to you', 'mine-failed');
  await captureAtHeight(page, 'return-mine-failed-full');
  await pressControl(page, 'Inspection photo 1 of 3');
  await captureWithText(page, '1 of 3', 'evidence');
  await pressControl(page, 'Close photo');
  await trade.sendCarrierEvent(accepter, 'outboundParcel', 'delivered');
  await captureWithText(page, 'Correct the listing', 'delivered');
  await pressControl(page, 'Request a review');
  await captureWithText(page, 'Send for review', 'review-request');
  await pressControl(page, 'Send for review');
  await captureWithText(page, 'In review', 'review-requested');
});

test('both failed, and both reviews', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'received', cashCents: 4000 });
  const { sender, accepter } = trade;
  await trade.failSide(sender, {
    reason: 'not_authentic',
    note: 'The size tag differs from retail.',
  });
  await trade.failSide(accepter);
  const page = await openTrade(openApp, trade, sender);
  await captureWithText(page, 'Neither side passed', 'both-failed');
  await trade.requestReview(sender, 'I bought them at retail and still have the receipt.');
  await captureWithText(page, 'In review', 'review-pending');
  await trade.decideReview(sender, 'overturned');
  await captureWithText(page, 'Result overturned', 'review-overturned');
  await trade.requestReview(accepter);
  await trade.decideReview(accepter, 'upheld');
  await captureWithText(
    await openTrade(openApp, trade, accepter),
    'Result upheld',
    'review-upheld',
  );
});

test('one of five failed', async ({ openApp }) => {
  const accepter = await createTraderAtLimits();
  const trade = await startTrade(API_URL, { status: 'received', accepter });
  await trade.passSide(accepter, accepter.pairs.slice(1));
  await trade.failSide(accepter, { reason: 'wrong_size', note: 'The tag reads US 10.' });
  const page = await openTrade(openApp, trade, accepter);
  await captureWithText(page, '1 of your 5 pairs', 'one-of-five');
  await captureAtHeight(page, 'return-one-of-five-full');
  const refundedPage = await openTrade(openApp, trade, trade.sender);
  await pressControl(refundedPage, 'Find another owner');
  await captureWithText(refundedPage, 'Which pair?', 'choose-pair');
});

test('a fail before my parcel reaches the centre', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
  await trade.receiveParcel(trade.accepter);
  await trade.failSide(trade.accepter);
  await captureWithText(await openTrade(openApp, trade, trade.sender), 'Don’t ship', 'do-not-ship');

  const shippedTrade = await startTrade(API_URL, { status: 'in_transit' });
  await shippedTrade.receiveParcel(shippedTrade.accepter);
  await shippedTrade.failSide(shippedTrade.accepter);
  const page = await openTrade(openApp, shippedTrade, shippedTrade.sender);
  await captureWithText(page, 'straight back', 'on-arrival');
});

test('refund pending, undeliverable and lost', async ({ openApp }) => {
  await injectProviderFault(API_URL, 'refundPayment', 'pending');
  const trade = await startFailedTrade(API_URL);
  const page = await openTrade(openApp, trade, trade.sender);
  await captureWithText(page, 'Refund pending', 'refund-pending');
  await trade.deliverParcelTo(trade.sender, 'undeliverable');
  await captureWithText(page, 'we’ll ship again', 'undeliverable');
  await pressControl(page, 'Confirm your address');
  await captureWithText(page, 'Where should it go?', 'address');
  await pressControl(page, 'Ship to this address');
  await captureWithText(page, 'are coming back', 'reshipping');
  await trade.dispatchParcelTo(trade.sender);
  await trade.resolveParcel(trade.sender, 'outboundParcel', 'lost');
  await captureWithText(await openTrade(openApp, trade, trade.sender), 'Parcel lost', 'lost');
});

test('payment and shipping ran out of time', async ({ openApp }) => {
  const unpaidTrade = await startTrade(API_URL, {
    accepter: await createTraderWithoutAddress(API_URL),
  });
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment', cashCents: 4000 });
  await trade.receiveParcel(trade.accepter);
  await advanceClock(API_URL, 5 * 24 + 1);
  const unpaidPage = await openTrade(openApp, unpaidTrade, unpaidTrade.accepter);
  await captureWithText(unpaidPage, 'payment didn’t arrive', 'payment-timeout');
  await unpaidTrade.receiveParcel(unpaidTrade.accepter);
  await captureWithText(unpaidPage, 'Add your address', 'address-needed');
  const latePage = await openTrade(openApp, trade, trade.sender);
  await captureWithText(latePage, 'wasn’t shipped', 'shipping-timeout');
  const punctualPage = await openTrade(openApp, trade, trade.accepter);
  await captureWithText(punctualPage, 'didn’t ship', 'other-side-late');
  await trade.deliverParcelTo(trade.accepter);
  const historyPage = await openApp(trade.accepter);
  await openTradesSegment(historyPage, 'History');
  await captureWithText(historyPage, 'back with you', 'list-history');
});
