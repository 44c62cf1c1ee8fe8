import { saveShoe } from '../src/modules/catalogue/shoeWriter.service.js';

let shoeCount = 0;

/** Inserts an approved men's shoe, less popular than every earlier one, and returns its row. */
export function createShoe(server, overrides = {}) {
  shoeCount += 1;
  return saveShoe(server.context, {
    sku: `TEST-${shoeCount}`,
    name: `Test Shoe ${shoeCount}`,
    brand: 'Nike',
    colourway: 'White/Black',
    sizeCategory: 'men',
    estimatedValueCents: 20_000,
    ...overrides,
  });
}
