import { MAX_CACHE_LENGTH, serialiseCache } from '../persistedCache';

const OVER_HALF_THE_CAP = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);

function createQuery(name, dataUpdatedAt, meta) {
  return { queryKey: [name], meta, state: { data: OVER_HALF_THE_CAP, dataUpdatedAt } };
}

function listPersistedNames(queries) {
  const { clientState } = JSON.parse(serialiseCache({ clientState: { queries } }));
  return clientState.queries.map(query => query.queryKey[0]);
}

it('evicts the older query when the cache is over its cap', () => {
  expect(listPersistedNames([createQuery('older', 1), createQuery('newer', 2)])).toEqual(['newer']);
});

it('keeps an essential query in preference to a newer one', () => {
  const queries = [createQuery('closet', 1, { persistence: 'essential' }), createQuery('feed', 2)];
  expect(listPersistedNames(queries)).toEqual(['closet']);
});
