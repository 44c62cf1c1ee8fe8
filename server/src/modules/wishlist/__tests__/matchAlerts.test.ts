import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { notifications } from '../../../db/schema/notifications.js';
import { DAY_MS } from '../../../time.js';
import { updateClosetItemRow } from '../../closet/closet.repository.js';
import { blockMember } from '../../social/blocks.service.js';
import { MATCH_ALERT_CHUNK_SIZE, notifyWishlistMatches } from '../matchAlerts.service.js';
import { saveWishlistEntry } from '../wishlistEntries.service.js';

let server, owner, pair;

beforeEach(() => {
  server = createTestServer();
  owner = createTrader(server, { username: 'tomlaces' });
  const shoe = createShoe(server, { name: 'Dunk Low Panda', sizeCategory: 'women' });
  pair = createPair(server, owner, { shoeId: shoe.id, sizeUS: 8.5 });
});

function createRecipient(pairs = [pair]) {
  const recipient = createTrader(server);
  pairs.forEach(({ shoeId, sizeUS }) =>
    saveWishlistEntry(server.context, recipient.id, shoeId, [sizeUS]),
  );
  return recipient;
}

function announcePairs(pairs = [pair]) {
  notifyWishlistMatches(server.context, owner.id, pairs);
  return server.runDueJobs();
}

const listAlerts = () => server.context.db.select().from(notifications).all();
const listRecipientIds = () => listAlerts().map(alert => alert.userId);

it('alerts the members who want the pair’s size', async () => {
  const recipient = createRecipient();
  createRecipient([{ ...pair, sizeUS: 9 }]);
  await announcePairs();
  expect(listAlerts()).toMatchObject([
    {
      userId: recipient.id,
      body: '@tomlaces listed Dunk Low Panda in US 8.5W.',
      subjectType: 'pair',
      subjectId: pair.id,
    },
  ]);
});

it('writes no alert in the caller’s transaction', () => {
  createRecipient();
  notifyWishlistMatches(server.context, owner.id, [pair]);
  expect(listAlerts()).toEqual([]);
});

it('sends each member one alert for an import that spans several chunks', async () => {
  const pairs = [pair, createPair(server, owner), createPair(server, owner)];
  const recipients = Array.from({ length: MATCH_ALERT_CHUNK_SIZE + 20 }, () =>
    createRecipient(pairs),
  );
  await announcePairs(pairs);
  expect(listRecipientIds()).toEqual(recipients.map(recipient => recipient.id));
  expect(listAlerts().at(-1)).toMatchObject({
    title: '3 pairs on your Wishlist are available',
    subjectType: 'member',
    subjectId: owner.id,
  });
});

it('skips the owner, blocked members and members who turned alerts off', async () => {
  saveWishlistEntry(server.context, owner.id, pair.shoeId, [pair.sizeUS]);
  blockMember(server.context, owner.id, createRecipient().id);
  blockMember(server.context, createRecipient().id, owner.id);
  await createRecipient()
    .api.patch('/account/notification-settings')
    .send({ wishlistMatches: false });
  await announcePairs();
  expect(listAlerts()).toEqual([]);
});

it('skips a pair that became Untouchable before the fan-out', async () => {
  createRecipient();
  notifyWishlistMatches(server.context, owner.id, [pair]);
  updateClosetItemRow(server.context.db, pair.id, { willingness: 3 });
  await server.runDueJobs();
  expect(listAlerts()).toEqual([]);
});

it('alerts only new members when a pair is relisted', async () => {
  const firstRecipient = createRecipient();
  await announcePairs();
  await owner.api.patch(`/closet/${pair.id}`).send({ willingness: 3 }).expect(200);
  const secondRecipient = createRecipient();
  await owner.api.patch(`/closet/${pair.id}`).send({ willingness: 1 }).expect(200);
  await server.runDueJobs();
  expect(listRecipientIds()).toEqual([firstRecipient.id, secondRecipient.id]);
});

it('alerts again for a relisting after 30 days', async () => {
  createRecipient();
  await announcePairs();
  await server.advanceClock(31 * DAY_MS);
  await announcePairs();
  expect(listAlerts()).toHaveLength(2);
});
