import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import type { UserRow } from '../../db/schema/users.js';
import { truncateText } from './cells.rules.js';
import { interpretRow, summariseRows } from './importRow.rules.js';
import { listOwnedPairs } from './imports.repository.js';
import { MAX_IMPORT_ROWS } from './imports.rules.js';
import {
  TOO_MANY_ROWS_MESSAGE,
  type ImportColumn,
  type ImportCorrection,
  type ImportPreview,
  type ImportRow,
  type PreviewRequest,
} from './imports.schemas.js';
import {
  analyseSheet,
  hasSplitSize,
  isHeadingRow,
  readFields,
  readTitles,
  toSheetRow,
  type Sheet,
} from './sheet.rules.js';
import { createShoeMatcher } from './shoeMatching.service.js';

const TIME_SLICE_MS = 8;
const SAMPLE_COUNT = 3;
const SAMPLE_SEARCH_ROW_COUNT = 50;
const MAX_SAMPLE_LENGTH = 40;

/** `Array.map` that lets other requests run between time slices. */
async function mapInTimeSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
  return results;
}

async function readSheet(request: PreviewRequest): Promise<Sheet> {
  const sheet = analyseSheet(await mapInTimeSlices(request.rows, toSheetRow), request.mapping);
  if (sheet.dataRows.length === 0) {
    const message = 'That file has no pairs in it. Add a row for each pair and try again.';
    throw new ApiError(422, 'import_empty', message, 'rows');
  }
  if (sheet.dataRows.length > MAX_IMPORT_ROWS) {
    throw new ApiError(422, 'import_too_large', TOO_MANY_ROWS_MESSAGE, 'rows');
  }
  return sheet;
}

/** Interprets the request's rows without regard to what the Closet already holds. */
export async function interpretSheet(
  context: AppContext,
  owner: UserRow,
  request: PreviewRequest,
): Promise<{ sheet: Sheet; rows: ImportRow[]; shoes: Shoe[] }> {
  const sheet = await readSheet(request);
  const titles = readTitles(sheet);
  const corrections = new Map(request.corrections?.map(correction => [correction.row, correction]));
  const dataRows = await mapInTimeSlices(sheet.dataRows, sheetRow => ({
    ...sheetRow,
    fields: readFields(sheetRow.cells, sheet.mapping),
  }));
  const matchShoe = createShoeMatcher(
    context,
    owner,
    dataRows.map(({ fields }) => fields),
  );
  const shoesById = new Map<string, Shoe>();
  const sheetRows = dataRows.filter(
    ({ row }) => request.scope !== 'corrected' || corrections.has(row),
  );

  const rows = await mapInTimeSlices(sheetRows, sheetRow => {
    const { fields } = sheetRow;
    const correction = corrections.get(sheetRow.row);
    const match = matchShoe(fields, correction);
    for (const shoe of match.shoe ? [match.shoe] : (match.suggestions ?? [])) {
      shoesById.set(shoe.id, shoe);
    }
    return interpretRow({
      row: sheetRow.row,
      fields,
      titles,
      match,
      defaults: request.defaults ?? {},
      correction: correction ?? {},
      isSizeSplit: hasSplitSize(sheetRow, sheet),
      isHeading: isHeadingRow(sheetRow, sheet),
    });
  });
  return { sheet, rows, shoes: [...shoesById.values()] };
}

function getPairKey(pair: Pick<ImportRow, 'shoeId' | 'sizeUS' | 'condition'>): string {
  return `${pair.shoeId} ${pair.sizeUS} ${pair.condition}`;
}

/** Skips the rows that repeat a pair already in the Closet, unless the member included them. */
export function skipDuplicateRows(
  context: AppContext,
  ownerId: string,
  rows: ImportRow[],
  corrections?: ImportCorrection[] | null,
): ImportRow[] {
  const ownedKeys = new Set(listOwnedPairs(context.db, ownerId).map(getPairKey));
  const includedRows = new Set(
    corrections?.filter(correction => correction.isIncluded).map(correction => correction.row),
  );
  return rows.map(row =>
    row.status !== 'skipped' && ownedKeys.has(getPairKey(row)) && !includedRows.has(row.row)
      ? { ...row, status: 'skipped', skipReason: 'duplicate' }
      : row,
  );
}

function describeColumns({ header, mapping, dataRows }: Sheet): ImportColumn[] {
  const sampleRows = dataRows.slice(0, SAMPLE_SEARCH_ROW_COUNT);
  return mapping.map((field, index) => {
    const values = new Set(sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean));
    return {
      field,
      title: truncateText(header?.cells[index] ?? '', MAX_SAMPLE_LENGTH),
      samples: [...values]
        .slice(0, SAMPLE_COUNT)
        .map(value => truncateText(value, MAX_SAMPLE_LENGTH)),
    };
  });
}

export async function previewImport(
  context: AppContext,
  owner: UserRow,
  request: PreviewRequest,
): Promise<ImportPreview> {
  const { sheet, rows: interpretedRows, shoes } = await interpretSheet(context, owner, request);
  const rows = skipDuplicateRows(context, owner.id, interpretedRows, request.corrections);
  return {
    ...summariseRows(rows),
    headerRow: sheet.header?.row ?? null,
    columns: describeColumns(sheet),
    rows,
    shoes,
  };
}
