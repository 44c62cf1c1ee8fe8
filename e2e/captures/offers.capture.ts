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
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, pressControl, test } from '../support/fixtures';
import { getMemberCard, openOfferBuilder, openTradesSegment } from '../support/offerNavigation';
import { toPagePoints } from '../support/textScale';
import { captureAtHeight, createTraderAtLimits } from '../support/tradeCaptures';

const MY_SKUS = [SKUS.lostAndFound, SKUS.grey990, SKUS.panda, SKUS.samba, SKUS.zebra];
const THEIR_SKUS = [SKUS.darkMocha, SKUS.bredReimagined, SKUS.samba, SKUS.panda];
const KEYBOARD_HEIGHT = toPagePoints(236);
const USED_PAIR = {
  condition: 'used',
  hasBox: false,
  flawNote: 'Light creasing on both toes and a scuff on the left heel.',
};

const captureWithText = createTextCapturer('offers');

let me, tom;

test.beforeEach(async () => {
  me = await createTraderWithPairs(API_URL, MY_SKUS);
  tom = await createTraderWithPairs(API_URL, THEIR_SKUS, 'tom');
});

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
  await tom.api.patch(`/closet/${usedPair.id}`, { willingness: 3 });
  await pressControl(page, 'Send offer');
  await captureWithText(page, 'is marked Untouchable', 'builder-refused');
  await pressControl(page, /^Even it/);
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to send', 'builder-offline');
});

test('builder states', async ({ openApp }) => {
  const page = await openApp(await createTraderWithPairs(API_URL, []), `/app/members/${tom.id}`);
  await captureRequestStates(page, /offers\/quote/, 'offers-builder', () =>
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
  await pressControl(page, 'Cancel offer');
  await captureWithText(page, 'Cancel this offer?', 'detail-cancel');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'Back');

  await openTradesSegment(page, 'Received');
  await captureWithText(page, 'Your move', 'list-received');
  await getMemberCard(page, tom).click();
  await captureWithText(page, 'countered your offer', 'detail-received');
  await page.getByRole('button', { name: /^Your offer/ }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Countered', 'detail-versions');
  await captureRequestStates(page, `${API_URL}/offers/${offer.id}`, 'offers-detail', () =>
    pressControl(page, /^Your offer/),
  );
  await captureWithText(page, 'This offer was countered', 'detail-countered');
  await pressControl(page, 'See the latest version');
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
  const collector = await createTraderAtLimits();
  const offer = await sendOffer(collector, me, collector.pairs, me.pairs, {
    cashCents: 500_000,
    cashPayer: 'from',
  });
  const page = await openApp(me);
  await openTradesSegment(page, 'Received');
  await captureWithText(page, 'They add $5,000', 'list-largest');
  await getMemberCard(page, collector).click();
  await captureWithText(page, 'sent you an offer', 'detail-largest');
  await captureAtHeight(page, 'offers-detail-largest-full');
  await pressControl(page, 'Counter');
  await captureWithText(page, /^Closest/, 'builder-largest');
  await pressControl(page, 'Back');
  await acceptOffer(me, offer);
  await captureWithText(page, 'View trade', 'detail-accepted');
});

test('a declined offer, and an offer of other members', async ({ openApp }) => {
  const offer = await sendFirstPairOffer(tom, me, { cashCents: 2500, cashPayer: 'from' });
  const page = await openApp(me, `/app/offers/${offer.id}`);
  await pressControl(page, 'Decline');
  await pressControl(page, 'Yes, decline it');
  await captureWithText(page, 'You declined this offer', 'detail-declined');
  const outsiderPage = await openApp(
    await createTraderWithPairs(API_URL, []),
    `/app/offers/${offer.id}`,
  );
  await captureWithText(outsiderPage, 'We can’t find this offer', 'detail-not-found');
});

test('list states', async ({ openApp }) => {
  const page = await openApp(me);
  await captureRequestStates(page, /offers\?segment/, 'offers-list', () =>
    openTradesSegment(page, 'Received'),
  );
  await captureWithText(page, 'No offers to answer', 'list-empty');
  await page.context().setOffline(true);
  await openTradesSegment(page, 'History');
  await captureWithText(page, 'Not saved on this phone', 'list-offline');
});
