import { createAuthenticator, createTrader } from '../test/apiFixtures';
import { addPair } from '../test/pairFixtures';
import { submitUnlistedShoe } from '../test/shoeFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, openTab, pressControl, test } from './support/fixtures';

async function openSubmission(openApp, shoeOverrides) {
  const member = await createTrader(API_URL);
  const shoe = await submitUnlistedShoe(member, shoeOverrides);
  await addPair(member, shoe.sku);
  const page = await openApp(await createAuthenticator(API_URL), '/app/catalogue-review');
  await pressControl(page, new RegExp(member.username));

  async function readPairAfterReview() {
    await expect(page.getByRole('heading', { name: 'Unlisted shoes' })).toBeVisible();
    await expect(getVisibleText(page, member.username)).toHaveCount(0);
    return (await member.api.get('/closet')).items[0];
  }
  return { page, readPairAfterReview };
}

test('the brand filter narrows a search', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openTab(page, 'Search');
  await page.getByLabel('Search shoes').fill('chicago');
  await expect(getVisibleText(page, 'Off-White Chicago')).toBeVisible();
  await pressControl(page, 'Brand');
  await pressControl(page, 'Nike', 'radio');
  await expect(getVisibleText(page, 'Off-White Chicago')).toHaveCount(0);
  await expect(getVisibleText(page, 'Nike SB Dunk Low Chicago')).toBeVisible();
});

test('a result of the size filter opens in that size', async ({ openApp }) => {
  const { shoe } = await addPair(await createTrader(API_URL), 'AR0456', { sizeUS: 4 });
  const page = await openApp(await createTrader(API_URL));
  await openTab(page, 'Search');
  await pressControl(page, 'Available in size');
  await pressControl(page, 'US 4', 'radio');
  await pressControl(page, new RegExp(shoe.sku));

  await expect(page.getByLabel(/^Value · US 4:/)).toBeVisible();
});

test('an approval makes the pair tradable with the corrected name', async ({ openApp }) => {
  const { page, readPairAfterReview } = await openSubmission(openApp);
  await page.getByRole('textbox', { name: 'Name' }).fill('Mizuno Wave Rider 10');
  await page.getByLabel('Estimated value').fill('140');
  await pressControl(page, 'Approve');
  expect(await readPairAfterReview()).toMatchObject({
    isRequestable: true,
    shoe: { name: 'Mizuno Wave Rider 10', estimatedValueCents: 14_000 },
  });
});

test('a merge moves the pair to the suggested shoe', async ({ openApp }) => {
  const { page, readPairAfterReview } = await openSubmission(openApp, {
    brand: 'Nike',
    name: 'chunky dunkys',
  });
  await pressControl(page, /^Nike SB Dunk Low Chunky Dunky/);
  await pressControl(page, 'Merge shoes');
  expect(await readPairAfterReview()).toMatchObject({ shoe: { sku: 'CU3244-100' } });
});

test('a declined shoe’s pair stays private', async ({ openApp }) => {
  const { page, readPairAfterReview } = await openSubmission(openApp);
  await pressControl(page, 'Decline');
  await page.getByLabel('What should they fix?').fill('Check the SKU on the size tag.');
  await pressControl(page, 'Decline shoe');
  expect(await readPairAfterReview()).toMatchObject({ isRequestable: false });
});
