import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { addPairToWishlist, createMutualMatch } from '../../test/feedFixtures';
import { addPair } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, pressControl, test } from '../support/fixtures';

const IMPORTED_SKUS = ['FV5029-141', 'DD1391-102', 'BB550WT1', 'DQ3989-100', 'FV5029-006'];

async function captureWhenVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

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
  await captureWhenVisible(page, 'You both want this', 'feed-for-you');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'feed-for-you-scrolled');
  await pressControl(page, 'Following', 'tab');
  await captureWhenVisible(page, 'Added 5 pairs', 'feed-following');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 450);
  await captureScreen(page, 'feed-following-scrolled');
  await pressControl(page, 'Trending', 'tab');
  await captureWhenVisible(page, /Most traded|Popular with/, 'feed-trending');
  await page.context().setOffline(true);
  await pressControl(page, 'For you', 'tab');
  await captureWhenVisible(page, /offline/i, 'feed-offline');
});

test('a new member’s feed', async ({ openApp }) => {
  await addPair(await createTrader(API_URL), 'DD1391-100');
  const page = await openApp(await createTrader(API_URL));
  await captureWhenVisible(page, 'Find your next trade', 'feed-new-member');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 1700);
  await captureScreen(page, 'feed-new-member-scrolled');

  const pendingRoutes = [];
  await page.route(`${API_URL}/feed/following`, route => pendingRoutes.push(route));
  await pressControl(page, 'Following', 'tab');
  await captureScreen(page, 'feed-loading');
  await Promise.all(pendingRoutes.map(route => route.continue()));
  await captureWhenVisible(page, 'Collectors to follow', 'feed-following-empty');

  await page.route(`${API_URL}/feed/trending`, route => route.abort());
  await pressControl(page, 'Trending', 'tab');
  await captureWhenVisible(page, 'That didn’t load', 'feed-error');
});
