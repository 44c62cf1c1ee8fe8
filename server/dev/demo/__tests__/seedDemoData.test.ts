import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createOffer } from '../../../src/modules/offers/offerCreation.service.js';
import { newOfferSchema } from '../../../src/modules/offers/offers.schemas.js';
import { createApiClient, createTrader } from '../../../test/members.js';
import { createTestServer, openTestServer } from '../../../test/testServer.js';
import { checkInvariants } from '../../../test/tradeModel/invariants.js';
import { readSnapshot } from '../../../test/tradeModel/snapshot.js';
import { loadStarterCatalogue } from '../../../src/modules/catalogue/catalogueImport.service.js';
import { formatDemoEmail, USERNAMES } from '../data/collectors.js';
import { DEMO_LOGINS } from '../data/logins.js';
import { getDemoShoe } from '../demoContext.js';
import { seedDemoData } from '../seedDemoData.js';

function selectRows({ context }, query) {
  return context.db.$client.prepare(query).all();
}

describe('the seeded community', () => {
  let server;

  async function signInAccount(accountName) {
    const { body } = await server.api
      .post('/dev/sessions')
      .send({ email: formatDemoEmail(accountName) });
    return { ...body.user, api: createApiClient(server, body.token) };
  }

  async function readAs(accountName, path) {
    const { api } = await signInAccount(accountName);
    return (await api.get(path).expect(200)).body;
  }

  beforeAll(async () => {
    server = openTestServer();
    loadStarterCatalogue(server.context);
    await seedDemoData(server.context, server.standIns);
  }, 300_000);

  afterAll(() => server.closeServer());

  it('satisfies the trade invariants', () => {
    const snapshot = readSnapshot(server.context.db);
    const { rows } = snapshot;
    // The model addresses parcels by user id, and has one size and only public pairs for each shoe.
    const addresses = selectRows(
      server,
      "SELECT user_id, address ->> 'name' AS name FROM trade_sides",
    );
    for (const shipment of rows.shipments) {
      shipment.addressee_id = addresses.find(({ name }) => name === shipment.addressee_id).user_id;
    }
    rows.shoeStats = rows.shoeStats.filter(
      stats => rows.shoeStats.filter(({ shoe_id }) => shoe_id === stats.shoe_id).length === 1,
    );

    expect(snapshot.trades.length).toBeGreaterThan(40);
    checkInvariants(snapshot, {
      standIns: server.standIns,
      firstOwnerIds: rows.items.map(item => [item.id, item.owner_id]),
      refundedTradeIds: new Set(),
      refundableFeeKeys: new Set(),
    });
  });

  it.each(USERNAMES)('lets %s send every For you card as it stands', async username => {
    const member = await signInAccount(username);
    const cards = [];
    for (let cursor; cursor !== null;) {
      const { body } = await member.api
        .get('/feed/for-you')
        .query({ cursor, limit: 50 })
        .expect(200);
      cards.push(...body.items.filter(({ type }) => type === 'match'));
      cursor = body.nextCursor;
    }
    expect(cards).not.toEqual([]);

    const client = server.context.db.$client;
    client.exec('BEGIN');
    try {
      for (const { offer } of cards) {
        expect(createOffer(server.context, member, newOfferSchema.parse(offer)).status).toBe(
          'pending',
        );
      }
    } finally {
      client.exec('ROLLBACK');
    }
  });

  it.each([
    ['kicksbyjo', 'Your pair is verified; waiting on the other pair'],
    ['kicksbyjo', 'Your pair and your $75 are coming back'],
    ['solemara', 'Your pair is on its way back to you'],
    ['gumsole_gus', 'Neither side passed'],
    ['the_sneaker_archives', '1 of your 5 pairs'],
    ['ivy_insoles', 'Don’t ship your pair'],
    ['ivy_insoles', 'refund is pending'],
    ['noah_nb', 'still on its way to us'],
    ['mia_midsole', 'within 24 hours'],
    ['mia_midsole', 'within 5 days'],
    ['kenji_kicks', 'couldn’t deliver'],
    ['omar_on_air', 'lost your parcel'],
  ])('shows %s a trade that says "%s"', async (username, text) => {
    const texts = [];
    for (const segment of ['active', 'history']) {
      for (const { id } of (await readAs(username, `/trades?segment=${segment}`)).items) {
        const { headline, explanation } = await readAs(username, `/trades/${id}`);
        texts.push(headline, explanation);
      }
    }
    expect(texts).toContainEqual(expect.stringContaining(text));
  });

  it('has an entry in every console queue', async () => {
    expect(Object.values(await readAs('authenticator', '/inspection-queues'))).not.toContain(0);
  });

  it('has a PDF for every label that can still be opened', async () => {
    const shipments = selectRows(
      server,
      "SELECT id FROM shipments WHERE status IN ('pending', 'in_transit')",
    );
    expect(shipments).not.toEqual([]);
    for (const { id } of shipments) {
      expect((await readAs('authenticator', `/shipments/${id}/label`)).toString()).toMatch(/^%PDF/);
    }
  });

  it.each(['darkMocha', 'lostAndFound', 'militaryBlue', 'panda', 'zebra'])(
    'estimates %s in US 10.5 from trades',
    shoeKey => {
      expect(
        selectRows(
          server,
          'SELECT shoe_id FROM shoe_size_stats WHERE size_us = 10.5 AND median_value_cents IS NOT NULL',
        ),
      ).toContainEqual({ shoe_id: getDemoShoe(server.context, shoeKey).id });
    },
  );

  it('leaves at least 100 men’s shoes without market activity', () => {
    const unusedShoes = selectRows(
      server,
      "SELECT id FROM shoes WHERE size_category = 'men' AND id NOT IN (SELECT shoe_id FROM shoe_size_stats)",
    );
    expect(unusedShoes.length).toBeGreaterThanOrEqual(100);
  });

  it('sends no e-mail, during the seed or after it', async () => {
    await server.runDueJobs();
    expect(server.standIns.mailbox.listMessages()).toEqual([]);
  });

  it('lists every demo login', async () => {
    expect((await server.api.get('/dev/logins')).body.items).toHaveLength(DEMO_LOGINS.length);
  });
});

it('adds nothing to a database that has a member', async () => {
  const server = createTestServer();
  createTrader(server);

  await seedDemoData(server.context, server.standIns);

  expect((await server.api.get('/dev/logins')).body.items).toEqual([]);
});

it('commits nothing when the seed is interrupted', async () => {
  const server = createTestServer();
  loadStarterCatalogue(server.context);
  vi.spyOn(server.standIns.payments, 'enterCard').mockImplementation(() => {
    throw new Error('Injected interruption');
  });

  await expect(seedDemoData(server.context, server.standIns)).rejects.toThrow(
    'Injected interruption',
  );

  expect(selectRows(server, 'SELECT id FROM users')).toEqual([]);
  expect(server.standIns.payments.getLedger().payments).toEqual([]);
});
