import { defineRoute } from '../../http/route.js';
import { searchMembers } from './collectors.service.js';
import { collectorPageSchema, memberSearchSchema } from './social.schemas.js';

export const socialRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'searchMembers',
    summary: 'Find collectors by the start of their username',
    access: 'trader',
    query: memberSearchSchema,
    response: collectorPageSchema,
    handler: ({ context, user, query }) => searchMembers(context, user.id, query),
  }),
];
