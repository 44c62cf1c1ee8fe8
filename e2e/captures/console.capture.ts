import {
  ADDRESS,
  createAuthenticator,
  createTrader,
  createUniqueName,
} from '../../test/apiFixtures';
import { SKUS } from '../../test/offerFixtures';
import { addPair, PHOTO_PATH, uploadPhoto } from '../../test/pairFixtures';
import { advanceClock, REVIEW_NOTE, startFailedTrade, startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import {
  confirmFail,
  dispatchParcel,
  fillFailForm,
  openInspection,
  passSide,
  receiveParcel,
  selectSide,
} from '../support/console';
import { pressControl, test } from '../support/fixtures';
import { denyPermissions } from '../support/permissions';
import { captureAtHeight, captureState, holdRequests } from '../support/tradeCaptures';

function openSide(openApp, trade, trader, authenticator = trade.authenticator) {
  return openApp(authenticator, `/app/inspections/${trade.id}?userId=${trader.id}`);
}

test('the console and scanner', async ({ openApp }) => {
  const page = await openApp(await createAuthenticator(API_URL));
  // Every test shares the queues, so none is reliably empty.
  await page.route('**/inspection-queues/reviews*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await pressControl(page, /^Reviews/, 'tab');
  await captureState(page, 'No reviews waiting', 'console-home-empty');
  const failRequests = await holdRequests(page, '**/inspection-queues/toReturn*');
  await pressControl(page, /^To return/, 'tab');
  await captureState(page, 'To return · oldest first', 'console-home-loading');
  failRequests();
  await captureState(page, 'That didn’t load', 'console-home-error');

  await pressControl(page, 'Scan a parcel');
  await captureState(page, 'Point at the label', 'console-scanner');
  await page.getByLabel('Simulated scan').fill('unknown');
  await page.getByLabel('Simulated scan').press('Enter');
  await captureState(page, 'No trade has that code', 'console-scanner-unknown');
  await pressControl(page, 'Back');
  await denyPermissions(page);
  await pressControl(page, 'Scan a parcel');
  await captureState(page, 'can’t use your camera', 'console-scanner-denied');
});

test('a parcel is received, failed and returned', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit', cashCents: 4000 });
  const { sender, accepter, authenticator } = trade;
  const page = await openApp(authenticator);
  await openInspection(page, trade.code);
  await captureState(page, 'Mark received', 'console-receive');
  await receiveParcel(page, sender);
  await captureState(page, 'Check each pair', 'console-inspect');
  await passSide(page, sender);
  await captureState(page, 'Change to fail', 'console-passed');

  await receiveParcel(page, accepter);
  await pressControl(page, /^Fail /);
  await pressControl(page, 'Review and confirm');
  await captureState(page, 'A fail needs', 'console-fail-incomplete');
  await pressControl(page, 'Decide later');
  await fillFailForm(page, [PHOTO_PATH, PHOTO_PATH]);
  await page.getByRole('heading', { name: trade.code }).scrollIntoViewIfNeeded();
  await captureState(page, 'Both boxes go back', 'console-fail');
  await captureAtHeight(page, 'console-fail-full', 1100);
  await pressControl(page, 'Review and confirm');
  await captureState(page, 'Fail this pair?', 'console-fail-confirm');
  await confirmFail(page);
  await captureState(page, 'Prepare return', 'console-failed');

  await pressControl(page, 'Prepare return');
  await captureState(page, 'Open label', 'console-dispatch-return');
  await pressControl(page, 'Back');
  await dispatchParcel(page, accepter);
  await captureState(page, 'Continue with', 'console-dispatched');
  await pressControl(page, /^History/);
  await captureState(page, 'Trade agreed', 'console-history');
});

test('an onward parcel gets a new label', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'passed' });
  const page = await openSide(openApp, trade, trade.sender);
  await pressControl(page, 'Prepare shipment');
  await captureState(page, 'Open label', 'console-dispatch-onward');
  await trade.accepter.api.put(`/trades/${trade.id}/address`, {
    ...ADDRESS,
    line1: '9 Birch Lane',
  });
  await captureState(page, 'This parcel has a new label', 'console-dispatch-new-label');
});

