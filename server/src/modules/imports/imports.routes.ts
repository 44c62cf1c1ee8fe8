import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { MAX_IMPORT_BYTES } from './imports.rules.js';
import {
  importJobSchema,
  importPreviewSchema,
  importRequestSchema,
  previewRequestSchema,
  recentImportPageSchema,
  undoResultSchema,
} from './imports.schemas.js';
import { importPairs, listRecentImports, undoImport } from './imports.service.js';
import { previewImport } from './preview.service.js';

/** An empty cell takes one byte in CSV and three in JSON, and corrections come on top. */
const MAX_BODY_BYTES = 4 * MAX_IMPORT_BYTES;

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    operationId: 'previewImport',
    summary: 'Show how each row of a spreadsheet would be imported, and store nothing',
    access: 'trader',
    rateLimit: 'expensive',
    body: previewRequestSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    isReadOnly: true,
    response: importPreviewSchema,
    handler: ({ context, user, body }) => previewImport(context, user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/imports',
    operationId: 'importPairs',
    summary: 'Add the valid rows of a spreadsheet to my Closet in one transaction',
    access: 'trader',
    rateLimit: 'expensive',
    body: importRequestSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    managesTransactions: true,
    response: importJobSchema,
    status: 201,
    handler: ({ context, user, body }) => importPairs(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/imports',
    operationId: 'listRecentImports',
    summary: 'List my imports that added pairs, newest first',
    access: 'trader',
    query: pageQuerySchema,
    response: recentImportPageSchema,
    handler: ({ context, user, query }) => listRecentImports(context, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/:id/undo',
    operationId: 'undoImport',
    summary: 'Remove an import’s pairs, except those in an offer or a trade',
    access: 'trader',
    params: idParamsSchema,
    response: undoResultSchema,
    handler: ({ context, user, params }) => undoImport(context, user.id, params.id),
  }),
];
