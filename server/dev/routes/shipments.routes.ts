import { and, desc, inArray, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../src/context.js';
import { shipments } from '../../src/db/schema/shipments.js';
import { createNotFoundError } from '../../src/http/ApiError.js';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import { getUser } from '../../src/modules/members/members.service.js';
import { getShipmentTrader } from '../../src/modules/shipments/shipments.rules.js';
import { applyTrackingEvent } from '../../src/modules/shipments/tracking.service.js';
import { formatTradeCode } from '../../src/modules/trades/tradeCode.rules.js';
import { getTradeState } from '../../src/modules/trades/tradeState.service.js';
import { TRACKING_STATUSES } from '../../src/providers/shipping/ShippingProvider.js';
import type { StandIns } from '../standIns/standIns.js';

const parcelSchema = z.object({
  trackingNumber: z.string().nullable(),
  tradeId: z.string(),
  tradeCode: z.string(),
  kind: z.string(),
  username: z.string().nullable(),
  status: z.string(),
});

function listMovingParcels(context: AppContext): z.infer<typeof parcelSchema>[] {
  const rows = context.db
    .select()
    .from(shipments)
    .where(
      and(
        inArray(shipments.status, ['pending', 'in_transit']),
        isNotNull(shipments.trackingNumber),
      ),
    )
    .orderBy(desc(shipments.id))
    .all();
  return rows.map(shipment => {
    const { trackingNumber, tradeId, kind, status } = shipment;
    const state = getTradeState(context, tradeId);
    const { username } = getUser(context, getShipmentTrader(state, shipment).userId);
    return {
      trackingNumber,
      tradeId,
      tradeCode: formatTradeCode(state.trade.code),
      kind,
      username,
      status,
    };
  });
}

export function createShipmentRoutes({ shipping }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/shipments',
      operationId: 'listMovingParcels',
      summary: 'List the parcels that await a carrier event, newest first',
      access: 'public',
      response: z.object({ items: z.array(parcelSchema) }),
      handler: ({ context }) => ({ items: listMovingParcels(context) }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/shipments/:trackingNumber',
      operationId: 'scanParcel',
      summary: 'Report a carrier event, then run the tasks that it causes',
      access: 'public',
      params: z.object({ trackingNumber: z.string().max(64) }),
      body: z.object({ status: z.enum(TRACKING_STATUSES) }),
      response: z.object({ tradeId: z.string() }),
      managesTransactions: true,
      async handler({ context, params, body }) {
        const event = { ...params, ...body };
        const tradeId = applyTrackingEvent(context, event);
        if (!tradeId) {
          throw createNotFoundError('parcel');
        }
        shipping.recordScan(event);
        await context.outbox.drainGroup(tradeId);
        return { tradeId };
      },
    }),
  ];
}
