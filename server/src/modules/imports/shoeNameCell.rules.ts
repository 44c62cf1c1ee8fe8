import { findHexColour } from '../catalogue/colours.rules.js';
import { resolveBrand } from '../catalogue/shoeName.rules.js';
import { normaliseWords } from './cells.rules.js';

const MODEL_WORD_PATTERN = /\d|^(?:low|mid|hi|high|og|retro|sp|se|sb|qs|prm|premium|protro)$/;

/** Brands to recognise in a name even while the catalogue has none of their shoes. */
const ADDITIONAL_BRANDS = [
  'Anta',
  'Autry',
  'Balenciaga',
  'BAPE',
  'Birkenstock',
  'Brooks',
  'Clarks',
  'Diadora',
  'Fila',
  'Karhu',
  'Li-Ning',
  'Merrell',
  'Mizuno',
  'On',
  'Saucony',
  'UGG',
  'Under Armour',
  'Veja',
];

/** Model names that identify a brand, for names that omit it. */
const BRAND_PATTERNS: [brand: string, pattern: RegExp][] = [
  [
    'Nike',
    /\b(?:dunks?|air|af1s?|am\d+|blazer|cortez|kobe|lebron|kd|shox|vomero|pegasus|zoomx?|nike\w+)\b/,
  ],
  ['adidas', /\b(?:yeezy|yzy|samba|gazelle|spezial|campus|superstar|stan smith|ultraboost|nmd)\b/],
  ['New Balance', /\b(?:nb\d*|99\dv\d|2002r|1906r|9060)\b/],
  ['ASICS', /\b(?:gel|kayano)\b/],
  ['Converse', /\bchucks?\b/],
  ['Vans', /\b(?:old skool|sk8)\b/],
];

const JORDAN_PATTERN = /\b(?:jordans?|aj\d*)\b/;

/** No other brand has codes such as DD1391-100 or 555088-105. Those of Crocs start with 2. */
const NIKE_SKU_PATTERN = /^(?:[a-z]{2}\d{4}|[3-9]\d{5})[\s-]+\d{3}\b/i;

/** Whether a lower-case `word` belongs to a model's name, so that the colourway comes after it. */
export function isModelWord(word: string): boolean {
  return MODEL_WORD_PATTERN.test(word);
}

/** `name` without qualifiers such as "(2019)" or "(W)". */
export function removeQualifiers(name: string): string {
  return name.replace(/\([^()]*\)/g, '').trim();
}

export function inferBrand(name: string, sku: string, knownBrands: string[]): string | undefined {
  const words = normaliseWords(name);
  // A short brand, such as On, is also an ordinary word, so it counts only at the start.
  const isNamed = (brand: string): boolean => {
    const index = ` ${words} `.indexOf(` ${normaliseWords(brand)} `);
    return brand.length > 2 ? index >= 0 : index === 0;
  };
  const brand = JORDAN_PATTERN.test(words)
    ? 'Jordan'
    : (knownBrands.find(isNamed) ??
      BRAND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ??
      ADDITIONAL_BRANDS.find(isNamed) ??
      (NIKE_SKU_PATTERN.test(sku) ? 'Nike' : undefined));
  return brand && resolveBrand(knownBrands, brand);
}

/** The words after the model, or else from the first colour word on. Empty if there are none. */
export function inferColourway(name: string): string {
  const words = removeQualifiers(name)
    .replace(/\s(?:(?:19|20)\d\d|gs|wmns)$/i, '')
    .split(/\s+/)
    .map(word => word.replace(/^['"‘“]|['"’”]$/g, ''));
  const modelEndIndex = words.findLastIndex(word => isModelWord(word.toLowerCase()));
  const startIndex =
    modelEndIndex >= 0
      ? modelEndIndex + 1
      : words.findIndex(word => word.split('/').some(findHexColour));
  return startIndex < 0 ? '' : words.slice(startIndex).join(' ');
}
