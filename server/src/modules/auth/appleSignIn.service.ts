import { hash } from 'node:crypto';
import { errors, jwtVerify } from 'jose';
import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { APPLE_ORIGIN } from '../../providers/apple/appleKeys.js';
import { findOrCreateUser } from '../account/account.service.js';
import { APPLICATION_ID } from '../links/links.rules.js';
import { getUser } from '../members/members.service.js';
import { findAppleUserId, insertAppleIdentity, upsertRefreshToken } from './apple.repository.js';
import { requestRefreshToken } from './appleTokens.service.js';
import type { AppleSignIn, Session } from './auth.schemas.js';
import { consumeChallenge } from './challenges.service.js';
import { createSession } from './sessions.service.js';

interface AppleClaims {
  sub: string;
  nonce?: string;
  email?: string;
  /** Apple sends a boolean or its string form. */
  email_verified?: boolean | string;
}

function createInvalidTokenError(): ApiError {
  return new ApiError(
    401,
    'apple_token_invalid',
    'Apple sign-in didn’t work. Try again, or sign in by e-mail.',
  );
}

/** jose reports a key set that it could not download with a timeout or its generic error code. */
function isKeySetUnavailable(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    [errors.JWKSTimeout.code, errors.JOSEError.code].includes(error.code)
  );
}

async function verifyIdentityToken(
  context: AppContext,
  identityToken: string,
): Promise<AppleClaims> {
  try {
    const { payload } = await jwtVerify<AppleClaims>(identityToken, context.providers.appleKeys, {
      algorithms: ['RS256'],
      issuer: APPLE_ORIGIN,
      audience: APPLICATION_ID,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(context.clock.getTime()),
    });
    return payload;
  } catch (error) {
    throw isKeySetUnavailable(error)
      ? new ApiError(
          503,
          'apple_unavailable',
          'We couldn’t reach Apple. Try again, or sign in by e-mail.',
        )
      : createInvalidTokenError();
  }
}

/** A new Apple identity joins an existing account only through an address that Apple has verified. */
function findOrLinkUser(context: AppContext, claims: AppleClaims): UserRow {
  const linkedUserId = findAppleUserId(context.db, claims.sub);
  if (linkedUserId) {
    return getUser(context, linkedUserId);
  }
  if (!claims.email || String(claims.email_verified) !== 'true') {
    throw new ApiError(
      401,
      'apple_email_unverified',
      'Apple didn’t share a verified e-mail address. Sign in by e-mail instead.',
    );
  }
  const user = findOrCreateUser(context, claims.email.toLowerCase());
  insertAppleIdentity(context.db, claims.sub, user.id);
  return user;
}

export async function signInWithApple(
  context: AppContext,
  { identityToken, nonce, authorizationCode }: AppleSignIn,
): Promise<Session> {
  const claims = await verifyIdentityToken(context, identityToken);
  if (
    claims.nonce !== hash('sha256', nonce) ||
    !consumeChallenge(context, 'apple-sign-in', nonce)
  ) {
    throw createInvalidTokenError();
  }
  const refreshToken = authorizationCode && (await requestRefreshToken(context, authorizationCode));
  return context.transactions.runAtomically(() => {
    const user = findOrLinkUser(context, claims);
    if (refreshToken) {
      upsertRefreshToken(context.db, { userId: user.id, subject: claims.sub, refreshToken });
    }
    return createSession(context, user);
  });
}
