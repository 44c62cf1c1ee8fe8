import type { ApiClient } from '../../core/api/client';
import type {
  ClosetBulkResult,
  ClosetItem,
  ClosetItemChanges,
  ClosetItemInput,
  ClosetSummary,
  MemberClosetItem,
  PairDetail,
} from '../../core/api/generated/types';
import type { BodyOf, Page, QueryOf } from '../../core/api/operations';

const PAGE_SIZE = 40;

export type ClosetFilters = Omit<QueryOf<'listCloset'>, 'cursor' | 'limit'>;
export type MemberClosetFilters = Omit<QueryOf<'listMemberCloset'>, 'cursor' | 'limit'>;

export function fetchClosetPage(
  api: ApiClient,
  filters: ClosetFilters,
  cursor: string | undefined,
): Promise<Page<ClosetItem>> {
  return api.get('/closet', { query: { ...filters, cursor, limit: PAGE_SIZE } });
}

export function fetchMemberClosetPage(
  api: ApiClient,
  userId: string,
  filters: MemberClosetFilters,
  cursor: string | undefined,
): Promise<Page<MemberClosetItem>> {
  return api.get('/members/{userId}/closet', {
    path: { userId },
    query: { ...filters, cursor, limit: PAGE_SIZE },
  });
}

export function fetchClosetSummary(api: ApiClient): Promise<ClosetSummary> {
  return api.get('/closet/summary');
}

export function fetchPair(api: ApiClient, id: string): Promise<PairDetail> {
  return api.get('/closet/{id}', { path: { id } });
}

export function addPair(api: ApiClient, input: ClosetItemInput): Promise<ClosetItem> {
  return api.post('/closet', { body: input });
}

export function updatePair(
  api: ApiClient,
  id: string,
  changes: ClosetItemChanges,
): Promise<ClosetItem> {
  return api.patch('/closet/{id}', { path: { id }, body: changes });
}

export function confirmListing(api: ApiClient, id: string): Promise<ClosetItem> {
  return api.post('/closet/{id}/confirm', { path: { id } });
}

export function deletePair(api: ApiClient, id: string): Promise<void> {
  return api.delete('/closet/{id}', { path: { id } });
}

export function setWillingnessOfPairs(
  api: ApiClient,
  body: BodyOf<'setWillingnessOfItems'>,
): Promise<ClosetBulkResult> {
  return api.post('/closet/bulk-willingness', { body });
}

export function deletePairs(api: ApiClient, itemIds: string[]): Promise<ClosetBulkResult> {
  return api.post('/closet/bulk-delete', { body: { itemIds } });
}
