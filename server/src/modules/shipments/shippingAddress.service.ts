import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import { normaliseAddress, type Address } from '../account/address.schemas.js';
import { updateTrade, updateTradeAndDrain } from '../trades/settlement.service.js';
import { getSituation } from '../trades/situation.rules.js';
import { canChangeAddress, isParcelHeld } from '../trades/tradeActions.rules.js';
import { recordSideEvent } from '../trades/tradeEvents.service.js';
import { updateTradeSide } from '../trades/trades.repository.js';
import { listUnsettledTrades } from '../trades/trades.service.js';
import { getSide } from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { findOutboundTo } from './shipments.rules.js';
import { changeShipmentStatus } from './shipments.service.js';

function recordAddress(
  context: AppContext,
  side: SideKey,
  address: Address,
  authenticatorId?: string,
): void {
  updateTradeSide(context.db, side, { address });
  recordSideEvent(context, side, 'address_changed', { authenticatorId });
}

/**
 * Sets where the side's outbound parcel goes; settlement then reissues its label. An authenticator
 * may do so only for a held parcel, whose trader has given the address to support.
 */
export function changeShippingAddress(
  context: AppContext,
  { tradeId, userId }: SideKey,
  input: Address,
  authenticatorId?: string,
): Promise<void> {
  const address = normaliseAddress(input);
  return updateTradeAndDrain(context, tradeId, state => {
    const side = getSide(state, userId);
    const isHeld = isParcelHeld(state, side);
    if (!isHeld && isDeepStrictEqual(address, side.address)) {
      return;
    }
    if (authenticatorId && !isHeld) {
      throw new ApiError(409, 'parcel_not_held', 'Only the trader can change this address.');
    }
    if (!canChangeAddress(state, side)) {
      throw new ApiError(
        409,
        'address_not_editable',
        'You can change a trade’s address after you pay and until your parcel leaves our centre.',
      );
    }
    recordAddress(context, side, address, authenticatorId);
    const outbound = findOutboundTo(state, side);
    if (outbound?.status === 'undeliverable') {
      changeShipmentStatus(context, outbound, 'replaced');
    }
  });
}

/** Gives `address` to each of the member's returns that is held for lack of one. */
export function addressHeldReturns(context: AppContext, userId: string, address: Address): void {
  for (const { id: tradeId } of listUnsettledTrades(context, userId)) {
    const state = getTradeState(context, tradeId);
    const side = getSide(state, userId);
    if (getSituation(state, side) === 'address_needed') {
      updateTrade(context, tradeId, () => recordAddress(context, side, address));
    }
  }
}
