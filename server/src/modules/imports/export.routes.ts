import { defineRoute, type FileResponse } from '../../http/route.js';
import { createImportTemplate, exportCloset } from './export.service.js';

const CSV_CONTENT_TYPE = 'text/csv';

function createCsvResponse(fileName: string, text: string): FileResponse {
  return { body: Buffer.from(text), contentType: CSV_CONTENT_TYPE, fileName };
}

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports/closet',
    operationId: 'exportCloset',
    summary: 'Download my Closet as a CSV file that imports back to the same pairs',
    access: 'trader',
    rateLimit: 'expensive',
    response: { contentTypes: [CSV_CONTENT_TYPE] },
    handler: ({ context, user }) =>
      createCsvResponse('crosslace-closet.csv', exportCloset(context, user.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/template',
    operationId: 'getImportTemplate',
    summary: 'Download a CSV file to fill in',
    access: 'trader',
    response: { contentTypes: [CSV_CONTENT_TYPE] },
    handler: () => createCsvResponse('crosslace-template.csv', createImportTemplate()),
  }),
];
