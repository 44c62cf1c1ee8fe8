import { beforeEach, describe, expect, it } from 'vitest';
import { createAuthenticator, createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';
import { recordClosetActivity } from '../../feed/activity.service.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';
import { memberProfileSchema } from '../social.schemas.js';

let server, viewer;

beforeEach(() => {
  server = createTestServer();
  viewer = createTrader(server, { favouriteBrands: ['ASICS'] });
});

async function readUsernames(path, query) {
  return (await readAllPages(viewer, path, query)).map(member => member.username);
}

describe('a profile', () => {
  it('has only public fields', async () => {
    const member = createTrader(server);
    const { body, text } = await viewer.api.get(`/members/${member.id}`);
    expect(memberProfileSchema.strict().parse(body).id).toBe(member.id);
    expect(text).not.toContain(member.email);
  });

  it('shows completed trades and the Trusted badge', async () => {
    const member = createTrader(server, { completedTrades: 5 });
    const { body } = await viewer.api.get(`/members/${member.id}`);
    expect(body).toMatchObject({ completedTrades: 5, trusted: true, canInteract: true });
  });

  it('lists Wishlist matches in both directions, in the right size only', async () => {
    const member = createTrader(server);
    const theirPair = createPair(server, member);
    const myPair = createPair(server, viewer);
    createPair(server, member, { shoeId: theirPair.shoeId, sizeUS: 8 });
    saveWishlistEntry(server.context, viewer.id, theirPair.shoeId, [10.5]);
    saveWishlistEntry(server.context, member.id, myPair.shoeId, [10.5]);
    const { body } = await viewer.api.get(`/members/${member.id}`);
    expect(body).toMatchObject({
      theirMatchingItemIds: [theirPair.id],
      myMatchingItemIds: [myPair.id],
    });
  });

  it('is not found for a deleted account', async () => {
    const member = createTrader(server, { username: null });
    await viewer.api.get(`/members/${member.id}`).expect(404);
  });
});

describe('search', () => {
  beforeEach(() => {
    ['Tom', 'tom_laces', 'tomas', 'atom'].forEach(username => createTrader(server, { username }));
  });

  it('pages the usernames with a prefix, ignoring case and @', async () => {
    expect(await readUsernames('/members', { query: '@TOM', limit: 1 })).toEqual([
      'Tom',
      'tom_laces',
      'tomas',
    ]);
  });

  it.each(['%', '_om', "' OR 1=1 --", 't*'])('treats %s as plain text', async query => {
    expect(await readUsernames('/members', { query })).toEqual([]);
  });

  it('omits authenticators', async () => {
    expect(
      await readUsernames('/members', { query: createAuthenticator(server).username }),
    ).toEqual([]);
  });
});

describe('suggestions', () => {
  it('rank by activity, then shared brands, then followers', async () => {
    createTrader(server, { username: 'inactive' });
    createTrader(server, { username: 'followed_widely', followerCount: 50 });
    createTrader(server, { username: 'same_brand', favouriteBrands: ['ASICS'] });
    const activeMember = createTrader(server, { username: 'active' });
    recordClosetActivity(server.context, activeMember.id, [createPair(server, activeMember)]);
    expect(await readUsernames('/follows/suggestions')).toEqual([
      'active',
      'same_brand',
      'followed_widely',
      'inactive',
    ]);
  });

  it('omit a followed member', async () => {
    await viewer.api.put(`/follows/${createTrader(server).id}`);
    expect(await readUsernames('/follows/suggestions')).toEqual([]);
  });
});
