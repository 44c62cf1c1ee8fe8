import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { addReturnedPair, requestPair } from '../../test/closetFixtures';
import { addPair, PHOTO_PATH, uploadPhoto } from '../../test/pairFixtures';
import { startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { choosePhotos, openUsedPairForm } from '../support/closet';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';
import { denyPermissions } from '../support/permissions';

async function captureOnceVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `closet-${name}`);
}

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Close sheet' })).toBeHidden();
}

async function addUsedPair(owner) {
  return addPair(owner, 'DZ5485-612', {
    condition: 'used',
    hasBox: false,
    flawNote: 'Light creasing on both toes and a small scuff on the left heel.',
    photoUrls: [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)],
  });
}

function lockPair(owner, pair) {
  return startTrade(API_URL, { sender: { ...owner, pairs: [pair] } });
}

test('loading, error, empty and quick add', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await page.route(`${API_URL}/closet?*`, () => undefined);
  await openTab(page, 'Closet');
  await captureScreen(page, 'closet-loading');

  await page.route(`${API_URL}/closet?*`, route => route.abort());
  await page.reload();
  await openTab(page, 'Closet');
  await captureOnceVisible(page, 'That didn’t load', 'error');

  await page.unrouteAll();
  await pressControl(page, 'Try again');
  await captureOnceVisible(page, 'Start with one pair', 'empty');

  await pressControl(page, 'Add a pair');
  await page.getByLabel('Search shoes').fill('dunk low');
  await pressControl(page, 'Quick add Nike Dunk Low UNC');
  await captureOnceVisible(page, 'Stock photo', 'quick-add');
  await pressControl(page, 'Add to Closet');
  await captureOnceVisible(page, '1 pair added', 'added');
});

test('the grid', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  await addPair(owner, 'DD1503-101', { sizeUS: 12 });
  await addPair(owner, 'CP9654', { sizeUS: 11, willingness: 3 });
  await lockPair(owner, await addPair(owner, 'FV5029-141', { sizeUS: 11 }));
  await addPair(owner, 'M990GL6', { willingness: 2 });
  await addPair(owner, 'DZ5485-612', { condition: 'used' });
  const page = await openApp(owner);
  await openTab(page, 'Closet');
  await captureOnceVisible(page, 'In a trade', 'grid');

  await pressControl(page, 'Brand');
  await captureOnceVisible(page, 'All brands', 'brand-filter');
  await pressControl(page, 'Jordan', 'radio');
  await pressControl(page, 'Open search');
  await page.getByLabel('Search your Closet').fill('samba');
  await captureOnceVisible(page, 'No pairs match', 'no-match');
  await pressControl(page, 'Show all pairs');

  await pressControl(page, 'Closet options');
  await captureOnceVisible(page, 'Export as CSV', 'menu');
  await pressControl(page, /^Select pairs/);
  await pressControl(page, /In a trade/, 'checkbox');
  await pressControl(page, /Lost and Found/, 'checkbox');
  await captureOnceVisible(page, '2 selected', 'selection');
  await pressControl(page, 'Set willingness');
  await pressControl(page, 'Untouchable', 'radio');
  await captureOnceVisible(page, 'will expire', 'bulk-willingness');
  await owner.api.post('/imports', {
    rows: [
      ['sku', 'size', 'condition', 'willingness'],
      ['B75806', '10', 'used', '1'],
    ],
  });
  await pressControl(page, 'Update 2 pairs');
  await captureOnceVisible(page, 'We skipped', 'bulk-skipped');
  await pressControl(page, 'Done');

  await pressControl(page, '1 pair needs photos', 'checkbox');
  await expect(getVisibleText(page, 'In a trade')).toBeHidden();
  await page.context().setOffline(true);
  await captureOnceVisible(page, 'Offline.', 'offline');
  await pressControl(page, /Needs photos/);
  await captureOnceVisible(page, 'Add photos', 'pair-needs-photos');
});

