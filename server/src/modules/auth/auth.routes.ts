import { readBearerToken } from '../../http/access.js';
import { defineRoute } from '../../http/route.js';
import {
  codeRequestSchema,
  codeSentSchema,
  codeVerificationSchema,
  sessionSchema,
} from './auth.schemas.js';
import { revokeAllSessions, revokeSession } from './sessions.service.js';
import { sendSignInCode, verifySignInCode } from './signInCodes.service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    rateLimit: 'signIn',
    body: codeRequestSchema,
    response: codeSentSchema,
    errors: {
      429: 'Too many codes were requested.',
      503: 'The mail server did not accept the message.',
    },
    managesTransactions: true,
    handler: ({ context, body }) => sendSignInCode(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for a session, creating the account on first use',
    access: 'public',
    rateLimit: 'signIn',
    body: codeVerificationSchema,
    response: sessionSchema,
    errors: { 401: 'The code is wrong, used or expired.' },
    managesTransactions: true,
    handler: ({ context, body }) => verifySignInCode(context, body.email, body.code),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'revokeSession',
    summary: 'Sign out this device',
    access: 'session',
    response: null,
    handler: ({ context, user, request }) =>
      revokeSession(context, user.id, readBearerToken(request)),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/sessions',
    operationId: 'revokeAllSessions',
    summary: 'Sign out every device',
    access: 'session',
    response: null,
    handler: ({ context, user }) => revokeAllSessions(context, user.id),
  }),
];
