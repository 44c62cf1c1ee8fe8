import { beforeEach, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createTrader } from '../../../../test/members.js';
import { sendOffer } from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';

let server;
let owner;
let pair;
let offers;

beforeEach(async () => {
  server = createTestServer();
  owner = createTrader(server);
  pair = createPair(server, owner);
  const [sender, recipient] = ['ana', 'tom'].map(username => createTrader(server, { username }));
  offers = [
    await sendOffer(sender, owner, [createPair(server, sender)], [pair]),
    await sendOffer(owner, recipient, [pair], [createPair(server, recipient)]),
  ];
});

const patchPair = changes => owner.api.patch(`/closet/${pair.id}`).send(changes).expect(200);

/** The received offer's status, then the sent one's. */
function readOfferStatuses() {
  return Promise.all(
    offers.map(async ({ id }) => (await owner.api.get(`/offers/${id}`)).body.status),
  );
}

it.each([{ sizeUS: 11 }, { hasBox: false }, { flawNote: 'Scuffed toe' }])(
  'expires every offer on %j',
  async changes => {
    await patchPair(changes);
    expect(await readOfferStatuses()).toEqual(['expired', 'expired']);
  },
);

it('expires every offer on a new photo', async () => {
  await patchPair({ photoUrls: [await uploadPhoto(owner)] });
  expect(await readOfferStatuses()).toEqual(['expired', 'expired']);
});

it('keeps the offers when the listing is saved unchanged', async () => {
  await patchPair({ sizeUS: 10.5, hasBox: true, flawNote: '', photoUrls: [], willingness: 2 });
  expect(await readOfferStatuses()).toEqual(['pending', 'pending']);
});

it('expires only the offer that requests a pair marked Untouchable', async () => {
  await patchPair({ willingness: 3 });
  expect(await readOfferStatuses()).toEqual(['expired', 'pending']);
});

it('applies the Untouchable rule to a bulk change', async () => {
  await owner.api
    .post('/closet/bulk-willingness')
    .send({ itemIds: [pair.id], willingness: 3 })
    .expect(200);
  expect(await readOfferStatuses()).toEqual(['expired', 'pending']);
});

it('names the collectors whose offers block a delete', async () => {
  const { body } = await owner.api.delete(`/closet/${pair.id}`).expect(409);
  expect(body.message).toBe(
    'This pair is in 2 offers with @ana and @tom. Decline or cancel them first.',
  );
});

it('skips a pair in an offer in a bulk delete', async () => {
  const { id } = createPair(server, owner);
  const { body } = await owner.api
    .post('/closet/bulk-delete')
    .send({ itemIds: [pair.id, id, id] })
    .expect(200);
  expect(body).toMatchObject({
    changedItemIds: [id],
    skippedItems: [{ item: { id: pair.id }, reason: 'in_offer' }],
  });
});

it('lists the offers to the owner only', async () => {
  const readOffers = async member =>
    (await member.api.get(`/closet/${pair.id}`)).body.pendingOffers;
  expect(await readOffers(owner)).toMatchObject([
    { id: offers[0].id, isReceived: true, counterparty: { username: 'ana' } },
    { id: offers[1].id, isReceived: false, counterparty: { username: 'tom' } },
  ]);
  expect(await readOffers(createTrader(server))).toEqual([]);
});
