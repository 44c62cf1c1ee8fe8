import { readFileSync } from 'node:fs';
import { routes } from '../../src/modules/registry.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation in openapi.json, with the `route` that serves it. */
export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    id: operation.operationId,
    method,
    path,
    access: operation['x-access'],
    queryNames: (operation.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(parameter => parameter.name),
    route: routes.find(route => route.operationId === operation.operationId),
  })),
);
