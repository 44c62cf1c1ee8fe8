import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Settings } from '../settings.js';
import { MINUTE_MS } from '../time.js';
import { ApiError } from './ApiError.js';
import type { RateLimitName } from './route.js';

/** Counts per member when the request has a session, otherwise per IP address. */
function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      response.locals.user?.id ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rate_limited', 'Too many requests. Wait a minute and try again.')),
  });
}

export function createRateLimiters(settings: Settings): Record<RateLimitName, RequestHandler> {
  return {
    default: createRateLimiter(settings.REQUESTS_PER_MINUTE),
    signIn: createRateLimiter(settings.SIGN_IN_REQUESTS_PER_MINUTE),
    expensive: createRateLimiter(settings.EXPENSIVE_REQUESTS_PER_MINUTE),
  };
}
