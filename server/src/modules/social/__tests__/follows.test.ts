import { beforeEach, describe, expect, it } from 'vitest';
import { createAuthenticator, createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MAX_FOLLOWING_COUNT } from '../social.rules.js';
import { deleteSocialData } from '../socialDeletion.service.js';

let server, viewer, member;

beforeEach(() => {
  server = createTestServer();
  viewer = createTrader(server);
  member = createTrader(server);
});

async function readProfile(user) {
  return (await viewer.api.get(`/members/${user.id}`).expect(200)).body;
}

describe('following', () => {
  it('counts a repeated follow once', async () => {
    await viewer.api.put(`/follows/${member.id}`).expect(204);
    await viewer.api.put(`/follows/${member.id}`).expect(204);
    expect(await readProfile(member)).toMatchObject({ followerCount: 1, isFollowing: true });
    expect(await readProfile(viewer)).toMatchObject({ followerCount: 0, followingCount: 1 });
  });

  it('counts a repeated unfollow once', async () => {
    await viewer.api.put(`/follows/${member.id}`);
    await viewer.api.delete(`/follows/${member.id}`).expect(204);
    await viewer.api.delete(`/follows/${member.id}`).expect(204);
    expect(await readProfile(member)).toMatchObject({ followerCount: 0, isFollowing: false });
    expect((await readProfile(viewer)).followingCount).toBe(0);
  });

  it('notifies once however often the follow is toggled', async () => {
    await viewer.api.put(`/follows/${member.id}`);
    await viewer.api.delete(`/follows/${member.id}`);
    await viewer.api.put(`/follows/${member.id}`);
    expect(await readAllPages(member, '/notifications')).toMatchObject([
      { category: 'followers', subject: { type: 'member', id: viewer.id } },
    ]);
  });

  it('refuses a self-follow', async () => {
    await viewer.api.put(`/follows/${viewer.id}`).expect(422);
  });

  it('refuses to follow an authenticator', async () => {
    await viewer.api.put(`/follows/${createAuthenticator(server).id}`).expect(404);
  });

  it('refuses a follow beyond the limit', async () => {
    const follower = createTrader(server, { followingCount: MAX_FOLLOWING_COUNT });
    await follower.api.put(`/follows/${member.id}`).expect(409);
  });
});

describe('lists', () => {
  it.each(['followers', 'following'])('pages %s that share a timestamp', async listName => {
    const others = Array.from({ length: 5 }, () => createTrader(server));
    for (const other of others) {
      const [follower, followee] = listName === 'followers' ? [other, member] : [member, other];
      await follower.api.put(`/follows/${followee.id}`);
    }
    const items = await readAllPages(viewer, `/members/${member.id}/${listName}`, { limit: 2 });
    expect(items.map(item => item.id)).toEqual(others.map(other => other.id).reverse());
  });
});

describe('deleteSocialData', () => {
  it('corrects the counters of the remaining members', async () => {
    await viewer.api.put(`/follows/${member.id}`);
    await member.api.put(`/follows/${viewer.id}`);
    deleteSocialData(server.context, member.id);
    expect(await readProfile(viewer)).toMatchObject({ followerCount: 0, followingCount: 0 });
    expect(await readAllPages(viewer, `/members/${viewer.id}/followers`)).toEqual([]);
  });

  it('removes the member from block lists', async () => {
    await viewer.api.put(`/blocks/${member.id}`);
    deleteSocialData(server.context, member.id);
    expect(await readAllPages(viewer, '/blocks')).toEqual([]);
  });
});
