import { beforeEach, describe, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';
import { findClosetItem } from '../closet.repository.js';
import { addClosetItems } from '../closet.service.js';

const PAIR_FIELDS = {
  sizeUS: 10.5,
  condition: 'deadstock',
  hasBox: true,
  willingness: 1,
  photoUrls: [],
};

let server;
let owner;
let shoe;

beforeEach(() => {
  server = createTestServer();
  owner = createTrader(server);
  shoe = createShoe(server);
});

const postPair = overrides =>
  owner.api.post('/closet').send({ shoeId: shoe.id, ...PAIR_FIELDS, ...overrides });
const patchPair = (pair, changes) => owner.api.patch(`/closet/${pair.id}`).send(changes);
const listPairs = async () => (await owner.api.get('/closet').expect(200)).body.items;

async function addUsedPair(photoCount = 1) {
  const photoUrls = await Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(owner)));
  return (await postPair({ condition: 'used', photoUrls }).expect(201)).body;
}

describe('adding', () => {
  it('shows the stock image for deadstock without photos', async () => {
    const { body } = await postPair().expect(201);
    expect(body).toMatchObject({
      ...PAIR_FIELDS,
      ownerId: owner.id,
      coverUrl: shoe.stockImageUrl,
      locked: false,
    });
  });

  it('treats omitted photos as none', async () => {
    expect((await postPair({ photoUrls: undefined }).expect(201)).body.photoUrls).toEqual([]);
  });

  it('keeps two copies of a shoe as two pairs', async () => {
    await postPair().expect(201);
    await postPair().expect(201);
    expect(await listPairs()).toHaveLength(2);
  });

  it('publishes the photos, with the first as the cover', async () => {
    const pair = await addUsedPair(2);
    expect(pair.coverUrl).toBe(pair.photoUrls[0]);
    await server.api.get(pair.photoUrls[1]).expect(200);
  });

  it.each([
    ['a used pair without a photo', { condition: 'used' }, 'photoUrls'],
    ['seven photos', { photoUrls: [...'abcdefg'] }, 'photoUrls'],
    ['a URL that is not an upload', { photoUrls: ['/stock-images/a'] }, 'photoUrls'],
    ['a quarter size', { sizeUS: 10.25 }, 'sizeUS'],
    ['an unknown willingness', { willingness: 4 }, 'willingness'],
    ['a long flaw note', { flawNote: 'a'.repeat(281) }, 'flawNote'],
  ])('refuses %s', async (_name, overrides, field) => {
    expect((await postPair(overrides).expect(422)).body.field).toBe(field);
  });

  it('refuses a size that the shoe is not made in', async () => {
    await postPair({ shoeId: createShoe(server, { sizeCategory: 'youth' }).id }).expect(422);
  });

  it('publishes nothing when one photo belongs to another member', async () => {
    const photoUrls = [await uploadPhoto(owner), await uploadPhoto(createTrader(server))];
    await postPair({ photoUrls }).expect(422);
    await server.api.get(photoUrls[0]).expect(404);
  });

  it('keeps a pair of a pending shoe out of offers', async () => {
    const { id } = createShoe(server, { status: 'pending', submittedById: owner.id });
    const { body } = await postPair({ shoeId: id }).expect(201);
    expect(body).toMatchObject({ awaitsApproval: true, isOfferable: false, isRequestable: false });
  });

  it('lets an import create a used pair that is private until it has a photo', async () => {
    const input = { shoeId: shoe.id, ...PAIR_FIELDS, condition: 'used' };
    const [pair] = addClosetItems(server.context, owner, [input], 'import-job');
    expect(pair.isPublic).toBe(false);
    const { body } = await patchPair(pair, { photoUrls: [await uploadPhoto(owner)] }).expect(200);
    expect(body).toMatchObject({ needsPhotos: false, isRequestable: true });
  });
});

