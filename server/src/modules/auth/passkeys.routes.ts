import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { sessionSchema } from './auth.schemas.js';
import {
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
  passkeySchema,
  passkeySignInSchema,
} from './passkeys.schemas.js';
import {
  createRegistrationOptions,
  createSignInOptions,
  listPasskeys,
  registerPasskey,
  removePasskey,
  signInWithPasskey,
} from './passkeys.service.js';

export const passkeyRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/passkey/options',
    operationId: 'createPasskeySignInOptions',
    summary: 'Start a passkey sign-in',
    access: 'public',
    rateLimit: 'signIn',
    response: passkeyOptionsSchema,
    managesTransactions: true,
    handler: ({ context }) => createSignInOptions(context),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/passkey',
    operationId: 'signInWithPasskey',
    summary: 'Exchange a passkey assertion for a session',
    access: 'public',
    rateLimit: 'signIn',
    body: passkeySignInSchema,
    response: sessionSchema,
    errors: { 401: 'The passkey, signature, challenge or origin is not valid.' },
    managesTransactions: true,
    handler: ({ context, body }) => signInWithPasskey(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/account/passkeys',
    operationId: 'listPasskeys',
    summary: 'List my passkeys',
    access: 'session',
    response: createPageSchema(passkeySchema),
    handler: ({ context, user }) => ({ items: listPasskeys(context, user.id), nextCursor: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/account/passkeys/options',
    operationId: 'createPasskeyRegistrationOptions',
    summary: 'Start adding a passkey',
    access: 'session',
    rateLimit: 'signIn',
    response: passkeyOptionsSchema,
    errors: { 409: 'The account has the maximum number of passkeys.' },
    managesTransactions: true,
    handler: ({ context, user }) => createRegistrationOptions(context, user),
  }),
  defineRoute({
    method: 'post',
    path: '/account/passkeys',
    operationId: 'registerPasskey',
    summary: 'Add a passkey',
    access: 'session',
    body: passkeyRegistrationSchema,
    response: passkeySchema,
    status: 201,
    managesTransactions: true,
    handler: ({ context, user, body }) => registerPasskey(context, user.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/passkeys/:id',
    operationId: 'removePasskey',
    summary: 'Remove a passkey',
    access: 'session',
    params: idParamsSchema,
    response: null,
    handler: ({ context, user, params }) => removePasskey(context, user.id, params.id),
  }),
];
