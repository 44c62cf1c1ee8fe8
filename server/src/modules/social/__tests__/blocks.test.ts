import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { acceptOffer, sendOffer } from '../../../../test/offers.js';
import { readAllPages } from '../../../../test/pages.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';

let server, viewer, member;

beforeEach(() => {
  server = createTestServer();
  viewer = createTrader(server);
  member = createTrader(server);
});

function blockMember() {
  return viewer.api.put(`/blocks/${member.id}`).expect(204);
}

function sendNewOffer(sender, recipient) {
  return sendOffer(
    sender,
    recipient,
    [createPair(server, sender)],
    [createPair(server, recipient)],
  );
}

describe.each(['blocker', 'blocked member'])('a block, for the %s', role => {
  let actor, target;

  beforeEach(() => {
    [actor, target] = role === 'blocker' ? [viewer, member] : [member, viewer];
  });

  it('ends their follow', async () => {
    await actor.api.put(`/follows/${target.id}`);
    await blockMember();
    const { body } = await actor.api.get(`/members/${target.id}`);
    expect(body).toMatchObject({
      isFollowing: false,
      followerCount: 0,
      canInteract: false,
      isBlocked: role === 'blocker',
    });
  });

  it('refuses a new follow', async () => {
    await blockMember();
    await actor.api.put(`/follows/${target.id}`).expect(409);
  });

  it('expires their pending offer', async () => {
    const offer = await sendNewOffer(actor, target);
    await blockMember();
    expect((await actor.api.get(`/offers/${offer.id}`)).body.status).toBe('expired');
  });

  it('refuses a new offer', async () => {
    await blockMember();
    await expect(sendNewOffer(actor, target)).rejects.toThrow(/409/);
  });

  it('hides the other member from search and suggestions', async () => {
    await blockMember();
    expect(await readAllPages(actor, '/members', { query: target.username })).toEqual([]);
    expect(await readAllPages(actor, '/follows/suggestions')).toEqual([]);
  });
});

describe('blocking', () => {
  it('leaves a secured trade running', async () => {
    const trade = await acceptOffer(member, await sendNewOffer(viewer, member));
    await blockMember();
    expect((await member.api.get(`/trades/${trade.id}`)).body.status).toBe('awaiting_payment');
  });

  it('lists a repeated block once, for the blocker only', async () => {
    await blockMember();
    await blockMember();
    expect(await readAllPages(viewer, '/blocks')).toMatchObject([{ id: member.id }]);
    expect(await readAllPages(member, '/blocks')).toEqual([]);
  });

  it('ends only when the blocker unblocks', async () => {
    await blockMember();
    await member.api.delete(`/blocks/${viewer.id}`).expect(204);
    await member.api.put(`/follows/${viewer.id}`).expect(409);
    await viewer.api.delete(`/blocks/${member.id}`).expect(204);
    await member.api.put(`/follows/${viewer.id}`).expect(204);
  });

  it('refuses a self-block', async () => {
    await viewer.api.put(`/blocks/${viewer.id}`).expect(422);
  });
});

describe('a report', () => {
  it('reaches the support console', async () => {
    await viewer.api
      .post(`/members/${member.id}/reports`)
      .send({ reason: 'scam', note: 'Asked for a bank transfer.' })
      .expect(204);
    await server.runDueJobs();
    expect(server.standIns.support.listConversations()).toMatchObject([
      {
        attributes: { reported_member_id: member.id },
        messages: [{ text: expect.stringContaining('Asked for a bank transfer.') }],
      },
    ]);
  });

  it('needs a reason', async () => {
    await viewer.api.post(`/members/${member.id}/reports`).send({}).expect(422);
  });
});
