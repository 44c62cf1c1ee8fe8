import { and, count, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPackedQuery, packColumns } from '../../db/packedColumns.js';
import { createPreparedUpdate } from '../../db/preparedUpdate.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import type { ShoeSize } from '../matching/sizeKeys.js';

/** What an index holds of a pair. `rowId` is valid only within the transaction that read it. */
export interface PairReference extends Pick<ClosetItemRow, 'id' | 'ownerId' | 'shoeId' | 'sizeUS'> {
  rowId: number;
}

/** Matches the `closet_items_owner` index. Binds the placeholder `ownerId`. */
export const isInCloset = and(
  eq(closetItems.ownerId, sql.placeholder('ownerId')),
  isNull(closetItems.archivedAt),
);

export const packedClosetItem = packColumns(getTableColumns(closetItems));

const selectItem = createPackedQuery(getTableColumns(closetItems), 'closet_items WHERE id = ?');

/** Includes archived pairs. */
export function findClosetItem(db: Database, id: string): ClosetItemRow | undefined {
  return selectItem(db, id)[0];
}

const selectItemByRowId = createPackedQuery(
  getTableColumns(closetItems),
  'closet_items WHERE rowid = ?',
);

/** Reads one page fewer than `findClosetItem`, since it skips the index on `id`. */
export function getClosetItemByRowId(db: Database, rowId: number): ClosetItemRow {
  const [row] = selectItemByRowId(db, rowId);
  if (!row) {
    throw new Error(`closet_items has no rowid ${rowId}`);
  }
  return row;
}

const selectOldestPair = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, string, number], [string, number]>(
      `SELECT min(id), rowid FROM closet_items INDEXED BY closet_items_owner_requestable
      WHERE owner_id = ? AND shoe_id = ? AND size_us = ? AND is_requestable = 1`,
    )
    .raw(),
);

/** `ownerId` must have a requestable pair in the size. */
export function getOldestRequestablePair(
  db: Database,
  ownerId: string,
  { shoeId, sizeUS }: ShoeSize,
): PairReference {
  const [id, rowId] = selectOldestPair(db).get(ownerId, shoeId, sizeUS) as [string, number];
  return { id, rowId, ownerId, shoeId, sizeUS };
}

const NEW_ITEM_PLACEHOLDERS = {
  id: sql.placeholder('id'),
  ownerId: sql.placeholder('ownerId'),
  shoeId: sql.placeholder('shoeId'),
  sizeUS: sql.placeholder('sizeUS'),
  condition: sql.placeholder('condition'),
  hasBox: sql.placeholder('hasBox'),
  willingness: sql.placeholder('willingness'),
  photoUrls: sql.placeholder('photoUrls'),
  flawNote: sql.placeholder('flawNote'),
  importJobId: sql.placeholder('importJobId'),
  awaitsApproval: sql.placeholder('awaitsApproval'),
  createdAt: sql.placeholder('createdAt'),
};

const insertItem = memoisePerDatabase(db =>
  db
    .insert(closetItems)
    .values(NEW_ITEM_PLACEHOLDERS)
    .returning({ item: packedClosetItem })
    .prepare(),
);

export function insertClosetItem(
  db: Database,
  item: Pick<ClosetItemRow, keyof typeof NEW_ITEM_PLACEHOLDERS>,
): ClosetItemRow {
  return insertItem(db).get(item).item;
}

const updateItem = createPreparedUpdate(closetItems);

export function updateClosetItemRow(
  db: Database,
  id: string,
  changes: Partial<typeof closetItems.$inferInsert>,
): ClosetItemRow {
  updateItem(db, id, changes);
  return findClosetItem(db, id) as ClosetItemRow;
}

const selectItemCount = memoisePerDatabase(db =>
  db.select({ itemCount: count() }).from(closetItems).where(isInCloset).prepare(),
);

export function countClosetItems(db: Database, ownerId: string): number {
  return selectItemCount(db).get({ ownerId })?.itemCount ?? 0;
}

export function listAllClosetItems(db: Database, ownerId: string): ClosetItemRow[] {
  return db.select().from(closetItems).where(isInCloset).all({ ownerId });
}
