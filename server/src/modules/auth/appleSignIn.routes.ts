import { defineRoute } from '../../http/route.js';
import { signInWithApple } from './appleSignIn.service.js';
import { appleNonceSchema, appleSignInSchema, sessionSchema } from './auth.schemas.js';
import { issueChallenge } from './challenges.service.js';

export const appleSignInRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/apple/nonce',
    operationId: 'createAppleNonce',
    summary: 'Start an Apple sign-in',
    access: 'public',
    rateLimit: 'signIn',
    response: appleNonceSchema,
    handler: ({ context }) => ({ nonce: issueChallenge(context, 'apple-sign-in') }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'signInWithApple',
    summary: 'Exchange an Apple identity token for a session',
    access: 'public',
    rateLimit: 'signIn',
    body: appleSignInSchema,
    response: sessionSchema,
    errors: {
      401: 'The signature, audience or nonce is not valid.',
      503: 'Apple’s keys could not be fetched.',
    },
    managesTransactions: true,
    handler: ({ context, body }) => signInWithApple(context, body),
  }),
];
