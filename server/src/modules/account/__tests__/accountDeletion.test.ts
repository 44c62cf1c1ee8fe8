import { beforeEach, describe, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createAuthenticator, createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, startTrade } from '../../../../test/trades.js';

let server;

beforeEach(() => {
  server = createTestServer();
});

function listTablesContaining(text) {
  const client = server.context.db.$client;
  const tableNames = client
    .prepare("SELECT name FROM pragma_table_list WHERE type = 'table'")
    .pluck()
    .all();
  return tableNames.filter(name =>
    JSON.stringify(client.prepare(`SELECT * FROM "${name}"`).all()).includes(text),
  );
}

async function addPhoto(trader, pair) {
  const photoUrl = await uploadPhoto(trader);
  await trader.api
    .patch(`/closet/${pair.id}`)
    .send({ photoUrls: [photoUrl] })
    .expect(200);
  return photoUrl;
}

describe('with an unsettled trade', () => {
  it('is refused until the return has arrived', async () => {
    const trade = await startTrade(server, { status: 'received' });
    await trade.failSide(trade.accepter);
    await trade.sender.api.delete('/account').expect(409);

    await trade.deliverParcelTo(trade.sender);
    await trade.deliverParcelTo(trade.accepter);
    await trade.sender.api.delete('/account').expect(204);
  });

  it('names the trade', async () => {
    const trade = await startTrade(server);
    expect((await trade.sender.api.get('/account/deletion-blockers')).body.items).toMatchObject([
      { tradeId: trade.id },
    ]);
  });
});

describe('without trades', () => {
  it('ends the session', async () => {
    const trader = createTrader(server);
    await trader.api.delete('/account');
    await trader.api.get('/account').expect(401);
  });

  it('takes the member’s unlisted shoes out of the review queue', async () => {
    const trader = createTrader(server);
    const shoe = createShoe(server, { status: 'pending', submittedById: trader.id });
    createPair(server, trader, { shoeId: shoe.id });
    await trader.api.delete('/account').expect(204);
    expect((await createAuthenticator(server).api.get('/shoe-submissions')).body.items).toEqual([]);
  });

  it('stops serving the member’s photos', async () => {
    const trader = await createTradeParty(server);
    const photoUrl = await addPhoto(trader, trader.pairs[0]);
    await trader.api.delete('/account');
    await server.api.get(photoUrl).expect(404);
  });
});

describe('after a completed trade', () => {
  let trade, photoUrl;

  beforeEach(async () => {
    const sender = await createTradeParty(server);
    photoUrl = await addPhoto(sender, sender.pairs[0]);
    await sender.api.patch('/account').send({ username: 'departing_member' });
    trade = await startTrade(server, { sender, status: 'passed', cashCents: 4000 });
    await trade.deliverParcelTo(trade.sender);
    await trade.deliverParcelTo(trade.accepter);
    await sender.api.put(`/follows/${trade.accepter.id}`);
    await sender.api.delete('/account').expect(204);
    await server.runDueJobs();
  });

  it('leaves the member’s e-mail, username and address in no table', () => {
    const { email, address } = trade.sender;
    expect([email, 'departing_member', address.line1].flatMap(listTablesContaining)).toEqual([]);
  });

  it('keeps the other trader’s history readable', async () => {
    const { body } = await trade.accepter.api.get('/trades?segment=history');
    expect(body.items).toMatchObject([{ id: trade.id, otherMember: { username: null } }]);
    expect((await trade.readTrade(trade.accepter)).status).toBe('complete');
  });

  it('keeps the traded pair’s photo', async () => {
    await server.api.get(photoUrl).expect(200);
  });
});
