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
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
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
import { captureAtHeight, createTraderAtLimits } from '../support/tradeCaptures';

const captureWithText = createTextCapturer('console');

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
  await captureWithText(page, 'No reviews waiting', 'home-empty');
  await captureRequestStates(page, '**/inspection-queues/toReturn*', 'console-home', () =>
    pressControl(page, /^To return/, 'tab'),
  );
  await page.getByLabel('Trade code or tracking number').fill('0000-0000');
  await pressControl(page, 'Find parcel');
  await captureWithText(page, 'No trade has that code', 'home-unknown');

  await pressControl(page, 'Scan a parcel');
  await captureWithText(page, 'Point at the label', 'scanner');
  await page.getByLabel('Simulated scan').fill('unknown');
  await page.getByLabel('Simulated scan').press('Enter');
  await captureWithText(page, 'No trade has that code', 'scanner-unknown');
  await pressControl(page, 'Back');
  await denyPermissions(page);
  await pressControl(page, 'Scan a parcel');
  await captureWithText(page, 'can’t use your camera', 'scanner-denied');
});

test('a parcel is received, failed and returned', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit', cashCents: 4000 });
  const { sender, accepter, authenticator } = trade;
  const page = await openApp(authenticator);
  await openInspection(page, trade.code);
  await captureWithText(page, 'Mark received', 'receive');
  await receiveParcel(page, sender);
  await captureWithText(page, 'Check each pair', 'inspect');
  await passSide(page, sender);
  await captureWithText(page, 'Change to fail', 'passed');

  await receiveParcel(page, accepter);
  await pressControl(page, /^Fail /);
  await pressControl(page, 'Review and confirm');
  await captureWithText(page, 'A fail needs', 'fail-incomplete');
  await pressControl(page, 'Defect', 'radio');
  await pressControl(page, 'Review and confirm');
  await captureWithText(page, 'Add a photo for the sender', 'fail-no-evidence');
  await pressControl(page, 'Decide later');
  await fillFailForm(page, [PHOTO_PATH, PHOTO_PATH]);
  await page.getByRole('heading', { name: trade.code }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Both boxes go back', 'fail');
  await captureAtHeight(page, 'console-fail-full', 1100);
  await pressControl(page, 'Review and confirm');
  await captureWithText(page, 'Fail this pair?', 'fail-confirm');
  await confirmFail(page);
  await captureWithText(page, 'Prepare return', 'failed');

  await pressControl(page, 'Prepare return');
  await captureWithText(page, 'Open label', 'dispatch-return');
  await pressControl(page, 'Back');
  await dispatchParcel(page, accepter);
  await captureWithText(page, 'Continue with', 'dispatched');
  await pressControl(page, /^History/);
  await captureWithText(page, 'Trade agreed', 'history');
});

test('an onward parcel gets a new label', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'passed' });
  const page = await openSide(openApp, trade, trade.sender);
  await pressControl(page, 'Prepare shipment');
  await captureWithText(page, 'Open label', 'dispatch-onward');
  await trade.accepter.api.put(`/trades/${trade.id}/address`, {
    ...ADDRESS,
    line1: '9 Birch Lane',
  });
  await captureWithText(page, 'This parcel has a new label', 'dispatch-new-label');
  await page.getByLabel('Tracking number', { exact: true }).fill('12');
  await pressControl(page, 'Mark dispatched');
  await captureWithText(page, 'Enter the tracking number', 'dispatch-invalid');
});

test('a return whose label is not ready', async ({ openApp }) => {
  const trade = await startTrade(API_URL, {
    status: 'received',
    accepter: await createTraderAtLimits(),
  });
  await trade.devApi.post('/provider-faults', {
    operation: 'buyLabel',
    fault: 'fail_before',
    callCount: 100,
  });
  await trade.failSide(trade.accepter);
  const page = await openSide(openApp, trade, trade.accepter);
  await pressControl(page, 'Prepare return');
  await captureWithText(page, 'The label isn’t ready yet', 'dispatch-no-label');
  await trade.devApi.delete('/provider-faults');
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
  await captureWithText(page, 'Listed flaws', 'five-pairs');
  await captureAtHeight(page, 'console-five-pairs-full');
  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'inspect-offline');
});

test('a review', async ({ openApp }) => {
  const trade = await startFailedTrade(API_URL);
  await trade.requestReview(trade.accepter, 'I only tried them on indoors. Please look again.');
  const page = await openSide(openApp, trade, trade.accepter, await createAuthenticator(API_URL));
  await captureWithText(page, 'Overturn', 'review');
  await pressControl(page, 'Overturn');
  await page.getByLabel('Note for the sender').fill(REVIEW_NOTE);
  await captureWithText(page, 'Overturn this result?', 'review-confirm');
  await pressControl(page, 'Overturn result');
  await captureWithText(page, 'Result overturned', 'review-decided');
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
  await captureWithText(page, 'Retry refund', 'refund-failed');
  await pressControl(page, 'Retry refund');
  await trade.devApi.delete('/provider-faults');
  await pressControl(page, /^Send \$/);
  await captureWithText(page, /^Paid$/, 'refund-paid');

  await selectSide(page, trade.accepter);
  await captureWithText(page, 'Enter address', 'undeliverable');
  await pressControl(page, 'Enter address');
  await captureWithText(page, 'Save address', 'address');
});

test('queues, a stalled parcel and its compensation', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit' });
  await advanceClock(API_URL, 14 * 24);
  await startTrade(API_URL, { status: 'received' });
  await advanceClock(API_URL, 19);
  await startTrade(API_URL, { status: 'received' });
  const page = await openSide(openApp, trade, trade.sender, await createAuthenticator(API_URL));
  await captureWithText(page, 'No scan since', 'stalled');
  await pressControl(page, 'Mark lost');
  await captureWithText(page, 'Is this parcel lost?', 'lost-confirm');
  await pressControl(page, 'Yes, it’s lost');
  await captureWithText(page, 'Confirm compensation', 'compensation');
  await pressControl(page, 'Confirm compensation');
  await captureWithText(page, 'It’s paid once', 'compensation-confirm');
  await pressControl(page, 'Not now');

  await pressControl(page, 'Back');
  await captureWithText(page, 'Ready to inspect', 'home');
  await pressControl(page, /^Exceptions/, 'tab');
  await captureWithText(page, /overdue|left/, 'home-exceptions');
  await pressControl(page, /^To inspect/, 'tab');
  await captureRequestStates(page, `${API_URL}/inspections/*`, 'console-inspect', () =>
    page.getByRole('button', { name: 'Ready to inspect' }).first().click(),
  );
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'home-offline');
});
