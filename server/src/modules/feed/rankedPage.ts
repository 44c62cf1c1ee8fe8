import { crc32 } from 'node:zlib';
import { z } from 'zod';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';

/** The most checksums that fit in a cursor. */
export const MAX_RANKED_ITEMS = 60;

const checksumsSchema = z.array(z.int()).max(MAX_RANKED_ITEMS);

/**
 * Pages a ranking that can change between requests. The cursor holds a checksum of every id served
 * so far, so a row that moves across a page boundary is neither repeated nor skipped. `rankedRows`
 * is consumed only until the page is full.
 */
export function createRankedPage<Row extends { id: string }, Item>(
  rankedRows: Iterable<Row>,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  const servedChecksums = decodeCursor(cursor, checksumsSchema) ?? [];
  const maxRowCount = Math.min(limit + 1, MAX_RANKED_ITEMS - servedChecksums.length);
  const rows: Row[] = [];
  for (const row of rankedRows) {
    if (rows.length === maxRowCount) {
      break;
    }
    if (!servedChecksums.includes(crc32(row.id))) {
      rows.push(row);
    }
  }
  const pageChecksums = rows.slice(0, limit).map(row => crc32(row.id));
  return createPage(rows, limit, () => [...servedChecksums, ...pageChecksums], toItem);
}
