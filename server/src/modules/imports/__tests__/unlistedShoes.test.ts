import { describe, expect, it } from 'vitest';
import { createAuthenticator } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { MAX_PENDING_SHOES_PER_MEMBER } from '../../catalogue/unlistedShoes.service.js';
import { createImportSetup, listPairs, splitRows } from './importSetup.js';

function createSheet(...lines) {
  return ['sku,name,size,condition,brand,colourway', ...lines].join('\n');
}

function acceptRows(...rows) {
  return { corrections: rows.map(row => ({ row, isUnlisted: true })) };
}

async function listSubmissions(server) {
  return (await createAuthenticator(server).api.get('/shoe-submissions')).body.items;
}

describe('a proposed shoe', () => {
  it.each([
    ['F804138,Fusion 2.0,9,ds,Karhu,Moss', { brand: 'Karhu', name: 'Fusion 2.0 Moss' }],
    [
      'ct8529 141,Nike Air Jordan 6 Midnight Navy (2022),9,ds',
      { sku: 'CT8529-141', brand: 'Jordan', colourway: 'Midnight Navy' },
    ],
    ['IE3437,Samba Collegiate Green,9,ds', { brand: 'adidas', colourway: 'Green' }],
    ['HQ4218-100,Wmns Journey Run White,8,ds', { brand: 'Nike', sizeCategory: 'women' }],
    ['1201a019 200,Gel-Kayano 14 Birch,9,ds', { sku: '1201A019-200', brand: 'ASICS' }],
    ['FB9109-104,Dunk Low Teal,6Y,ds', { sizeCategory: 'youth' }],
    ['FB8895-601,Dunk Low Stardust,12W / 10.5M,ds', { sizeCategory: 'men' }],
    ['DD1391-101,Dunk Low Michigan State,9,ds', { colourway: 'Michigan State' }],
  ])('is derived from %s', async (line, expectedShoe) => {
    const { rows } = await createImportSetup().previewSheet(createSheet(line));
    expect(rows).toMatchObject([{ status: 'error', proposedShoe: expectedShoe }]);
  });

  it.each([
    ['has no name', 'FB8895-601,,9,ds'],
    ['has no recognisable brand', 'F804138,Fusion 2.0 Moss,9,ds'],
    ['has a name over the limit', `FB8895-601,Dunk ${'Red '.repeat(40)},9,ds`],
  ])('is absent when the row %s', async (_description, line) => {
    const { rows } = await createImportSetup().previewSheet(createSheet(line), acceptRows(2));
    expect(rows).toMatchObject([{ status: 'error', proposedShoe: null }]);
  });

  it('is absent when the SKU is a typo of a shoe with the same name', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const { rows } = await previewSheet(createSheet('FV5029-114,AJ4 Military Blue,9,ds'));
    expect(rows).toMatchObject([{ proposedShoe: null, suggestedShoeIds: [shoes.militaryBlue.id] }]);
  });

  it('is absent when an earlier row gives the SKU to another shoe', async () => {
    const { rows } = await createImportSetup().previewSheet(
      createSheet('FB8895-601,Dunk Low Stardust,9,ds', 'FB8895-601,Air Max 90 Bacon,9,ds'),
    );
    expect(rows[1].proposedShoe).toBeNull();
  });
});

describe('importing accepted rows', () => {
  const SHEET = createSheet('FB8895-601,Dunk Low Stardust,8W,ds', 'fb8895 601,,9,ds');

  it('creates nothing during the preview', async () => {
    const { server, previewSheet } = createImportSetup();
    expect((await previewSheet(SHEET, acceptRows(2, 3))).rowsOk).toBe(2);
    expect(await listSubmissions(server)).toEqual([]);
  });

  it('creates one pending shoe per SKU', async () => {
    const { server, importSheet } = createImportSetup();
    await importSheet(SHEET, acceptRows(2, 3));
    expect(await listSubmissions(server)).toMatchObject([
      { shoe: { sku: 'FB8895-601', sizeCategory: 'women' }, sizes: [8, 9] },
    ]);
  });

  it('adds nothing twice when two copies of the request overlap', async () => {
    const { server, member, importSheet } = createImportSetup();
    await Promise.all([1, 2].map(() => importSheet(SHEET, acceptRows(2, 3))));
    expect(await listPairs(member)).toHaveLength(2);
    expect(await listSubmissions(server)).toHaveLength(1);
  });

  it('creates no shoe for a row that has another problem', async () => {
    const { server, importSheet } = createImportSetup();
    await importSheet(createSheet('BV2654-010,Nike Club Hoodie,XL,ds'), acceptRows(2));
    expect(await listSubmissions(server)).toEqual([]);
  });

  it('stores nothing when the shoes exceed the member’s limit', async () => {
    const { server, member } = createImportSetup();
    const indexes = [...Array(MAX_PENDING_SHOES_PER_MEMBER + 1).keys()];
    const sheet = createSheet(...indexes.map(index => `QX${1000 + index}-001,Dunk Low Red,9,ds`));
    const { body } = await member.api
      .post('/imports')
      .send({ rows: splitRows(sheet), ...acceptRows(...indexes.map(index => index + 2)) });
    expect(body.code).toBe('too_many_pending_shoes');
    expect(await listSubmissions(server)).toEqual([]);
  });
});

