import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';

const encodedBytesSchema = z.base64url().max(16_384);

const credentialFields = {
  id: encodedBytesSchema,
  rawId: encodedBytesSchema,
  type: z.literal('public-key'),
};

export const passkeyOptionsSchema = z
  .looseObject({ challenge: z.string() })
  .meta({ description: 'WebAuthn options in their JSON form.' });

export type PasskeyOptions = z.infer<typeof passkeyOptionsSchema>;

export const passkeyRegistrationSchema = z.object({
  name: z.string().trim().min(1).max(40).default('Passkey'),
  credential: z.object({
    ...credentialFields,
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      attestationObject: encodedBytesSchema,
    }),
  }),
});

export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeySignInSchema = z.object({
  credential: z.object({
    ...credentialFields,
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      authenticatorData: encodedBytesSchema,
      signature: encodedBytesSchema,
    }),
  }),
});

export type PasskeySignIn = z.infer<typeof passkeySignInSchema>;

export const passkeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export type Passkey = z.infer<typeof passkeySchema>;
