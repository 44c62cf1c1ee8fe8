import { getMySize } from '../sizes';

it.each([
  [10.5, 'Nike', 'men', 10.5],
  [10.5, 'Nike', 'women', 12],
  [10.5, 'adidas', 'women', 11.5],
  [6, 'Nike', 'youth', 6],
  [10.5, 'Nike', 'youth', null],
  [null, 'Nike', 'men', null],
])(
  'converts profile size %s for a %s %s shoe to %s',
  (sizeUS, brand, sizeCategory, expectedSize) => {
    expect(getMySize({ sizeUS }, { brand, sizeCategory })).toBe(expectedSize);
  },
);
