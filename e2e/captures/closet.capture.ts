import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { addReturnedPair, requestPair } from '../../test/closetFixtures';
import { addPair, PHOTO_PATH, uploadPhoto } from '../../test/pairFixtures';
import { submitUnlistedShoe } from '../../test/shoeFixtures';
import { startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { choosePhotos, openUsedPairForm } from '../support/closet';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';
import { denyPermissions } from '../support/permissions';

const LONGEST_NAME_SKU = '555088-005';

const captureWithText = createTextCapturer('closet');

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
  await captureRequestStates(page, `${API_URL}/closet?*`, 'closet', () => openTab(page, 'Closet'));
  await captureWithText(page, 'Start with one pair', 'empty');

  await pressControl(page, 'Add a pair');
  await page.getByLabel('Search shoes').fill('dunk low');
  await pressControl(page, 'Quick add Nike Dunk Low UNC');
  await captureWithText(page, 'Stock photo', 'quick-add');
  await pressControl(page, 'Add to Closet');
  await captureWithText(page, '1 pair added', 'added');

  await page.getByLabel('Search shoes').fill('CW1590-100');
  await pressControl(page, 'Quick add Nike Dunk Low Panda (GS)');
  await captureWithText(page, 'Choose the size', 'quick-add-without-size');
  await pressControl(page, 'US 4Y', 'radio');
  await page.route(`${API_URL}/closet`, route => route.abort());
  await pressControl(page, 'Add to Closet');
  await captureWithText(page, 'We couldn’t reach', 'quick-add-error');
});

test('the grid', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  await addPair(owner, 'DD1503-101', { sizeUS: 12 });
  await addPair(owner, 'CP9654', { sizeUS: 11, willingness: 3 });
  await lockPair(owner, await addPair(owner, 'FV5029-141', { sizeUS: 11 }));
  await addPair(owner, LONGEST_NAME_SKU, { willingness: 2 });
  await addPair(owner, 'DZ5485-612', { condition: 'used' });
  const page = await openApp(owner);
  await openTab(page, 'Closet');
  await captureWithText(page, 'In a trade', 'grid');

  await pressControl(page, 'Newest');
  await captureWithText(page, 'Sort by', 'sort');
  await closeSheet(page);
  await pressControl(page, 'Brand');
  await captureWithText(page, 'All brands', 'brand-filter');
  await pressControl(page, 'Jordan', 'radio');
  await pressControl(page, 'Open search');
  await page.getByLabel('Search your Closet').fill('samba');
  await captureWithText(page, 'No pairs match', 'no-match');
  await pressControl(page, 'Show all pairs');

  await pressControl(page, 'Closet options');
  await captureWithText(page, 'Export as CSV', 'menu');
  await pressControl(page, /^Select pairs/);
  await pressControl(page, /In a trade/, 'checkbox');
  await pressControl(page, /Lost and Found/, 'checkbox');
  await captureWithText(page, '2 selected', 'selection');
  await pressControl(page, 'Delete');
  await captureWithText(page, 'Delete 2 pairs?', 'bulk-delete');
  await closeSheet(page);
  await pressControl(page, 'Set willingness');
  await pressControl(page, 'Untouchable', 'radio');
  await captureWithText(page, 'will expire', 'bulk-willingness');
  await owner.api.post('/imports', {
    rows: [
      ['sku', 'size', 'condition', 'willingness'],
      ['B75806', '10', 'used', '1'],
    ],
  });
  await pressControl(page, 'Update 2 pairs');
  await captureWithText(page, 'We skipped', 'bulk-skipped');
  await pressControl(page, 'Done');

  await pressControl(page, '1 pair needs photos', 'checkbox');
  await expect(getVisibleText(page, 'In a trade')).toBeHidden();
  await page.context().setOffline(true);
  await captureWithText(page, 'Offline.', 'offline');
  await pressControl(page, /Needs photos/);
  await captureWithText(page, 'Add photos', 'pair-needs-photos');
});

test('an offline search of a large Closet', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  const rows = ['555088-105', 'DZ5485-612', 'CP9654'].map(sku => [sku, '10', 'deadstock', '3']);
  await owner.api.post('/imports', {
    rows: [['sku', 'size', 'condition', 'willingness'], ...Array(40).fill(rows).flat()],
  });
  const page = await openApp(owner);
  await openTab(page, 'Closet');
  await captureWithText(page, 'Untouchable', 'grid-large');
  await page.context().setOffline(true);
  await pressControl(page, 'Open search');
  await page.getByLabel('Search your Closet').fill('mocha');
  await captureWithText(page, 'This phone has', 'offline-search');
});

