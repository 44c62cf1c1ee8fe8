import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { passkeys, type PasskeyRow } from '../../db/schema/auth.js';

export function insertPasskey(db: Database, row: typeof passkeys.$inferInsert): PasskeyRow {
  return db.insert(passkeys).values(row).returning().get();
}

export function findPasskeyByCredentialId(
  db: Database,
  credentialId: string,
): PasskeyRow | undefined {
  return db.select().from(passkeys).where(eq(passkeys.credentialId, credentialId)).get();
}

export function listPasskeyRows(db: Database, userId: string): PasskeyRow[] {
  return db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.id))
    .all();
}

export function updatePasskey(
  db: Database,
  id: string,
  changes: Partial<PasskeyRow>,
): PasskeyRow | undefined {
  return db.update(passkeys).set(changes).where(eq(passkeys.id, id)).returning().get();
}

export function deletePasskey(db: Database, userId: string, id: string): PasskeyRow | undefined {
  return db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
    .returning()
    .get();
}

export function deleteUserPasskeys(db: Database, userId: string): void {
  db.delete(passkeys).where(eq(passkeys.userId, userId)).run();
}
