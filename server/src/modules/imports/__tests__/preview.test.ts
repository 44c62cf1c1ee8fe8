import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { previewImport } from '../preview.service.js';
import { createImportSetup, readFixture, splitRows } from './importSetup.js';

const listFields = preview => preview.columns.map(column => column.field);

describe('columns', () => {
  it.each([
    [
      'the US size over a European one',
      'EU,Size,US Size,SKU\n44,44,10,CP9654',
      [null, null, 'size', 'sku'],
    ],
    [
      'style codes over a seller’s own SKUs',
      'SKU,Style,Size\nA-1,CP9654,10',
      [null, 'sku', 'size'],
    ],
    [
      'a condition under an unknown title',
      'sku,size,state\nCP9654,10,VNDS',
      ['sku', 'size', 'condition'],
    ],
    [
      'titles with hints',
      'sku,size,Willingness (1-3)\nCP9654,10,1',
      ['sku', 'size', 'willingness'],
    ],
    [
      'no flaw note from general notes',
      'sku,size,Notes\nCP9654,10,From Sam',
      ['sku', 'size', null],
    ],
    [
      'the four standard columns without a header',
      'CP9654,10,used,3',
      ['sku', 'size', 'condition', 'willingness'],
    ],
    [
      'no size when two untitled columns fit',
      'CP9654,9.5,10,used',
      ['sku', null, null, 'condition'],
    ],
  ])('maps %s', async (_name, sheet, expectedFields) => {
    expect(listFields(await createImportSetup().previewSheet(sheet))).toEqual(expectedFields);
  });

  it('uses the member’s mapping', async () => {
    const preview = await createImportSetup().previewSheet('CP9654,9.5,10,used', {
      mapping: ['sku', null, 'size', 'condition'],
    });
    expect(preview.rows).toMatchObject([{ status: 'ready', sizeUS: 10 }]);
  });

  it('refuses one field for two columns', async () => {
    const { member } = createImportSetup();
    await member.api
      .post('/imports/preview')
      .send({ rows: [['9', '10']], mapping: ['size', 'size'] })
      .expect(422);
  });

  it('does not read a UK column as US sizes', async () => {
    const preview = await createImportSetup().previewSheet('sku,Size (UK),condition\nCP9654,9,ds');
    expect(preview.errors).toEqual([{ row: 2, message: expect.stringContaining('UK size') }]);
  });

  it('reads yes and no under a title that names a condition', async () => {
    const preview = await createImportSetup().previewSheet(
      'sku,size,Worn?\nCP9654,9,yes\nCP9654,9,no',
    );
    expect(preview.rows.map(row => row.condition)).toEqual(['used', 'deadstock']);
  });
});

describe('rows', () => {
  it('numbers rows as the spreadsheet does', async () => {
    const preview = await createImportSetup().previewSheet(
      'My pairs\n\nsku,size,condition\n\nCP9654,42,ds',
    );
    expect(preview.errors).toEqual([{ row: 5, message: expect.stringContaining('European') }]);
  });

  it('drops a repeated header and a total, but not a shoe named Total', async () => {
    const preview = await createImportSetup().previewSheet(
      'name,size\nTotal 90,9\nName,Size\nTotal: 1,',
    );
    expect(preview.rows.map(row => row.row)).toEqual([2]);
  });

  it('skips headings, sold pairs and zero quantities with a reason', async () => {
    const preview = await createImportSetup().previewSheet(
      'sku,size,condition,qty,status\nJordans\nCP9654,9,ds,1,Sold\nCP9654,9,ds,0,\nCP9654,9,ds,1,Unsold',
    );
    expect(preview.rows.map(row => row.skipReason)).toEqual([
      'heading',
      'sold',
      'zero_quantity',
      null,
    ]);
  });

  it('asks about a size that an unquoted decimal comma split', async () => {
    const preview = await createImportSetup().previewSheet('sku,condition,size\nCP9654,ds,9,5');
    expect(preview.rows).toMatchObject([{ status: 'error', suggestedSizeUS: 9.5 }]);
  });

  it('never assumes a missing condition', async () => {
    const preview = await createImportSetup().previewSheet('sku,size\nCP9654,9');
    expect(preview.rows).toMatchObject([{ status: 'error', isConditionMissing: true }]);
  });

  it('applies defaults to empty cells only', async () => {
    const preview = await createImportSetup().previewSheet(
      'sku,size,condition\nCP9654,9,\nCP9654,9,BNIB\nCP9654,9,mint',
      { defaults: { condition: 'used', hasBox: false } },
    );
    expect(preview.rows).toMatchObject([
      { condition: 'used', hasBox: false },
      { condition: 'deadstock', hasBox: true },
      { condition: null },
    ]);
  });

  it('asks when the condition and the box column disagree', async () => {
    const preview = await createImportSetup().previewSheet(
      'sku,size,condition,box\nCP9654,9,DS no box,yes',
    );
    expect(preview.rows[0].problems).toMatchObject([{ field: 'hasBox' }]);
  });

  it('checks a corrected size against a corrected shoe', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const preview = await previewSheet('CP9654,9,ds', {
      corrections: [{ row: 1, shoeId: shoes.youthPanda.id, sizeUS: 12 }],
    });
    expect(preview.rows).toMatchObject([{ status: 'error', sizeUS: null }]);
  });

  it('can preview the corrected rows alone', async () => {
    const preview = await createImportSetup().previewSheet('CP9654,9,ds\nCP9654,10,ds', {
      scope: 'corrected',
      corrections: [{ row: 2, willingness: 1 }],
    });
    expect(preview.rows).toMatchObject([{ row: 2, willingness: 1 }]);
  });
});

