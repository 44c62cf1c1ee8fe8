import { cleanCell, isPlaceholder, normaliseWords } from './cells.rules.js';
import {
  IMPORT_FIELDS,
  listTitledFields,
  proposeMapping,
  type ColumnMapping,
  type ImportField,
} from './columns.rules.js';
import { MAX_IMPORT_CELL_LENGTH } from './imports.rules.js';
import { isUsSize } from './sizeCell.rules.js';
import { extractStyleCodes, isStyleCodeList, parseCondition } from './valueCells.rules.js';

const HEADER_SEARCH_ROW_COUNT = 25;
const SAMPLE_ROW_COUNT = 60;

/** "Total 90" is a shoe, so a count after the word needs a colon or a unit. */
const TOTAL_PATTERN =
  /^(?:grand |sub ?)?(?:totals?|sum|average)(?: (?:pairs|value|cost|spent|items|shoes|rows))?(?:\s?[:=(].*| \d+ (?:pairs?|rows?|items?))?$/i;
const COMMENT_PATTERN = /^(?:#\s+\p{L}|\/\/|sep=)/iu;

export interface SheetRow {
  /** The row number that the spreadsheet shows. */
  row: number;
  cells: string[];
}

export interface Sheet {
  header: SheetRow | undefined;
  mapping: ColumnMapping;
  dataRows: SheetRow[];
}

/** A row's mapped cells. A missing value is the empty string. */
export type RowFields = Record<ImportField, string>;

function isHeader({ cells }: SheetRow): boolean {
  const fields = listTitledFields(cells);
  return fields.length >= 2 && fields.some(field => ['sku', 'name', 'size'].includes(field));
}

function isPairRow({ cells }: SheetRow): boolean {
  return cells.some(isUsSize) && cells.some(cell => isStyleCodeList(cell) || parseCondition(cell));
}

/** A header with one known title counts only in the first row, where it cannot be a label. */
function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstTableRow = leadingRows.find(row => isPairRow(row) || isHeader(row));
  if (firstTableRow && !isPairRow(firstTableRow)) {
    return firstTableRow;
  }
  const [firstRow] = rows;
  return firstRow &&
    !/\d/.test(firstRow.cells.join()) &&
    listTitledFields(firstRow.cells).length > 0
    ? firstRow
    : undefined;
}

function isTotalOrComment({ cells }: SheetRow): boolean {
  const firstCell = cells.find(Boolean) ?? '';
  return TOTAL_PATTERN.test(firstCell) || COMMENT_PATTERN.test(firstCell);
}

function isRepeatedHeader({ cells }: SheetRow, header: SheetRow): boolean {
  return header.cells.every(
    (title, index) => title.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}

/** Leaves out rows of one cell, which are headings, unless the sheet has no others. */
function selectSampleRows(dataRows: SheetRow[]): string[][] {
  const rows = dataRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells);
  const multiCellRows = rows.filter(cells => cells.filter(Boolean).length > 1);
  return multiCellRows.length > 0 ? multiCellRows : rows;
}

export function toSheetRow(cells: string[], index: number): SheetRow {
  return {
    row: index + 1,
    cells: cells.map(cell => cleanCell(cell).slice(0, MAX_IMPORT_CELL_LENGTH)),
  };
}

/** Separates the header and the data from title, blank and total rows. */
export function analyseSheet(rows: SheetRow[], chosenMapping?: ColumnMapping | null): Sheet {
  const filledRows = rows.filter(({ cells }) => !cells.every(isPlaceholder));
  const header = findHeader(filledRows);
  const dataRows = filledRows.filter(
    row =>
      !isTotalOrComment(row) &&
      (!header || (row.row > header.row && !isRepeatedHeader(row, header))),
  );
  const columnCount = [...(header ? [header] : []), ...dataRows].reduce(
    (maximum, { cells }) => Math.max(maximum, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const mapping = chosenMapping
    ? Array.from({ length: columnCount }, (_, index) => chosenMapping[index] ?? null)
    : proposeMapping(header?.cells, selectSampleRows(dataRows), columnCount);
  return { header, mapping, dataRows };
}

export function readFields(cells: string[], mapping: ColumnMapping): RowFields {
  const entries = IMPORT_FIELDS.map(field => {
    const cell = cells[mapping.indexOf(field)] ?? '';
    // A flaw note is free text, and an exported one must come back unchanged.
    return [field, field !== 'flawNote' && isPlaceholder(cell) ? '' : cell];
  });
  return Object.fromEntries(entries) as RowFields;
}

/** The normalised title of each field's column. */
export function readTitles({ header, mapping }: Sheet): RowFields {
  return readFields(header?.cells.map(normaliseWords) ?? [], mapping);
}

/** An unquoted "9,5" in a comma-separated file becomes two cells and shifts the rest of its row. */
export function hasSplitSize({ cells }: SheetRow, { header, mapping }: Sheet): boolean {
  const sizeIndex = mapping.indexOf('size');
  return (
    header !== undefined &&
    cells.length > header.cells.length &&
    /^\d+,5$/.test(cells.slice(sizeIndex, sizeIndex + 2).join())
  );
}

/** A lone label, such as "Jordans", in a sheet whose pairs have a size beside them. */
export function isHeadingRow({ cells }: SheetRow, { mapping }: Sheet): boolean {
  const [label = '', ...otherCells] = cells.filter(Boolean);
  return (
    otherCells.length === 0 && mapping.includes('size') && extractStyleCodes(label).length === 0
  );
}
