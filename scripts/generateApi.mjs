// Writes the app's API types and constants from server/openapi.json.
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const outputDirectory = new URL('../src/core/api/generated/', import.meta.url);
const openApi = JSON.parse(
  readFileSync(new URL('../server/openapi.json', import.meta.url), 'utf8'),
);

const types = await generateTypes(openApi, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  defaultNonNullable: false,
});
writeFileSync(new URL('types.ts', outputDirectory), HEADER + astToString(types));

const constants = {
  ...openApi['x-constants'],
  API_SCHEMA_HASH: hash('sha256', JSON.stringify(openApi)).slice(0, 12),
};
const declarations = Object.entries(constants).map(
  ([name, value]) => `export const ${name} = ${JSON.stringify(value)} as const;\n`,
);
writeFileSync(new URL('constants.ts', outputDirectory), HEADER + declarations.join(''));
