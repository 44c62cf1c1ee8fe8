import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { deriveSizeCategory } from '../catalogue/shoeName.rules.js';
import { getWomenSizeOffset, SIZES_BY_CATEGORY, SIZES_US } from '../catalogue/sizes.rules.js';
import { quoteCell } from './cells.rules.js';

type SizeScale = SizeCategory | 'child' | 'eu' | 'uk' | 'cm';

interface SizeValue {
  value: number;
  /** Null for a US size without a category: the number on the box. */
  scale: SizeScale | null;
}

type SizedShoe = Pick<ShoeRow, 'brand' | 'sizeCategory'>;

export interface SizeResult {
  sizeUS?: number;
  error?: string;
  suggestedSizeUS?: number;
}

const MAX_SIZE_TEXT_LENGTH = 60;
const MIN_EUROPEAN_SIZE = 33;
const MAX_EUROPEAN_SIZE = 54;

/** The first match wins, so "UK men" is a UK size. */
const SCALE_PATTERNS: [SizeScale, RegExp][] = [
  ['eu', /\b(?:eur?|euro|european|fr)\b/],
  ['uk', /\buk\b/],
  ['cm', /\b(?:cm|jp)\b/],
  ['child', /\b(?:c|k|td|ps|toddler|infant|child)\b/],
  ['youth', /\b(?:y|gs|youth)\b/],
  ['women', /\b(?:(?:us)?w|wmns?|wom[ae]ns?|ladies)\b/],
  ['men', /\b(?:(?:us)?m|mens?)\b/],
];

/** Words that do not change the number, widths included. */
const NEUTRAL_WORDS = new Set(['us', 'usa', 'size', 'sz', 'b', 'd', 'ee', 'wide']);

const CATEGORY_LABELS = { men: 'men’s', women: 'women’s', youth: 'youth' };

const UNSUPPORTED_SCALE_MESSAGES = {
  eu: 'looks like a European size. Pick the US size on the box.',
  uk: 'is a UK size. Pick the US size on the box.',
  cm: 'is a length in centimetres. Pick the US size on the box.',
  child: 'is a child’s size. We take youth and adult sizes.',
};

/** The scale named in lower-case `words`, such as a size's suffix or a column title. */
export function findSizeScale(words: string): SizeScale | null {
  return SCALE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

function isSizeCategory(scale: SizeScale | null): scale is SizeCategory {
  return scale !== null && scale in CATEGORY_LABELS;
}

/** Splits a cell so that each part holds one number and its labels. */
function splitSizes(text: string): string[] {
  return text
    .replace(/[\s-]*(?:½|\b1\/2\b)/g, '.5')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\d),(?=[05]0*(?!\d))/g, '.')
    .replace(/['’:]|\b[246]e\b|\s[12]\/3\b|(?<=[a-z])\./g, '')
    .replace(/\((\D*)\)/g, ' $1')
    .split(/[/|(),;=]/)
    .map(part => part.trim())
    .filter(Boolean)
    .flatMap(part =>
      part.split(/^\d/.test(part) ? /(?<=[a-z])\s+(?=\d)/ : /(?<=\d)\s+(?=[a-z][a-z\s]*\d)/),
    );
}

function parseSizePart(part: string, columnScale: SizeScale | null): SizeValue | undefined {
  const match = /^([a-z\s]*)(\d{1,2}(?:\.\d+)?)([a-z\s]*)$/.exec(part);
  if (!match) {
    return undefined;
  }
  const words = `${match[1]} ${match[3]}`.split(/\s+/).filter(Boolean);
  if (!words.every(word => NEUTRAL_WORDS.has(word) || findSizeScale(word))) {
    return undefined;
  }
  const value = Number(match[2]);
  const looksEuropean = value >= MIN_EUROPEAN_SIZE && value <= MAX_EUROPEAN_SIZE;
  const defaultScale = words.includes('us') && !isSizeCategory(columnScale) ? null : columnScale;
  return { value, scale: findSizeScale(words.join(' ')) ?? (looksEuropean ? 'eu' : defaultScale) };
}

/** Every size in a cell such as "12W / 10.5M". Empty if any part is unreadable. */
export function parseSizeCell(text: string, columnScale: SizeScale | null = null): SizeValue[] {
  if (text.length > MAX_SIZE_TEXT_LENGTH) {
    return [];
  }
  const sizes = splitSizes(text).map(part => parseSizePart(part, columnScale));
  return sizes.every(size => size !== undefined) ? sizes : [];
}

export function isUsSize(text: string): boolean {
  return parseSizeCell(text).some(
    ({ value, scale }) => SIZES_US.includes(value) && (scale === null || isSizeCategory(scale)),
  );
}

/** The category in a row's name, or else in its size's suffix. The default is men's. */
export function inferSizeCategory(row: { name: string; size: string }): SizeCategory {
  const nameCategory = deriveSizeCategory(row.name);
  if (nameCategory !== 'men') {
    return nameCategory;
  }
  return (
    parseSizeCell(row.size)
      .map(size => size.scale ?? 'men')
      .find(isSizeCategory) ?? 'men'
  );
}

function convertSize(value: number, category: SizeCategory, shoe: SizedShoe): number | undefined {
  const offset = getWomenSizeOffset(shoe.brand);
  const menSize = category === 'women' ? value - offset : value;
  const sizeUS = shoe.sizeCategory === 'women' ? menSize + offset : menSize;
  return SIZES_BY_CATEGORY[shoe.sizeCategory].includes(sizeUS) ? sizeUS : undefined;
}

function selectSizeForShoe(text: string, sizes: SizeValue[], shoe: SizedShoe): SizeResult {
  const shoeLabel = CATEGORY_LABELS[shoe.sizeCategory];
  const size =
    sizes.find(({ scale }) => scale === shoe.sizeCategory) ??
    sizes.find(({ scale }) => scale === null) ??
    sizes.find(({ scale }) => isSizeCategory(scale));

  if (size && isSizeCategory(size.scale) && size.scale !== shoe.sizeCategory) {
    return {
      error: `${quoteCell(text)} is a ${CATEGORY_LABELS[size.scale]} size, but this shoe comes in ${shoeLabel} sizes.`,
      suggestedSizeUS: convertSize(size.value, size.scale, shoe),
    };
  }
  return size && SIZES_BY_CATEGORY[shoe.sizeCategory].includes(size.value)
    ? { sizeUS: size.value }
    : { error: `${quoteCell(text)} isn’t a US ${shoeLabel} size that we list.` };
}

/**
 * The number on the box of `shoe`. Without a shoe, only the errors that hold for every shoe are
 * reported.
 */
export function resolveSize(
  text: string,
  shoe: SizedShoe | undefined,
  columnScale: SizeScale | null = null,
): SizeResult {
  if (text === '') {
    return { error: 'The size is missing.' };
  }
  const sizes = parseSizeCell(text, columnScale);
  const [firstSize] = sizes;
  if (!firstSize) {
    return { error: `${quoteCell(text)} isn’t a shoe size.` };
  }
  if (new Set(sizes.map(size => size.scale)).size < sizes.length) {
    return { error: `${quoteCell(text)} holds more than one size.` };
  }
  const hasUsSize = sizes.some(({ scale }) => scale === null || isSizeCategory(scale));
  if (!hasUsSize && firstSize.scale && !isSizeCategory(firstSize.scale)) {
    return { error: `${quoteCell(text)} ${UNSUPPORTED_SCALE_MESSAGES[firstSize.scale]}` };
  }
  return shoe ? selectSizeForShoe(text, sizes, shoe) : {};
}
