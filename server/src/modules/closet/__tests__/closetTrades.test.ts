import { beforeEach, describe, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, FAIL_NOTE, startTrade } from '../../../../test/trades.js';
import { deleteMemberCloset } from '../closetRemoval.service.js';

let server;
let owner;
let pairPath;

beforeEach(async () => {
  server = createTestServer();
  owner = await createTradeParty(server);
  pairPath = `/closet/${owner.pairs[0].id}`;
});

const readPair = async (member = owner) => (await member.api.get(pairPath).expect(200)).body;
const patchPair = async changes => (await owner.api.patch(pairPath).send(changes).expect(200)).body;

async function returnPair(reason) {
  const trade = await startTrade(server, { status: 'received', sender: owner });
  await trade.failSide(owner, { reason });
  await trade.deliverParcelTo(owner);
  return trade;
}

describe('a locked pair', () => {
  let trade;

  beforeEach(async () => {
    trade = await startTrade(server, { sender: owner });
  });

  it('cannot be edited or deleted', async () => {
    await owner.api.patch(pairPath).send({ willingness: 2 }).expect(409);
    await owner.api.delete(pairPath).expect(409);
  });

  it.each(['bulk-willingness', 'bulk-delete'])('is skipped by %s', async action => {
    const body = { itemIds: [owner.pairs[0].id], willingness: 3 };
    const response = await owner.api.post(`/closet/${action}`).send(body).expect(200);
    expect(response.body).toMatchObject({
      changedItemIds: [],
      skippedItems: [{ reason: 'locked' }],
    });
  });

  it('gives its trade to the owner only', async () => {
    expect(await readPair()).toMatchObject({ locked: true, lockTradeId: trade.id });
    expect(await readPair(trade.accepter)).toMatchObject({ locked: true, lockTradeId: null });
  });
});

describe('a returned pair', () => {
  let trade;

  beforeEach(async () => {
    trade = await returnPair('defect');
  });

  it('shows the fail to its owner only', async () => {
    expect((await readPair()).latestFail).toMatchObject({ tradeId: trade.id, note: FAIL_NOTE });
    expect((await readPair(trade.accepter)).latestFail).toBeNull();
  });

  it('can be offered again after a correction', async () => {
    await patchPair({ flawNote: 'Heel wear' });
    expect(await readPair()).toMatchObject({ isOfferable: true, latestFail: null });
  });

  it('can be offered again after a confirmation', async () => {
    const { body } = await owner.api.post(`${pairPath}/confirm`).expect(200);
    expect(body.isOfferable).toBe(true);
  });

  it('stays held after a change of willingness alone', async () => {
    expect((await patchPair({ willingness: 2 })).inspectionHold).toBe('needs_correction');
  });
});

it('keeps a flag through a correction and a confirmation', async () => {
  await returnPair('not_authentic');
  await patchPair({ sizeUS: 11 });
  await owner.api.post(`${pairPath}/confirm`).expect(409);
  expect(await readPair()).toMatchObject({ inspectionHold: 'flagged', isOfferable: false });
});

describe('a traded pair’s photo', () => {
  let photoUrl;
  let newOwner;

  beforeEach(async () => {
    photoUrl = await uploadPhoto(owner);
    await patchPair({ photoUrls: [photoUrl] });
    newOwner = (await startTrade(server, { status: 'complete', sender: owner })).accepter;
  });

  it('can stay on the pair when the new owner edits it', async () => {
    const photoUrls = [await uploadPhoto(newOwner), photoUrl];
    await newOwner.api.patch(pairPath).send({ photoUrls }).expect(200);
  });

  it('survives the deletion that removes the old owner’s other photos', async () => {
    const otherUrl = await uploadPhoto(owner);
    const otherPath = `/closet/${createPair(server, owner).id}`;
    await owner.api
      .patch(otherPath)
      .send({ photoUrls: [otherUrl] })
      .expect(200);
    deleteMemberCloset(server.context, owner.id);
    await server.runDueJobs();
    await server.api.get(photoUrl).expect(200);
    await owner.api.get(otherUrl).expect(404);
    await owner.api.get(otherPath).expect(404);
  });
});
