import { createTrader } from '../../members.js';

function createOwnerRead({ owner }) {
  return { params: { userId: owner.id }, deniedMembers: [] };
}

function createMemberAction({ server }) {
  return { params: { userId: createTrader(server).id }, deniedMembers: [] };
}

async function createRelationRemoval(fixture, collectionPath) {
  const example = createMemberAction(fixture);
  await fixture.owner.api.put(`${collectionPath}/${example.params.userId}`).expect(204);
  return example;
}

export const socialExamples = {
  searchMembers: () => ({ query: { query: 'member', limit: 100 } }),
  getMemberProfile: createOwnerRead,
  listMemberCloset: createOwnerRead,
  listMemberWishlist: createOwnerRead,
  listFollowers: createOwnerRead,
  listFollowing: createOwnerRead,
  listSuggestedCollectors: ({ server }) => ({ caller: createTrader(server) }),
  followMember: createMemberAction,
  unfollowMember: fixture => createRelationRemoval(fixture, '/follows'),
  listBlockedMembers: () => ({}),
  blockMember: createMemberAction,
  unblockMember: fixture => createRelationRemoval(fixture, '/blocks'),
  reportMember: fixture => ({
    ...createMemberAction(fixture),
    body: { reason: 'spam', note: 'Sends the same offer daily.' },
  }),

  listForYouFeed: () => ({}),
  listFollowingFeed: () => ({}),
  listTrendingFeed: () => ({}),
};
