import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './ApiError.js';

/** Express and its body parsers report a bad request as an error with a 4xx `status`. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError(413, 'body_too_large', 'That’s too much to send at once.');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'malformed_request', 'We couldn’t read that request.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, field } = toApiError(error);
    if (status === 500) {
      logger.error({ err: error }, 'Unhandled request error');
    }
    response.status(status).json({ code, message, field });
  };
}
