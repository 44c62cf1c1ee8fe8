import type { SizeCategory } from '../../db/schema/catalogue.js';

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
