import type { Condition, Willingness } from '../../db/schema/closet.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import { MAX_FLAW_NOTE_LENGTH, WILLINGNESS } from '../closet/closet.rules.js';
import { quoteCell } from './cells.rules.js';
import { IMPORT_DEFAULTS, MAX_IMPORT_QUANTITY } from './imports.rules.js';
import type {
  ImportCorrection,
  ImportDefaults,
  ImportProblem,
  ImportRow,
  ImportTotals,
  ProposedShoe,
} from './imports.schemas.js';
import type { RowFields } from './sheet.rules.js';
import {
  findSizeScale,
  inferSizeCategory,
  resolveSize,
  type SizeResult,
} from './sizeCell.rules.js';
import {
  isSoldStatus,
  parseBox,
  parseBoxMention,
  parseCondition,
  parseQuantity,
  parseWillingness,
  parseYesNo,
} from './valueCells.rules.js';

/** Exactly one of `shoe`, `unlistedShoe` and `error` is set. */
export interface ShoeMatch {
  shoe?: Shoe;
  /** A proposal that the member accepted. */
  unlistedShoe?: ProposedShoe;
  error?: string;
  proposedShoe?: ProposedShoe;
  suggestions?: Shoe[];
  isStrong?: boolean;
  /** Shared by the rows that describe the same shoe. */
  groupKey?: string;
}

interface RowInput {
  row: number;
  fields: RowFields;
  titles: RowFields;
  match: ShoeMatch;
  defaults: ImportDefaults;
  correction: Omit<ImportCorrection, 'row'>;
  isSizeSplit: boolean;
  isHeading: boolean;
}

function interpretSize({ fields, titles, match, correction, isSizeSplit }: RowInput): SizeResult {
  const shoe = match.shoe ?? match.unlistedShoe;
  if (correction.sizeUS !== undefined) {
    return { sizeUS: correction.sizeUS, ...resolveSize(String(correction.sizeUS), shoe) };
  }
  const columnScale = findSizeScale(titles.size);
  if (isSizeSplit) {
    return {
      error: `A comma splits this row. Is the size ${fields.size} or ${fields.size}.5?`,
      suggestedSizeUS: resolveSize(`${fields.size}.5`, shoe, columnScale).sizeUS,
    };
  }
  return resolveSize(fields.size, shoe, columnScale);
}

/** A column titled "Worn?" or "DS" holds yes or no. */
function interpretCondition({ fields, titles, defaults }: RowInput): Condition | undefined {
  if (fields.condition === '') {
    return defaults.condition;
  }
  const answer = parseYesNo(fields.condition);
  if (answer === undefined) {
    return parseCondition(fields.condition);
  }
  const titleCondition = parseCondition(titles.condition);
  return titleCondition && ((titleCondition === 'deadstock') === answer ? 'deadstock' : 'used');
}

function interpretBox({ fields, defaults }: RowInput): boolean | undefined {
  const mention = parseBoxMention(fields.condition);
  if (fields.box === '') {
    return mention === null ? (defaults.hasBox ?? IMPORT_DEFAULTS.hasBox) : mention;
  }
  const hasBox = parseBox(fields.box);
  const isContradicted = typeof mention === 'boolean' && mention !== hasBox;
  return isContradicted ? undefined : hasBox;
}

function interpretWillingness({ fields, defaults }: RowInput): Willingness | undefined {
  if (fields.willingness === '') {
    return defaults.willingness ?? IMPORT_DEFAULTS.willingness;
  }
  // A digit is a level from 1 to 3, so 0 is out of range rather than "no".
  const answer = /\d/.test(fields.willingness) ? undefined : parseYesNo(fields.willingness);
  if (answer === undefined) {
    return parseWillingness(fields.willingness);
  }
  return answer ? WILLINGNESS.open : WILLINGNESS.untouchable;
}

/** A "Sold" column holds a status, yes or no, or the date or price of the sale. */
function isSold({ fields, titles }: RowInput): boolean {
  if (fields.sold === '' || titles.sold.includes('status')) {
    return isSoldStatus(fields.sold);
  }
  return parseYesNo(fields.sold) ?? (isSoldStatus(fields.sold) || /[1-9]/.test(fields.sold));
}

