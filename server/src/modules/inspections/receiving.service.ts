import type { AppContext } from '../../context.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import { findAddress } from '../account/address.repository.js';
import { findClosetItem, updateClosetItemRow } from '../closet/closet.repository.js';
import { expireOffersForItems } from '../offers/offerExpiry.service.js';
import { deletePayout } from '../payments/transfers.repository.js';
import { findInbound, hasOnwardDispatch, isReceived } from '../shipments/shipments.rules.js';
import { changeShipmentStatus, createShipment } from '../shipments/shipments.service.js';
import { insertItemLock, listLockedItemIds } from '../trades/itemLocks.repository.js';
import { settleTrade, updateTradeAndDrain } from '../trades/settlement.service.js';
import { changeTradeStatus, recordSideEvent } from '../trades/tradeEvents.service.js';
import { updateTradeSide } from '../trades/trades.repository.js';
import {
  isOpen,
  getSide,
  listItemIds,
  type SideState,
  type TradeState,
} from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { canReceive } from './inspectionActions.rules.js';

/** Compensation that an authenticator has already confirmed is not taken back. */
function restoreLostPairs({ db }: AppContext, side: SideState): void {
  side.payouts
    .filter(payout => payout.status === 'awaiting_confirmation')
    .forEach(payout => deletePayout(db, payout.id));
  if (side.user.deletedAt === null) {
    side.pairs.forEach(({ itemId }) => updateClosetItemRow(db, itemId, { archivedAt: null }));
  }
}

/**
 * A pair that a newer trade has verified and sent onward cannot be in this parcel, so it is left
 * alone. The parcel still goes back by the snapshot.
 */
function relockPair(context: AppContext, side: SideState, itemId: string): void {
  const item = findClosetItem(context.db, itemId);
  if (item?.ownerId !== side.userId) {
    return;
  }
  const holder = item.lockTradeId === null ? undefined : getTradeState(context, item.lockTradeId);
  if (holder && isOpen(holder.trade)) {
    if (hasOnwardDispatch(holder)) {
      return;
    }
    changeTradeStatus(context, holder.trade, 'cancelled', 'pair_unavailable');
    settleTrade(context, holder.trade.id);
  }
  insertItemLock(context.db, { itemId, tradeId: side.tradeId });
  expireOffersForItems(context, [itemId], 'pair_unavailable');
}

export function recordArrival(context: AppContext, side: SideState, authenticatorId: string): void {
  const { db } = context;
  const inbound =
    findInbound(side) ?? createShipment(context, side, { kind: 'inbound', address: null });
  if (inbound.status === 'lost') {
    restoreLostPairs(context, side);
  }
  changeShipmentStatus(context, inbound, 'received');
  recordSideEvent(context, side, 'parcel_received', { authenticatorId });
  updateTradeSide(db, side, { address: side.address ?? findAddress(db, side.userId) ?? null });
  // The locks are gone if the trade ended while the parcel counted as unshipped or lost.
  if (listLockedItemIds(db, side).length === 0) {
    listItemIds(side).forEach(itemId => relockPair(context, side, itemId));
  }
}

function assertReceivable(state: TradeState, side: SideState): void {
  if (!canReceive(state, side)) {
    throw new ApiError(
      409,
      'trade_unpaid',
      'This trade isn’t paid yet. Set the parcel aside and scan it once the trade is paid or cancelled.',
    );
  }
}

/** A repeated scan changes nothing. */
export function receiveParcel(
  context: AppContext,
  authenticatorId: string,
  { tradeId, userId }: SideKey,
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, state => {
    const side = getSide(state, userId);
    if (!isReceived(side)) {
      assertReceivable(state, side);
      recordArrival(context, side, authenticatorId);
    }
  });
}
