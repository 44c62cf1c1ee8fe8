import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { addresses } from '../../db/schema/users.js';
import type { Address } from './address.schemas.js';

export function findAddress(db: Database, userId: string): Address | undefined {
  const { name, line1, line2, city, state, postalCode } = addresses;
  return db
    .select({ name, line1, line2, city, state, postalCode })
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .get();
}

export function upsertAddress(db: Database, userId: string, address: Address): void {
  const row = { ...address, userId };
  db.insert(addresses).values(row).onConflictDoUpdate({ target: addresses.userId, set: row }).run();
}

export function deleteAddress(db: Database, userId: string): void {
  db.delete(addresses).where(eq(addresses.userId, userId)).run();
}
