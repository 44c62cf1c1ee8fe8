import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { extractKeywords } from '../catalogue/searchTerms.rules.js';
import { deriveSizeCategory, resolveBrand } from '../catalogue/shoeName.rules.js';
import { proposedShoeSchema, type ProposedShoe } from './imports.schemas.js';
import type { RowFields } from './sheet.rules.js';
import { inferBrand, inferColourway, isModelWord } from './shoeNameCell.rules.js';
import { parseSizeCell } from './sizeCell.rules.js';

function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every(word => otherWords.includes(word));
}

/** Whether one of the names is a shorter form of the other. */
export function isSameName(
  name: string,
  shoe: Pick<ShoeRow, 'name'> & Partial<Pick<ShoeRow, 'brand' | 'nameTerms'>>,
): boolean {
  const ignoredWords = extractKeywords(`nike air retro og ${shoe.brand ?? ''}`);
  const listWords = (text: string): string[] =>
    extractKeywords(text).filter(word => !ignoredWords.includes(word));
  const words = listWords(name);
  const shoeWords = listWords(shoe.name);
  return isSubset(words, shoe.nameTerms?.split(' ') ?? shoeWords) || isSubset(shoeWords, words);
}

/** The name decides, then a single size's suffix. A dual size is printed on men's boxes too. */
function inferShoeCategory(name: string, rows: RowFields[]): SizeCategory {
  const suffixScales = rows
    .map(({ size }) => parseSizeCell(size))
    .filter(sizes => sizes.every(({ scale }) => scale !== 'men' && scale !== null))
    .flatMap(sizes => sizes.map(({ scale }) => scale));
  return (
    [deriveSizeCategory(name), ...suffixScales].find(
      scale => scale === 'women' || scale === 'youth',
    ) ?? 'men'
  );
}

/** Appends the colourway to a name that is only a model, so that two "Dunk Low" rows differ. */
export function formatShoeName({ name, colourway }: RowFields): string {
  const isModelOnly =
    isModelWord(name.toLowerCase().split(' ').at(-1) ?? '') && !inferColourway(name);
  return isModelOnly ? `${name} ${colourway}` : name;
}

/**
 * The unlisted shoe that `rows`, which share an unknown SKU, describe. Undefined if they have no
 * name, the brand cannot be inferred, or a value exceeds its limit.
 */
export function proposeShoe(rows: RowFields[], knownBrands: string[]): ProposedShoe | undefined {
  const fields = rows.find(row => row.name !== '');
  if (!fields) {
    return undefined;
  }
  const { sku, name, brand, colourway } = fields;
  return proposedShoeSchema.safeParse({
    sku: sku.toUpperCase().replace(/^(\w{6,8})[\s–-]+(\d{3})$/, '$1-$2'),
    name: formatShoeName(fields),
    brand: brand ? resolveBrand(knownBrands, brand) : inferBrand(name, sku, knownBrands),
    colourway: colourway || inferColourway(name),
    sizeCategory: inferShoeCategory(name, rows),
  }).data;
}
