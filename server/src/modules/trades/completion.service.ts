import type { AppContext } from '../../context.js';
import { updateClosetItemRow } from '../closet/closet.repository.js';
import { WILLINGNESS } from '../closet/closet.rules.js';
import { recordClosetActivity } from '../feed/activity.service.js';
import { recordPriceHistory, type NewPriceHistory } from '../market/estimates.service.js';
import { updateUser } from '../members/members.repository.js';
import { sumEstimates } from '../offers/offers.rules.js';
import { removeWishlistSize } from '../wishlist/wishlistEntries.service.js';
import { calculateCashAdjustedValue } from './cashAdjustedValue.rules.js';
import { getOtherSide, type SideState, type TradeState } from './tradeState.rules.js';

function getSideEstimateCents(side: SideState): number {
  return sumEstimates(side.pairs.map(pair => pair.snapshot));
}

function listPriceHistory(state: TradeState, side: SideState): NewPriceHistory[] {
  const { id: tradeId, cashCents, primaryPayerId } = state.trade;
  const valuation = {
    sideEstimateCents: getSideEstimateCents(side),
    otherEstimateCents: getSideEstimateCents(getOtherSide(state, side)),
    receivedCashCents: side.userId === primaryPayerId ? -cashCents : cashCents,
  };
  return side.pairs.map(({ shoeId, sizeUS, snapshot }) => ({
    shoeId,
    sizeUS,
    tradeId,
    cashCents,
    valueCents: calculateCashAdjustedValue(snapshot.estimatedValueCents, valuation),
  }));
}

function transferPairs(context: AppContext, sender: SideState, recipientId: string): void {
  const now = context.clock.getTime();
  const items = sender.pairs.map(({ itemId }) =>
    updateClosetItemRow(context.db, itemId, {
      ownerId: recipientId,
      willingness: WILLINGNESS.untouchable,
      importJobId: null,
      verifiedAt: now,
      createdAt: now,
    }),
  );
  // A lost pair is archived, and its recipient still wants one.
  const deliveredItems = items.filter(item => item.archivedAt === null);
  deliveredItems.forEach(({ shoeId, sizeUS }) =>
    removeWishlistSize(context, recipientId, shoeId, sizeUS),
  );
  recordClosetActivity(context, recipientId, deliveredItems);
}

/** Runs once, in the transaction that moves the trade to `complete`. */
export function completeTrade(context: AppContext, state: TradeState): void {
  for (const side of state.sides) {
    transferPairs(context, side, getOtherSide(state, side).userId);
    updateUser(context.db, side.userId, { completedTrades: side.user.completedTrades + 1 });
    recordPriceHistory(context, listPriceHistory(state, side));
  }
}