test('the full form', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openUsedPairForm(page);
  await captureOnceVisible(page, 'Add at least one photo', 'form');

  const uploadHandlers = [route => route.continue(), () => undefined, route => route.abort()];
  await page.route(`${API_URL}/media`, route => uploadHandlers.shift()(route));
  await choosePhotos(page, [PHOTO_PATH, PHOTO_PATH, PHOTO_PATH]);
  await captureOnceVisible(page, 'Retry upload', 'form-uploads');
  await pressControl(page, /^Photo 2/);
  await captureOnceVisible(page, 'Make it the cover', 'form-photo-menu');
  await closeSheet(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await pressControl(page, /DZ5485-612/);
  await captureOnceVisible(page, 'We kept what you entered', 'form-draft');
  await pressControl(page, 'Start over');
  await pressControl(page, 'Condition: Deadstock');
  await captureOnceVisible(page, 'never worn', 'form-condition');
  await pressControl(page, /^Lightly used/, 'radio');
  await denyPermissions(page);
  await pressControl(page, 'Choose photos');
  await captureOnceVisible(page, 'Open Settings', 'form-denied');
});

test('pair detail', async ({ openApp }) => {
  const owner = await createTrader(API_URL, { username: createUniqueName('heat_archives') });
  const sender = await createTrader(API_URL, { username: createUniqueName('sole_searcher') });
  const pair = await addUsedPair(owner);
  await requestPair(sender, pair);
  await sender.api.put(`/wishlist/${pair.shoeId}`, { sizes: [pair.sizeUS] });
  await captureOnceVisible(
    await openApp(sender, `/app/pairs/${pair.id}`),
    'Make offer',
    'pair-member',
  );

  const page = await openApp(owner, `/app/pairs/${pair.id}`);
  await captureOnceVisible(page, 'Edit pair', 'pair');
  await pressControl(page, 'View photo 1 of 3');
  await pressControl(page, 'Next photo');
  await captureOnceVisible(page, '2 of 3', 'viewer');
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect(getVisibleText(page, '2 of 3')).toBeHidden();
  await captureScreen(page, 'closet-viewer-zoomed');
  await pressControl(page, 'Close photo');

  await pressControl(page, 'Swap size');
  await pressControl(page, 'US 11', 'radio');
  await captureOnceVisible(page, 'See owners in US 11', 'size-swap');
  await closeSheet(page);
  await pressControl(page, 'Delete pair');
  await captureOnceVisible(page, 'This pair is in an offer', 'delete-blocked');
  await closeSheet(page);

  await pressControl(page, 'Edit pair');
  await captureOnceVisible(page, 'Cover', 'edit');
  await pressControl(page, 'With box', 'radio');
  await pressControl(page, 'Save changes');
  await captureOnceVisible(page, 'This ends 1 offer', 'edit-warning');
  await pressControl(page, 'Save anyway');
  await pressControl(page, 'Delete pair');
  await captureOnceVisible(page, 'Delete this pair?', 'delete');

  await page.goto('/app/pairs/unknown');
  await captureOnceVisible(page, 'This pair isn’t listed', 'pair-missing');
});

test('locked and returned pairs', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  await lockPair(owner, await addPair(owner, 'FV5029-141'));
  await addReturnedPair(API_URL, owner, 'CP9654', 'not_authentic');
  await addReturnedPair(API_URL, owner, '555088-105', 'condition_mismatch');
  const page = await openApp(owner);
  await openTab(page, 'Closet');
  await captureOnceVisible(page, 'Not verified', 'grid-returned');

  await pressControl(page, /In a trade/);
  await captureOnceVisible(page, 'View the trade', 'pair-locked');
  await pressControl(page, 'Back');
  await pressControl(page, /Not verified/);
  await captureOnceVisible(page, 'Why it came back', 'pair-flagged');
  await pressControl(page, 'Back');
  await pressControl(page, /Came back/);
  await captureOnceVisible(page, 'Why it came back', 'pair-returned');
  await pressControl(page, 'Correct the listing');
  await captureOnceVisible(page, 'Original box', 'edit-returned');
  await pressControl(page, 'Back');
  await pressControl(page, 'Confirm it as listed');
  await captureOnceVisible(page, 'Swap size', 'pair-confirmed');
});