test('five pairs, a long username and an earlier verdict', async ({ openApp }) => {
  const trader = await createTrader(API_URL, { username: createUniqueName('sneakerheadww') });
  const earlierTrade = await startTrade(API_URL, {
    status: 'received',
    sender: { ...trader, pairs: [await addPair(trader, SKUS.lostAndFound)] },
  });
  await earlierTrade.failSide(earlierTrade.sender, {
    reason: 'not_authentic',
    note: 'The size tag’s font and the heel stitching don’t match.',
  });
  const pairs = [
    await addPair(trader, SKUS.lostAndFound, {
      condition: 'used',
      flawNote: 'Light creasing on the left toe, and the box lid is torn.',
      photoUrls: [await uploadPhoto(trader), await uploadPhoto(trader)],
    }),
  ];
  for (const sku of [SKUS.panda, SKUS.darkMocha, SKUS.grey990, SKUS.samba]) {
    pairs.push(await addPair(trader, sku));
  }
  const trade = await startTrade(API_URL, { status: 'received', sender: { ...trader, pairs } });
  await trade.passSide(trade.sender, pairs.slice(1, 3));
  const page = await openSide(openApp, trade, trader);
  await captureState(page, 'Listed flaws', 'console-five-pairs');
  await captureAtHeight(page, 'console-five-pairs-full');
  await page.context().setOffline(true);
  await captureState(page, 'You’re offline', 'console-inspect-offline');
});

test('a review', async ({ openApp }) => {
  const trade = await startFailedTrade(API_URL);
  await trade.requestReview(trade.accepter, 'I only tried them on indoors. Please look again.');
  const page = await openSide(openApp, trade, trade.accepter, await createAuthenticator(API_URL));
  await captureState(page, 'Overturn', 'console-review');
  await pressControl(page, 'Overturn');
  await page.getByLabel('Note for the sender').fill(REVIEW_NOTE);
  await captureState(page, 'Overturn this result?', 'console-review-confirm');
  await pressControl(page, 'Overturn result');
  await captureState(page, 'Result overturned', 'console-review-decided');
});

test('a failed refund and an undeliverable parcel', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'received', cashCents: 500_000 });
  await trade.devApi.post('/provider-faults', {
    operation: 'refundPayment',
    fault: 'failed',
    callCount: 100,
  });
  await trade.failSide(trade.accepter);
  await trade.deliverParcelTo(trade.accepter, 'undeliverable');
  const page = await openSide(openApp, trade, trade.sender);
  await captureState(page, 'Retry refund', 'console-refund-failed');
  await pressControl(page, 'Retry refund');
  await trade.devApi.delete('/provider-faults');
  await pressControl(page, /^Send \$/);
  await captureState(page, /^Paid$/, 'console-refund-paid');

  await selectSide(page, trade.accepter);
  await captureState(page, 'Enter address', 'console-undeliverable');
  await pressControl(page, 'Enter address');
  await captureState(page, 'Save address', 'console-address');
});

test('queues, a stalled parcel and its compensation', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit' });
  await advanceClock(API_URL, 14 * 24);
  await startTrade(API_URL, { status: 'received' });
  await advanceClock(API_URL, 19);
  await startTrade(API_URL, { status: 'received' });
  const page = await openSide(openApp, trade, trade.sender, await createAuthenticator(API_URL));
  await captureState(page, 'No scan since', 'console-stalled');
  await pressControl(page, 'Mark lost');
  await captureState(page, 'Is this parcel lost?', 'console-lost-confirm');
  await pressControl(page, 'Yes, it’s lost');
  await captureState(page, 'Confirm compensation', 'console-compensation');
  await pressControl(page, 'Confirm compensation');
  await captureState(page, 'It’s paid once', 'console-compensation-confirm');
  await pressControl(page, 'Not now');

  await pressControl(page, 'Back');
  await captureState(page, 'Ready to inspect', 'console-home');
  await pressControl(page, /^Exceptions/, 'tab');
  await captureState(page, /overdue|left/, 'console-home-exceptions');
  await pressControl(page, /^To inspect/, 'tab');
  const failRequests = await holdRequests(page, `${API_URL}/inspections/*`);
  await page.getByRole('button', { name: 'Ready to inspect' }).first().click();
  await captureState(page, /^Inspect$/, 'console-inspect-loading');
  failRequests();
  await captureState(page, 'That didn’t load', 'console-inspect-error');
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await captureState(page, 'You’re offline', 'console-home-offline');
});
