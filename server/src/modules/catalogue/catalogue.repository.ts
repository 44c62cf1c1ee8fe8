import { and, count, desc, eq, max, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { shoes, shoeSkus, type ShoeRow } from '../../db/schema/catalogue.js';
import { memoisePerRevision } from './catalogueCache.repository.js';

/** Takes the placeholder `viewerId`. */
export const isApprovedOrOwnShoe = sql`(${shoes.status} = 'approved' OR ${shoes.submittedById} = ${sql.placeholder('viewerId')})`;

const insertShoe = createPreparedInsert(shoes);

const getStatements = memoisePerDatabase(db => ({
  selectById: db
    .select()
    .from(shoes)
    .where(eq(shoes.id, sql.placeholder('id')))
    .prepare(),
  selectIdByCode: db
    .select({ id: shoes.id })
    .from(shoeSkus)
    .innerJoin(shoes, eq(shoes.id, shoeSkus.shoeId))
    .where(and(eq(shoeSkus.code, sql.placeholder('code')), isApprovedOrOwnShoe))
    .orderBy(eq(shoes.status, 'pending'))
    .prepare(),
  selectCodes: db
    .select({ code: shoeSkus.code })
    .from(shoeSkus)
    .where(eq(shoeSkus.shoeId, sql.placeholder('shoeId')))
    .prepare(),
  selectLastRank: db
    .select({ rank: max(shoes.popularityRank) })
    .from(shoes)
    .prepare(),
  insertCode: db
    .insert(shoeSkus)
    .values({ code: sql.placeholder('code'), shoeId: sql.placeholder('shoeId') })
    .onConflictDoNothing()
    .prepare(),
}));

export function findShoeById(db: Database, id: string): ShoeRow | undefined {
  return getStatements(db).selectById.get({ id });
}

/** The approved shoe with `code`, or else a pending one that `viewerId` submitted. */
export function findShoeIdByCode(
  db: Database,
  code: string,
  viewerId: string | null,
): string | undefined {
  return getStatements(db).selectIdByCode.get({ code, viewerId })?.id;
}

export function listShoeCodes(db: Database, shoeId: string): string[] {
  return getStatements(db)
    .selectCodes.all({ shoeId })
    .map(row => row.code);
}

export function getNextPopularityRank(db: Database): number {
  return (getStatements(db).selectLastRank.get()?.rank ?? 0) + 1;
}

/** Inserts or updates `row`, and adds `codes` to those that it already has. */
export function upsertShoe(db: Database, row: ShoeRow, codes: string[]): void {
  // Assigning `id` would make SQLite scan every table that refers to shoes.
  const { id: shoeId, ...changes } = row;
  if (findShoeById(db, shoeId)) {
    db.update(shoes).set(changes).where(eq(shoes.id, shoeId)).run();
  } else {
    insertShoe(db, row);
  }
  codes.forEach(code => getStatements(db).insertCode.run({ code, shoeId }));
}

export const listBrandsByShoeCount = memoisePerRevision(db =>
  db
    .select({ brand: shoes.brand })
    .from(shoes)
    .where(eq(shoes.status, 'approved'))
    .groupBy(shoes.brand)
    .orderBy(desc(count()), shoes.brand)
    .all()
    .map(row => row.brand),
);
