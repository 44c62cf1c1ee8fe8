import { screen, waitFor } from '@testing-library/react-native';
import { createTrader, createUniqueName } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { createUniqueSku } from '../../../../test/shoeFixtures';

async function openImportScreen() {
  const member = await createTrader(API_URL);
  const device = renderApp(createTestDevice({ member }));
  await pressControl(/^Closet/, 'tab');
  await pressControl('Import a spreadsheet');
  return {
    device,
    member,
    listPairs: async () => (await member.api.get('/closet')).items.reverse(),
  };
}

async function chooseFile(device, text, name = 'pairs.csv') {
  device.services.documents.pickSpreadsheet.mockResolvedValue({
    name,
    byteCount: text.length,
    readText: async () => text,
  });
  await pressControl('Choose a CSV file');
}

async function previewSheet(text) {
  const setup = await openImportScreen();
  await chooseFile(setup.device, text);
  return setup;
}

async function submitImport(pairCount) {
  const name = `Import ${pairCount}`;
  await screen.findByRole('button', { name, busy: false });
  await pressControl(name);
  await screen.findByText(`${pairCount} added to your Closet`);
}

it('says how to convert a workbook', async () => {
  const { device } = await openImportScreen();
  await chooseFile(device, '', 'pairs.xlsx');
  expect(await screen.findByText(/export the sheet as CSV/)).toBeOnTheScreen();
});

it('saves the template', async () => {
  const { device } = await openImportScreen();
  device.services.documents.saveCsv.mockResolvedValue(true);
  await pressControl('Save a template');
  await screen.findByText('Saved crosslace-template.csv');
  expect(device.services.documents.saveCsv).toHaveBeenCalledWith(
    'crosslace-template.csv',
    expect.stringMatching(/^\uFEFF"sku","size"/),
  );
});

it('confirms all clear matches and asks for the condition once', async () => {
  const { listPairs } = await previewSheet('yeezy zebra,11\njordan 1 lost and found,"9,5"');
  await pressControl('Confirm 2 matches');
  await pressControl('All deadstock');
  await submitImport('2 pairs');
  expect(await listPairs()).toMatchObject([
    { shoe: { sku: 'CP9654' }, sizeUS: 11, condition: 'deadstock' },
    { shoe: { sku: 'DZ5485-612' }, sizeUS: 9.5, condition: 'deadstock' },
  ]);
});

it('applies a suggested SKU to every row with the same mistake', async () => {
  await previewSheet('sku,size,condition\nDZ5485-621,9,ds\nDZ5485-621,10,ds\nQQ9999-999,9,ds');
  await pressControl('Edit row 2');
  await pressControl(/DZ5485-612/, 'radio');
  await pressControl('Save');
  expect(await screen.findByText('2 ready, 1 to fix')).toBeOnTheScreen();
});

it('reverts the last change', async () => {
  await previewSheet('sku,size,condition\nCP9654,9,mint');
  await pressControl('Deadstock');
  await screen.findByText('1 ready');
  await pressControl('Undo last change');
  expect(await screen.findByText('0 ready, 1 to fix')).toBeOnTheScreen();
});

it('accepts the same answer again after it was reverted', async () => {
  const { listPairs } = await previewSheet('sku,size,condition\nCP9654,9,mint');
  await pressControl('Deadstock');
  await screen.findByText('1 ready');
  await pressControl('Undo last change');
  await pressControl('Deadstock');
  await submitImport('1 pair');
  expect(await listPairs()).toMatchObject([{ condition: 'deadstock' }]);
});

it('fixes a row in place', async () => {
  const { listPairs } = await previewSheet('sku,size,condition\nCP9654,44,ds');
  await pressControl('Edit row 2');
  await pressControl(/^Size:/);
  await pressControl('US 10', 'radio');
  await pressControl('No box', 'radio');
  await pressControl('Untouchable', 'radio');
  await pressControl('Save');
  await submitImport('1 pair');
  expect(await listPairs()).toMatchObject([{ sizeUS: 10, hasBox: false, willingness: 3 }]);
});

it('lets the member map a column', async () => {
  await previewSheet('sku,Taille,condition\nCP9654,9,ds');
  await pressControl(/^Columns/);
  await pressControl('Taille: Ignore');
  await pressControl('Size', 'radio');
  await pressControl('Done');
  expect(await screen.findByText('1 ready')).toBeOnTheScreen();
});

it('adds an unlisted shoe from the row’s own details', async () => {
  const sku = createUniqueName('K0001').toUpperCase();
  const { listPairs } = await previewSheet(`sku,name,size,condition\n${sku},Quillon Zyx,9,ds`);
  await pressControl('Add as unlisted');
  await enterText('Brand', 'Karhu');
  await enterText('Colourway', 'Moss');
  await pressControl('Add this shoe');
  await submitImport('1 pair');
  expect(await listPairs()).toMatchObject([
    { shoe: { name: expect.stringContaining('Quillon Zyx'), status: 'pending' } },
  ]);
});

it('adds the selected unlisted shoes with one confirmation', async () => {
  const lines = ['Rift Moss', 'Footscape Sand', 'Kukini Teal'].map(
    name => `${createUniqueSku()},Nike Air ${name},9,ds`,
  );
  const { listPairs } = await previewSheet(['sku,name,size,condition', ...lines].join('\n'));
  await pressControl('Add 3 shoes as unlisted');
  await pressControl(/Kukini/, 'checkbox');
  await pressControl('Confirm 2 shoes');
  await submitImport('2 pairs');
  expect(await listPairs()).toMatchObject([
    { shoe: { name: 'Nike Air Rift Moss', status: 'pending' } },
    { shoe: { name: 'Nike Air Footscape Sand', status: 'pending' } },
  ]);
});

it('includes a duplicate on request', async () => {
  const { device, member, listPairs } = await openImportScreen();
  await member.api.post('/imports', { rows: [['CP9654', '9', 'ds']] });
  await chooseFile(device, 'CP9654,9,ds');
  await pressControl('Include row 1');
  await submitImport('1 pair');
  expect(await listPairs()).toHaveLength(2);
});

it('undoes an import from the recent list', async () => {
  const { listPairs } = await previewSheet('CP9654,9,ds');
  await submitImport('1 pair');
  await pressControl('Import another file');
  await pressControl('Undo pairs.csv');
  await pressControl('Remove 1 pair');
  await screen.findByText('Removed 1 pair.');
  expect(await listPairs()).toEqual([]);
});

it('leads to the pairs that need photos', async () => {
  await previewSheet('CP9654,9,used\nDD1391-100,9,ds');
  await submitImport('2 pairs');
  await pressControl('Add photos');
  await waitFor(() => {
    expect(screen.getByText('Yeezy Boost 350 V2 Zebra')).toBeOnTheScreen();
    expect(screen.queryByText('Nike Dunk Low Panda')).toBeNull();
  });
});

it('asks before discarding fixes', async () => {
  await previewSheet('sku,size,condition\nCP9654,9,mint');
  await pressControl('Deadstock');
  await screen.findByText('1 ready');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables the import offline and says why', async () => {
  const { device } = await previewSheet('CP9654,9,ds');
  await screen.findByText('1 ready');
  device.setOnline(false);
  expect(await screen.findByText(/Reconnect to import/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 pair' })).toBeDisabled();
});
