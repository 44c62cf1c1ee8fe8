import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { findShoeBySku, getShoeRow, listBrands } from '../catalogue.service.js';
import { importCatalogueFile, loadStarterCatalogue } from '../catalogueImport.service.js';

const HEADER = 'sku,brand,name,estimated_value_usd';

function importLines({ context }, lines, { keepExisting = false, encoding = 'utf8' } = {}) {
  const csvPath = join(context.settings.DATA_DIRECTORY, 'catalogue.csv');
  writeFileSync(csvPath, lines.join('\r\n'), encoding);
  return importCatalogueFile(context, context.providers.mediaStorage, csvPath, { keepExisting });
}

describe('loadStarterCatalogue', () => {
  it('loads at least 300 shoes of 12 brands without errors', () => {
    const { context } = createTestServer();
    const report = loadStarterCatalogue(context);
    expect(report.errors).toEqual([]);
    expect(report.addedCount).toBeGreaterThanOrEqual(300);
    expect(listBrands(context).length).toBeGreaterThanOrEqual(12);
  });

  it('keeps the operator’s updates on the next start', async () => {
    const server = createTestServer();
    loadStarterCatalogue(server.context);
    await importLines(server, ['sku,estimated_value_usd', 'DD1391-100,999']);
    expect(loadStarterCatalogue(server.context).addedCount).toBe(0);
    expect(findShoeBySku(server.context, null, 'DD1391-100').estimatedValueCents).toBe(99_900);
  });
});

describe('importCatalogueFile', () => {
  it('adds a shoe that each of its style codes finds', async () => {
    const server = createTestServer();
    await importLines(server, [
      `\uFEFF${HEADER}`,
      'AA1111-100/BB2222-100,Nike,Wmns Cortez,"$1,200.50"',
    ]);
    expect(findShoeBySku(server.context, null, 'bb2222 100')).toMatchObject({
      sku: 'AA1111-100',
      sizeCategory: 'women',
      estimatedValueCents: 120_050,
    });
  });

  it('updates only the cells that a row fills', async () => {
    const server = createTestServer();
    const shoe = createShoe(server, { nicknames: 'Panda', silhouette: 'knit' });
    await importLines(server, [HEADER, `${shoe.sku},,,75`]);
    expect(getShoeRow(server.context, shoe.id)).toEqual({ ...shoe, estimatedValueCents: 7500 });
  });

  it('finds a renamed shoe by its nickname and its former name', async () => {
    const server = createTestServer();
    const { id, sku } = createShoe(server, { name: 'Dunk Low Panda', nicknames: 'Oreo' });
    await importLines(server, [HEADER, `${sku},Nike,Dunk Low Retro White Black,75`]);
    const { body } = await createTrader(server).api.get('/shoes?query=panda+oreo+retro');
    expect(body.items).toMatchObject([{ id }]);
  });

  it('skips known SKUs with keepExisting', async () => {
    const server = createTestServer();
    const shoe = createShoe(server);
    await importLines(server, [HEADER, `${shoe.sku},Nike,Renamed,75`], { keepExisting: true });
    expect(getShoeRow(server.context, shoe.id)).toEqual(shoe);
  });

  it('uses one spelling per brand', async () => {
    const server = createTestServer();
    await importLines(server, [HEADER, 'AA1111,adidas,Samba,80', 'AA2222,ADIDAS,Gazelle,80']);
    expect(listBrands(server.context)).toEqual(['adidas']);
  });

  it('reports bad rows by spreadsheet number and imports the others', async () => {
    const report = await importLines(createTestServer(), [
      `${HEADER},release_date,palette,photo`,
      'AA1111,Nike,First,80',
      '',
      'AA2222,Nike,Second,80',
      'AA3333,Nike,Bad value,"80,50"',
      'AA4444,Nike,Bad date,80,2024-02-30',
      'AA5555,Nike,Bad palette,80,,red</style>',
      'AA6666,Nike,Bad photo,80,,,missing.png',
      'AA7777,Nike,,80',
      'aa-1111,Nike,Repeat,80',
      'AA1111/AA2222,Nike,Two shoes,80',
      ',Nike,No SKU,80',
      'AA8888,Nike,Extra cell,80,,,,extra',
    ]);
    expect(report.addedCount).toBe(2);
    expect(report.errors.map(error => `${error.rowNumber} ${error.message}`)).toEqual(
      [
        /^5 estimated_value_usd/,
        /^6 release_date/,
        /^7 palette/,
        /^8 photo/,
        /^9 A new shoe needs/,
        /^10 .*repeats row 2/,
        /^11 .*different shoes/,
        /^12 sku/,
        /^13 .*more cells/,
      ].map(pattern => expect.stringMatching(pattern)),
    );
  });

  it.each([
    ['no sku column', ['brand,name', 'Nike,Cortez'], 1],
    ['an unbalanced quote', [HEADER, 'AA1111,Nike,Cortez,80', 'AA2222,Nike,"Blazer,80'], 3],
    ['Latin-1 text', [HEADER, 'AA1111,Jordan,Maniére,80'], 2],
  ])('imports nothing from a file with %s', async (_description, lines, rowNumber) => {
    const report = await importLines(createTestServer(), lines, { encoding: 'latin1' });
    expect(report).toMatchObject({ addedCount: 0, errors: [{ rowNumber }] });
  });

  it('serves an imported photo, also after an update without one', async () => {
    const server = createTestServer();
    await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } }).toFile(
      join(server.context.settings.DATA_DIRECTORY, 'cortez.jpg'),
    );
    await importLines(server, [`${HEADER},photo`, 'AA1111,Nike,Cortez,80,cortez.jpg']);
    await importLines(server, [HEADER, 'AA1111,Nike,Cortez Red,90']);

    const shoe = findShoeBySku(server.context, null, 'AA1111');
    const { body } = await server.api.get(shoe.stockImageUrl).expect(200);
    expect(shoe.isIllustration).toBe(false);
    expect(await sharp(body).metadata()).toMatchObject({ width: 1000, height: 500 });
  });
});
