import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import { findShipmentByTrackingNumber } from '../shipments/shipments.repository.js';
import { normaliseTrackingNumber } from '../shipments/shipments.rules.js';
import { parseScannedCode } from '../trades/tradeCode.rules.js';
import { findTradeIdByCode } from '../trades/trades.repository.js';
import { findTradeState } from '../trades/tradeState.repository.js';
import type { LookupResult } from './queues.schemas.js';

/** `input` is a tracking number (even of a voided label), a QR payload, a trade code or a trade id. */
export function lookUpParcel({ db }: AppContext, input: string): LookupResult {
  const shipment = findShipmentByTrackingNumber(db, normaliseTrackingNumber(input));
  if (shipment) {
    return { tradeId: shipment.tradeId, userId: shipment.userId };
  }
  const { code, sideIndex } = parseScannedCode(input);
  const state = findTradeState(db, findTradeIdByCode(db, code) ?? input.toLowerCase());
  if (!state) {
    throw new ApiError(
      404,
      'not_found',
      'No trade has that code or tracking number. Check the label and try again.',
    );
  }
  const sender = state.sides.find(side => side.sideIndex === sideIndex);
  return { tradeId: state.trade.id, userId: sender?.userId ?? null };
}
