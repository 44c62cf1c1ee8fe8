import { createTraderWithPairs, SKUS } from '../../test/offerFixtures';
import { uploadPhoto } from '../../test/pairFixtures';
import {
  advanceClock,
  injectProviderFault,
  startFailedTrade,
  startTrade,
} from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { pressControl, test } from '../support/fixtures';
import { captureAtHeight, captureState } from '../support/tradeCaptures';
import { openTrade } from '../support/trades';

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
  await captureState(refundedPage, 'Refunded in full', 'return-theirs-failed');
  await captureAtHeight(refundedPage, 'return-theirs-failed-full');

  const page = await openTrade(openApp, trade, accepter);
  await captureState(page, 'We’re sending your pair back', 'return-pending');
  await trade.dispatchParcelTo(accepter);
  await captureState(page, 'on its way back to you', 'return-mine-failed');
  await captureAtHeight(page, 'return-mine-failed-full');
  await pressControl(page, 'Inspection photo 1 of 3');
  await captureState(page, '1 of 3', 'return-evidence');
  await pressControl(page, 'Close photo');
  await trade.sendCarrierEvent(accepter, 'outboundParcel', 'delivered');
  await captureState(page, 'Correct the listing', 'return-delivered');
  await pressControl(page, 'Request a review');
  await captureState(page, 'Send for review', 'return-review-request');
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
  await captureState(page, 'Neither side passed', 'return-both-failed');
  await trade.requestReview(sender, 'I bought them at retail and still have the receipt.');
  await captureState(page, 'In review', 'return-review-pending');
  await trade.decideReview(sender, 'overturned');
  await captureState(page, 'Result overturned', 'return-review-overturned');
  await trade.requestReview(accepter);
  await trade.decideReview(accepter, 'upheld');
  await captureState(
    await openTrade(openApp, trade, accepter),
    'Result upheld',
    'return-review-upheld',
  );
});

test('one of five failed', async ({ openApp }) => {
  const accepter = await createTraderWithPairs(API_URL, Object.values(SKUS).slice(0, 5));
  const trade = await startTrade(API_URL, { status: 'received', accepter });
  await trade.passSide(accepter, accepter.pairs.slice(1));
  await trade.failSide(accepter, { reason: 'wrong_size', note: 'The tag reads US 10.' });
  const page = await openTrade(openApp, trade, accepter);
  await captureState(page, '1 of your 5 pairs', 'return-one-of-five');
  await captureAtHeight(page, 'return-one-of-five-full');
  const refundedPage = await openTrade(openApp, trade, trade.sender);
  await pressControl(refundedPage, 'Find another owner');
  await captureState(refundedPage, 'Which pair?', 'return-choose-pair');
});

test('a fail before my parcel reaches the centre', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
  await trade.receiveParcel(trade.accepter);
  await trade.failSide(trade.accepter);
  await captureState(
    await openTrade(openApp, trade, trade.sender),
    'Don’t ship',
    'return-do-not-ship',
  );

  const shippedTrade = await startTrade(API_URL, { status: 'in_transit' });
  await shippedTrade.receiveParcel(shippedTrade.accepter);
  await shippedTrade.failSide(shippedTrade.accepter);
  const page = await openTrade(openApp, shippedTrade, shippedTrade.sender);
  await captureState(page, 'straight back', 'return-on-arrival');
});

test('refund pending, undeliverable and lost', async ({ openApp }) => {
  await injectProviderFault(API_URL, 'refundPayment', 'pending');
  const trade = await startFailedTrade(API_URL);
  const page = await openTrade(openApp, trade, trade.sender);
  await captureState(page, 'Refund pending', 'return-refund-pending');
  await trade.deliverParcelTo(trade.sender, 'undeliverable');
  await captureState(page, 'we’ll ship again', 'return-undeliverable');
  await pressControl(page, 'Confirm your address');
  await captureState(page, 'Where should it go?', 'return-address');
  await pressControl(page, 'Ship to this address');
  await captureState(page, 'are coming back', 'return-reshipping');
  await trade.dispatchParcelTo(trade.sender);
  await trade.resolveParcel(trade.sender, 'outboundParcel', 'lost');
  await captureState(await openTrade(openApp, trade, trade.sender), 'Parcel lost', 'return-lost');
});

test('payment and shipping ran out of time', async ({ openApp }) => {
  const unpaidTrade = await startTrade(API_URL);
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment', cashCents: 4000 });
  await trade.receiveParcel(trade.accepter);
  await advanceClock(API_URL, 5 * 24 + 1);
  const unpaidPage = await openTrade(openApp, unpaidTrade, unpaidTrade.accepter);
  await captureState(unpaidPage, 'payment didn’t arrive', 'return-payment-timeout');
  const latePage = await openTrade(openApp, trade, trade.sender);
  await captureState(latePage, 'wasn’t shipped', 'return-shipping-timeout');
  const punctualPage = await openTrade(openApp, trade, trade.accepter);
  await captureState(punctualPage, 'didn’t ship', 'return-other-side-late');
});
