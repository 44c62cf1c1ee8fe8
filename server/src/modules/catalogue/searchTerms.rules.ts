import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { parseSkuCodes } from './sku.rules.js';

const MAX_QUERY_WORD_COUNT = 16;

const STOP_WORDS = new Set(['and', 'the', 'x']);

const SIZE_CATEGORY_TERMS: Record<SizeCategory, string> = {
  men: 'mens',
  women: 'w wmns womens',
  youth: 'gs youth kids',
};

/** Abbreviations and alternative spellings: a pattern over a name's words, and the terms it adds. */
const ALIAS_RULES: [pattern: RegExp, terms: string][] = [
  [/\bjordan (\d+)\b/g, 'air retro aj aj$1 j$1'],
  [/\bair force 1\b/g, 'af af1 airforce'],
  [/\bair max (\d+)\b/g, 'am$1'],
  [/\bair max\b/g, 'airmax'],
  [/\bnew balance\b/g, 'nb'],
  [/\bbalance (\d+)/g, 'nb$1'],
  [/\boff white\b/g, 'ow offwhite'],
  [/\btravis scott\b/g, 'ts'],
  [/\b(?:yeezy|yzy)\b/g, 'yeezy yzy'],
  // "XT-6" is also typed "xt6", and "990v6" as "990 v6".
  [/\b([a-z]+) (\d+)\b/g, '$1$2'],
  [/\b(\d+)([a-z]\w*)\b/g, '$1 $2'],
];

/** Lower-case words without accents or punctuation, so no word can hold FTS5 syntax. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/(\d)s\b/g, '$1')
    .replace(/\bgray\b/g, 'grey');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The distinct words of `text`, without stop words unless it has no others. */
export function extractKeywords(text: string): string[] {
  const words = [...new Set(splitWords(text))];
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

function listAliases(name: string): string[] {
  const plainName = splitWords(name).join(' ');
  return ALIAS_RULES.flatMap(([pattern, terms]) =>
    (plainName.match(pattern) ?? []).map(match => match.replace(pattern, terms)),
  );
}

function joinTerms(texts: string[]): string {
  return [...new Set(texts.flatMap(splitWords))].join(' ');
}

export function buildSearchTerms(
  shoe: Pick<ShoeRow, 'sku' | 'brand' | 'name' | 'colourway' | 'nicknames' | 'sizeCategory'>,
  codes: string[],
): Pick<ShoeRow, 'nameTerms' | 'detailTerms' | 'skuTerms'> {
  const fullName = `${shoe.brand} ${shoe.name}`;
  const parentBrand = shoe.brand === 'Jordan' ? 'Nike' : '';
  return {
    nameTerms: joinTerms([
      fullName,
      shoe.nicknames,
      SIZE_CATEGORY_TERMS[shoe.sizeCategory],
      ...listAliases(fullName),
    ]),
    detailTerms: joinTerms([shoe.colourway, shoe.sku, parentBrand]),
    skuTerms: codes.join(' '),
  };
}

function formatPrefixTerm(word: string): string {
  return `"${word}"*`;
}

/** A word that ends in a digit matches whole terms only, so that "jordan 1" excludes Jordan 11. */
function formatTerm(word: string): string {
  return /\d$/.test(word) ? `"${word}"` : formatPrefixTerm(word);
}

export function buildWordsExpression(words: string[]): string {
  return words.map(formatTerm).join(' ');
}

export function buildPrefixExpression(words: string[]): string {
  return words.map(formatPrefixTerm).join(' ');
}

/** Matches names and nicknames by the words of `query`, and style codes by the whole of it. */
export function buildNameOrSkuExpression(query: string): string {
  return [
    `name_terms: (${buildWordsExpression(extractKeywords(query))})`,
    ...parseSkuCodes(query).map(code => `sku_terms: ${formatPrefixTerm(code)}`),
  ].join(' OR ');
}

/** Lets FTS5 skip most shoes of other brands before each match is compared with `brand`. */
export function restrictToBrand(expression: string, brand: string | null): string {
  const brandTerms = splitWords(brand ?? '').map(word => `"${word}"`);
  return [`(${expression})`, ...brandTerms].join(' AND ');
}