describe('undoing the import of an unlisted shoe', () => {
  async function importUnlistedShoe() {
    const setup = createImportSetup();
    const importShoe = () =>
      setup.importSheet(createSheet('FB8895-601,Dunk Low Stardust,9,ds'), acceptRows(2));
    const job = await importShoe();
    const [{ shoeId }] = await listPairs(setup.member);
    const undoImport = () => setup.member.api.post(`/imports/${job.id}/undo`).expect(200);
    return { ...setup, shoeId, importShoe, undoImport };
  }

  it('takes the shoe out of the review queue', async () => {
    const { server, undoImport } = await importUnlistedShoe();
    await undoImport();
    expect(await listSubmissions(server)).toEqual([]);
  });

  it('takes the shoe out of the member’s search results', async () => {
    const { member, undoImport } = await importUnlistedShoe();
    await undoImport();
    expect((await member.api.get('/shoes?query=stardust')).body.items).toEqual([]);
  });

  it('lets a new import submit the shoe again', async () => {
    const { server, importShoe, undoImport } = await importUnlistedShoe();
    await undoImport();
    await importShoe();
    expect(await listSubmissions(server)).toMatchObject([{ sizes: [9] }]);
  });

  it('keeps a shoe of which the member has another pair', async () => {
    const { server, importSheet, undoImport } = await importUnlistedShoe();
    await importSheet('FB8895-601,11,ds');
    await undoImport();
    expect(await listSubmissions(server)).toMatchObject([{ sizes: [11] }]);
  });

  it('keeps a shoe that is on the member’s Wishlist', async () => {
    const { server, member, shoeId, undoImport } = await importUnlistedShoe();
    await member.api
      .put(`/wishlist/${shoeId}`)
      .send({ sizes: [10] })
      .expect(200);
    await undoImport();
    expect(await listSubmissions(server)).toHaveLength(1);
  });

  it('keeps a shoe that the import did not use', async () => {
    const { server, member, undoImport } = await importUnlistedShoe();
    const { id } = createShoe(server, { status: 'pending', submittedById: member.id });
    await undoImport();
    expect(await listSubmissions(server)).toMatchObject([{ shoe: { id } }]);
  });
});

describe('the name of a shoe that only resembles a listed one', () => {
  it.each([
    ['Air Max 1 Golf Gold', { name: 'Nike Air Max 1 Gold' }],
    ['Cortez Black White Gum', { name: 'Nike Cortez White Black Gum' }],
    ['Dunk Low Chicago', { name: 'Nike SB Dunk Low Chicago' }],
    ['Jordan 1 Mocha', { name: 'Air Jordan 1 Low OG Mocha', brand: 'Jordan' }],
    ['Jordan 11 Cool Grey', { name: 'Air Jordan 11 Cool Grey (2021)', brand: 'Jordan' }],
    ['Shox TL Black', { name: 'Nike Shox TL Black (W)', sizeCategory: 'women' }],
    ['Air Max 90 Black White', { name: 'Nike Air Max 90 Black', colourway: 'Black/White' }],
    ['Dunk High Red Championship', { name: 'Dunk High Red', nicknames: 'Championship Pack' }],
  ])('%s is not a strong match', async (name, shoe) => {
    const { server, previewSheet } = createImportSetup();
    const { id } = createShoe(server, shoe);
    const { rows } = await previewSheet(`name,size\n${name},9`);
    expect(rows).toMatchObject([
      { isStrongMatch: false, suggestedShoeIds: expect.arrayContaining([id]) },
    ]);
  });
});
