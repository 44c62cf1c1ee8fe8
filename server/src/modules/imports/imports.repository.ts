import { and, count, desc, eq, gt, isNull, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { shoes, type ShoeRow } from '../../db/schema/catalogue.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import { importJobs, type ImportJobRow } from '../../db/schema/imports.js';

type ExportRow = Pick<ShoeRow, 'sku' | 'name' | 'sizeCategory'> &
  Pick<ClosetItemRow, 'sizeUS' | 'condition' | 'willingness' | 'hasBox' | 'flawNote'>;

function matchOwnedPairs(ownerId: string): SQL | undefined {
  return and(eq(closetItems.ownerId, ownerId), isNull(closetItems.archivedAt));
}

/** A pair that was traded away and later came back no longer belongs to its import. */
function matchUntradedPairs(ownerId: string): SQL | undefined {
  return and(matchOwnedPairs(ownerId), isNull(closetItems.verifiedAt));
}

export function insertImportJob(db: Database, row: ImportJobRow): void {
  db.insert(importJobs).values(row).run();
}

export function deleteUserImportJobs(db: Database, ownerId: string): void {
  db.delete(importJobs).where(eq(importJobs.ownerId, ownerId)).run();
}

export function hasImportJob(db: Database, ownerId: string, id: string): boolean {
  const row = db
    .select({ id: importJobs.id })
    .from(importJobs)
    .where(and(eq(importJobs.ownerId, ownerId), eq(importJobs.id, id)))
    .get();
  return row !== undefined;
}

/** The owner's imports that added a pair, newest first. */
export function listImportJobs(
  db: Database,
  ownerId: string,
  beforeId: string,
  limit: number,
): Pick<ImportJobRow, 'id' | 'fileName' | 'pairCount' | 'createdAt'>[] {
  const { id, fileName, pairCount, createdAt } = importJobs;
  return db
    .select({ id, fileName, pairCount, createdAt })
    .from(importJobs)
    .where(and(eq(importJobs.ownerId, ownerId), lt(id, beforeId), gt(pairCount, 0)))
    .orderBy(desc(id))
    .limit(limit)
    .all();
}

export function countPairsByImportJob(db: Database, ownerId: string): Map<string | null, number> {
  const rows = db
    .select({ importJobId: closetItems.importJobId, pairCount: count() })
    .from(closetItems)
    .where(matchUntradedPairs(ownerId))
    .groupBy(closetItems.importJobId)
    .all();
  return new Map(rows.map(row => [row.importJobId, row.pairCount]));
}

export function listImportedItemIds(db: Database, ownerId: string, importJobId: string): string[] {
  return db
    .select({ id: closetItems.id })
    .from(closetItems)
    .where(and(matchUntradedPairs(ownerId), eq(closetItems.importJobId, importJobId)))
    .all()
    .map(row => row.id);
}

export function listOwnedPairs(
  db: Database,
  ownerId: string,
): Pick<ClosetItemRow, 'shoeId' | 'sizeUS' | 'condition'>[] {
  const { shoeId, sizeUS, condition } = closetItems;
  return db
    .select({ shoeId, sizeUS, condition })
    .from(closetItems)
    .where(matchOwnedPairs(ownerId))
    .all();
}

export function listExportRows(db: Database, ownerId: string): ExportRow[] {
  const { sku, name, sizeCategory } = shoes;
  const { sizeUS, condition, willingness, hasBox, flawNote } = closetItems;
  return db
    .select({ sku, name, sizeCategory, sizeUS, condition, willingness, hasBox, flawNote })
    .from(closetItems)
    .innerJoin(shoes, eq(shoes.id, closetItems.shoeId))
    .where(matchOwnedPairs(ownerId))
    .orderBy(closetItems.createdAt, closetItems.id)
    .all();
}
