import { counterOffer, createOffer } from '../../src/modules/offers/offerCreation.service.js';
import { closeOffer } from '../../src/modules/offers/offerResponses.service.js';
import type { Offer } from '../../src/modules/offers/offers.schemas.js';
import { COLLECTORS, type Username } from './data/collectors.js';
import type { ShoeKey } from './data/shoes.js';
import { getDemoUser, type DemoContext, type DemoEvent } from './demoContext.js';
import { findOrAddPair } from './pairs.js';

export interface OfferSpec {
  hoursAgo: number;
  from: Username;
  fromShoes: ShoeKey[];
  to: Username;
  toShoes: ShoeKey[];
  /** Defaults to the size of the collector who would receive each pair. */
  sizeUS?: number;
  /** Paid by `from`. */
  cashDollars?: number;
}

export interface Negotiation extends OfferSpec {
  /** `to` asks `from` for a different amount of cash. */
  counter?: { hoursAgo: number; cashDollars: number };
  declinedHoursAgo?: number;
}

export function sendOffer(context: DemoContext, spec: OfferSpec): Offer {
  const { from, to, sizeUS, cashDollars = 0 } = spec;
  const listItemIds = (owner: Username, shoes: ShoeKey[], recipient: Username): string[] =>
    shoes.map(shoe => findOrAddPair(context, owner, shoe, sizeUS ?? COLLECTORS[recipient].sizeUS));
  return createOffer(context, getDemoUser(context, from), {
    toUserId: getDemoUser(context, to).id,
    fromItemIds: listItemIds(from, spec.fromShoes, to),
    toItemIds: listItemIds(to, spec.toShoes, from),
    cashCents: cashDollars * 100,
    cashPayer: cashDollars > 0 ? 'from' : 'none',
  });
}

export function listNegotiationEvents(negotiation: Negotiation): DemoEvent[] {
  const { hoursAgo, to, counter, declinedHoursAgo } = negotiation;
  let offer: Offer;
  const events: DemoEvent[] = [
    { hoursAgo, applyEvent: context => (offer = sendOffer(context, negotiation)) },
  ];
  if (counter) {
    events.push({
      hoursAgo: counter.hoursAgo,
      applyEvent: context =>
        counterOffer(context, getDemoUser(context, to), offer.id, {
          fromItemIds: offer.toItemIds,
          toItemIds: offer.fromItemIds,
          cashCents: counter.cashDollars * 100,
          cashPayer: 'to',
        }),
    });
  }
  if (declinedHoursAgo) {
    events.push({
      hoursAgo: declinedHoursAgo,
      applyEvent: context => closeOffer(context, getDemoUser(context, to), offer.id, 'decline'),
    });
  }
  return events;
}
