import type { ApiClient } from '../../core/api/client';
import type { Offer, OfferDetail, OfferQuote, Trade } from '../../core/api/generated/types';
import type { BodyOf, Page, QueryOf } from '../../core/api/operations';

export type OfferSegment = NonNullable<QueryOf<'listOffers'>['segment']>;

/** An offer that has not been sent. With `parentOfferId` it is a counter. */
export type OfferDraft = Required<BodyOf<'createOffer'>> & { parentOfferId?: string };

export function fetchOfferPage(
  api: ApiClient,
  segment: OfferSegment,
  cursor: string | undefined,
): Promise<Page<Offer>> {
  return api.get('/offers', { query: { segment, cursor } });
}

export function fetchOffer(api: ApiClient, id: string): Promise<OfferDetail> {
  return api.get('/offers/{id}', { path: { id } });
}

export function fetchOfferQuote(
  api: ApiClient,
  query: QueryOf<'getOfferQuote'>,
): Promise<OfferQuote> {
  return api.get('/offers/quote', { query });
}

export function sendOffer(api: ApiClient, draft: OfferDraft): Promise<Offer> {
  const { parentOfferId, toUserId, ...terms } = draft;
  return parentOfferId
    ? api.post('/offers/{id}/counter', { path: { id: parentOfferId }, body: terms })
    : api.post('/offers', { body: { toUserId, ...terms } });
}

export function acceptOffer(api: ApiClient, id: string): Promise<Trade> {
  return api.post('/offers/{id}/accept', { path: { id } });
}

export function closeOffer(
  api: ApiClient,
  id: string,
  action: 'decline' | 'cancel',
): Promise<Offer> {
  return api.post(`/offers/{id}/${action}`, { path: { id } });
}
