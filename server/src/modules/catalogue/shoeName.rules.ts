import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { buildSearchTerms, extractKeywords } from './searchTerms.rules.js';

/** The catalogue's spelling of `brand`, so that "NIKE" does not become a second brand. */
export function resolveBrand(knownBrands: string[], brand: string): string {
  return knownBrands.find(known => known.toLowerCase() === brand.toLowerCase()) ?? brand;
}

export function deriveSizeCategory(name: string): SizeCategory {
  if (/\(w\)|\b(wmns|women['’]?s)\b/i.test(name)) {
    return 'women';
  }
  return /\b(gs|youth)\b/i.test(name) ? 'youth' : 'men';
}

/** The nicknames of `shoe`, plus its current name if one of its words would stop finding it. */
export function mergeFormerName(shoe: ShoeRow, newName: string): string {
  const newTerms = buildSearchTerms({ ...shoe, name: newName }, []).nameTerms.split(' ');
  const losesWord = extractKeywords(shoe.name).some(word => !newTerms.includes(word));
  return [shoe.nicknames, losesWord && shoe.name].filter(Boolean).join('; ');
}
