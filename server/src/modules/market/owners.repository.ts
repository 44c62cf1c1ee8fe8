import { memoisePerDatabase, type Database } from '../../db/database.js';
import { buildMatchingPairsSql } from '../wishlist/matching.repository.js';

/** Selects the requestable pairs of one shoe that a viewer may ask for. */
export interface PairFilter {
  viewerId: string;
  shoeId: string;
  sizes: number[];
  blockedUserIds: string[];
}

export interface PairRange {
  /** The oldest pair that is checked for a mutual match. */
  scanFloorId: string;
  beforeId: string;
  /** When set, a match is mutual only if the owner's Wishlist holds this pair of the viewer's. */
  swapItemId: string | null;
  limit: number;
}

export interface PairValue {
  id: string;
  shoeId: string;
  sizeUS: number;
  valueCents: number;
}

interface FilterParameters extends Pick<PairFilter, 'viewerId' | 'shoeId'> {
  sizesJson: string;
  hiddenOwnerIdsJson: string;
}

function toParameters({ viewerId, shoeId, sizes, blockedUserIds }: PairFilter): FilterParameters {
  return {
    viewerId,
    shoeId,
    sizesJson: JSON.stringify(sizes),
    hiddenOwnerIdsJson: JSON.stringify([viewerId, ...blockedUserIds]),
  };
}

const SIZES_SQL = '(SELECT value FROM json_each(:sizesJson))';
const HIDDEN_OWNERS_SQL = '(SELECT value FROM json_each(:hiddenOwnerIdsJson))';

const FILTERED_PAIRS_SQL = `
  FROM closet_items AS pair INDEXED BY closet_items_requestable
  WHERE pair.is_requestable = 1 AND pair.shoe_id = :shoeId AND pair.size_us IN ${SIZES_SQL}
    AND pair.owner_id NOT IN ${HIDDEN_OWNERS_SQL}`;

// The viewer's copy of the same shoe and size is no match, since that trade changes nothing.
const MATCHES_ANY_PAIR_SQL = `EXISTS (
  SELECT 1 ${buildMatchingPairsSql(':viewerId', 'pair.owner_id')}
    AND (matching_pair.shoe_id, matching_pair.size_us) <> (:shoeId, pair.size_us))`;

const MATCHES_SWAP_PAIR_SQL = `EXISTS (
  SELECT 1 FROM closet_items AS swap_pair CROSS JOIN wishlist_sizes USING (shoe_id, size_us)
  WHERE swap_pair.id = :swapItemId AND wishlist_sizes.owner_id = pair.owner_id)`;

const IS_SCANNED_MATCH_SQL = `pair.id >= :scanFloorId
  AND iif(:swapItemId IS NULL, ${MATCHES_ANY_PAIR_SQL}, ${MATCHES_SWAP_PAIR_SQL})`;

function buildPairIdsSql(condition: string): string {
  return `
    SELECT pair.id ${FILTERED_PAIRS_SQL} AND pair.id < :beforeId AND ${condition}
    ORDER BY pair.id DESC LIMIT +:limit`;
}

const getStatements = memoisePerDatabase(({ $client: client }) => ({
  selectPairCount: client
    .prepare<FilterParameters, number>(
      `SELECT
        (SELECT total(available_count) FROM shoe_size_stats
          WHERE shoe_id = :shoeId AND size_us IN ${SIZES_SQL})
        - (SELECT count(*) FROM closet_items INDEXED BY closet_items_owner_requestable
          WHERE is_requestable = 1 AND owner_id IN ${HIDDEN_OWNERS_SQL}
            AND shoe_id = :shoeId AND size_us IN ${SIZES_SQL})`,
    )
    .pluck(),
  selectMutualOwnerCount: client
    .prepare<FilterParameters & { scanLimit: number }, number>(
      `SELECT count(DISTINCT pair.owner_id)
      FROM (SELECT pair.owner_id, pair.size_us ${FILTERED_PAIRS_SQL}
        ORDER BY pair.id DESC LIMIT +:scanLimit) AS pair
      WHERE ${MATCHES_ANY_PAIR_SQL}`,
    )
    .pluck(),
  selectScanFloorId: client
    .prepare<FilterParameters & { scanLimit: number }, string>(
      `SELECT pair.id ${FILTERED_PAIRS_SQL} ORDER BY pair.id DESC LIMIT 1 OFFSET :scanLimit - 1`,
    )
    .pluck(),
  selectMutualPairIds: client
    .prepare<FilterParameters & PairRange, string>(buildPairIdsSql(IS_SCANNED_MATCH_SQL))
    .pluck(),
  selectOtherPairIds: client
    .prepare<FilterParameters & PairRange, string>(buildPairIdsSql(`NOT (${IS_SCANNED_MATCH_SQL})`))
    .pluck(),
  selectPairValues: client.prepare<[string, number], PairValue>(`
    SELECT pair.id, pair.shoe_id AS shoeId, pair.size_us AS sizeUS,
      coalesce(median_value_cents, estimated_value_cents) AS valueCents
    FROM closet_items AS pair
    JOIN shoes ON shoes.id = pair.shoe_id
    LEFT JOIN shoe_size_stats USING (shoe_id, size_us)
    WHERE pair.is_requestable = 1 AND pair.owner_id = ? LIMIT +?`),
  selectAnyPair: client.prepare<[string]>(
    'SELECT 1 FROM closet_items WHERE is_requestable = 1 AND owner_id = ? LIMIT 1',
  ),
}));

export function countPairs(db: Database, filter: PairFilter): number {
  return getStatements(db).selectPairCount.get(toParameters(filter)) ?? 0;
}

/** Counts the owners of the newest `scanLimit` pairs whose Wishlist holds a pair of the viewer's. */
export function countMutualOwners(db: Database, filter: PairFilter, scanLimit: number): number {
  return getStatements(db).selectMutualOwnerCount.get({ ...toParameters(filter), scanLimit }) ?? 0;
}

/** The id of the oldest of the newest `scanLimit` pairs, or '' when there are fewer. */
export function findScanFloorId(db: Database, filter: PairFilter, scanLimit: number): string {
  return getStatements(db).selectScanFloorId.get({ ...toParameters(filter), scanLimit }) ?? '';
}

/** The scanned pairs that are mutual matches, newest first. */
export function listMutualPairIds(db: Database, filter: PairFilter, range: PairRange): string[] {
  return getStatements(db).selectMutualPairIds.all({ ...toParameters(filter), ...range });
}

/** The pairs that `listMutualPairIds` leaves out, newest first. */
export function listOtherPairIds(db: Database, filter: PairFilter, range: PairRange): string[] {
  return getStatements(db).selectOtherPairIds.all({ ...toParameters(filter), ...range });
}

/** Up to `limit` of a member's requestable pairs, with their estimates. */
export function listPairValues(db: Database, ownerId: string, limit: number): PairValue[] {
  return getStatements(db).selectPairValues.all(ownerId, limit);
}

export function hasRequestablePair(db: Database, ownerId: string): boolean {
  return getStatements(db).selectAnyPair.get(ownerId) !== undefined;
}
