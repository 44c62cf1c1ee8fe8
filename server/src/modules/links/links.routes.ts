import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idSchema } from '../../http/schemas.js';
import {
  createAndroidAssociation,
  createAppleAssociation,
  LINK_SECTIONS,
  renderLinkPage,
} from './links.rules.js';

export const linkRoutes = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAssociation',
    summary: 'Associate this domain with the iOS app, for links and passkeys',
    access: 'public',
    response: z.looseObject({}),
    handler: ({ context }) => createAppleAssociation(context.settings),
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssociation',
    summary: 'Associate this domain with the Android app, for links and passkeys',
    access: 'public',
    response: z.array(z.looseObject({})),
    handler: ({ context }) => createAndroidAssociation(context.settings),
  }),
  defineRoute({
    method: 'get',
    path: '/app/:section/:id',
    operationId: 'getLinkPage',
    summary: 'Offer to open a link in the app',
    access: 'public',
    params: z.object({ section: z.enum(LINK_SECTIONS), id: idSchema }),
    response: { contentTypes: ['text/html'] },
    handler: ({ params }) => ({
      contentType: 'text/html',
      body: Buffer.from(renderLinkPage(params.section, params.id)),
    }),
  }),
];
