import { z } from 'zod';
import { createNotFoundError } from '../../src/http/ApiError.js';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import { idSchema } from '../../src/http/schemas.js';
import type { StandIns } from '../standIns/standIns.js';

export function createPaymentRoutes({ payments }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/payments/:paymentId/card',
      operationId: 'enterCard',
      summary: 'Authorise or decline a payment, as the app’s card adapter does at the provider',
      access: 'public',
      params: z.object({ paymentId: idSchema }),
      body: z.object({ cardNumber: z.string().max(30) }),
      response: z.object({ status: z.string() }),
      handler({ params, body }) {
        const status = payments.enterCard(params.paymentId, body.cardNumber.replace(/\D/g, ''));
        if (!status) {
          throw createNotFoundError('payment');
        }
        return { status };
      },
    }),
  ];
}
