import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { DAY_MS } from '../../../time.js';
import { rankShoesByName, searchShoes, suggestShoesForSku } from '../shoeSearch.service.js';

const PANDA = 'DD1391-100';
const UNC = 'DD1391-102';
const LOST_AND_FOUND = 'DZ5485-612';
const CONCORD = '378037-100';
const MILITARY_BLUE = 'FV5029-141';
const AIR_FORCE = 'CW2288-111';
const NEW_BALANCE = 'M990GL6';
const MANIERE = 'DH3434-110';

const SHOES = [
  { sku: PANDA, name: 'Nike Dunk Low Panda' },
  { sku: UNC, name: 'Nike Dunk Low UNC', colourway: 'White/University Blue' },
  {
    sku: LOST_AND_FOUND,
    brand: 'Jordan',
    name: 'Air Jordan 1 Lost and Found',
    nicknames: 'Chicago',
  },
  { sku: CONCORD, brand: 'Jordan', name: 'Air Jordan 11 Concord' },
  { sku: MILITARY_BLUE, brand: 'Jordan', name: 'Air Jordan 4 Military Blue' },
  { sku: `${AIR_FORCE}/315122-111`, name: 'Nike Air Force 1 Low White' },
  { sku: NEW_BALANCE, brand: 'New Balance', name: 'New Balance 990v6 Grey' },
  { sku: MANIERE, brand: 'Jordan', name: 'Air Jordan 3 A Ma Maniére', sizeCategory: 'women' },
];

function setUpSearch() {
  const server = createTestServer();
  const member = createTrader(server);
  const shoes = SHOES.map(shoe => createShoe(server, shoe));
  async function searchSkus(query) {
    const { body } = await member.api.get('/shoes').query(query).expect(200);
    return body.items.map(shoe => shoe.sku);
  }
  return { server, member, shoes, searchSkus };
}

describe('GET /shoes', () => {
  it.each([
    ['panda dunk', [PANDA]],
    ['du lo', [PANDA, UNC]],
    ['aj1 chicago', [LOST_AND_FOUND]],
    ['lost & found', [LOST_AND_FOUND]],
    ['jordan 1', [LOST_AND_FOUND]],
    ['jordan 11s', [CONCORD]],
    ['dd1391 100', [PANDA]],
    ['DD1391.100', [PANDA]],
    ['dd139110', [PANDA, UNC]],
    ['315122-111', [AIR_FORCE]],
    ['dunk DD1391-102', [UNC]],
    ['af1', [AIR_FORCE]],
    ['nb 990 gray', [NEW_BALANCE]],
    ['balance 99', [NEW_BALANCE]],
    ['women’s maniere', [MANIERE]],
    ['dunk university', [UNC]],
    ['jordon conocrd', [CONCORD]],
    ['"panda" (dunk*) ^low', [PANDA]],
    ['dunk NOT panda', []],
    ['panda OR concord', []],
    ['"*', []],
  ])('answers %j with %j', async (query, expectedSkus) => {
    expect(await setUpSearch().searchSkus({ query })).toEqual(expectedSkus);
  });

  it('accepts any text as a query', () => {
    const { server, member } = setUpSearch();
    const queries = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(queries, query => {
        expect(() => searchShoes(server.context, member.id, { query, limit: 5 })).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('lists every shoe in popularity order when the parameters are empty', async () => {
    const { shoes, searchSkus } = setUpSearch();
    expect(await searchSkus('query=&brand=&sizeUS=')).toEqual(shoes.map(shoe => shoe.sku));
  });

  it.each([
    [{ brand: 'new balance' }, [NEW_BALANCE]],
    [{ brand: 'Nike', query: 'air' }, [AIR_FORCE]],
  ])('filters by brand in %j', async (query, expectedSkus) => {
    expect(await setUpSearch().searchSkus(query)).toEqual(expectedSkus);
  });

  it.each(['', 'dunk'])(
    'keeps the shoes matching %j with a requestable pair in the size',
    async query => {
      const { server, shoes, searchSkus } = setUpSearch();
      const owner = createTrader(server);
      createPair(server, owner, { shoeId: shoes[0].id, sizeUS: 9, willingness: 3 });
      createPair(server, owner, { shoeId: shoes[0].id, sizeUS: 10 });
      createPair(server, owner, { shoeId: shoes[1].id, sizeUS: 9 });
      expect(await searchSkus({ query, sizeUS: 9 })).toEqual([UNC]);
    },
  );

  it('does not loosen the query when a filter excludes its matches', async () => {
    const { server, member, shoes, searchSkus } = setUpSearch();
    createPair(server, member, { shoeId: shoes.find(shoe => shoe.sku === CONCORD).id, sizeUS: 9 });
    expect(await searchSkus({ query: 'jordan 1', sizeUS: 9 })).toEqual([]);
  });

  it.each(['', 'jordan', 'jordon'])('pages through %j without repeats or gaps', async query => {
    const { member, searchSkus } = setUpSearch();
    const pagedSkus = [];
    let cursor;
    do {
      const { body } = await member.api.get('/shoes').query({ query, limit: 3, cursor });
      pagedSkus.push(...body.items.map(shoe => shoe.sku));
      cursor = body.nextCursor;
    } while (cursor);
    expect(pagedSkus.length).toBeGreaterThan(3);
    expect(pagedSkus).toEqual(await searchSkus({ query }));
  });

  it('moves a shoe that members own to the top after the daily ranking', async () => {
    const { server, member, shoes, searchSkus } = setUpSearch();
    await server.runDueJobs();
    createPair(server, member, { shoeId: shoes[1].id });
    await server.advanceClock(DAY_MS);
    expect(await searchSkus({ query: 'dunk' })).toEqual([UNC, PANDA]);
    expect(await searchSkus({ query: 'panda' })).toEqual([PANDA]);
  });
});

describe('suggestShoesForSku', () => {
  it.each([
    ['DD1391-120', [UNC, PANDA]],
    ['DZ548-612', [LOST_AND_FOUND]],
    ['FV5O29-I4I', [MILITARY_BLUE]],
    ['DD1391', [PANDA, UNC]],
    ['ZZ0000-000', []],
  ])('answers %s with %j', (sku, expectedSkus) => {
    const suggestions = suggestShoesForSku(setUpSearch().server.context, sku);
    expect(suggestions.map(shoe => shoe.sku)).toEqual(expectedSkus);
  });
});

describe('rankShoesByName', () => {
  it.each([
    ['jordan 4 military blue', MILITARY_BLUE, true],
    ['jordon 4 militery', MILITARY_BLUE, true],
    ['Nike Dunk Low Retro White Black Panda (2021) worn twice', PANDA, false],
  ])('ranks the right shoe first for %j', (name, sku, matchesAllWords) => {
    const [bestMatch] = rankShoesByName(setUpSearch().server.context, name, 3);
    expect(bestMatch).toMatchObject({ shoe: { sku }, matchesAllWords });
  });

  it.each(['Fleece Hoodie', ''])('finds nothing for %j', name => {
    expect(rankShoesByName(setUpSearch().server.context, name, 3)).toEqual([]);
  });
});
