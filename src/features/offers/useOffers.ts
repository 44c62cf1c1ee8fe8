import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { Offer, OfferDetail, OfferQuote, Trade } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { feedKeys } from '../feed/feed.keys';
import { tradeKeys } from '../trades/trades.keys';
import { OFFER_SCOPES, offerKeys } from './offers.keys';
import {
  acceptOffer,
  closeOffer,
  fetchOffer,
  fetchOfferPage,
  fetchOfferQuote,
  sendOffer,
  type OfferDraft,
  type OfferSegment,
} from './offers.service';

export function useOfferList(segment: OfferSegment): PagedQuery<Offer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: offerKeys.list(segment),
    fetchPage: cursor => fetchOfferPage(api, segment, cursor),
  });
}

/** A listed offer has all of the detail except its versions. */
function readListedOffer(queryClient: QueryClient, offerId: string): OfferDetail | undefined {
  const offer = queryClient
    .getQueriesData<InfiniteData<Page<Offer>>>({ queryKey: offerKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(({ id }) => id === offerId);
  return offer && { ...offer, versions: [] };
}

export function useOffer(offerId: string): UseQueryResult<OfferDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: offerKeys.detail(offerId),
    queryFn: () => fetchOffer(api, offerId),
    initialData: () => readListedOffer(queryClient, offerId),
    initialDataUpdatedAt: 0,
  });
}

/** While a new selection is priced, `data` is the previous quote and `isPlaceholderData` is true. */
export function useOfferQuote(draft: OfferDraft): UseQueryResult<OfferQuote> {
  const api = useApi();
  const query = {
    toUserId: draft.toUserId,
    parentOfferId: draft.parentOfferId,
    fromItemIds: draft.fromItemIds.join(),
    toItemIds: draft.toItemIds.join(),
  };
  return useQuery({
    queryKey: offerKeys.quote(query),
    queryFn: () => fetchOfferQuote(api, query),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persistence: 'never' },
  });
}

export function useSendOffer(successMessage: string): ApiMutation<Offer, OfferDraft> {
  return useApiMutation({
    mutationFn: sendOffer,
    invalidates: [...OFFER_SCOPES, feedKeys.forYou],
    errorDisplay: 'inline',
    successMessage,
  });
}

export function useAcceptOffer(
  offerId: string,
  onSuccess: (trade: Trade) => Promise<void>,
): ApiMutation<Trade> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api => acceptOffer(api, offerId),
    invalidates: ['offers', 'trades', 'closet', 'market', 'feed'],
    errorDisplay: 'inline',
    onSuccess(trade) {
      queryClient.setQueryData(tradeKeys.detail(trade.id), trade);
      return onSuccess(trade);
    },
  });
}

export function useCloseOffer(
  offerId: string,
  action: 'decline' | 'cancel',
  onSuccess: () => Promise<void>,
): ApiMutation<Offer> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api => closeOffer(api, offerId, action),
    invalidates: OFFER_SCOPES,
    errorDisplay: 'inline',
    onSuccess(offer) {
      queryClient.setQueryData<OfferDetail>(
        offerKeys.detail(offerId),
        detail => detail && { ...detail, ...offer },
      );
      return onSuccess();
    },
  });
}
