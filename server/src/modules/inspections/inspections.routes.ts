import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineRoute, type RouteDefinition } from '../../http/route.js';
import { addressSchema } from '../account/address.schemas.js';
import { confirmPayout, retryRefund } from '../payments/transfers.service.js';
import { changeShippingAddress } from '../shipments/shippingAddress.service.js';
import { dispatchParcel } from './dispatch.service.js';
import {
  dispatchBodySchema,
  payoutParamsSchema,
  refundParamsSchema,
  reviewDecisionSchema,
  shipmentParamsSchema,
  shipmentResolutionSchema,
  sideParamsSchema,
  tradeParamsSchema,
  verdictBodySchema,
} from './inspectionInput.schemas.js';
import { inspectionSchema } from './inspections.schemas.js';
import { getInspection } from './inspections.service.js';
import { receiveParcel } from './receiving.service.js';
import { decideReview } from './reviews.service.js';
import { resolveShipment } from './shipmentResolution.service.js';
import { recordVerdicts } from './verdicts.service.js';

interface ConsoleAction<Params, Body> extends Pick<
  RouteDefinition,
  'path' | 'operationId' | 'summary' | 'errors'
> {
  params: z.ZodType<Params>;
  body?: z.ZodType<Body>;
  runAction(
    context: AppContext,
    authenticatorId: string,
    params: Params,
    body: Body,
  ): Promise<void>;
}

/** A write by an authenticator, which responds with the updated inspection. */
function defineConsoleAction<Params extends { tradeId: string }, Body>({
  runAction,
  ...definition
}: ConsoleAction<Params, Body>): RouteDefinition {
  return defineRoute({
    ...definition,
    method: 'post',
    access: 'authenticator',
    response: inspectionSchema,
    managesTransactions: true,
    async handler({ context, user, params, body }) {
      await runAction(context, user.id, params, body);
      return getInspection(context, user.id, params.tradeId);
    },
  });
}

export const inspectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/inspections/:tradeId',
    operationId: 'getInspection',
    summary: 'Read a trade as the centre sees it',
    access: 'authenticator',
    params: tradeParamsSchema,
    response: inspectionSchema,
    handler: ({ context, user, params }) => getInspection(context, user.id, params.tradeId),
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/sides/:userId/receive',
    operationId: 'receiveParcel',
    summary: 'Record that a side’s parcel is at the centre',
    params: sideParamsSchema,
    errors: { 409: 'The trade awaits its primary payment.' },
    runAction: receiveParcel,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/sides/:userId/verdict',
    operationId: 'recordVerdicts',
    summary: 'Pass or fail some or all of a side’s pairs',
    params: sideParamsSchema,
    body: verdictBodySchema,
    errors: { 409: 'The parcel is not at the centre, or the verdict can no longer change.' },
    runAction: recordVerdicts,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/sides/:userId/dispatch',
    operationId: 'dispatchParcel',
    summary: 'Dispatch the onward or return parcel that is addressed to a side',
    params: sideParamsSchema,
    body: dispatchBodySchema,
    errors: { 409: 'The parcel may not ship, or the tracking number belongs to another.' },
    runAction: dispatchParcel,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/sides/:userId/review-decision',
    operationId: 'decideReview',
    summary: 'Uphold or overturn another authenticator’s fail',
    params: sideParamsSchema,
    body: reviewDecisionSchema,
    errors: { 409: 'No review is pending, or the fail is the caller’s own.' },
    runAction: decideReview,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/sides/:userId/address',
    operationId: 'addressHeldParcel',
    summary: 'Enter the address that a trader gave to support for a held parcel',
    params: sideParamsSchema,
    body: addressSchema,
    errors: { 409: 'No parcel is held for the side.' },
    runAction: (context, authenticatorId, side, address) =>
      changeShippingAddress(context, side, address, authenticatorId),
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/shipments/:shipmentId/resolve',
    operationId: 'resolveShipment',
    summary: 'Mark a parcel delivered or lost',
    params: shipmentParamsSchema,
    body: shipmentResolutionSchema,
    errors: { 409: 'The parcel is not with the carrier.' },
    runAction: resolveShipment,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/refunds/:refundId/retry',
    operationId: 'retryRefund',
    summary: 'Send an unresolved refund again',
    params: refundParamsSchema,
    runAction: retryRefund,
  }),
  defineConsoleAction({
    path: '/inspections/:tradeId/payouts/:payoutId/confirm',
    operationId: 'confirmPayout',
    summary: 'Release a compensation payout, or send a failed payout again',
    params: payoutParamsSchema,
    runAction: confirmPayout,
  }),
];
