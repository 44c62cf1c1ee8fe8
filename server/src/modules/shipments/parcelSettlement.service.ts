import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import { isPaid } from '../payments/payments.rules.js';
import {
  getOtherSide,
  isAborted,
  isOpen,
  type SideState,
  type TradeState,
} from '../trades/tradeState.rules.js';
import { updateShipment } from './shipments.repository.js';
import { findInbound, findOutboundFrom, isReceived } from './shipments.rules.js';
import { changeShipmentStatus, createShipment } from './shipments.service.js';

type Destination = Pick<ShipmentRow, 'kind' | 'address'>;

function settleInbound(context: AppContext, { trade }: TradeState, side: SideState): void {
  const inbound = findInbound(side);
  if (!inbound && isOpen(trade) && trade.status !== 'awaiting_payment' && isPaid(side)) {
    createShipment(context, side, { kind: 'inbound', address: side.address });
  } else if (inbound?.status === 'pending' && isAborted(trade)) {
    changeShipmentStatus(context, inbound, 'voided');
  } else if (inbound?.status === 'pending' && inbound.trackingNumber === null) {
    // The carrier may be refusing the address, so the next attempt uses any correction.
    updateShipment(context.db, inbound.id, { address: side.address });
  }
}

/** Where the pairs of `side` go from the centre, once that is decided. */
function findDestination(state: TradeState, side: SideState): Destination | undefined {
  if (isAborted(state.trade) && isReceived(side)) {
    return { kind: 'return', address: side.address };
  }
  if (state.trade.status === 'passed' && state.sides.every(isPaid)) {
    return { kind: 'onward', address: getOtherSide(state, side).address };
  }
  return undefined;
}

function settleOutbound(context: AppContext, state: TradeState, side: SideState): void {
  const destination = findDestination(state, side);
  const outbound = findOutboundFrom(side);
  const isOutdated =
    outbound?.status === 'pending' &&
    !isDeepStrictEqual({ kind: outbound.kind, address: outbound.address }, destination);
  if (isOutdated) {
    changeShipmentStatus(context, outbound, 'voided');
  }
  if (destination && (!outbound || isOutdated)) {
    createShipment(context, side, destination);
  }
}

/** Creates the shipments that the pairs of `side` need, and voids those they no longer need. */
export function settleParcels(context: AppContext, state: TradeState, side: SideState): void {
  settleInbound(context, state, side);
  settleOutbound(context, state, side);
}
