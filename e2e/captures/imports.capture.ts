import { createTrader } from '../../test/apiFixtures';
import { API_URL } from '../support/addresses';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';
import { chooseSpreadsheet, openImportScreen } from '../support/imports';

const COLLECTION = [
  'Shoe,Style code,Size,Condition,For trade,Qty,Paid',
  'Lost and Found,DZ5485-612,10.5,DS,open,1,180',
  'Zebra,CP9654,10,VNDS no box,,2,220',
  'Dunk UNC,DD1391-120,10,DS,,1,110',
  'Samba,B75806,,DS,,1,100',
  'Panda (W),DD1503-101,7M,DS,,1,110',
  '990v6,M990GL6,11,mint,,1,200',
  'Fusion 2.0 Moss,F804138,10,DS,,1,150',
];

const captureWithText = createTextCapturer('imports');

test('import from file to undo', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openImportScreen(page);
  await captureWithText(page, 'Bring your whole collection', 'start');

  await chooseSpreadsheet(page, 'my-collection.csv', COLLECTION);
  await captureWithText(page, '2 ready, 5 to fix', 'preview');
  await pressControl(page, /^Columns/);
  await pressControl(page, 'Size: Size');
  await captureWithText(page, 'Colourway', 'columns');
  await pressControl(page, 'Done');

  await pressControl(page, 'Edit row 4');
  await captureWithText(page, 'In your file', 'row-editor');
  await pressControl(page, 'Search the catalogue');
  await captureWithText(page, 'DD1391-102', 'search');
  await pressControl(page, /DD1391-102/);

  await page.getByRole('group', { name: 'Row 6' }).hover();
  await page.mouse.wheel(0, 300);
  await captureWithText(page, 'Add as unlisted', 'problems');
  await pressControl(page, 'Add as unlisted');
  await captureWithText(page, 'Add this shoe', 'unlisted');
  await pressControl(page, 'Back');
  await pressControl(page, 'Skip row 8');
  await page.mouse.wheel(0, 2000);
  await captureWithText(page, 'Skipped by you', 'rows');

  await pressControl(page, 'Change file');
  await captureWithText(page, 'Choose another file?', 'change-file');
  await pressControl(page, 'Not now');

  await pressControl(page, 'Import 4 pairs');
  await captureWithText(page, '4 pairs added', 'result');
  await pressControl(page, 'Import another file');
  await page.getByText('my-collection.csv').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Recent imports', 'recent');
  await pressControl(page, 'Undo my-collection.csv');
  await captureWithText(page, 'Undo this import?', 'undo');
  await pressControl(page, 'Not now');

  await chooseSpreadsheet(page, 'my-collection.csv', COLLECTION.slice(0, 3));
  await captureWithText(page, 'Include them all', 'duplicates');
});

test('import states', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openImportScreen(page);
  await chooseSpreadsheet(page, 'collection.xlsx', ['']);
  await captureWithText(page, 'That’s a workbook', 'workbook');

  await chooseSpreadsheet(page, 'header.csv', COLLECTION.slice(0, 1));
  await captureWithText(page, 'We can’t import that file', 'empty');

  const names = ['yeezy zebra,11', 'jordan 4 military blue,10', 'dunk low,9'];
  const fileName = 'Everything in the spare room, final version.csv';
  await captureRequestStates(page, `${API_URL}/imports/preview`, 'imports', () =>
    chooseSpreadsheet(page, fileName, names, 'Choose another file'),
  );
  await captureWithText(page, 'Confirm 2 matches', 'names');

  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'offline');
});

test('unlisted shoes in bulk', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await openImportScreen(page);
  await chooseSpreadsheet(page, 'my-collection.csv', [
    ...COLLECTION.slice(0, 3),
    'Air Jordan 6 Midnight Navy (2022),CT8529-141,10,DS',
    'Wmns Air Rift Breathe Triple Black,DN1338-001,8,DS',
    'Reebok Club C 85 Vintage Chalk Green,DV6434,10.5,used',
  ]);
  await captureWithText(page, 'Add 3 shoes as unlisted', 'bulk-question');
  await pressControl(page, 'Add 3 shoes as unlisted');
  await captureWithText(page, 'Confirm 3 shoes', 'bulk-sheet');
  await pressControl(page, 'Confirm 3 shoes');
  await captureWithText(page, '5 ready', 'bulk-ready');
});
