import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const importJobs = sqliteTable(
  'import_jobs',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    fileName: text(),
    rowsTotal: integer().notNull(),
    rowsOk: integer().notNull(),
    pairCount: integer().notNull(),
    needsPhotosCount: integer().notNull(),
    createdAt: integer().notNull(),
    errors: text({ mode: 'json' }).$type<{ row: number; message: string }[]>().notNull(),
  },
  table => [index('import_jobs_owner').on(table.ownerId, table.id)],
);

export type ImportJobRow = typeof importJobs.$inferSelect;
