import { OFFER_SIDES, type OfferSide } from '../../src/db/schema/offers.js';
import { acceptOffer } from '../../src/modules/offers/offerResponses.service.js';
import { PAST_TRADES } from './data/pastTrades.js';
import { getDemoUser, HOURS_PER_DAY, type DemoEvent } from './demoContext.js';
import { sendOffer, type OfferSpec } from './offerEvents.js';
import {
  deliverParcel,
  dispatchOutboundParcel,
  passPairs,
  payCharge,
  reopenTradedPairs,
  scanParcel,
  shipParcel,
  type SideAction,
} from './tradeActions.js';

/** Without `side`, the action applies to both sides. */
type TradeStep = [hoursAgo: number, action: SideAction, side?: OfferSide];

export interface TradeScenario {
  /** It is accepted ACCEPTANCE_DELAY_HOURS after it is sent. */
  offer: OfferSpec;
  steps: TradeStep[];
}

const ACCEPTANCE_DELAY_HOURS = 1;

/** Both sides pay and ship, and the centre scans their parcels four days after the offer. */
export function listArrivalSteps(offerHoursAgo: number): TradeStep[] {
  return [
    [offerHoursAgo - 1.4, payCharge],
    [offerHoursAgo - 25.7, shipParcel],
    [offerHoursAgo - 96.2, scanParcel],
  ];
}

export function listCompletedScenarios(): TradeScenario[] {
  return PAST_TRADES.map(([daysAgo, from, fromShoe, to, toShoe, cashDollars]) => {
    const hoursAgo = daysAgo * HOURS_PER_DAY;
    return {
      offer: { hoursAgo, from, fromShoes: [fromShoe], to, toShoes: [toShoe], cashDollars },
      steps: [
        ...listArrivalSteps(hoursAgo),
        [hoursAgo - 99.5, passPairs],
        [hoursAgo - 118.1, dispatchOutboundParcel],
        [hoursAgo - 165.8, deliverParcel],
        [hoursAgo - 170, reopenTradedPairs, 'from'],
      ],
    };
  });
}

export function listTradeEvents({ offer, steps }: TradeScenario): DemoEvent[] {
  let offerId: string;
  let tradeId: string;
  const stepEvents = steps.flatMap(([hoursAgo, runAction, onlySide]) =>
    (onlySide ? [onlySide] : OFFER_SIDES).map((side): DemoEvent => ({
      hoursAgo,
      applyEvent: context =>
        runAction(context, { tradeId, userId: getDemoUser(context, offer[side]).id }),
    })),
  );
  return [
    { hoursAgo: offer.hoursAgo, applyEvent: context => (offerId = sendOffer(context, offer).id) },
    {
      hoursAgo: offer.hoursAgo - ACCEPTANCE_DELAY_HOURS,
      applyEvent: context =>
        (tradeId = acceptOffer(context, getDemoUser(context, offer.to), offerId).id),
    },
    ...stepEvents,
  ];
}
