import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NumberListStore } from '../NumberListStore.js';

const KEY_COUNT = 5;

const operationsArbitrary = fc.array(
  fc.record({
    key: fc.nat(KEY_COUNT - 1),
    list: fc.option(fc.array(fc.maxSafeNat(), { maxLength: 4 })),
  }),
  { minLength: 50, maxLength: 100 },
);

/** Returns each key's list in the store and in a Map. A null `list` deletes its key. */
function applyOperations(capacity, operations) {
  const stores = [new NumberListStore(KEY_COUNT, capacity), new Map()];
  for (const { key, list } of operations) {
    stores.forEach(store => (list ? store.set(key, list) : store.delete(key)));
  }
  return Array.from({ length: KEY_COUNT }, (_, key) => stores.map(store => store.get(key)));
}

test('keeps every list that fits, across compactions', () => {
  const property = fc.property(operationsArbitrary, operations => {
    for (const [actual, expected] of applyOperations(40, operations)) {
      expect(actual).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a store that is too small returns the latest list or none', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 12 }),
    operationsArbitrary,
    (capacity, operations) => {
      for (const [actual, expected] of applyOperations(capacity, operations)) {
        expect([expected, undefined]).toContainEqual(actual);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a key beyond the limit is not stored', () => {
  const store = new NumberListStore(KEY_COUNT, 10);
  store.set(KEY_COUNT, [1]);
  expect(store.get(KEY_COUNT)).toBeUndefined();
});
