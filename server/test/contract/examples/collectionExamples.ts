import { basename } from 'node:path';
import { createImage } from '../../media.js';
import { createTrader } from '../../members.js';
import { createPair } from '../../pairs.js';
import { createShoe } from '../../shoes.js';
import { addToWishlist, createPairBody, createUnlistedShoeBody, submitShoe } from '../fixture.js';

function createImportBody({ shoe }) {
  return {
    rows: [
      ['sku', 'size', 'condition', 'willingness'],
      [shoe.sku, '10', 'deadstock', '1'],
      ['UNKNOWN-1', '9', 'used', '2'],
    ],
    fileName: 'closet.csv',
    mapping: ['sku', 'size', 'condition', 'willingness'],
    defaults: { condition: 'deadstock', hasBox: true, willingness: 2 },
    corrections: [{ row: 2, shoeId: shoe.id, sizeUS: 11, quantity: 2, flawNote: 'Torn lid.' }],
  };
}

async function importPairs(fixture) {
  return (await fixture.owner.api.post('/imports').send(createImportBody(fixture)).expect(201))
    .body;
}

async function createPendingShoeRequest({ owner }, body) {
  return { params: { id: (await submitShoe(owner)).id }, body };
}

function createBulkEdit({ server, owner, outsider }, fields) {
  return {
    body: { itemIds: [createPair(server, owner).id], ...fields },
    deniedMembers: [outsider],
  };
}

function createShoeRead({ shoe }, query) {
  return { params: { id: shoe.id }, query, deniedMembers: [] };
}

export const collectionExamples = {
  listBrands: () => ({}),
  searchShoes: () => ({ query: { query: 'nike', brand: 'Nike', limit: 100 } }),
  getStockImage: ({ shoe }) => ({
    params: { fileName: basename(shoe.stockImageUrl) },
    query: { size: 'thumbnail' },
    deniedMembers: [],
  }),
  submitUnlistedShoe: () => ({ body: createUnlistedShoeBody() }),
  resubmitUnlistedShoe: fixture => createPendingShoeRequest(fixture, createUnlistedShoeBody()),
  listShoeSubmissions: () => ({}),
  approveShoe: fixture =>
    createPendingShoeRequest(fixture, {
      ...createUnlistedShoeBody(),
      releaseDate: '2026-05-01',
      estimatedValueCents: 15_000,
    }),
  mergeShoe: fixture =>
    createPendingShoeRequest(fixture, { targetShoeId: fixture.shoe.id, keepsSku: true }),
  declineShoe: fixture => createPendingShoeRequest(fixture, { reason: 'Not a released shoe.' }),

  getShoeDetail: fixture => createShoeRead(fixture, { sizeUS: 10.5 }),
  listShoeTrades: fixture => createShoeRead(fixture, { sizeUS: 10.5 }),
  listShoeOwners: fixture => createShoeRead(fixture, { sizes: '10,10.5' }),

  async uploadPhoto({ server }) {
    const form = new FormData();
    form.set('file', new Blob([await createImage().jpeg().toBuffer()]), 'photo.jpg');
    const encodedForm = new Response(form);
    return {
      // A long run of uploads would use up the shared owner's quota.
      caller: createTrader(server),
      headers: { 'Content-Type': encodedForm.headers.get('Content-Type') },
      payload: Buffer.from(await encodedForm.arrayBuffer()),
    };
  },
  async getPhoto({ failedTrade, owner, partner, outsider }) {
    const [evidenceUrl] = (await failedTrade.readOwnSide(owner)).pairs[0].evidence.photoUrls;
    const anonymous = undefined;
    return {
      caller: owner,
      params: { id: basename(evidenceUrl) },
      deniedMembers: [anonymous, partner, outsider],
    };
  },

  listCloset: () => ({ query: { query: 'test', sort: 'name' } }),
  getClosetSummary: () => ({}),
  addClosetItem: async ({ owner, shoe }) => ({ body: await createPairBody(owner, shoe) }),
  getPairDetail: ({ failedTrade }) => ({
    params: { id: failedTrade.sender.pairs[0].id },
    deniedMembers: [],
  }),
  updateClosetItem: async ({ server, owner, shoe }) => ({
    params: { id: createPair(server, owner, { shoeId: shoe.id }).id },
    body: await createPairBody(owner, shoe),
  }),
  deleteClosetItem: ({ server, owner }) => ({ params: { id: createPair(server, owner).id } }),
  confirmListing: ({ server, owner }) => ({
    params: { id: createPair(server, owner, { inspectionHold: 'needs_correction' }).id },
  }),
  setWillingnessOfItems: fixture => createBulkEdit(fixture, { willingness: 3 }),
  deleteClosetItems: fixture => createBulkEdit(fixture),

  listWishlist: () => ({}),
  getWishlistSummary: () => ({}),
  saveWishlistItem: async ({ owner }) => ({
    params: { shoeId: (await submitShoe(owner)).id },
    body: { sizes: [10, 10.5] },
  }),
  async removeWishlistItem({ server, owner }) {
    const shoe = createShoe(server);
    await addToWishlist(owner, shoe);
    return { params: { shoeId: shoe.id }, deniedMembers: [] };
  },

  previewImport: fixture => ({ body: { ...createImportBody(fixture), scope: 'all' } }),
  importPairs: fixture => ({ body: createImportBody(fixture) }),
  async listRecentImports(fixture) {
    await importPairs(fixture);
    return {};
  },
  undoImport: async fixture => ({ params: { id: (await importPairs(fixture)).id } }),
  exportCloset: () => ({}),
  getImportTemplate: () => ({}),
};
