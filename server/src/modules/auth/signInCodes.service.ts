import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import { ApiError } from '../../http/ApiError.js';
import type { MailMessage } from '../../providers/mail/Mailer.js';
import { findOrCreateUser } from '../account/account.service.js';
import type { Session } from './auth.schemas.js';
import { createSession } from './sessions.service.js';
import {
  deleteCode,
  deleteCodesBefore,
  insertCode,
  listCodesSince,
  updateCode,
} from './signInCodes.repository.js';
import {
  CODE_QUOTA_WINDOW_MS,
  isCodeQuotaReached,
  isCodeUsable,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from './signInCodes.rules.js';

/** The hash is keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
function hashCode(context: AppContext, email: string, code: string): Buffer {
  return createHmac('sha256', context.settings.SECRET_KEY).update(`${email}:${code}`).digest();
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Crosslace code`,
    text:
      `Your Crosslace sign-in code is ${code}.\n\n` +
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
  };
}

/** Never reads the users table, so neither its result nor its timing reveals an account. */
export async function sendSignInCode(
  context: AppContext,
  email: string,
): Promise<{ expiresInMinutes: number }> {
  const { db, clock, providers, logger } = context;
  const now = clock.getTime();
  if (isCodeQuotaReached(listCodesSince(db, email, now - CODE_QUOTA_WINDOW_MS))) {
    throw new ApiError(
      429,
      'rate_limited',
      'We’ve sent several codes already. Use the latest one, or try again in an hour.',
    );
  }

  const id = createId();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  insertCode(db, {
    id,
    email,
    codeHash: hashCode(context, email, code).toString('hex'),
    createdAt: now,
  });
  try {
    await providers.mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    deleteCode(db, id);
    logger.warn({ err: error }, 'Sign-in code delivery failed');
    throw new ApiError(
      503,
      'mail_unavailable',
      'We couldn’t send the e-mail. Check the address and try again.',
    );
  }
  return { expiresInMinutes: SIGN_IN_CODE_LIFETIME_MINUTES };
}

/** Accepts only the newest code. Call outside a transaction: a wrong attempt must commit. */
export function verifySignInCode(context: AppContext, email: string, code: string): Session {
  const { db, clock, transactions } = context;
  const now = clock.getTime();
  const [newestCode] = listCodesSince(db, email, now - CODE_QUOTA_WINDOW_MS);
  if (!newestCode || !isCodeUsable(newestCode, now)) {
    throw new ApiError(401, 'code_expired', 'That code has expired. Ask for a new one.', 'code');
  }
  if (!timingSafeEqual(Buffer.from(newestCode.codeHash, 'hex'), hashCode(context, email, code))) {
    updateCode(db, newestCode.id, { attemptCount: newestCode.attemptCount + 1 });
    throw new ApiError(
      401,
      'code_incorrect',
      'That code isn’t right. Check the latest e-mail and try again.',
      'code',
    );
  }
  return transactions.runAtomically(() => {
    updateCode(db, newestCode.id, { consumedAt: now });
    return createSession(context, findOrCreateUser(context, email));
  });
}

export function purgeSignInCodes({ db, clock }: AppContext): void {
  deleteCodesBefore(db, clock.getTime() - CODE_QUOTA_WINDOW_MS);
}
