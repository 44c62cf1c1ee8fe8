import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { PasskeyRow } from '../../db/schema/auth.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { formatTimestamp } from '../../time.js';
import { getUser } from '../members/members.service.js';
import type { Session } from './auth.schemas.js';
import { consumeChallenge, issueChallenge } from './challenges.service.js';
import {
  deletePasskey,
  findPasskeyByCredentialId,
  insertPasskey,
  listPasskeyRows,
  updatePasskey,
} from './passkeys.repository.js';
import { getRelyingPartyId, listAllowedOrigins, MAX_PASSKEY_COUNT } from './passkeys.rules.js';
import type {
  Passkey,
  PasskeyOptions,
  PasskeyRegistration,
  PasskeySignIn,
} from './passkeys.schemas.js';
import { createSession } from './sessions.service.js';

function toPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return {
    id,
    name,
    createdAt: formatTimestamp(createdAt),
    lastUsedAt: formatTimestamp(lastUsedAt),
  };
}

export function listPasskeys(context: AppContext, userId: string): Passkey[] {
  return listPasskeyRows(context.db, userId).map(toPasskey);
}

export function removePasskey(context: AppContext, userId: string, id: string): void {
  if (!deletePasskey(context.db, userId, id)) {
    throw createNotFoundError('passkey');
  }
}

function assertPasskeyCapacity(existingPasskeys: PasskeyRow[]): void {
  if (existingPasskeys.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError(
      409,
      'passkey_limit',
      `You can have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    );
  }
}

export async function createRegistrationOptions(
  context: AppContext,
  user: UserRow,
): Promise<PasskeyOptions> {
  const existingPasskeys = listPasskeyRows(context.db, user.id);
  assertPasskeyCapacity(existingPasskeys);
  const options = await generateRegistrationOptions({
    rpName: 'Crosslace',
    rpID: getRelyingPartyId(context.settings),
    userID: Buffer.from(user.id),
    userName: user.email ?? user.id,
    userDisplayName: user.username ?? '',
    challenge: Buffer.from(issueChallenge(context, `passkey-registration:${user.id}`), 'base64url'),
    excludeCredentials: existingPasskeys.map(passkey => ({ id: passkey.credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { ...options };
}

export async function registerPasskey(
  context: AppContext,
  userId: string,
  { name, credential }: PasskeyRegistration,
): Promise<Passkey> {
  // The library rejects for every kind of invalid response.
  const verification = await verifyRegistrationResponse({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: challenge =>
      consumeChallenge(context, `passkey-registration:${userId}`, challenge),
    expectedOrigin: listAllowedOrigins(context.settings),
    expectedRPID: getRelyingPartyId(context.settings),
  }).catch(() => undefined);
  if (!verification?.verified || getUser(context, userId).deletedAt !== null) {
    throw new ApiError(422, 'passkey_invalid', 'We couldn’t add that passkey. Try again.');
  }

  const { id: credentialId, publicKey, counter } = verification.registrationInfo.credential;
  if (findPasskeyByCredentialId(context.db, credentialId)) {
    throw new ApiError(409, 'passkey_exists', 'That passkey has already been added.');
  }
  assertPasskeyCapacity(listPasskeyRows(context.db, userId));
  return toPasskey(
    insertPasskey(context.db, {
      id: createId(),
      userId,
      credentialId,
      publicKey: Buffer.from(publicKey),
      signatureCount: counter,
      name,
      createdAt: context.clock.getTime(),
    }),
  );
}

export async function createSignInOptions(context: AppContext): Promise<PasskeyOptions> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    challenge: Buffer.from(issueChallenge(context, 'passkey-sign-in'), 'base64url'),
    userVerification: 'required',
  });
  return { ...options };
}

/** Resolves to the passkey that signed `credential`, unless it was removed during verification. */
async function verifyAssertion(
  context: AppContext,
  { credential }: PasskeySignIn,
): Promise<PasskeyRow | undefined> {
  const passkey = findPasskeyByCredentialId(context.db, credential.id);
  if (!passkey) {
    return undefined;
  }
  const verification = await verifyAuthenticationResponse({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: challenge => consumeChallenge(context, 'passkey-sign-in', challenge),
    expectedOrigin: listAllowedOrigins(context.settings),
    expectedRPID: getRelyingPartyId(context.settings),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(() => undefined);
  if (!verification?.verified) {
    return undefined;
  }
  return updatePasskey(context.db, passkey.id, {
    signatureCount: verification.authenticationInfo.newCounter,
    lastUsedAt: context.clock.getTime(),
  });
}

export async function signInWithPasskey(
  context: AppContext,
  assertion: PasskeySignIn,
): Promise<Session> {
  const passkey = await verifyAssertion(context, assertion);
  if (!passkey) {
    throw new ApiError(
      401,
      'passkey_invalid',
      'That passkey didn’t work. Try again, or sign in by e-mail.',
    );
  }
  return createSession(context, getUser(context, passkey.userId));
}
