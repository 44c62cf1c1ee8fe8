import { createId } from '../src/db/ids.js';
import { shoes } from '../src/db/schema/catalogue.js';

let shoeCount = 0;

export function createShoe(server, overrides = {}) {
  shoeCount += 1;
  const id = createId();
  return server.context.db
    .insert(shoes)
    .values({
      id,
      sku: `TEST-${shoeCount}`,
      name: `Test Shoe ${shoeCount}`,
      brand: 'Nike',
      colourway: 'White/Black',
      sizeCategory: 'men',
      stockImageUrl: `/stock-images/${id}`,
      estimatedValueCents: 20_000,
      createdAt: server.context.clock.getTime(),
      ...overrides,
    })
    .returning()
    .get();
}
