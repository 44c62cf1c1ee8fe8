import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { OwnerListing, PastTrade, ShoeDetail } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { marketKeys } from './market.keys';
import { fetchOwners, fetchPastTrades, fetchShoeDetail, type OwnersFilter } from './market.service';

/** While a new `sizeUS` loads, the data is the same shoe's response for the previous size. */
export function useShoeDetail(shoeId: string, sizeUS?: number): UseQueryResult<ShoeDetail> {
  const api = useApi();
  return useQuery<ShoeDetail>({
    queryKey: marketKeys.detail(shoeId, sizeUS),
    queryFn: () => fetchShoeDetail(api, shoeId, sizeUS),
    placeholderData: previousDetail => (previousDetail?.id === shoeId ? previousDetail : undefined),
  });
}

export function usePastTrades(shoeId: string, sizeUS?: number): PagedQuery<PastTrade> {
  const api = useApi();
  return usePagedQuery({
    queryKey: marketKeys.trades(shoeId, sizeUS),
    fetchPage: cursor => fetchPastTrades(api, shoeId, { sizeUS, cursor }),
    keepsPreviousItems: true,
  });
}

export function useOwners(filter: OwnersFilter): PagedQuery<OwnerListing> {
  const api = useApi();
  return usePagedQuery({
    queryKey: marketKeys.owners(filter),
    fetchPage: cursor => fetchOwners(api, filter, cursor),
  });
}
