import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { UserRow } from '../db/schema/users.js';

/**
 * - `public`: no session.
 * - `session`: any signed-in user, including one without a profile.
 * - `trader`: a trader who has completed profile setup.
 * - `authenticator`: centre staff.
 */
export type Access = 'public' | 'session' | 'trader' | 'authenticator';

export type RateLimitName = 'default' | 'signIn' | 'expensive';

export interface FileResponse {
  body: Buffer;
  contentType: string;
  /** Defaults to `no-store`. */
  cacheControl?: string;
  /** Makes the response an attachment. */
  fileName?: string;
}

/** A JSON schema, the content types of a file, or null for 204 No Content. */
export type ResponseDefinition = z.ZodType | { contentTypes: string[] } | null;

type HandlerResult<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends null
    ? unknown
    : FileResponse;

export interface HandlerInput<RouteAccess extends Access, Params, Query, Body> {
  context: AppContext;
  user: RouteAccess extends 'public' ? undefined : UserRow;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
}

export interface RouteDefinition<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Response extends ResponseDefinition = ResponseDefinition,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Overrides the default limit on a JSON body. */
  maxBodyBytes?: number;
  /** Replaces JSON parsing, for uploads and signed webhooks. The handler reads `request`. */
  customBody?: { contentType: string; schema: z.ZodType; parser: RequestHandler };
  response: Response;
  /** Defaults to 200, or 204 when `response` is null. */
  status?: number;
  /** Descriptions of this route's own refusals, by status code. */
  errors?: Record<number, string>;
  rateLimit?: RateLimitName;
  /**
   * By default a write handler is synchronous and runs in one transaction with its idempotency
   * record. Set this for a handler that awaits, or that must commit before it throws.
   */
  managesTransactions?: boolean;
  /** For a POST that only reads: it runs like a GET, and its response is never stored. */
  isReadOnly?: boolean;
  handler(
    input: HandlerInput<RouteAccess, Params, Query, Body>,
  ): HandlerResult<Response> | Promise<HandlerResult<Response>>;
}

/** One definition yields the route's validation, its handler's types and its OpenAPI operation. */
export function defineRoute<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Response extends ResponseDefinition,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Response>): RouteDefinition {
  return definition as RouteDefinition;
}

export function getSuccessStatus(route: RouteDefinition): number {
  return route.status ?? (route.response === null ? 204 : 200);
}
