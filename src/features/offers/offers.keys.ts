import type { QueryOf } from '../../core/api/operations';
import type { QueryScope } from '../../core/queries/queryRoots';
import { closetKeys } from '../closet/closet.keys';
import { tradeListKeys } from '../trade-list/tradeList.keys';
import type { OfferSegment } from './offers.service';

export const offerKeys = {
  lists: ['offers', 'list'] as const,
  list: (segment: OfferSegment) => ['offers', 'list', segment] as const,
  detail: (offerId: string) => ['offers', 'detail', offerId] as const,
  /** Under `market`: a quote depends on pairs and their values, not on other offers. */
  quote: (query: QueryOf<'getOfferQuote'>) => ['market', 'offer-quote', query] as const,
};

/** The queries that change when an offer opens or closes. A pair's detail lists its pending offers. */
export const OFFER_SCOPES: QueryScope[] = ['offers', tradeListKeys.actionCounts, closetKeys.pairs];
