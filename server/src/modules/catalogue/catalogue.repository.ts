import { count, desc, eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { shoes, type ShoeRow } from '../../db/schema/catalogue.js';

const selectShoeById = memoisePerDatabase(db =>
  db
    .select()
    .from(shoes)
    .where(eq(shoes.id, sql.placeholder('id')))
    .prepare(),
);

export function findShoeById(db: Database, id: string): ShoeRow | undefined {
  return selectShoeById(db).get({ id });
}

export function listBrandsByShoeCount(db: Database): string[] {
  return db
    .select({ brand: shoes.brand })
    .from(shoes)
    .where(eq(shoes.status, 'approved'))
    .groupBy(shoes.brand)
    .orderBy(desc(count()), shoes.brand)
    .all()
    .map(row => row.brand);
}
