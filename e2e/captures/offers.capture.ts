import {
  acceptOffer,
  createTraderWithPairs,
  sendCounter,
  sendFirstPairOffer,
  sendOffer,
  SKUS,
} from '../../test/offerFixtures';
import { addPair } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, pressControl, test } from '../support/fixtures';
import { getMemberCard, openOfferBuilder, openTradesSegment } from '../support/offerNavigation';

const MY_SKUS = [SKUS.lostAndFound, SKUS.grey990, SKUS.panda, SKUS.samba, SKUS.zebra];
const THEIR_SKUS = [SKUS.darkMocha, SKUS.bredReimagined, SKUS.samba, SKUS.panda];
/** With its unique suffix, this makes a username of the maximum length. */
const LONG_USERNAME_PREFIX = 'wmns_warehous';
const KEYBOARD_HEIGHT = 236;
const USED_PAIR = {
  condition: 'used',
  hasBox: false,
  flawNote: 'Light creasing on both toes and a scuff on the left heel.',
};

let me, tom;

test.beforeEach(async () => {
  me = await createTraderWithPairs(API_URL, MY_SKUS);
  tom = await createTraderWithPairs(API_URL, THEIR_SKUS, 'tom');
});

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `offers-${name}`);
}

/** Captures the skeleton while requests to `urlPattern` are pending, then the error once they fail. */
async function captureLoadFailure(page, urlPattern, name, openScreen) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(urlPattern, route => failure.then(() => route.abort()));
  await openScreen();
  await captureScreen(page, `offers-${name}-loading`);
  failRequests();
  await captureWithText(page, 'That didn’t load', `${name}-error`);
  await page.unroute(urlPattern);
  await pressControl(page, 'Try again');
}

test('builder', async ({ openApp }) => {
  const usedPair = await addPair(tom, SKUS.militaryBlue, USED_PAIR);
  await me.api.put(`/wishlist/${usedPair.shoeId}`, { sizes: [usedPair.sizeUS] });
  const page = await openOfferBuilder(openApp, me, tom);
  await pressControl(page, /Zebra/, 'checkbox');
  await page.getByRole('checkbox', { name: /Military Blue/ }).check();
  await captureWithText(page, /^Even it/, 'builder');

  await pressControl(page, /^Even it/);
  await pressControl(page, /^Photos and details of .*Military Blue/);
  await captureWithText(page, USED_PAIR.flawNote, 'builder-pair');
  await pressControl(page, 'Close');

  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  await page.getByLabel('Cash in dollars').click();
  await captureWithText(page, 'Even trade', 'builder-above-keyboard');
  await page.setViewportSize(viewport);

  await page.getByLabel('Cash in dollars').fill('5001');
  await pressControl(page, 'Search your Closet');
  await page.getByRole('textbox', { name: 'Search your Closet' }).fill('lost');
  await expect(page.getByRole('checkbox', { name: /Zebra/ })).toHaveCount(0);
  await pressControl(page, /Lost and Found/, 'checkbox');
  await captureWithText(page, 'Cash can be at most $5,000.', 'builder-search');

  await page.getByLabel('Cash in dollars').fill('5000');
  await pressControl(page, 'Close search');
  await pressControl(page, /^You give 2 pairs/);
  await captureWithText(page, 'Done', 'builder-selection');
  await pressControl(page, 'Done');
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to send', 'builder-offline');
});

test('builder states', async ({ openApp }) => {
  const page = await openApp(await createTraderWithPairs(API_URL, []), `/app/members/${tom.id}`);
  await captureLoadFailure(page, /offers\/quote/, 'builder', () =>
    pressControl(page, 'Make offer'),
  );
  await captureWithText(page, 'You have no pairs to offer', 'builder-empty');
});

test('negotiation and trade', async ({ openApp }) => {
  const usedPair = await addPair(tom, SKUS.militaryBlue, USED_PAIR);
  const offer = await sendFirstPairOffer(me, tom);
  await sendCounter(tom, offer, [usedPair], [me.pairs[0]], { cashCents: 4000, cashPayer: 'to' });
  const ana = await createTraderWithPairs(API_URL, [], 'ana');
  await sendOffer(me, ana, [me.pairs[0]], [await addPair(ana, SKUS.lostAndFound, { sizeUS: 11 })]);

  const page = await openApp(me);
  await openTradesSegment(page, 'Sent');
  await captureWithText(page, 'Size swap', 'list-sent');
  await getMemberCard(page, ana).click();
  await captureWithText(page, 'Waiting for an answer', 'detail-sent');
  await pressControl(page, 'Back');

  await openTradesSegment(page, 'Received');
  await captureWithText(page, 'Your move', 'list-received');
  await getMemberCard(page, tom).click();
  await captureWithText(page, 'countered your offer', 'detail-received');
  await page.getByRole('button', { name: /^Your offer/ }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Countered', 'detail-versions');
  await pressControl(page, 'Accept');
  await captureWithText(page, 'Accept this offer?', 'detail-accept');

  await pressControl(page, 'Accept and check out');
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await page.goto('/');
  await openTradesSegment(page, 'Active');
  await captureWithText(page, 'Payment due', 'list-active');
  await openTradesSegment(page, 'History');
  await pressControl(page, 'Closed offers', 'radio');
  await captureWithText(page, 'Expired', 'list-closed');
  await getMemberCard(page, ana).click();
  await captureWithText(page, 'This offer expired', 'detail-expired');
  await pressControl(page, 'Make a new offer');
  await captureWithText(page, 'We left out 1 pair', 'builder-unavailable');
});

test('largest offer', async ({ openApp }) => {
  const collector = await createTraderWithPairs(
    API_URL,
    [...THEIR_SKUS, SKUS.militaryBlue],
    LONG_USERNAME_PREFIX,
  );
  const offer = await sendOffer(collector, me, collector.pairs, me.pairs, {
    cashCents: 500_000,
    cashPayer: 'from',
  });
  const page = await openApp(me);
  await openTradesSegment(page, 'Received');
  await captureWithText(page, 'They add $5,000', 'list-largest');
  await captureLoadFailure(page, `${API_URL}/offers/${offer.id}`, 'detail', () =>
    getMemberCard(page, collector).click(),
  );
  await captureWithText(page, 'sent you an offer', 'detail-largest');
  await pressControl(page, 'Counter');
  await captureWithText(page, /^Even it/, 'builder-largest');
  await pressControl(page, 'Back');
  await acceptOffer(me, offer);
  await captureWithText(page, 'View trade', 'detail-accepted');
});

test('list states', async ({ openApp }) => {
  const page = await openApp(me);
  await captureLoadFailure(page, /offers\?segment/, 'list', () =>
    openTradesSegment(page, 'Received'),
  );
  await captureWithText(page, 'No offers to answer', 'list-empty');
  await page.context().setOffline(true);
  await openTradesSegment(page, 'History');
  await captureWithText(page, 'Not saved on this phone', 'list-offline');
});
