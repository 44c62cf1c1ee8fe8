import { useApi } from '../../core/api/ApiContext';
import type { Shoe, ShoeApproval, ShoeMerge, ShoeSubmission } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { catalogueKeys } from './catalogue.keys';
import { approveShoe, declineShoe, fetchShoeSubmissions, mergeShoe } from './catalogue.service';

const REVIEW_OPTIONS = { invalidates: ['catalogue'], errorDisplay: 'inline' } as const;

export function useShoeSubmissions(): PagedQuery<ShoeSubmission> {
  const api = useApi();
  return usePagedQuery({
    queryKey: catalogueKeys.submissions,
    fetchPage: cursor => fetchShoeSubmissions(api, cursor),
  });
}

export function useApproveShoe(shoeId: string): ApiMutation<Shoe, ShoeApproval> {
  return useApiMutation({
    ...REVIEW_OPTIONS,
    mutationFn: (api, approval) => approveShoe(api, shoeId, approval),
    successMessage: 'Added to the catalogue',
  });
}

export function useMergeShoe(shoeId: string): ApiMutation<Shoe, ShoeMerge> {
  return useApiMutation({
    ...REVIEW_OPTIONS,
    mutationFn: (api, merge) => mergeShoe(api, shoeId, merge),
    successMessage: 'Shoes merged',
  });
}

export function useDeclineShoe(shoeId: string): ApiMutation<void, string> {
  return useApiMutation({
    ...REVIEW_OPTIONS,
    mutationFn: (api, reason) => declineShoe(api, shoeId, reason),
    successMessage: 'Shoe declined',
  });
}