test('the full form', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openUsedPairForm(page);
  await captureWithText(page, 'Add at least one photo', 'form');
  await page.getByLabel('Flaws (optional)').fill('Light creasing on both toes.');
  await captureWithText(page, 'Our centre checks', 'form-end');

  const uploadHandlers = [route => route.continue(), () => undefined, route => route.abort()];
  await page.route(`${API_URL}/media`, route => uploadHandlers.shift()(route));
  await choosePhotos(page, [PHOTO_PATH, PHOTO_PATH, PHOTO_PATH]);
  await captureWithText(page, 'Retry upload', 'form-uploads');
  await pressControl(page, /^Photo 2/);
  await captureWithText(page, 'Make it the cover', 'form-photo-menu');
  await closeSheet(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await pressControl(page, /DZ5485-612/);
  await captureWithText(page, 'We kept what you entered', 'form-draft');
  await pressControl(page, 'Start over');
  await pressControl(page, 'Condition: Deadstock');
  await captureWithText(page, 'never worn', 'form-condition');
  await pressControl(page, /^Lightly used/, 'radio');
  await denyPermissions(page);
  await pressControl(page, 'Choose photos');
  await captureWithText(page, 'Open Settings', 'form-denied');
});

test('pair detail', async ({ openApp }) => {
  const owner = await createTrader(API_URL, { username: createUniqueName('heat_archives') });
  const sender = await createTrader(API_URL, { username: createUniqueName('sole_searcher') });
  const pair = await addUsedPair(owner);
  await requestPair(sender, pair);
  await sender.api.put(`/wishlist/${pair.shoeId}`, { sizes: [pair.sizeUS] });
  const senderPage = await openApp(sender, `/app/pairs/${pair.id}`);
  await captureWithText(senderPage, 'Make offer', 'pair-member');
  await getVisibleText(senderPage, /this size/).scrollIntoViewIfNeeded();
  await captureWithText(senderPage, 'Market data', 'pair-member-end');

  const page = await openApp(owner, `/app/pairs/${pair.id}`);
  await captureWithText(page, 'Edit pair', 'pair');
  await pressControl(page, 'View photo 1 of 3');
  await pressControl(page, 'Next photo');
  await captureWithText(page, '2 of 3', 'viewer');
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect(getVisibleText(page, '2 of 3')).toBeHidden();
  await captureScreen(page, 'closet-viewer-zoomed');
  await pressControl(page, 'Close photo');

  await getVisibleText(page, 'Delete pair').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Pending offers', 'pair-end');
  await pressControl(page, 'Swap size');
  await pressControl(page, 'US 11', 'radio');
  await captureWithText(page, 'See owners in US 11', 'size-swap');
  await closeSheet(page);
  await pressControl(page, 'Delete pair');
  await captureWithText(page, 'This pair is in an offer', 'delete-blocked');
  await closeSheet(page);

  await pressControl(page, 'Edit pair');
  await captureWithText(page, 'Cover', 'edit');
  await pressControl(page, 'With box', 'radio');
  await pressControl(page, 'Save changes');
  await captureWithText(page, 'This ends 1 offer', 'edit-warning');
  await pressControl(page, 'Save anyway');
  await pressControl(page, 'Delete pair');
  await captureWithText(page, 'Delete this pair?', 'delete');

  await page.goto('/app/pairs/unknown');
  await captureWithText(page, 'This pair isn’t listed', 'pair-missing');
});

test('pairs that cannot be requested', async ({ openApp }) => {
  const viewer = await createTrader(API_URL);
  const untouchablePair = await addPair(await createTrader(API_URL), LONGEST_NAME_SKU, {
    willingness: 3,
  });
  const pendingPair = await addPair(viewer, (await submitUnlistedShoe(viewer)).sku);
  const page = await openApp(viewer, `/app/pairs/${untouchablePair.id}`);
  await captureWithText(page, 'on show only', 'pair-untouchable');
  await page.goto(`/app/pairs/${pendingPair.id}`);
  await captureWithText(page, 'Only you can see', 'pair-in-review');
});

test('locked and returned pairs', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  await lockPair(owner, await addPair(owner, 'FV5029-141'));
  await addReturnedPair(API_URL, owner, 'CP9654', 'not_authentic');
  await addReturnedPair(API_URL, owner, '555088-105', 'condition_mismatch');
  const page = await openApp(owner);
  await openTab(page, 'Closet');
  await captureWithText(page, 'Not verified', 'grid-returned');

  await pressControl(page, /In a trade/);
  await captureWithText(page, 'View the trade', 'pair-locked');
  await pressControl(page, 'Back');
  await pressControl(page, /Not verified/);
  await captureWithText(page, 'Why it came back', 'pair-flagged');
  await pressControl(page, 'Back');
  await pressControl(page, /Came back/);
  await captureWithText(page, 'Why it came back', 'pair-returned');
  await pressControl(page, 'Correct the listing');
  await captureWithText(page, 'Original box', 'edit-returned');
  await pressControl(page, 'Back');
  await pressControl(page, 'Confirm it as listed');
  await captureWithText(page, 'Swap size', 'pair-confirmed');
});
