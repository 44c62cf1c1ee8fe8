import { blob, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: integer().notNull(),
    consumedAt: integer(),
  },
  table => [index('sign_in_codes_email').on(table.email, table.id)],
);

export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    createdAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  table => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)],
);

export type SessionRow = typeof sessions.$inferSelect;

/** Single-use values that bind a passkey response or an Apple token to one attempt. */
export const authChallenges = sqliteTable('auth_challenges', {
  challenge: text().primaryKey(),
  /** `passkey-sign-in`, `apple-sign-in` or `passkey-registration:<user id>`. */
  purpose: text().notNull(),
  expiresAt: integer().notNull(),
});

export const passkeys = sqliteTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique(),
    publicKey: blob({ mode: 'buffer' }).notNull(),
    signatureCount: integer().notNull(),
    name: text().notNull(),
    createdAt: integer().notNull(),
    lastUsedAt: integer(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

export type PasskeyRow = typeof passkeys.$inferSelect;

export const appleIdentities = sqliteTable('apple_identities', {
  /** The `sub` claim, which stays the same if the member changes their Apple e-mail address. */
  subject: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id),
});

/** A row outlives its account until Apple has revoked the token. */
export const appleRefreshTokens = sqliteTable(
  'apple_refresh_tokens',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    subject: text().notNull(),
    refreshToken: text().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.subject] })],
);
