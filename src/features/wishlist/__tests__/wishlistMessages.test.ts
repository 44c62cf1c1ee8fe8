import { describeMatches, formatSizeList } from '../wishlist.messages';

it.each([
  [[11, 10.5], 'men', 'US 10.5, 11'],
  [[13, 9, 9.5, 10], 'men', 'US 9–10, 13'],
  [[9, 10, 11], 'men', 'US 9, 10, 11'],
  [[7, 7.5, 8, 8.5], 'women', 'US 7W–8.5W'],
])('formats sizes %j of category %s as %s', (sizes, sizeCategory, expected) => {
  expect(formatSizeList(sizes, sizeCategory)).toBe(expected);
});

it('marks a capped owner count as a lower bound', () => {
  const pill = describeMatches({ mutualOwnerCount: 3, isMutualOwnerCountCapped: true });
  expect(pill.label).toBe('3+ owners want a pair of yours');
});
