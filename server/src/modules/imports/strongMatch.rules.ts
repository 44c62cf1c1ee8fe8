import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { extractKeywords } from '../catalogue/searchTerms.rules.js';

type Candidate = Pick<ShoeRow, 'id' | 'name' | 'nicknames' | 'sizeCategory'>;

const MODEL_WORD_PATTERN = /\d|^(?:low|mid|hi|high|og|retro|sp|se)$/;

/** The words of a shoe's name without qualifiers such as "(2019)" or "(W)". */
function listNameWords(shoe: Candidate): string[] {
  return extractKeywords(shoe.name.replace(/\(.*?\)/g, ''));
}

/** The words after the model, a collaborator's included, or else the name's last word. */
function listColourwayWords(shoe: Candidate): string[] {
  const words = listNameWords(shoe);
  const modelEndIndex = words.slice(0, -1).findLastIndex(word => MODEL_WORD_PATTERN.test(word));
  return modelEndIndex < 0 ? words.slice(-1) : words.slice(modelEndIndex + 1);
}

/**
 * "Jordan 6" names no colourway even if the catalogue has only one. Word order counts, because
 * "Black White" and "White Black" are different shoes.
 */
function namesColourway(shoe: Candidate, queryWords: string[]): boolean {
  const nicknames = shoe.nicknames
    .split(';')
    .map(nickname => extractKeywords(nickname).filter(word => !MODEL_WORD_PATTERN.test(word)));
  return [listColourwayWords(shoe), ...nicknames].some(
    phrase =>
      phrase.length > 0 &&
      queryWords.filter(word => phrase.includes(word)).join() === phrase.join(),
  );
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
