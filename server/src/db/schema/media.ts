import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

const MEDIA_VISIBILITIES = ['private', 'public', 'evidence'] as const;

export const uploads = sqliteTable(
  'uploads',
  {
    /** Random, so that a URL cannot be guessed. */
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    visibility: text({ enum: MEDIA_VISIBILITIES }).notNull().default('private'),
    /** The trader who may read an evidence photo. */
    readerId: text().references(() => users.id),
    /** The number of pairs, avatars and verdicts that show the photo. */
    attachmentCount: integer().notNull().default(0),
    /** An offer or trade snapshot shows the photo, so it outlives its attachments. */
    isRetained: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
    /** When the purge job removes the upload. Null while it is attached or retained. */
    expiresAt: integer(),
  },
  table => [
    index('uploads_owner').on(table.ownerId, table.expiresAt),
    index('uploads_expiry')
      .on(table.expiresAt)
      .where(sql`expires_at IS NOT NULL`),
  ],
);

export type UploadRow = typeof uploads.$inferSelect;
