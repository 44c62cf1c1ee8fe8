import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { extractKeywords } from '../catalogue/searchTerms.rules.js';

type Candidate = Pick<ShoeRow, 'id' | 'name' | 'nicknames' | 'sizeCategory'>;

/** The words of a shoe's name without qualifiers such as "(2019)" or "(W)". */
function listNameWords(shoe: Candidate): string[] {
  return extractKeywords(shoe.name.replace(/\(.*?\)/g, ''));
}

/** A name ends with its colourway, so "Jordan 6" names no shoe even if the catalogue has only one. */
function namesColourway(shoe: Candidate, queryWords: string[]): boolean {
  const lastWords = [listNameWords(shoe), ...shoe.nicknames.split(';').map(extractKeywords)].map(
    words => words.at(-1),
  );
  return queryWords.some(word => lastWords.includes(word));
}

/** The id of the one shoe that `name` singles out among `candidates`, which match all its words. */
export function findStrongMatch(
  name: string,
  candidates: Candidate[],
  sizeCategory: SizeCategory,
): string | undefined {
  const queryWords = extractKeywords(name);
  let matches = candidates.filter(shoe => namesColourway(shoe, queryWords));
  const tieBreakers = [
    (shoe: Candidate): boolean => shoe.sizeCategory === sizeCategory,
    (shoe: Candidate): boolean => listNameWords(shoe).every(word => queryWords.includes(word)),
  ];
  for (const isPreferred of tieBreakers) {
    matches = matches.some(isPreferred) ? matches.filter(isPreferred) : matches;
  }
  return queryWords.length > 1 && matches.length === 1 ? matches[0]?.id : undefined;
}
