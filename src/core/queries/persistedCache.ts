import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { API_SCHEMA_HASH } from '../api/generated/constants';
import type { KeyValueStorage } from '../device/services';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read a storage row above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;
const MAX_PERSISTED_PAGES = 10;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const compactData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: compactData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery): number =>
    query.meta?.persistence === 'essential' ? 0 : 1;
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serialises essential queries, then the most recent others, up to MAX_CACHE_LENGTH. */
export function serialiseCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of client.clientState.queries.map(compactQuery).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serialiseCache,
    }),
    buster: `${userId}:${API_SCHEMA_HASH}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persistence !== 'never',
    },
  };
}
