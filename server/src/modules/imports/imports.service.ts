import type { AppContext } from '../../context.js';
import { createId, MAX_ID } from '../../db/ids.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import { findShoeBySku } from '../catalogue/catalogue.service.js';
import { withdrawShoesOfItems } from '../catalogue/shoeWithdrawal.service.js';
import { addMissingShoes } from '../catalogue/unlistedShoes.service.js';
import { needsPhotos } from '../closet/closet.rules.js';
import type { ClosetItemInput } from '../closet/closet.schemas.js';
import { addClosetItems } from '../closet/closet.service.js';
import { deleteClosetItems } from '../closet/closetBulk.service.js';
import { getActiveTrader } from '../members/members.service.js';
import { summariseRows } from './importRow.rules.js';
import {
  countPairsByImportJob,
  deleteUserImportJobs,
  hasImportJob,
  insertImportJob,
  listImportedItemIds,
  listImportJobs,
} from './imports.repository.js';
import { MAX_IMPORT_PAIRS } from './imports.rules.js';
import type {
  ImportJob,
  ImportRequest,
  ImportRow,
  ProposedShoe,
  RecentImport,
  UndoResult,
} from './imports.schemas.js';
import { interpretSheet, skipDuplicateRows } from './preview.service.js';

function toClosetItemInputs(row: ImportRow): ClosetItemInput[] {
  const { status, shoeId, sizeUS, condition, hasBox, willingness, quantity, flawNote } = row;
  if (status !== 'ready' || !shoeId || !sizeUS || !condition || hasBox === null || !willingness) {
    return [];
  }
  return Array.from({ length: quantity ?? 0 }, () => ({
    shoeId,
    sizeUS,
    condition,
    hasBox,
    willingness,
    flawNote: flawNote || null,
    photoUrls: [],
  }));
}

/** Creates the unlisted shoes of the ready rows, and returns the rows with their `shoeId`. */
function createUnlistedShoes(context: AppContext, ownerId: string, rows: ImportRow[]): ImportRow[] {
  const getAcceptedShoe = (row: ImportRow): ProposedShoe | null =>
    row.status === 'ready' && row.isUnlisted ? row.proposedShoe : null;
  addMissingShoes(
    context,
    ownerId,
    rows.flatMap(row => getAcceptedShoe(row) ?? []),
  );
  return rows.map(row => {
    const sku = getAcceptedShoe(row)?.sku;
    const shoe = sku && findShoeBySku(context, ownerId, sku);
    return shoe ? { ...row, shoeId: shoe.id } : row;
  });
}

export async function importPairs(
  context: AppContext,
  owner: UserRow,
  request: ImportRequest,
): Promise<ImportJob> {
  const interpretation = await interpretSheet(context, owner, request);

  // Duplicates are found inside the transaction, so two concurrent copies add each pair once.
  return context.transactions.runAtomically(() => {
    // The account can be deleted while the sheet is being read.
    getActiveTrader(context, owner.id);
    const resolvedRows = createUnlistedShoes(context, owner.id, interpretation.rows);
    const rows = skipDuplicateRows(context, owner.id, resolvedRows, request.corrections);
    const totals = summariseRows(rows);
    if (totals.pairCount > MAX_IMPORT_PAIRS) {
      const message = `One import can add up to ${MAX_IMPORT_PAIRS.toLocaleString('en-US')} pairs. Check the quantities or split the file.`;
      throw new ApiError(422, 'import_too_large', message, 'rows');
    }
    const inputs = rows.flatMap(toClosetItemInputs);
    const job = {
      ...totals,
      id: createId(),
      ownerId: owner.id,
      fileName: request.fileName ?? null,
      needsPhotosCount: inputs.filter(needsPhotos).length,
      createdAt: context.clock.getTime(),
    };
    insertImportJob(context.db, job);
    addClosetItems(context, owner, inputs, job.id);
    return { ...job, createdAt: formatTimestamp(job.createdAt) };
  });
}

export function listRecentImports(
  context: AppContext,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Page<RecentImport> {
  const beforeId = decodeCursor(cursor, idSchema) ?? MAX_ID;
  const remainingCounts = countPairsByImportJob(context.db, ownerId);
  return createPage(
    listImportJobs(context.db, ownerId, beforeId, limit + 1),
    limit,
    job => job.id,
    job => ({
      ...job,
      createdAt: formatTimestamp(job.createdAt),
      remainingPairCount: remainingCounts.get(job.id) ?? 0,
    }),
  );
}

/** Removes the import's pairs, except those in a pending offer or a trade. It can be repeated. */
export function undoImport(context: AppContext, ownerId: string, importJobId: string): UndoResult {
  if (!hasImportJob(context.db, ownerId, importJobId)) {
    throw createNotFoundError('import');
  }
  const itemIds = listImportedItemIds(context.db, ownerId, importJobId);
  const { changedItemIds, skippedItems } = deleteClosetItems(context, ownerId, itemIds);
  withdrawShoesOfItems(context, ownerId, changedItemIds);
  return { removedCount: changedItemIds.length, keptCount: skippedItems.length };
}

/** For account deletion: a job holds a file name and quotes cells. */
export function deleteImportData(context: AppContext, userId: string): void {
  deleteUserImportJobs(context.db, userId);
}
