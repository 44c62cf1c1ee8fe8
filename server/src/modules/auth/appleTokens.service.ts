import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import { deleteRefreshTokens, listRefreshTokens } from './apple.repository.js';

export const APPLE_REVOCATION_TASK = 'apple.revoke';

/** Never rejects: the identity token alone is enough to sign in. */
export async function requestRefreshToken(
  { providers, logger }: AppContext,
  authorizationCode: string,
): Promise<string | undefined> {
  try {
    return await providers.appleTokens?.exchangeCode(authorizationCode);
  } catch (error) {
    logger.warn({ err: error }, 'Apple code exchange failed');
    return undefined;
  }
}

/** For account deletion, which App Store rules require to end the Apple authorisation too. */
export function enqueueAppleRevocation({ db, outbox }: AppContext, userId: string): void {
  if (listRefreshTokens(db, userId).length > 0) {
    outbox.enqueueTask({ kind: APPLE_REVOCATION_TASK, subjectId: userId, groupId: userId });
  }
}

export async function revokeAppleTokens(
  { db, providers }: AppContext,
  { subjectId: userId }: OutboxTaskRow,
): Promise<void> {
  if (!providers.appleTokens) {
    throw new Error('Revoking an Apple token needs the setting APPLE_PRIVATE_KEY');
  }
  for (const refreshToken of listRefreshTokens(db, userId)) {
    await providers.appleTokens.revokeToken(refreshToken);
  }
  deleteRefreshTokens(db, userId);
}
