import { isPlaceholder, normaliseWords } from './cells.rules.js';
import { isUsSize } from './sizeCell.rules.js';
import {
  isSoldStatus,
  isStyleCodeList,
  parseBoxMention,
  parseCondition,
  parseWillingness,
} from './valueCells.rules.js';

export const IMPORT_FIELDS = [
  'sku',
  'name',
  'size',
  'condition',
  'box',
  'willingness',
  'quantity',
  'brand',
  'colourway',
  'flawNote',
  'sold',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, by column index. Null for a column that is ignored. */
export type ColumnMapping = (ImportField | null)[];

/** Patterns for a normalised title, most specific first. */
const TITLE_PATTERNS: Record<ImportField, RegExp[]> = {
  sku: [
    /^(?:style|product|article|model|manufacturer|item) ?(?:code|id|no|nr|num|number|sku)$/,
    /^(?:skus?(?: (?:code|id|no|number|style(?: code| id)?))?|style|code|mpn|pid|article)$/,
  ],
  name: [
    /^(?:shoe|sneaker|product|item|model|style) ?(?:name|title|description)$/,
    /^(?:shoes?|sneakers?|kicks|product|item|model|silhouette)$/,
    /^(?:name|title|description|pair|sku ?name)$/,
  ],
  size: [
    /^(?:(?:shoe )?size ?usa?|usa? ?(?:shoe )?size|us)(?: [a-z]+)?$/,
    /^(?:(?:shoe|sneaker|sku|product|item|my) ?)?(?:sizes?|sz)$/,
    /^(?:size [a-z ]{1,12}|(?:us )?(?:m|w|mens?|womens?|wmns|uk|eur?) size|uk|eur?)$/,
  ],
  condition: [
    /^(?:(?:shoe|item|product) ?)?(?:condition|cond)$/,
    /^(?:(?:new|ds) (?:or )?used|wear|grade|ds|dead ?stock|new|worn|used)$/,
  ],
  box: [/^(?:(?:has|with|og|original|in) ?)?box(?:ed| included| condition| status)?$/],
  willingness: [
    /^(?:trade )?willing(?:ness)?(?: to trade)?$/,
    /^(?:(?:for|open to|will) )?(?:trade|trading|trade?able)(?: status)?$/,
  ],
  quantity: [/^(?:quantity|qty|qnty|count|units|copies|(?:(?:number|no) )?(?:of )?pairs)$/],
  brand: [/^(?:brand(?: name)?|make|manufacturer)$/],
  colourway: [/^(?:nickname|colou?r ?way|cw)$/, /^colou?rs?$/],
  // A flaw note is public, so a general "Notes" column is mapped only by the member.
  flawNote: [/^(?:flaws?|defects?)(?: ?notes?)?$/],
  sold: [/^(?:sold|date sold|sold (?:date|on)|sale date)$/],
};

/** Recognises a field by its values. Earlier fields choose their column first. */
const CONTENT_TESTS = new Map<ImportField, (cell: string) => boolean>([
  ['sku', cell => isStyleCodeList(cell) && !/^\d{5}(?:-\d{4})?$|^[\d.,]+$/.test(cell)],
  ['size', isUsSize],
  ['condition', cell => parseCondition(cell) !== undefined],
  ['willingness', cell => /[a-z]/i.test(cell) && parseWillingness(cell) !== undefined],
  ['box', cell => typeof parseBoxMention(cell) === 'boolean'],
]);

/** A number or free text can be anything, so under an unknown title it is not inferred. */
const SELF_EVIDENT_FIELDS: ImportField[] = ['condition', 'willingness', 'box'];
const STANDARD_COLUMN_ORDER: ImportField[] = ['sku', 'size', 'condition', 'willingness'];
const MIN_CONTENT_SHARE = 0.5;

/** The index of the first pattern of `field` that `title` matches, or -1. */
function rankTitle(field: ImportField, title: string): number {
  const fullTitle = normaliseWords(title);
  const rank = TITLE_PATTERNS[field].findIndex(pattern => pattern.test(fullTitle));
  const hintIndex = title.indexOf('(');
  return rank < 0 && hintIndex > 0 ? rankTitle(field, title.slice(0, hintIndex)) : rank;
}

export function listTitledFields(cells: string[]): ImportField[] {
  return IMPORT_FIELDS.filter(field => cells.some(cell => cell && rankTitle(field, cell) >= 0));
}

function getContentShare(field: ImportField, values: string[]): number {
  const testCell = CONTENT_TESTS.get(field);
  return testCell && values.length > 0 ? values.filter(testCell).length / values.length : 0;
}

function isRowCounter(values: string[]): boolean {
  return values.length > 2 && values.every((value, index) => Number(value) === index + 1);
}

interface Column {
  title: string;
  values: string[];
  field: ImportField | null;
}

/** Of several columns titled for `field`, prefers one whose values fit, then the best title. */
function findTitledColumn(field: ImportField, columns: Column[]): Column | undefined {
  const candidates = columns
    .map(column => ({ column, rank: rankTitle(field, column.title) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ column }) => column);
  return (
    candidates.find(column => getContentShare(field, column.values) >= MIN_CONTENT_SHARE) ??
    candidates.find(column => column.values.length > 0 && !isRowCounter(column.values)) ??
    candidates[0]
  );
}

/** Undefined when several columns fit, because choosing one would be a guess. */
function findColumnByContent(field: ImportField, columns: Column[]): Column | undefined {
  const candidates = columns.filter(
    ({ values }) => !isRowCounter(values) && getContentShare(field, values) >= MIN_CONTENT_SHARE,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function findNameColumn(columns: Column[]): Column | undefined {
  return columns.find(
    ({ values }) =>
      values.filter(value => /\p{L}{2}/u.test(value) && /\s/.test(value)).length >
      values.length * MIN_CONTENT_SHARE,
  );
}

function findSoldStatusColumn(columns: Column[]): Column | undefined {
  return columns.find(({ title, values }) => /status/i.test(title) && values.some(isSoldStatus));
}

/** Untitled digits could be a quantity or a size, except in the documented four-column layout. */
function hasStandardOrder(columns: Column[]): boolean {
  return (
    columns.length === STANDARD_COLUMN_ORDER.length &&
    STANDARD_COLUMN_ORDER.every((field, index) => {
      const values = columns[index]?.values ?? [];
      return field === 'willingness'
        ? values.every(parseWillingness)
        : getContentShare(field, values) >= MIN_CONTENT_SHARE;
    })
  );
}

/** Proposes a field for each column from the header, if there is one, and from `sampleRows`. */
export function proposeMapping(
  header: string[] | undefined,
  sampleRows: string[][],
  columnCount: number,
): ColumnMapping {
  const columns = Array.from({ length: columnCount }, (_, index): Column => ({
    title: header?.[index] ?? '',
    values: sampleRows.map(cells => cells[index] ?? '').filter(cell => !isPlaceholder(cell)),
    field: null,
  }));
  if (!header && hasStandardOrder(columns)) {
    return STANDARD_COLUMN_ORDER;
  }

  const isMapped = (field: ImportField): boolean => columns.some(column => column.field === field);

  function assignField(
    field: ImportField,
    findColumn: (freeColumns: Column[]) => Column | undefined,
  ): void {
    const column = !isMapped(field) && findColumn(columns.filter(other => other.field === null));
    if (column) {
      column.field = field;
    }
  }

  for (const field of IMPORT_FIELDS) {
    assignField(field, freeColumns => findTitledColumn(field, freeColumns));
  }
  assignField('sold', findSoldStatusColumn);

  const hasShoeTitle = isMapped('sku') || isMapped('name');
  for (const field of hasShoeTitle ? SELF_EVIDENT_FIELDS : CONTENT_TESTS.keys()) {
    assignField(field, freeColumns => findColumnByContent(field, freeColumns));
  }
  if (!hasShoeTitle) {
    assignField('name', findNameColumn);
  }

  return columns.map(column => column.field);
}
