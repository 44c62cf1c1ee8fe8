import { createTrader } from './apiFixtures';
import { addPair } from './pairFixtures';

export function addPairToWishlist(member, pair) {
  return member.api.put(`/wishlist/${pair.shoeId}`, { sizes: [pair.sizeUS] });
}

/** Two new traders, each with a pair on the other's Wishlist. */
export async function createMutualMatch(apiUrl, ownerProfile = {}) {
  const viewer = await createTrader(apiUrl);
  const owner = await createTrader(apiUrl, ownerProfile);
  const myPair = await addPair(viewer, 'DZ5485-612');
  const theirPair = await addPair(owner, '555088-105');
  await addPairToWishlist(viewer, theirPair);
  await addPairToWishlist(owner, myPair);
  return { viewer, owner, myPair, theirPair };
}
