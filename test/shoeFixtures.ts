import { randomInt } from 'node:crypto';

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
