import type { Statement } from 'better-sqlite3';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { PairReference } from '../closet/closet.repository.js';

/** Selects the requestable pairs of one shoe that a viewer may ask for. */
export interface PairFilter {
  viewerId: string;
  shoeId: string;
  /** Distinct. */
  sizes: number[];
  blockedUserIds: string[];
}

interface FilterParameters extends Pick<PairFilter, 'viewerId' | 'shoeId'> {
  sizesJson: string;
  blockedIdsJson: string;
}

type PairStatement = Statement<
  [FilterParameters & { beforeId: string; limit: number }],
  [string, number, string, number]
>;

function toParameters({ viewerId, shoeId, sizes, blockedUserIds }: PairFilter): FilterParameters {
  return {
    viewerId,
    shoeId,
    sizesJson: JSON.stringify(sizes),
    blockedIdsJson: JSON.stringify(blockedUserIds),
  };
}

/** The FROM and WHERE clauses for one of the filter's sizes. Most viewers have no block to look up. */
function buildFilteredPairsSql(sizeIndex: number): string {
  return `
    FROM closet_items INDEXED BY closet_items_requestable
    WHERE is_requestable = 1 AND shoe_id = :shoeId AND size_us = :sizesJson ->> ${sizeIndex}
      AND owner_id <> :viewerId
      AND (:blockedIdsJson = '[]' OR owner_id NOT IN (SELECT value FROM json_each(:blockedIdsJson)))`;
}

const getStatements = memoisePerDatabase(({ $client: client }) => ({
  selectPairCount: client
    .prepare<[string, string, string], number>(
      `SELECT total(stats.available_count - (
        SELECT count(*) FROM json_each(?) AS hidden_owner
        CROSS JOIN closet_items AS pair INDEXED BY closet_items_owner_requestable
        WHERE pair.is_requestable = 1 AND pair.owner_id = hidden_owner.value
          AND pair.shoe_id = stats.shoe_id AND pair.size_us = stats.size_us))
      FROM json_each(?) AS size CROSS JOIN shoe_size_stats AS stats
      WHERE stats.shoe_id = ? AND stats.size_us = size.value`,
    )
    .pluck(),
  selectOwnerIds: client
    .prepare<[FilterParameters & { limit: number }], string>(
      `SELECT owner_id ${buildFilteredPairsSql(0)} ORDER BY id DESC LIMIT :limit`,
    )
    .pluck(),
  selectPairsBySizeCount: [] as PairStatement[],
}));

export function countPairs(
  db: Database,
  { viewerId, shoeId, sizes, blockedUserIds }: PairFilter,
): number {
  const hiddenOwnerIds = [...new Set([viewerId, ...blockedUserIds])];
  const { selectPairCount } = getStatements(db);
  return selectPairCount.get(JSON.stringify(hiddenOwnerIds), JSON.stringify(sizes), shoeId) ?? 0;
}

/** The owner of each of the newest `limit` pairs in `sizeUS`, which replaces `filter.sizes`. */
export function listOwnerIds(
  db: Database,
  filter: PairFilter,
  sizeUS: number,
  limit: number,
): string[] {
  return getStatements(db).selectOwnerIds.all({
    limit,
    ...toParameters({ ...filter, sizes: [sizeUS] }),
  });
}

/** SQLite merges the ordered ranges of a UNION ALL, whereas it sorts those of `size_us IN (…)`. */
function preparePairStatement(db: Database, sizeCount: number): PairStatement {
  const selects = Array.from(
    { length: sizeCount },
    (_, index) =>
      `SELECT id, rowid, owner_id, size_us ${buildFilteredPairsSql(index)} AND id < :beforeId`,
  );
  const statement: PairStatement = db.$client.prepare(
    `${selects.join(' UNION ALL ')} ORDER BY id DESC LIMIT :limit`,
  );
  return statement.raw();
}

/** Newest first. */
export function listPairs(
  db: Database,
  filter: PairFilter,
  beforeId: string,
  limit: number,
): PairReference[] {
  const sizeCount = filter.sizes.length;
  if (sizeCount === 0) {
    return [];
  }
  const statements = getStatements(db).selectPairsBySizeCount;
  statements[sizeCount] ??= preparePairStatement(db, sizeCount);
  return statements[sizeCount]
    .all({ beforeId, limit, ...toParameters(filter) })
    .map(([id, rowId, ownerId, sizeUS]) => ({ id, rowId, ownerId, shoeId: filter.shoeId, sizeUS }));
}