describe('editing', () => {
  it('changes only the given fields', async () => {
    const pair = createPair(server, owner, { flawNote: 'Torn lid' });
    const { body } = await patchPair(pair, { sizeUS: 11 }).expect(200);
    expect(body).toMatchObject({ ...PAIR_FIELDS, sizeUS: 11, flawNote: 'Torn lid' });
  });

  it.each([null, '  '])('clears the flaw note with %j', async flawNote => {
    const pair = createPair(server, owner, { flawNote: 'Torn lid' });
    expect((await patchPair(pair, { flawNote }).expect(200)).body.flawNote).toBeNull();
  });

  it('changes the cover with the photo order', async () => {
    const pair = await addUsedPair(2);
    const { body } = await patchPair(pair, { photoUrls: pair.photoUrls.toReversed() }).expect(200);
    expect(body.coverUrl).toBe(pair.photoUrls[1]);
  });

  it('hides a removed photo', async () => {
    const pair = await addUsedPair(2);
    await patchPair(pair, { photoUrls: [pair.photoUrls[1]] }).expect(200);
    await server.api.get(pair.photoUrls[0]).expect(404);
    await server.api.get(pair.photoUrls[1]).expect(200);
  });

  it('never leaves a used pair without a photo', async () => {
    await patchPair(await addUsedPair(), { photoUrls: [] }).expect(422);
    await patchPair(createPair(server, owner), { condition: 'used' }).expect(422);
  });

  it('corrects the size of a pair that still needs photos', async () => {
    await patchPair(createPair(server, owner, { condition: 'used' }), { sizeUS: 9 }).expect(200);
  });

  it('refuses another shoe', async () => {
    await patchPair(createPair(server, owner), { shoeId: shoe.id }).expect(422);
  });
});

it('archives a deleted pair and hides its photos', async () => {
  const pair = await addUsedPair();
  await owner.api.delete(`/closet/${pair.id}`).expect(204);
  expect(await listPairs()).toEqual([]);
  expect(findClosetItem(server.context.db, pair.id).archivedAt).not.toBeNull();
  await owner.api.get(`/closet/${pair.id}`).expect(404);
  await server.api.get(pair.coverUrl).expect(404);
});

it('refuses every write to another member’s pair', async () => {
  const pair = createPair(server, createTrader(server));
  const itemIds = [createPair(server, owner).id, pair.id];
  await patchPair(pair, { willingness: 3 }).expect(404);
  await owner.api.delete(`/closet/${pair.id}`).expect(404);
  await owner.api.post(`/closet/${pair.id}/confirm`).expect(404);
  await owner.api.post('/closet/bulk-delete').send({ itemIds }).expect(404);
  await owner.api.post('/closet/bulk-willingness').send({ itemIds, willingness: 3 }).expect(404);
  expect(await listPairs()).toMatchObject([{ willingness: 1 }]);
});

describe('Wishlist alerts', () => {
  let collector;

  beforeEach(() => {
    collector = createTrader(server);
    saveWishlistEntry(server.context, collector.id, shoe.id, [10.5, 11]);
  });

  async function countAlerts() {
    await server.runDueJobs();
    return (await collector.api.get('/notifications').expect(200)).body.items.length;
  }

  it('follow an added pair', async () => {
    await postPair().expect(201);
    expect(await countAlerts()).toBe(1);
  });

  it('wait until an Untouchable pair opens', async () => {
    const { body: pair } = await postPair({ willingness: 3 }).expect(201);
    expect(await countAlerts()).toBe(0);
    await patchPair(pair, { willingness: 2 }).expect(200);
    expect(await countAlerts()).toBe(1);
  });

  it('are sent once for a bulk change', async () => {
    const itemIds = [10.5, 11].map(
      sizeUS => createPair(server, owner, { shoeId: shoe.id, sizeUS, willingness: 3 }).id,
    );
    await owner.api.post('/closet/bulk-willingness').send({ itemIds, willingness: 1 }).expect(200);
    expect(await countAlerts()).toBe(1);
  });
});

it('keeps the photos when an edit omits them', async () => {
  const pair = await addUsedPair();
  expect((await patchPair(pair, { hasBox: false }).expect(200)).body.photoUrls).toEqual(
    pair.photoUrls,
  );
});
