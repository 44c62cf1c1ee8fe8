import { beforeEach, expect, test } from 'vitest';
import { updateClosetItemRow } from '../../src/modules/closet/closet.repository.js';
import { uploadPhoto } from '../media.js';
import { sendOffer } from '../offers.js';
import { createPair } from '../pairs.js';
import { createTestServer } from '../testServer.js';
import { addPair, addToWishlist, createCommunity, startOwnerTrade, submitShoe } from './fixture.js';
import { listForbiddenValues } from './privateValues.js';

let community, server, owner, partner, shoe, pair;

beforeEach(async () => {
  community = await createCommunity(createTestServer());
  ({ server, owner, partner, shoe, pair } = community);
});

/** Every read that can show one of `owner`'s pairs to another member. */
function listPairPaths({ id, shoeId }) {
  return [
    `/closet/${id}`,
    `/members/${owner.id}`,
    `/members/${owner.id}/closet`,
    `/shoes/${shoeId}/owners`,
    `/offers/quote?toUserId=${owner.id}&toItemIds=${id}`,
    '/feed/for-you',
    '/feed/following',
  ];
}

/** Those of `paths` whose response to `partner` contains one of `values`. */
async function findPathsShowing(paths, ...values) {
  const responses = await Promise.all(paths.map(path => partner.api.get(path)));
  expect(responses.filter(response => response.serverError)).toEqual([]);
  return paths.filter((_path, index) =>
    values.some(value => responses[index].text.includes(value)),
  );
}

test('a public pair is in every read that can show it', async () => {
  expect(await findPathsShowing(listPairPaths(pair), pair.id)).toEqual(listPairPaths(pair));
});

test.for([
  ['it is deleted', () => owner.api.delete(`/closet/${pair.id}`).expect(204)],
  [
    'it is flagged',
    () => updateClosetItemRow(server.context.db, pair.id, { inspectionHold: 'flagged' }),
  ],
  ['it needs photos', () => updateClosetItemRow(server.context.db, pair.id, { photoUrls: [] })],
  ['its owner blocks the viewer', () => owner.api.put(`/blocks/${partner.id}`).expect(204)],
  ['the viewer blocks its owner', () => partner.api.put(`/blocks/${owner.id}`).expect(204)],
  ['its owner’s account is deleted', () => owner.api.delete('/account').expect(204)],
])('a pair is in no read, and cannot be requested, once %s', async ([, hidePair]) => {
  await hidePair();

  expect(await findPathsShowing(listPairPaths(pair), pair.id)).toEqual([]);
  await expect(sendOffer(partner, owner, [createPair(server, partner)], [pair])).rejects.toThrow(
    /got 40[49]/,
  );
});

test('a pending shoe and its pairs are in no read of another member', async () => {
  const pendingShoe = await submitShoe(owner);
  const pendingPair = await addPair(owner, pendingShoe);
  await addToWishlist(owner, pendingShoe);
  const paths = [
    ...listPairPaths(pendingPair),
    '/shoes',
    `/shoes?query=${pendingShoe.sku}`,
    `/shoes?query=${pendingShoe.name}`,
    `/shoes/${pendingShoe.id}`,
    `/members/${owner.id}/wishlist`,
    '/feed/trending',
  ];

  expect(await findPathsShowing(paths, pendingShoe.id, pendingPair.id)).toEqual([]);
});

test('a member cannot list or import a pair of another member’s pending shoe', async () => {
  const pendingShoe = await submitShoe(owner);
  const rows = [
    ['sku', 'size', 'condition'],
    ...[pendingShoe.sku, shoe.sku].map(sku => [sku, '10', 'deadstock']),
  ];
  const corrections = [{ row: 3, shoeId: pendingShoe.id }];

  const preview = await partner.api.post('/imports/preview').send({ rows, corrections });

  expect(preview.text).not.toContain(pendingShoe.name);
  await expect(addPair(partner, pendingShoe)).rejects.toThrow('got 404');
});

test('a blocked member cannot find the blocker by search or suggestion', async () => {
  await owner.api.put(`/blocks/${partner.id}`).expect(204);
  const paths = [
    `/members?query=${owner.username}`,
    '/follows/suggestions',
    `/members/${partner.id}/followers`,
    `/members/${partner.id}/following`,
  ];

  expect(await findPathsShowing(paths, owner.id)).toEqual([]);
});

test('a deleted account’s name and avatar are in no read of a former trading partner', async () => {
  const [username, avatarUrl] = ['departing', await uploadPhoto(owner)];
  await owner.api.patch('/account').send({ username }).expect(200);
  await owner.api.put('/account/avatar').send({ avatarUrl }).expect(200);
  const trade = await (await startOwnerTrade(community, 'complete')).readTrade();
  const paths = [
    ...listPairPaths(pair),
    `/trades/${trade.id}`,
    `/offers/${trade.offerId}`,
    '/trades?segment=history',
    '/offers?segment=closed',
    '/notifications?limit=100',
    `/members?query=${username}`,
    `/members/${partner.id}/followers`,
  ];

  await owner.api.delete('/account').expect(204);

  expect(await findPathsShowing(paths, username, avatarUrl)).toEqual([]);
  await server.api.get(avatarUrl).expect(404);
  await server.api.get(pair.photoUrls[0]).expect(404);
});

test('no table holds a deleted account’s contact details', async () => {
  await startOwnerTrade(community, 'complete');
  const contactValues = listForbiddenValues(server, partner).filter(
    ({ kind, ownerId }) =>
      ownerId === owner.id && ['email', 'pushToken', 'address', 'legalName'].includes(kind),
  );

  await owner.api.delete('/account').expect(204);
  await server.runDueJobs();

  const client = server.context.db.$client;
  const tableNames = client
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  const text = JSON.stringify(
    tableNames.map(name => client.prepare(`SELECT * FROM "${name}"`).all()),
  );
  expect(contactValues).toHaveLength(4);
  expect(contactValues.filter(({ value }) => text.includes(value))).toEqual([]);
});

test('staff cannot download a label that shows a deleted account’s address', async () => {
  const trade = await startOwnerTrade(community, 'complete');
  const { inboundParcel, outboundParcel } = await trade.readTrade(owner);

  await owner.api.delete('/account').expect(204);

  await trade.authenticator.api.get(`/shipments/${inboundParcel.id}/label`).expect(404);
  await trade.authenticator.api.get(`/shipments/${outboundParcel.id}/label`).expect(404);
});
