import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import type { AppModule } from '../AppModule.js';

export const healthModule: AppModule = {
  name: 'health',
  routes: [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'checkHealth',
      summary: 'Check that the server is answering',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      handler: () => ({ status: 'ok' as const }),
    }),
  ],
};
