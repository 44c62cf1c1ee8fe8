import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
