import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { addPairToWishlist, createMutualMatch } from '../../test/feedFixtures';
import { addPair } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';

const IMPORTED_SKUS = ['FV5029-141', 'DD1391-102', 'BB550WT1', 'DQ3989-100', 'FV5029-006'];

const captureWithText = createTextCapturer('feed');

test('the three feeds', async ({ openApp }) => {
  const { viewer, owner } = await createMutualMatch(API_URL, { username: createUniqueName('tom') });
  const importer = await createTrader(API_URL, { username: createUniqueName('grail_hunters') });
  await importer.api.post('/imports', {
    rows: [['sku', 'size', 'condition'], ...IMPORTED_SKUS.map(sku => [sku, '10.5', 'deadstock'])],
  });
  await addPair(viewer, 'M990GL6');
  await addPairToWishlist(viewer, await addPair(importer, 'CP9654'));
  await viewer.api.put(`/follows/${owner.id}`);
  await viewer.api.put(`/follows/${importer.id}`);

  const page = await openApp(viewer);
  await captureWithText(page, 'You both want this', 'for-you');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'feed-for-you-scrolled');
  await pressControl(page, 'Following', 'tab');
  await captureWithText(page, 'Added 5 pairs', 'following');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 450);
  await captureScreen(page, 'feed-following-scrolled');
  await pressControl(page, 'Trending', 'tab');
  await captureWithText(page, 'Catalogue values', 'trending');
  await page.context().setOffline(true);
  await pressControl(page, 'For you', 'tab');
  await captureWithText(page, /offline/i, 'offline');
});

test('a new member’s feed', async ({ openApp }) => {
  await addPair(await createTrader(API_URL), 'DD1391-100');
  const page = await openApp(await createTrader(API_URL));
  await captureWithText(page, 'Find your next trade', 'new-member');

  await captureRequestStates(page, `${API_URL}/feed/following`, 'feed-following', () =>
    pressControl(page, 'Following', 'tab'),
  );
  await captureWithText(page, 'Collectors to follow', 'following-empty');
  await captureRequestStates(page, `${API_URL}/feed/trending`, 'feed-trending', () =>
    pressControl(page, 'Trending', 'tab'),
  );
});

test('For you while loading, failing and empty', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL), 'about:blank');
  const feedUrl = `${API_URL}/feed/for-you`;
  await page.route(/\/feed\/for-you/, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await captureRequestStates(page, feedUrl, 'feed-for-you', () => page.goto('/'));
  await captureWithText(page, 'No matches yet', 'for-you-empty');
});

test('a new member in a size that nobody lists', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL, { sizeUS: 17.5 }));
  await captureWithText(page, 'Shoes you might like', 'brand-shoes');
});

test('changes to a followed collector’s pair and Wishlist', async ({ openApp }) => {
  const { viewer, owner, myPair } = await createMutualMatch(API_URL);
  await viewer.api.put(`/follows/${owner.id}`);
  const pair = await addPair(owner, 'FV5029-141', { willingness: 3 });
  await owner.api.put(`/wishlist/${myPair.shoeId}`, { sizes: [10, 10.5, 11] });
  await owner.api.patch(`/closet/${pair.id}`, { willingness: 1 });

  const page = await openApp(viewer);
  await pressControl(page, 'Following', 'tab');
  await captureWithText(page, 'Now up for trade', 'following-changes');
});
