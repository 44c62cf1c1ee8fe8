import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import type { AppModule } from '../modules/AppModule.js';
import { memberEventSchema } from '../realtime/events.js';
import { getSuccessStatus, type ResponseDefinition, type RouteDefinition } from './route.js';
import { errorSchema } from './schemas.js';
import { idempotencyKeySchema } from './WriteExecutor.js';

const COMMON_ERRORS = { '4XX': 'The request was refused.' };

function describeResponse(
  description: string,
  response: ResponseDefinition,
): ZodOpenApiResponseObject {
  if (response === null) {
    return { description };
  }
  if ('contentTypes' in response) {
    const schema = { type: 'string', format: 'binary' } as const;
    return {
      description,
      content: Object.fromEntries(
        response.contentTypes.map(contentType => [contentType, { schema }]),
      ),
    };
  }
  return { description, content: { 'application/json': { schema: response } } };
}

function describeRequestBody({
  body,
  customBody,
}: RouteDefinition): ZodOpenApiRequestBodyObject | undefined {
  if (customBody) {
    return { required: true, content: { [customBody.contentType]: { schema: customBody.schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeOperation(route: RouteDefinition, tag: string): ZodOpenApiOperationObject {
  const isPublic = route.access === 'public';
  const errorResponses = Object.entries({ ...route.errors, ...COMMON_ERRORS }).map(
    ([status, description]) => [status, describeResponse(description, errorSchema)],
  );
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [tag],
    'x-access': route.access,
    security: isPublic ? [] : [{ session: [] }],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
      ...(route.method !== 'get' &&
        !isPublic && { header: z.object({ 'Idempotency-Key': idempotencyKeySchema }) }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      [getSuccessStatus(route)]: describeResponse('Success.', route.response),
      ...Object.fromEntries(errorResponses),
    },
  };
}

export function createOpenApiDocument(modules: AppModule[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { name, routes } of modules) {
    for (const route of routes) {
      const path = route.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [route.method]: describeOperation(route, name) };
    }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Crosslace API', version: '1.1.0' },
    servers: [{ url: '/' }],
    'x-constants': Object.assign({}, ...modules.map(({ constants }) => constants)),
    paths,
    components: {
      schemas: { MemberEvent: memberEventSchema },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  });
}
