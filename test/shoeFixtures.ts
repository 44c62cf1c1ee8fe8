import { randomInt } from 'node:crypto';
import { createAuthenticator } from './apiFixtures';
import { addPair } from './pairFixtures';

export const DECLINE_REASON = 'That SKU belongs to a jacket. Check the size tag inside the shoe.';

export const LONGEST_SHOE_NAME =
  'Jayson Tatum x Air Jordan 1 Retro Low OG & Jordan Tatum 3 Welcome to the Garden Pack';

export function createUniqueSku() {
  return `QX${randomInt(1000, 10_000)}-${randomInt(100, 1000)}`;
}

/** Adds a pending shoe as `member`, with a unique SKU and name unless they are given. */
export function submitUnlistedShoe(member, overrides = {}) {
  const sku = createUniqueSku();
  return member.api.post('/shoes', {
    brand: 'Mizuno',
    name: `Mizuno Wave Rider ${sku}`,
    colourway: 'Silver/Navy/Orange',
    sku,
    ...overrides,
  });
}

export async function addDeclinedPair(apiUrl, member) {
  const shoe = await submitUnlistedShoe(member);
  const pair = await addPair(member, shoe.sku);
  const authenticator = await createAuthenticator(apiUrl);
  await authenticator.api.post(`/shoes/${shoe.id}/decline`, { reason: DECLINE_REASON });
  return pair;
}
