import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { uploadPhoto } from '../media.js';
import { ADDRESS, createAuthenticator, createTrader } from '../members.js';
import { sendOffer } from '../offers.js';
import { createPair } from '../pairs.js';
import { createShoe } from '../shoes.js';
import { createTestServer } from '../testServer.js';
import { startTrade } from '../trades.js';
import { startListening } from './httpClient.js';

/** A trader whose address and push token are unique, so that a leak can be attributed. */
async function createMember(server, name) {
  const member = createTrader(server);
  const address = { ...ADDRESS, name: `Jo ${name}`, line1: `41 ${name} Street`, line2: 'Unit 2' };
  await member.api.put('/account/address').send(address).expect(200);
  await member.api.put('/account/push-token').send({ pushToken: randomUUID() }).expect(204);
  return { ...member, address };
}

export function createUnlistedShoeBody() {
  const sku = `ZZ-${randomUUID().slice(0, 8)}`;
  return { brand: 'Nike', name: 'Trail Sample', colourway: 'Moss', sku, sizeCategory: 'men' };
}

export async function submitShoe(member) {
  return (await member.api.post('/shoes').send(createUnlistedShoeBody()).expect(201)).body;
}

export async function createPairBody(member, shoe) {
  return {
    shoeId: shoe.id,
    sizeUS: 10.5,
    condition: 'used',
    hasBox: true,
    willingness: 1,
    photoUrls: [await uploadPhoto(member)],
    flawNote: 'Light creasing.',
  };
}

export async function addPair(member, shoe, overrides) {
  const body = { ...(await createPairBody(member, shoe)), ...overrides };
  return (await member.api.post('/closet').send(body).expect(201)).body;
}

export function addToWishlist(member, shoe) {
  return member.api
    .put(`/wishlist/${shoe.id}`)
    .send({ sizes: [10.5] })
    .expect(200);
}

/** A pending offer of new pairs, from `owner` to `partner`. */
export function sendOwnerOffer({ server, owner, partner }) {
  return sendOffer(owner, partner, [createPair(server, owner)], [createPair(server, partner)]);
}

/** A trade of new pairs, in which `owner` is the sender and pays cash to `partner`. */
export function startOwnerTrade({ server, owner, partner, shoe }, status) {
  const toParty = member => ({
    ...member,
    pairs: [createPair(server, member, { shoeId: shoe.id })],
  });
  return startTrade(server, {
    status,
    cashCents: 4000,
    sender: toParty(owner),
    accepter: toParty(partner),
  });
}

/** A trade in which the pair of `owner` did not pass. */
export async function startFailedTrade(fixture) {
  const trade = await startOwnerTrade(fixture, 'received');
  await trade.failSide(trade.sender);
  return trade;
}

export async function startReviewedTrade(fixture) {
  const trade = await startFailedTrade(fixture);
  await fixture.owner.api
    .post(`/trades/${trade.id}/review`)
    .send({ message: 'They were never worn.' })
    .expect(200);
  return trade;
}

/** `owner` and `partner` trade with each other. `outsider` follows both and is in no trade. */
export async function createCommunity(server) {
  const owner = await createMember(server, 'Aspen');
  const partner = await createMember(server, 'Birch');
  const outsider = await createMember(server, 'Cedar');
  const [shoe, otherShoe] = [createShoe(server), createShoe(server)];
  await outsider.api.put(`/follows/${partner.id}`).expect(204);
  await addToWishlist(owner, otherShoe);
  for (const member of [partner, outsider]) {
    await member.api.put(`/follows/${owner.id}`).expect(204);
    await owner.api.put(`/follows/${member.id}`).expect(204);
    await addToWishlist(member, shoe);
    await addPair(member, otherShoe);
  }
  const pair = await addPair(owner, shoe);
  await server.runDueJobs();
  return { server, owner, partner, outsider, shoe, pair };
}

/** Adds a completed trade, and a failed one with a decided review and a support conversation. */
export async function addTradeHistory(community) {
  const { server, owner } = community;
  await startOwnerTrade(community, 'complete');
  const failedTrade = await startReviewedTrade(community);
  const decision = { outcome: 'upheld', note: 'A second look found the same wear.' };
  await failedTrade
    .postSideAction(owner, 'review-decision', decision, createAuthenticator(server))
    .expect(200);
  await owner.api
    .post(`/trades/${failedTrade.id}/support/messages`)
    .send({ text: 'When does my pair come back?' })
    .expect(201);
  const [{ conversationId }] = (await server.api.get('/dev/support').expect(200)).body.items;
  await server.api
    .post(`/dev/support/${conversationId}/reply`)
    .send({ text: 'It leaves the centre today.' })
    .expect(204);
  await server.runDueJobs();
  return failedTrade;
}

/** A populated, listening server that the tests of one file share. Call it at the top level. */
export async function createFixture() {
  const server = createTestServer({}, afterAll);
  const community = await createCommunity(server);
  const { owner } = community;
  const pendingShoe = await submitShoe(owner);
  await addPair(owner, pendingShoe);
  await addToWishlist(owner, pendingShoe);
  await owner.api.put(`/blocks/${createTrader(server).id}`).expect(204);
  await sendOwnerOffer(community);
  return {
    ...community,
    failedTrade: await addTradeHistory(community),
    authenticator: createAuthenticator(server),
    memberWithoutProfile: createTrader(server, { username: null, sizeUS: null }),
    port: await startListening(server, afterAll),
  };
}
