import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { tradeSchema } from '../trades/trades.schemas.js';
import { getTrade } from '../trades/trades.service.js';
import { reviewRequestSchema } from './inspectionInput.schemas.js';
import { requestReview } from './reviews.service.js';

export const reviewRoutes = [
  defineRoute({
    method: 'post',
    path: '/trades/:id/review',
    operationId: 'requestReview',
    summary: 'Ask a second authenticator to review my side’s fail',
    access: 'trader',
    params: idParamsSchema,
    body: reviewRequestSchema,
    response: tradeSchema,
    errors: { 409: 'The side did not fail, has used its review, or is past the deadline.' },
    handler({ context, user, params, body }) {
      requestReview(context, { tradeId: params.id, userId: user.id }, body.message);
      return getTrade(context, user.id, params.id);
    },
  }),
];
