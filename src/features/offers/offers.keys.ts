import type { QueryOf } from '../../core/api/operations';
import type { OfferSegment } from './offers.service';

export const offerKeys = {
  lists: ['offers', 'list'] as const,
  list: (segment: OfferSegment) => ['offers', 'list', segment] as const,
  detail: (offerId: string) => ['offers', 'detail', offerId] as const,
  quote: (query: QueryOf<'getOfferQuote'>) => ['offers', 'quote', query] as const,
};