function findSkipReason(input: RowInput, quantity: number | undefined): ImportRow['skipReason'] {
  const { correction, match, isHeading } = input;
  if (correction.isIncluded !== undefined) {
    return correction.isIncluded ? null : 'member';
  }
  if (isHeading && !match.shoe && !match.isStrong) {
    return 'heading';
  }
  if (isSold(input)) {
    return 'sold';
  }
  return quantity === 0 ? 'zero_quantity' : null;
}

export function interpretRow(input: RowInput): ImportRow {
  const { row, fields, match, correction } = input;
  const { sku, name, brand, colourway } = fields;
  const size = interpretSize(input);
  const condition = correction.condition ?? interpretCondition(input);
  const hasBox = correction.hasBox ?? interpretBox(input);
  const willingness = correction.willingness ?? interpretWillingness(input);
  const quantity = correction.quantity ?? parseQuantity(fields.quantity || '1');
  const flawNote = correction.flawNote ?? fields.flawNote;
  const validQuantity = quantity && quantity <= MAX_IMPORT_QUANTITY ? quantity : null;

  const problems: ImportProblem[] = [];
  function addProblem(field: ImportProblem['field'], message: string, groupKey = ''): void {
    problems.push({ field, message, groupKey: groupKey.trim().toLowerCase() || null });
  }

  if (match.error) {
    addProblem('shoeId', match.error, match.groupKey);
  }
  if (size.error) {
    // Size conversions differ by brand and category.
    const shoe = match.shoe ?? match.unlistedShoe;
    const isConvertible = shoe && /\d/.test(fields.size) && !input.isSizeSplit;
    const groupKey = isConvertible ? `${fields.size} ${shoe.brand} ${shoe.sizeCategory}` : '';
    addProblem('sizeUS', size.error, groupKey);
  }
  if (!condition) {
    const message = fields.condition
      ? `Is ${quoteCell(fields.condition)} deadstock or lightly used?`
      : 'The condition is missing.';
    addProblem('condition', message, fields.condition);
  }
  if (hasBox === undefined) {
    const isBoxCellUnknown = fields.box !== '' && parseBox(fields.box) === undefined;
    const text = isBoxCellUnknown ? fields.box : fields.condition;
    addProblem('hasBox', `Does ${quoteCell(text)} mean it has its box?`, `${text} ${fields.box}`);
  }
  if (!willingness) {
    const message = `Is ${quoteCell(fields.willingness)} Open, Maybe or Untouchable?`;
    addProblem('willingness', message, fields.willingness);
  }
  if (!validQuantity) {
    const message = `${quoteCell(fields.quantity)} isn’t a quantity from 1 to ${MAX_IMPORT_QUANTITY}.`;
    addProblem('quantity', message);
  }
  if (flawNote.length > MAX_FLAW_NOTE_LENGTH) {
    addProblem('flawNote', `The flaw note is over ${MAX_FLAW_NOTE_LENGTH} characters.`);
  }

  const skipReason = findSkipReason(input, quantity);
  const includedStatus = problems.length > 0 ? 'error' : 'ready';
  return {
    row,
    status: skipReason ? 'skipped' : includedStatus,
    skipReason,
    source: {
      sku,
      name,
      brand,
      colourway,
      size: fields.size,
      sizeCategory: inferSizeCategory(fields),
    },
    shoeId: match.shoe?.id ?? null,
    proposedShoe: match.unlistedShoe ?? match.proposedShoe ?? null,
    isUnlisted: match.unlistedShoe !== undefined,
    sizeUS: size.error ? null : (size.sizeUS ?? null),
    condition: condition ?? null,
    hasBox: hasBox ?? null,
    willingness: willingness ?? null,
    quantity: validQuantity,
    flawNote,
    problems,
    isConditionMissing: !condition && fields.condition === '',
    suggestedShoeIds: match.suggestions?.map(shoe => shoe.id) ?? [],
    isStrongMatch: match.isStrong ?? false,
    suggestedSizeUS: size.suggestedSizeUS ?? null,
  };
}

export function summariseRows(rows: ImportRow[]): ImportTotals {
  const readyRows = rows.filter(row => row.status === 'ready');
  return {
    rowsTotal: rows.filter(row => row.skipReason !== 'heading').length,
    rowsOk: readyRows.length,
    pairCount: readyRows.reduce((sum, row) => sum + (row.quantity ?? 0), 0),
    errors: rows
      .filter(row => row.status === 'error')
      .map(({ row, problems }) => ({
        row,
        message: problems.map(problem => problem.message).join(' '),
      })),
  };
}
