import { acceptOffer, createTraderWithPairs, sendOffer, SKUS } from '../test/offerFixtures';
import { startFailedTrade } from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import { expect, pressControl, test } from './support/fixtures';
import { getMemberCard, openOfferBuilder, openTradesSegment } from './support/offerNavigation';

let me, other;

test.beforeEach(async () => {
  me = await createTraderWithPairs(API_URL, [SKUS.lostAndFound, SKUS.samba]);
  other = await createTraderWithPairs(API_URL, [SKUS.darkMocha, SKUS.panda]);
});

/** Returns an array that collects the URL of each later request of `resourceType`. */
function recordRequestUrls(page, resourceType) {
  const urls = [];
  page.on('request', request => {
    if (request.resourceType() === resourceType && request.url().startsWith(API_URL)) {
      urls.push(new URL(request.url()));
    }
  });
  return urls;
}

function expectOnlyThumbnails(imageUrls) {
  return expect
    .poll(() => new Set(imageUrls.map(url => url.searchParams.get('size'))))
    .toEqual(new Set(['thumbnail']));
}

function receiveOffer(pairIndex) {
  return sendOffer(other, me, [other.pairs[pairIndex]], [me.pairs[pairIndex]]);
}

test('sending an offer refetches only offers, their counts and For you', async ({ openApp }) => {
  const page = await openOfferBuilder(openApp, me, other);
  await pressControl(page, /Lost and Found/, 'checkbox');
  await pressControl(page, /Panda/, 'checkbox');
  await pressControl(page, /^Even it/);
  const urls = recordRequestUrls(page, 'xhr');
  await pressControl(page, 'Send offer');
  await expect(getMemberCard(page, other)).toBeVisible();

  expect(new Set(urls.map(url => url.pathname))).toEqual(
    new Set(['/offers', '/offers/action-counts', '/feed/for-you']),
  );
});

test('the lists load thumbnails and request nothing per row', async ({ openApp }) => {
  const offer = await receiveOffer(0);
  const trade = await acceptOffer(me, await receiveOffer(1));
  const page = await openApp(me);
  const apiUrls = recordRequestUrls(page, 'xhr');
  const imageUrls = recordRequestUrls(page, 'image');
  await openTradesSegment(page, 'Received');
  await expect(getMemberCard(page, other)).toContainText('Your move');
  await openTradesSegment(page, 'Active');
  await expect(getMemberCard(page, other)).toContainText('Payment due');

  expect(apiUrls.join()).not.toMatch(new RegExp([offer.id, trade.id, other.id].join('|')));
  await expectOnlyThumbnails(imageUrls);
});

test('a console queue loads thumbnails and requests nothing per row', async ({ openApp }) => {
  const { authenticator } = await startFailedTrade(API_URL, { sender: me, accepter: other });
  const page = await openApp(authenticator);
  const apiUrls = recordRequestUrls(page, 'xhr');
  const imageUrls = recordRequestUrls(page, 'image');
  await pressControl(page, /^To return/, 'tab');
  await expect(page.getByRole('button', { name: 'Ready to return' }).first()).toBeVisible();

  expect(apiUrls.join()).not.toContain('/inspections/');
  await expectOnlyThumbnails(imageUrls);
});
