import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { modules } from '../src/modules/registry.js';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(modules), null, 2)}\n`,
);
