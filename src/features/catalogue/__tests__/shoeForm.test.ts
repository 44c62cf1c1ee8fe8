import { createShoeFormValues, parseSearchQuery } from '../shoeForm';

it.each([
  ['dd1391 100', { sku: 'DD1391-100' }],
  ['m990gl6', { sku: 'M990GL6' }],
  ['990v6 teal', { name: '990v6 teal' }],
  ['Karhu Fusion 2.0', { name: 'Karhu Fusion 2.0' }],
])('turns the search %j into %j', (query, expectedValues) => {
  expect(parseSearchQuery(query)).toEqual(createShoeFormValues(expectedValues));
});
