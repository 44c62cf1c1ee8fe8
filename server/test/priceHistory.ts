import { createId } from '../src/db/ids.js';
import { recordPriceHistory } from '../src/modules/market/estimates.service.js';

/** Writes one history row for each of `valuesCents`, oldest first. */
export function recordTrades(server, shoe, sizeUS, valuesCents, cashCents = 0) {
  recordPriceHistory(
    server.context,
    valuesCents.map(valueCents => ({
      shoeId: shoe.id,
      sizeUS,
      tradeId: createId(),
      cashCents,
      valueCents,
    })),
  );
}
