import { createTrader } from '../../test/apiFixtures';
import { createMutualMatch } from '../../test/feedFixtures';
import { SKUS } from '../../test/offerFixtures';
import { addPair, findShoe } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';

const SIZES_BY_SKU = {
  [SKUS.samba]: [10.5],
  'DD1503-101': [9, 9.5, 10, 10.5, 11, 11.5, 12],
  [SKUS.grey990]: [10, 10.5],
  [SKUS.bredReimagined]: [10.5],
};

const captureWithText = createTextCapturer('wishlist');

async function openWishlist(page) {
  await openTab(page, 'Closet');
  await pressControl(page, /^Wishlist/, 'tab');
}

test('a Wishlist with matches', async ({ openApp }) => {
  const { viewer } = await createMutualMatch(API_URL);
  const otherOwner = await createTrader(API_URL);
  await addPair(otherOwner, SKUS.grey990);
  await addPair(otherOwner, SKUS.bredReimagined);
  for (const [sku, sizes] of Object.entries(SIZES_BY_SKU)) {
    await viewer.api.put(`/wishlist/${(await findShoe(viewer, sku)).id}`, { sizes });
  }
  const page = await openApp(viewer);
  await openWishlist(page);
  await captureWithText(page, /available/, 'list');
  await getVisibleText(page, /a pair of yours$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'wishlist-matches');

  await pressControl(page, /^Edit or remove .* Dark Mocha/);
  await captureScreen(page, 'wishlist-edit');
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to change', 'edit-offline');
  await page.context().setOffline(false);
  await pressControl(page, 'Remove from Wishlist');
  await captureWithText(page, 'Undo', 'removed');

  await pressControl(page, 'Open search');
  await page.getByLabel('Search your Wishlist').fill('foamposite');
  await captureWithText(page, 'Not on your Wishlist', 'no-match');
});

test('an empty Wishlist and its first shoe', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await captureRequestStates(page, `${API_URL}/wishlist?*`, 'wishlist', () => openWishlist(page));
  await captureWithText(page, 'What are you after?', 'empty');

  await pressControl(page, 'Add a shoe');
  await page.getByLabel('Search shoes').fill('dunk panda');
  await page
    .getByRole('button', { name: /^Add .*Panda.* to Wishlist/ })
    .first()
    .click();
  await captureScreen(page, 'wishlist-add-sizes');
  await pressControl(page, 'Save to Wishlist');
  await expect(page.getByRole('button', { name: /^Edit Wishlist sizes/ })).toBeVisible();
  await captureScreen(page, 'wishlist-add');
  await pressControl(page, 'Not here? Add an unlisted shoe');
  await captureScreen(page, 'wishlist-add-unlisted');
});
