import { SKUS } from '../test/offerFixtures';
import {
  createTrustedTrader,
  FAIL_NOTE,
  injectProviderFault,
  startTrade,
} from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import {
  dispatchParcel,
  failSide,
  openInspection,
  passSide,
  receiveParcel,
} from './support/console';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';
import { expectHeading, openTrade } from './support/trades';

const TRUSTED_WAITING_MESSAGE = 'Your pair is verified; waiting on the other pair';

// Each check drives three instances of the app.
test.slow();

/** Opens the trade on both traders' phones, then scans both parcels in on the authenticator's. */
async function receiveBothParcels(openApp, trade) {
  const senderPage = await openTrade(openApp, trade, trade.sender);
  const accepterPage = await openTrade(openApp, trade, trade.accepter);
  const consolePage = await openApp(trade.authenticator);
  await openInspection(consolePage, trade.code);
  await receiveParcel(consolePage, trade.sender);
  await receiveParcel(consolePage, trade.accepter);
  return { senderPage, accepterPage, consolePage };
}

async function expectReturnTracking(page, trackingNumber) {
  await expectHeading(page, 'Return tracking');
  await expect(getVisibleText(page, new RegExp([...trackingNumber].join(' ?')))).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Shipped back to you · \w+ \d/ })).toBeVisible();
}

function getPairTile(page, pair) {
  return page.getByRole('button', { name: pair.shoe.name });
}

async function expectClosetSwap(page, givenPair, receivedPair) {
  await pressControl(page, 'Open your Closet');
  await expect(getPairTile(page, receivedPair)).toContainText('Untouchable');
  await expect(getPairTile(page, givenPair)).toHaveCount(0);
}

test('check 6: a Trusted Trader whose side passes first sees the waiting message', async ({
  openApp,
}) => {
  const sender = await createTrustedTrader(API_URL, [SKUS.darkMocha]);
  const trade = await startTrade(API_URL, { status: 'in_transit', sender });
  const { senderPage, accepterPage, consolePage } = await receiveBothParcels(openApp, trade);
  await expectHeading(senderPage, 'Your pair has reached our centre');

  await passSide(consolePage, sender);
  await expectHeading(senderPage, TRUSTED_WAITING_MESSAGE);
  await expect(getVisibleText(accepterPage, /^Passed$/)).toBeVisible();
  await expect(getVisibleText(accepterPage, TRUSTED_WAITING_MESSAGE)).toHaveCount(0);
});

test('check 7: when side 2 fails, trader 1 is refunded and both pairs get return tracking', async ({
  openApp,
}) => {
  const trade = await startTrade(API_URL, { status: 'in_transit', cashCents: 4000 });
  const { senderPage, accepterPage, consolePage } = await receiveBothParcels(openApp, trade);
  await passSide(consolePage, trade.sender);
  await failSide(consolePage, trade.accepter);

  await expect(getVisibleText(senderPage, /^Refunded in full$/)).toBeVisible();
  await expect(senderPage.getByLabel(/^Refunded to Visa.*4242: \$75.00/)).toBeVisible();
  await expect(getVisibleText(accepterPage, FAIL_NOTE)).toBeVisible();
  await expect(getVisibleText(senderPage, FAIL_NOTE)).toHaveCount(0);
  await expectReturnTracking(senderPage, await dispatchParcel(consolePage, trade.sender));
  await expectReturnTracking(accepterPage, await dispatchParcel(consolePage, trade.accepter));
  expect(await trade.readTrade()).toMatchObject({ status: 'refunded' });
});

test('check 8: delivered pairs swap Closets and add a row to the shoe’s trade history', async ({
  openApp,
}) => {
  const trade = await startTrade(API_URL, { status: 'in_transit', cashCents: 4300 });
  const [senderPair] = trade.sender.pairs;
  const [accepterPair] = trade.accepter.pairs;
  const { tradeCount } = await trade.sender.api.get(`/shoes/${accepterPair.shoeId}`);
  const { senderPage, accepterPage, consolePage } = await receiveBothParcels(openApp, trade);
  await passSide(consolePage, trade.sender);
  await passSide(consolePage, trade.accepter);
  await dispatchParcel(consolePage, trade.sender);
  await dispatchParcel(consolePage, trade.accepter);
  await trade.sendCarrierEvent(trade.accepter, 'outboundParcel', 'delivered');
  await pressControl(senderPage, 'My parcel has arrived');
  await pressControl(senderPage, 'Yes, I have it');

  await expect(getVisibleText(accepterPage, 'We’ve paid you the $43 cash top-up')).toBeVisible();
  await expectClosetSwap(accepterPage, accepterPair, senderPair);
  await expectClosetSwap(senderPage, senderPair, accepterPair);
  await getPairTile(senderPage, accepterPair).click();
  await pressControl(senderPage, /^Market data/);
  await expect(senderPage.getByLabel(/^Traded /).first()).toContainText('$43 cash');
  await expect(
    senderPage.getByRole('button', { name: `All trades · ${tradeCount + 1} pair` }),
  ).toBeVisible();
});

test('an unclaimed payout opens its claim link', async ({ openApp }) => {
  await injectProviderFault(API_URL, 'sendPayout', 'unclaimed');
  const trade = await startTrade(API_URL, { status: 'complete', cashCents: 3000 });
  const [{ claimUrl }] = (await trade.readTrade(trade.accepter)).payouts;
  const page = await openTrade(openApp, trade, trade.accepter);
  await page.context().route(claimUrl, route => route.fulfill({ body: 'Claim page' }));

  const claimPage = page.context().waitForEvent('page');
  await pressControl(page, 'Claim your payout');
  await expect(await claimPage).toHaveURL(claimUrl);
});

test('a fail recorded while the trader is offline shows on reconnection', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'received' });
  const page = await openTrade(openApp, trade, trade.accepter);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await trade.failSide(trade.accepter);
  await page.context().setOffline(false);
  await expectHeading(page, 'We’re sending your pair back to you');
});
