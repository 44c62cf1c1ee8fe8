import express, { type Request, type RequestHandler, type Response } from 'express';
import type { AppContext } from '../context.js';
import { runInReadSnapshot } from '../db/readSnapshot.js';
import type { UserRow } from '../db/schema/users.js';
import { findSessionUser } from '../modules/auth/sessions.service.js';
import { assertAccess, readBearerToken } from './access.js';
import { getSuccessStatus, type FileResponse, type RouteDefinition } from './route.js';
import { parseInput } from './validation.js';
import type { WriteExecutor } from './WriteExecutor.js';

declare module 'express-serve-static-core' {
  interface Locals {
    user?: UserRow;
  }
}

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function sendResult(route: RouteDefinition, response: Response, result: unknown): void {
  response.status(getSuccessStatus(route));
  if (route.response === null) {
    response.end();
  } else if ('contentTypes' in route.response) {
    const { body, contentType, cacheControl = 'no-store', fileName } = result as FileResponse;
    if (fileName) {
      response.attachment(fileName);
    }
    response.set('Cache-Control', cacheControl).type(contentType).send(body);
  } else {
    response.set('Cache-Control', 'no-store').json(result);
  }
}

function createBodyParsers(route: RouteDefinition): RequestHandler[] {
  if (route.customBody) {
    return [route.customBody.parser];
  }
  return route.body ? [express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })] : [];
}

/** The middleware chain of one route. The body is read only after the rate and access checks pass. */
export function createRouteHandlers(
  context: AppContext,
  route: RouteDefinition,
  rateLimiter: RequestHandler,
  writeExecutor: WriteExecutor,
): RequestHandler[] {
  const findUser = (request: Request): UserRow | undefined =>
    route.access === 'public' ? undefined : findSessionUser(context, readBearerToken(request));

  const identifyUser: RequestHandler = (request, response, next) => {
    response.locals.user = findUser(request);
    next();
  };

  const checkAccess: RequestHandler = (_request, response, next) => {
    assertAccess(route.access, response.locals.user);
    next();
  };

  const handleRequest: RequestHandler = async (request, response) => {
    const params = route.params && parseInput(route.params, request.params);
    const query = route.query && parseInput(route.query, request.query);
    const body = route.body && parseInput(route.body, request.body ?? {});
    const write = { request, userId: response.locals.user?.id, body };
    const runHandler = (): unknown => {
      // The session can end, or the user row change, while a write awaits its body or a lock.
      const user = route.method === 'get' ? response.locals.user : findUser(request);
      assertAccess(route.access, user);
      return route.handler({ context, user, params, query, body, request });
    };

    if (route.method === 'get' || route.isReadOnly) {
      sendResult(route, response, await runInReadSnapshot(context.db, runHandler));
    } else if (route.managesTransactions) {
      sendResult(route, response, await writeExecutor.runWithoutTransaction(write, runHandler));
    } else {
      sendResult(route, response, await writeExecutor.runInTransaction(write, runHandler));
    }
  };

  return [identifyUser, rateLimiter, checkAccess, ...createBodyParsers(route), handleRequest];
}