describe('shoes', () => {
  it('suggests the shoe of a mistyped SKU', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const { rows } = await previewSheet('FV5029-114,9,ds');
    expect(rows).toMatchObject([
      { shoeId: null, suggestedShoeIds: [shoes.militaryBlue.id], isStrongMatch: false },
    ]);
  });

  it('finds a style code inside a name', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const { rows } = await previewSheet('shoe,size\nDunk Low (DD1391-100),9');
    expect(rows[0].shoeId).toBe(shoes.panda.id);
  });

  it('reads a name in a column titled Style', async () => {
    const { server, previewSheet } = createImportSetup();
    const shoe = createShoe(server, { brand: 'New Balance', name: 'New Balance 990v6 Grey' });
    const { rows } = await previewSheet('style,size\nnb 990v6 grey,9');
    expect(rows).toMatchObject([{ isStrongMatch: true, suggestedShoeIds: [shoe.id] }]);
  });

  it('asks about a cell with the codes of two shoes', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const { rows } = await previewSheet('CP9654/DD1391-100,9,ds');
    expect(rows).toMatchObject([
      { shoeId: null, suggestedShoeIds: [shoes.zebra.id, shoes.panda.id] },
    ]);
  });

  it('ranks shoes for a sheet of names without a header', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const preview = await previewSheet(readFixture('no-header.csv'));
    expect(listFields(preview)).toEqual(['name', 'size', 'condition']);
    expect(preview.rows.map(row => row.isStrongMatch && row.suggestedShoeIds[0])).toEqual([
      shoes.panda.id,
      shoes.militaryBlue.id,
      shoes.zebra.id,
    ]);
  });

  it('prefers the shoe in the category of the size', async () => {
    const { previewSheet, shoes } = createImportSetup();
    const { rows } = await previewSheet('dunk low panda,6Y,ds\ndunk low panda,8W,ds');
    expect(rows.map(row => row.suggestedShoeIds[0])).toEqual([
      shoes.youthPanda.id,
      shoes.womenPanda.id,
    ]);
  });

  it.each(['jordan 4', 'jordan 4 blue', 'jordan 4 university blue', 'jordan 1 military blue'])(
    'does not call %s a strong match',
    async name => {
      const { rows } = await createImportSetup().previewSheet(`${name},9,ds`);
      expect(rows[0].isStrongMatch).toBe(false);
    },
  );

  it('hides another member’s unlisted shoe', async () => {
    const { server, member } = createImportSetup();
    const shoe = createShoe(server, { status: 'pending', submittedById: createTrader(server).id });
    await member.api
      .post('/imports/preview')
      .send({ rows: splitRows('CP9654,9,ds'), corrections: [{ row: 1, shoeId: shoe.id }] })
      .expect(404);
  });
});

it('treats a null option as an omitted one', async () => {
  const { previewSheet } = createImportSetup();
  const options = { fileName: null, mapping: null, defaults: null, corrections: null };
  expect(await previewSheet('CP9654,9,ds', options)).toEqual(await previewSheet('CP9654,9,ds'));
});

it('gives every row of any sheet either complete values or a problem', async () => {
  const { server, member } = createImportSetup();
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('CP9654', '9', 'ds', '', '12W / 10.5M', '"*', '__proto__'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell)), async extraRows => {
      const rows = [...splitRows('sku,size,condition,name,box,qty\nCP9654,9,ds'), ...extraRows];
      const preview = await previewImport(server.context, member, { rows });
      for (const row of preview.rows) {
        const values = [
          row.shoeId,
          row.sizeUS,
          row.condition,
          row.hasBox,
          row.willingness,
          row.quantity,
        ];
        expect(row.problems.length > 0).toBe(values.includes(null));
      }
    }),
    { seed: 9 },
  );
});
