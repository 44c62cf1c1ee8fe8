import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { illustrations, type IllustrationRow } from '../../db/schema/catalogue.js';

export function insertIllustration(db: Database, row: IllustrationRow): void {
  db.insert(illustrations).values(row).onConflictDoNothing().run();
}

export function findIllustration(db: Database, fileName: string): IllustrationRow | undefined {
  return db.select().from(illustrations).where(eq(illustrations.fileName, fileName)).get();
}
