import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import { findHexColour } from '../catalogue/colours.rules.js';
import { buildSearchTerms, extractKeywords } from '../catalogue/searchTerms.rules.js';
import { isModelWord, removeQualifiers } from './shoeNameCell.rules.js';

type Candidate = Pick<
  ShoeRow,
  'id' | 'sku' | 'brand' | 'name' | 'colourway' | 'nicknames' | 'sizeCategory'
>;

/** Words that collectors leave out of a name, or add to it, and still mean the same shoe. */
const OPTIONAL_WORDS = ['air', 'retro', 'og', 'yeezy', 'boost', 'v2', 'zoom', 'gel', '07'];
const OPTIONAL_JORDAN_WORDS = [...OPTIONAL_WORDS, 'nike', 'sp'];

/** The words of a name that an abbreviation replaces. */
const ABBREVIATED_WORDS = new Map([
  ['af', ['force']],
  ['airforce', ['force']],
  ['am', ['max']],
  ['airmax', ['max']],
]);

/** The size category is compared separately from the name. */
const CATEGORY_WORDS = new Set(['w', 'wmns', 'womens', 'gs', 'youth']);

const YEAR_PATTERN = /^(?:19|20)\d\d$/;

function listOptionalWords({ brand }: Candidate): string[] {
  return brand === 'Jordan' ? OPTIONAL_JORDAN_WORDS : OPTIONAL_WORDS;
}

function listNameWords(shoe: Candidate): string[] {
  return extractKeywords(removeQualifiers(shoe.name));
}

/** The words after the model, or else from the first colour word on, or else the last word. */
function listColourwayWords(shoe: Candidate): string[] {
  const words = listNameWords(shoe);
  const modelEndIndex = words.slice(0, -1).findLastIndex(isModelWord);
  return words.slice(modelEndIndex < 0 ? words.findIndex(findHexColour) : modelEndIndex + 1);
}

/** Word order counts, because "Black White" and "White Black" are different shoes. */
function hasPhrase(queryWords: string[], phrase: string[]): boolean {
  return (
    phrase.length > 0 && queryWords.filter(word => phrase.includes(word)).join() === phrase.join()
  );
}

/** The words of each nickname that the query has in full. */
function listNicknameWords(shoe: Candidate, queryWords: string[]): string[] {
  return shoe.nicknames
    .split(';')
    .map(nickname => extractKeywords(nickname).filter(word => !isModelWord(word)))
    .filter(phrase => hasPhrase(queryWords, phrase))
    .flat();
}

/** "Jordan 6" names no colourway even if the catalogue has only one. */
function namesColourway(shoe: Candidate, queryWords: string[]): boolean {
  return (
    hasPhrase(queryWords, listColourwayWords(shoe)) ||
    listNicknameWords(shoe, queryWords).length > 0
  );
}

/**
 * Whether the query has a word outside the shoe's name, a full nickname and the box's full colourway.
 * A misspelling counts, because "Golf" is one edit from "Gold".
 */
function hasExtraWord(shoe: Candidate, queryWords: string[]): boolean {
  const boxWords = extractKeywords(shoe.colourway);
  const explainedWords = new Set([
    ...listOptionalWords(shoe),
    ...buildSearchTerms({ ...shoe, nicknames: '' }, []).nameTerms.split(' '),
    ...listNicknameWords(shoe, queryWords),
    ...(boxWords.length > 2 && boxWords.every(word => queryWords.includes(word)) ? boxWords : []),
  ]);
  return queryWords.some(word => !explainedWords.has(word));
}

/** Whether the query omits a word that tells the shoe from another, such as "SB" or a year. */
function hasMissingWord(shoe: Candidate, queryWords: string[]): boolean {
  const queryText = queryWords.join(' ');
  // "xt6" stands for "XT-6".
  const wordParts = [...(queryText.match(/[a-z]+|\d+/g) ?? [])];
  const impliedWords = new Set([
    ...listOptionalWords(shoe),
    ...CATEGORY_WORDS,
    ...queryWords,
    ...wordParts,
    ...wordParts.flatMap(part => ABBREVIATED_WORDS.get(part) ?? []),
    ...extractKeywords(shoe.brand),
    // The query has these, or a nickname in their place.
    ...listColourwayWords(shoe).filter(word => !YEAR_PATTERN.test(word)),
    // The cut that is meant when none is named.
    shoe.brand === 'Jordan' ? 'high' : 'low',
  ]);
  const isOmittedModelNumber = (word: string): boolean =>
    !/\d/.test(queryText) && /^\d{3}$/.test(word);
  return extractKeywords(shoe.name).some(
    word => !impliedWords.has(word) && !isOmittedModelNumber(word),
  );
}

/**
 * The id of the one shoe that `name` singles out among `candidates`, which match all its words.
 * The member's shoe may be missing from the catalogue, so being the only candidate is not enough.
 */
export function findStrongMatch(
  name: string,
  candidates: Candidate[],
  sizeCategory: SizeCategory,
): string | undefined {
  const queryWords = extractKeywords(name);
  const matches = candidates.filter(
    shoe => shoe.sizeCategory === sizeCategory && namesColourway(shoe, queryWords),
  );
  const fullMatches = matches.filter(shoe =>
    listNameWords(shoe).every(word => queryWords.includes(word)),
  );
  const [shoe, otherShoe] = fullMatches.length > 0 ? fullMatches : matches;
  if (!shoe || otherShoe || queryWords.length < 2) {
    return undefined;
  }
  return hasExtraWord(shoe, queryWords) || hasMissingWord(shoe, queryWords) ? undefined : shoe.id;
}
