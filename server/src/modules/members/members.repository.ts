import { eq, getTableColumns, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { packColumns } from '../../db/packedColumns.js';
import { users, type UserRow } from '../../db/schema/users.js';

export const packedUser = packColumns(getTableColumns(users));

const selectUserById = memoisePerDatabase(db =>
  db
    .select({ user: packedUser })
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare(),
);

export function findUserById(db: Database, id: string): UserRow | undefined {
  return selectUserById(db).get({ id })?.user;
}

export function findUserByEmail(db: Database, email: string): UserRow | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function findUserByUsername(db: Database, username: string): UserRow | undefined {
  return db
    .select()
    .from(users)
    .where(sql`lower(${users.username}) = lower(${username})`)
    .get();
}

export function insertUser(db: Database, user: typeof users.$inferInsert): UserRow {
  return db.insert(users).values(user).returning().get();
}

export function updateUser(db: Database, id: string, changes: Partial<UserRow>): UserRow {
  return db.update(users).set(changes).where(eq(users.id, id)).returning().get();
}
