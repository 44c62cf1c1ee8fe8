import { z } from 'zod';
import { userSchema } from '../account/account.schemas.js';
import { SIGN_IN_CODE_LENGTH } from './signInCodes.rules.js';

const EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSentSchema = z.object({ expiresInMinutes: z.int() });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .min(1, CODE_MESSAGE)
    .max(64, CODE_MESSAGE)
    .meta({ description: 'Spaces are ignored. A code of the wrong length is a wrong code.' }),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const appleNonceSchema = z.object({ nonce: z.string().max(100) });

export const appleSignInSchema = appleNonceSchema.extend({
  identityToken: z.string().max(8192),
  authorizationCode: z
    .string()
    .max(1024)
    .nullish()
    .meta({ description: 'Lets account deletion revoke the member’s Apple authorisation.' }),
});

export type AppleSignIn = z.infer<typeof appleSignInSchema>;
