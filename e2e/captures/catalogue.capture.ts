import { createAuthenticator, createTrader, createUniqueName } from '../../test/apiFixtures';
import { addPair } from '../../test/pairFixtures';
import {
  addDeclinedPair,
  createUniqueSku,
  LONGEST_SHOE_NAME,
  submitUnlistedShoe,
} from '../../test/shoeFixtures';
import { API_URL } from '../support/addresses';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';

const captureWithText = createTextCapturer('catalogue');

async function openSearch(openApp) {
  const page = await openApp(await createTrader(API_URL));
  await openTab(page, 'Search');
  return { page, searchField: page.getByLabel('Search shoes') };
}

test('search results and filters', async ({ openApp }) => {
  const owner = await createTrader(API_URL);
  await addPair(owner, 'DZ5485-612');
  const { page, searchField } = await openSearch(openApp);
  await captureWithText(page, 'Nike Dunk Low Panda', 'search-popular');

  for (const query of ['samba', 'dd1391 100', 'aj1 chicago']) {
    await searchField.fill(query);
    await searchField.press('Enter');
  }
  await captureWithText(page, 'Off-White Chicago', 'search-results');
  await pressControl(page, 'Clear search');
  await captureWithText(page, 'Popular shoes', 'search-recent');

  await pressControl(page, 'Available in size');
  await captureWithText(page, 'Any size', 'search-size-menu');
  await pressControl(page, 'US 10.5 · my size', 'radio');
  await pressControl(page, 'Brand');
  await pressControl(page, 'Reebok', 'radio');
  await searchField.fill('dunk');
  await captureWithText(page, 'Nothing with these filters', 'search-filtered-empty');

  await pressControl(page, 'Collectors', 'tab');
  await captureWithText(page, 'No collectors found', 'search-collectors-empty');
  await pressControl(page, 'Clear search');
  await captureWithText(page, 'Collectors to follow', 'search-collectors-suggested');
  await page.getByLabel('Search collectors').fill(owner.username);
  await captureWithText(page, `@${owner.username}`, 'search-collectors');
});

test('search while loading, failing and offline', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await captureRequestStates(page, /\/shoes\?/, 'catalogue-search', () => openTab(page, 'Search'));
  await expect(getVisibleText(page, /about\s\$/).first()).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('Search shoes').fill('samba');
  await captureWithText(page, 'Not saved on this phone', 'search-offline');
});

test('adding an unlisted shoe', async ({ openApp }) => {
  const { page, searchField } = await openSearch(openApp);
  await searchField.fill('Karhu Fusion 2.0');
  await captureWithText(page, 'No shoes found', 'search-empty');
  await pressControl(page, 'Add an unlisted shoe');
  await captureWithText(page, 'Add this shoe', 'unlisted-form');
  await pressControl(page, 'Add this shoe');
  await captureWithText(page, 'Enter the brand.', 'unlisted-errors');

  await page.getByRole('textbox', { name: 'Brand' }).fill('Karhu');
  await page.getByRole('textbox', { name: 'Colourway' }).fill('Cream/Forest/Yellow');
  await page.getByRole('textbox', { name: 'SKU' }).fill(createUniqueSku());
  await pressControl(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'unlisted-discard');
  await pressControl(page, 'Keep editing');
  await pressControl(page, 'Add this shoe');
  await captureWithText(page, /^Condition/, 'unlisted-add-pair');
});

test('reviewing unlisted shoes', async ({ openApp }) => {
  const member = await createTrader(API_URL, { username: createUniqueName('longusername_') });
  await submitUnlistedShoe(member, { brand: 'Jordan', name: LONGEST_SHOE_NAME });
  await submitUnlistedShoe(member, {
    brand: 'Nike',
    name: 'dunk unc',
    colourway: 'White/Sky',
    sku: 'DD1391-120',
  });
  await addPair(member, 'DD1391-120', { condition: 'used' });
  const page = await openApp(await createAuthenticator(API_URL), '/app/catalogue-review');
  await captureWithText(page, LONGEST_SHOE_NAME, 'review-queue');

  await pressControl(page, new RegExp(`^dunk unc.*${member.username}`));
  await captureWithText(page, 'Search the catalogue', 'review-shoe');
  await pressControl(page, 'Approve');
  await page.getByLabel('Release date').scrollIntoViewIfNeeded();
  await captureWithText(page, /^Enter whole dollars/, 'review-errors');

  await pressControl(page, 'Decline');
  await captureWithText(page, 'Decline this shoe?', 'review-decline');
  await pressControl(page, 'Not now');

  await pressControl(page, 'Search the catalogue');
  await page.getByLabel('Search shoes').fill('dunk unc');
  await captureWithText(page, 'Nike Dunk Low UNC (GS)', 'review-merge-search');
  await pressControl(page, /^Nike Dunk Low UNC ·/);
  await captureWithText(page, 'Merge into this shoe?', 'review-merge-confirm');

  await page.route(/\/shoe-submissions/, async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await pressControl(page, 'Merge shoes');
  await captureWithText(page, 'Nothing to review', 'review-empty');
});

test('a declined shoe', async ({ openApp }) => {
  const member = await createTrader(API_URL);
  await addDeclinedPair(API_URL, member);
  const page = await openApp(member);
  await openTab(page, 'Closet');
  await captureWithText(page, 'Declined', 'declined-tile');
  await pressControl(page, /Declined/);
  await page.getByText('Correct and resubmit').scrollIntoViewIfNeeded();
  await captureWithText(page, 'We couldn’t confirm this shoe', 'declined-pair');
  await pressControl(page, 'Correct and resubmit');
  await captureWithText(page, 'Correct this shoe', 'declined-form');
});
