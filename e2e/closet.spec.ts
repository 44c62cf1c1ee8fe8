import { createTrader, createUniqueName, signInMember } from '../test/apiFixtures';
import { PHOTO_PATH } from '../test/pairFixtures';
import { API_URL } from './support/addresses';
import { choosePhotos, openUsedPairForm } from './support/closet';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';
import { denyPermissions } from './support/permissions';

test('check 1: a new account quick adds a deadstock pair in two taps', async ({ openApp }) => {
  const username = createUniqueName();
  const page = await openApp(await signInMember(API_URL, `${username}@example.com`));
  await page.getByLabel('Username').fill(username);
  await pressControl(page, /^Shoe size/);
  await pressControl(page, 'US 9.5', 'radio');
  await pressControl(page, 'Continue');

  await pressControl(page, /^Quick add Nike Dunk Low Panda$/);
  await pressControl(page, 'Add to Closet');

  await pressControl(page, 'Done · 1 pair added');
  const image = page
    .getByRole('button', { name: /Panda · US 9.5 · Deadstock · Open/ })
    .locator('img');
  await expect(image).toHaveAttribute('src', /\/stock-images\//);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('check 12: denied photo access is explained and blocks a used pair', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openUsedPairForm(page);
  await denyPermissions(page);
  await pressControl(page, 'Choose photos');

  await expect(getVisibleText(page, 'A used pair needs at least one photo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to Closet' })).toBeDisabled();
});

test('a used pair appears in the Closet with its uploaded photo', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openUsedPairForm(page);
  await choosePhotos(page, [PHOTO_PATH]);
  await pressControl(page, 'Add to Closet');

  const image = page.getByRole('button', { name: /Lightly used · Open/ }).locator('img');
  await expect(image).toHaveAttribute('src', /\/media\/\w+\?size=thumbnail$/);
});
