import { createTrader } from '../../../../test/apiFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { searchOfflineItems } from '../offlineSearch';

let member;

beforeAll(async () => {
  member = await createTrader(process.env.TEST_API_URL);
  await addPair(member, 'DD1391-100');
  await addPair(member, 'DD1503-101', { willingness: 3 });
  await addPair(member, '555088-105', { sizeUS: 9, condition: 'used' });
  await member.api.post('/imports', {
    rows: [
      ['sku', 'size', 'condition', 'willingness'],
      ['M990GL6', '10', 'used', '2'],
    ],
  });
});

const fetchItems = async filters =>
  (await member.api.get(`/closet?${new URLSearchParams(filters)}`)).items;

it.each([
  {},
  { sort: 'value' },
  { sort: 'name' },
  { brand: 'Nike' },
  { sizeUS: 10.5, sizeCategory: 'women' },
  { condition: 'used', willingness: 1 },
  { state: 'needs_photos' },
  { state: 'requestable' },
  { state: 'offerable' },
  { query: 'PANDA dunk' },
  { query: '555088-105' },
])('agrees with the server for %j', async filters => {
  const expectedItems = await fetchItems(filters);
  expect(expectedItems).not.toEqual([]);
  expect(searchOfflineItems(await fetchItems({}), filters)).toEqual(expectedItems);
});
