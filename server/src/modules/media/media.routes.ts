import { readBearerToken } from '../../http/access.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findSessionUser } from '../auth/sessions.service.js';
import { imageSizeQuerySchema, uploadFormSchema, uploadResultSchema } from './media.schemas.js';
import { parseUpload } from './uploadParser.js';
import { createUpload, readUpload } from './uploads.service.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadPhoto',
    summary: 'Upload a photo, which stays private until it is attached',
    access: 'session',
    customBody: {
      contentType: 'multipart/form-data',
      schema: uploadFormSchema,
      parser: parseUpload,
    },
    response: uploadResultSchema,
    status: 201,
    errors: {
      413: 'The file is over the byte limit.',
      422: 'The file is missing, is not a readable image, or is over the pixel limit.',
    },
    rateLimit: 'expensive',
    managesTransactions: true,
    handler: ({ context, user, request }) => createUpload(context, user.id, request.file?.buffer),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id',
    operationId: 'getPhoto',
    summary: 'Download a photo. Evidence and unattached uploads need a permitted bearer token',
    access: 'public',
    params: idParamsSchema,
    query: imageSizeQuerySchema,
    response: { contentTypes: ['image/jpeg'] },
    handler: ({ context, params, query, request }) =>
      readUpload(
        context,
        findSessionUser(context, readBearerToken(request)),
        params.id,
        query.size,
      ),
  }),
];
