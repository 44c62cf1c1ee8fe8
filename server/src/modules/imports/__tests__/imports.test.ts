import { describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { sendOffer } from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { deleteAccount } from '../../account/accountDeletion.service.js';
import { importPairs } from '../imports.service.js';
import { createImportSetup, listPairs, readFixture, splitRows } from './importSetup.js';

const HEADER = ['sku', 'size', 'condition', 'qty'];

function createRows(rowCount, quantity = '1') {
  return [HEADER, ...Array.from({ length: rowCount }, () => ['CP9654', '9', 'ds', quantity])];
}

describe('POST /imports', () => {
  it('adds the valid rows and reports an unknown SKU', async () => {
    const { importSheet, member } = createImportSetup();
    expect(await importSheet(readFixture('unknown-sku.csv'))).toMatchObject({
      ownerId: member.id,
      rowsTotal: 3,
      rowsOk: 2,
      pairCount: 2,
      errors: [{ row: 3, message: 'We don’t know the SKU “QQ9999-999”.' }],
    });
    expect(await listPairs(member)).toHaveLength(2);
  });

  it('adds nothing to an account that is deleted while the sheet is read', async () => {
    const { server, member } = createImportSetup();
    const result = importPairs(server.context, member, { rows: createRows(1) });
    deleteAccount(server.context, member);
    await expect(result).rejects.toMatchObject({ status: 404 });
  });

  it('reads a hand-kept sheet', async () => {
    const { importSheet, member, shoes } = createImportSetup();
    expect(await importSheet(readFixture('hand-kept.csv', ';'))).toMatchObject({
      rowsTotal: 3,
      errors: [],
      needsPhotosCount: 1,
    });
    expect(await listPairs(member)).toMatchObject([
      {
        shoeId: shoes.militaryBlue.id,
        sizeUS: 9.5,
        condition: 'deadstock',
        hasBox: true,
        willingness: 1,
      },
      {
        shoeId: shoes.zebra.id,
        sizeUS: 12,
        condition: 'used',
        hasBox: false,
        willingness: 2,
        needsPhotos: true,
      },
      {
        shoeId: shoes.panda.id,
        sizeUS: 10.5,
        condition: 'deadstock',
        hasBox: true,
        willingness: 3,
      },
    ]);
  });

  it('reads a marketplace’s order history', async () => {
    const { importSheet, member } = createImportSetup();
    expect(await importSheet(readFixture('order-history.csv'))).toMatchObject({
      rowsTotal: 5,
      rowsOk: 3,
      pairCount: 5,
      errors: [{ row: 5 }, { row: 6 }],
    });
    expect((await listPairs(member)).map(pair => pair.sizeUS)).toEqual([5.5, 5.5, 5.5, 8.5, 13]);
  });

  it('imports a name only once it is confirmed', async () => {
    const { importSheet, member, shoes } = createImportSetup();
    await importSheet(readFixture('no-header.csv'), {
      corrections: [{ row: 2, shoeId: shoes.militaryBlue.id }],
    });
    expect(await listPairs(member)).toMatchObject([
      { shoeId: shoes.militaryBlue.id, sizeUS: 11.5 },
    ]);
  });

  it('stores nothing from an unmapped column', async () => {
    const { server, member } = createImportSetup();
    for (const path of ['/imports/preview', '/imports']) {
      const response = await member.api
        .post(path)
        .set('Idempotency-Key', path)
        .send({ rows: readFixture('order-history.csv') });
      expect(response.ok).toBe(true);
    }
    expect(server.context.db.$client.serialize().includes('Birch Lane')).toBe(false);
  });

  it('skips pairs already in the Closet unless they are included', async () => {
    const { importSheet } = createImportSetup();
    await importSheet(createRows(1));
    expect(
      await importSheet(createRows(3), { corrections: [{ row: 3, isIncluded: true }] }),
    ).toMatchObject({ rowsTotal: 3, rowsOk: 1, errors: [] });
  });

  it('reports no error for a row that the member skipped', async () => {
    const job = await createImportSetup().importSheet(readFixture('unknown-sku.csv'), {
      corrections: [{ row: 3, isIncluded: false }],
    });
    expect(job.errors).toEqual([]);
  });

  it('returns the first job for a repeated Idempotency-Key', async () => {
    const { member } = createImportSetup();
    const sendImport = () =>
      member.api
        .post('/imports')
        .set('Idempotency-Key', 'retry')
        .send({ rows: createRows(2) });
    const [first, second] = await Promise.all([sendImport(), sendImport()]);
    expect(second.body).toEqual(first.body);
    expect(await listPairs(member)).toHaveLength(2);
  });

  it('adds each pair once when two copies race without a key', async () => {
    const { importSheet, member } = createImportSetup();
    await Promise.all([importSheet(createRows(2)), importSheet(createRows(2))]);
    expect(await listPairs(member)).toHaveLength(2);
  });

  it('adds nothing when an insert fails midway', async () => {
    const { server, member } = createImportSetup();
    server.context.db.$client.exec(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON closet_items WHEN NEW.size_us = 12 BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await expect(
      importPairs(server.context, member, { rows: splitRows('CP9654,9,ds\nCP9654,12,ds') }),
    ).rejects.toThrow();
    expect(await listPairs(member)).toEqual([]);
    expect((await member.api.get('/imports')).body.items).toEqual([]);
  });

  it('imports 5,000 rows and yields to the event loop meanwhile', async () => {
    const { server, member } = createImportSetup();
    let hasYielded = false;
    setImmediate(() => (hasYielded = true));
    const job = await importPairs(server.context, member, { rows: createRows(5000) });
    expect({ pairCount: job.pairCount, hasYielded }).toEqual({ pairCount: 5000, hasYielded: true });
  });

  it.each([
    ['a header alone', createRows(0), 'import_empty'],
    ['5,001 rows', createRows(5001), 'import_too_large'],
    ['over 10,000 pairs', createRows(201, '50'), 'import_too_large'],
  ])('refuses %s', async (_name, rows, code) => {
    const { body } = await createImportSetup()
      .member.api.post('/imports')
      .send({ rows })
      .expect(422);
    expect(body.code).toBe(code);
  });
});

describe('undo', () => {
  it('removes the import’s pairs and no others', async () => {
    const { server, importSheet, member } = createImportSetup();
    const otherPair = createPair(server, member);
    const job = await importSheet(createRows(2));
    await member.api.post(`/imports/${job.id}/undo`).expect(200, { removedCount: 2, keptCount: 0 });
    expect(await listPairs(member)).toMatchObject([{ id: otherPair.id }]);
  });

  it('keeps a pair that is in an offer', async () => {
    const { server, importSheet, member } = createImportSetup();
    const job = await importSheet(createRows(3), { fileName: 'shelf.csv' });
    const [requestedPair] = await listPairs(member);
    const sender = createTrader(server);
    await sendOffer(sender, member, [createPair(server, sender)], [requestedPair]);

    await member.api.post(`/imports/${job.id}/undo`).expect(200, { removedCount: 2, keptCount: 1 });
    expect((await member.api.get('/imports')).body.items).toMatchObject([
      { fileName: 'shelf.csv', pairCount: 3, remainingPairCount: 1 },
    ]);
  });

  it('hides an import from other members', async () => {
    const { server, importSheet } = createImportSetup();
    const job = await importSheet(createRows(1));
    const { api } = createTrader(server);
    await api.post(`/imports/${job.id}/undo`).expect(404);
    expect((await api.get('/imports')).body.items).toEqual([]);
  });
});
