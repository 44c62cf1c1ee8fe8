import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { AppContext } from '../context.js';
import { createNotFoundError } from './ApiError.js';
import { createErrorHandler } from './errorHandler.js';
import { createRateLimiters } from './rateLimits.js';
import type { RouteDefinition } from './route.js';
import { createRouteHandlers } from './routeHandlers.js';
import { WriteExecutor } from './WriteExecutor.js';

/** Logs the route pattern only: URLs, headers and bodies can hold tokens, codes and addresses. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

export function createHttpApp(context: AppContext, routes: RouteDefinition[]): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use(createRequestLogger(context.logger));

  const rateLimiters = createRateLimiters(context.settings);
  const writeExecutor = new WriteExecutor(context);
  for (const route of routes) {
    app[route.method](
      route.path,
      createRouteHandlers(
        context,
        route,
        rateLimiters[route.rateLimit ?? 'default'],
        writeExecutor,
      ),
    );
  }

  app.use((_request, _response, next) => next(createNotFoundError('page')));
  app.use(createErrorHandler(context.logger));
  return app;
}
