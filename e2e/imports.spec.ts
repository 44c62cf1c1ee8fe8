import { createTrader } from '../test/apiFixtures';
import { API_URL } from './support/addresses';
import { expect, pressControl, test } from './support/fixtures';
import { chooseSpreadsheet, openImportScreen } from './support/imports';

test('check 9: a CSV of 3 rows with one unknown SKU shows 1 error and adds 2 pairs', async ({
  openApp,
}) => {
  const member = await createTrader(API_URL);
  const page = await openApp(member);
  await openImportScreen(page);
  await chooseSpreadsheet(page, 'pairs.csv', [
    'sku,size,condition,willingness',
    'CP9654,9,deadstock,3',
    'QQ9999-999,10,deadstock,1',
    'DD1391-100,12,deadstock,2',
  ]);

  await expect(page.getByRole('heading', { name: '2 ready, 1 to fix' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 3' })).toContainText(
    'We don’t know the SKU “QQ9999-999”',
  );
  await pressControl(page, 'Import 2 pairs');
  await pressControl(page, 'View my Closet');

  await expect(page.getByRole('button', { name: 'Yeezy Boost 350 V2 Zebra · US 9' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nike Dunk Low Panda · US 12' })).toBeVisible();
  expect((await member.api.get('/closet')).items).toHaveLength(2);
});

test('a preview of 5,000 rows mounts a bounded number of them', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openImportScreen(page);
  await chooseSpreadsheet(page, 'stockroom.csv', [
    'sku,size,condition',
    ...Array(4999).fill('CP9654,9,ds'),
    'CP9654,9,mint',
  ]);
  await pressControl(page, 'Deadstock');

  await expect(page.getByRole('button', { name: 'Import 5,000 pairs' })).toBeEnabled();
  expect(await page.getByRole('button', { name: /^Edit row/ }).count()).toBeLessThan(50);
});
