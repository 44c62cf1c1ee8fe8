import type { ShoeRow } from '../../db/schema/catalogue.js';
import { extractKeywords } from './searchTerms.rules.js';
import { normaliseSku, parseSkuCodes } from './sku.rules.js';

export type MatchableShoe = Pick<
  ShoeRow,
  'id' | 'sku' | 'name' | 'nameTerms' | 'detailTerms' | 'skuTerms'
>;

export interface NameMatch {
  shoeId: string;
  matchesAllWords: boolean;
}

/** Maps a key to indexes into the matcher's shoes, in ascending order. */
type PostingLists = Map<string, number[]>;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CODE_CHARACTERS = `0123456789${LETTERS.toUpperCase()}`;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;
const MAX_CORRECTABLE_CODE_LENGTH = 24;
const MAX_CORRECTED_CODE_COUNT = 2;

/** A colourway match counts for this share of a name match. */
const DETAIL_WEIGHT = 0.6;
/** Subtracted per word of a shoe's name, so that the plainest name wins among equal matches. */
const NAME_WORD_PENALTY = 0.05;
/** Model numbers are frequent, yet decisive: a Jordan 4 is never a Jordan 1. */
const MIN_NUMBER_WEIGHT = 3;
const UNKNOWN_WORD_WEIGHT = 1;
/** The share of a query's total weight that a shoe must match. */
const MIN_MATCH_SHARE = 0.4;

function addPostings(postingLists: PostingLists, keys: string[], shoeIndex: number): void {
  for (const key of keys) {
    const postings = postingLists.get(key);
    if (postings) {
      postings.push(shoeIndex);
    } else {
      postingLists.set(key, [shoeIndex]);
    }
  }
}

/** Every string one edit from `text`. Transpositions come first, as the likeliest mistake. */
function listSingleEdits(text: string, alphabet: string): string[] {
  const transpositions: string[] = [];
  const otherEdits: string[] = [];
  for (let index = text.length; index >= 0; index -= 1) {
    const head = text.slice(0, index);
    const current = text.charAt(index);
    const tail = text.slice(index + 1);
    transpositions.push(head + tail.charAt(0) + current + tail.slice(1));
    otherEdits.push(head + tail);
    for (const character of alphabet) {
      otherEdits.push(head + character + tail, head + character + current + tail);
    }
  }
  return transpositions.concat(otherEdits);
}

function replaceHomoglyphs(code: string): string {
  return code.replaceAll('O', '0').replace(/[IL]/g, '1');
}

/** An in-memory inverted index for inexact names and style codes. */
export class ShoeMatcher {
  private readonly nameWordCounts: number[];
  private readonly namePostings: PostingLists = new Map();
  private readonly detailPostings: PostingLists = new Map();
  private readonly codePostings: PostingLists = new Map();
  /** Reused by every `rankByName` call, since an import makes thousands. */
  private readonly scores: Float64Array;

  /** `shoes` must be in popularity order, which breaks ties. */
  constructor(private readonly shoes: MatchableShoe[]) {
    this.nameWordCounts = shoes.map(shoe => shoe.name.split(' ').length);
    this.scores = new Float64Array(shoes.length);
    shoes.forEach((shoe, shoeIndex) => {
      const nameTerms = shoe.nameTerms.split(' ');
      const detailTerms = shoe.detailTerms.split(' ').filter(term => !nameTerms.includes(term));
      const codeWithoutColour = normaliseSku(shoe.sku.replace(/-\w+$/, ''));
      const codes = [...shoe.skuTerms.split(' '), codeWithoutColour];
      addPostings(this.namePostings, nameTerms, shoeIndex);
      addPostings(this.detailPostings, detailTerms, shoeIndex);
      addPostings(this.codePostings, codes.map(replaceHomoglyphs), shoeIndex);
    });
  }

  /** Replaces a word that no shoe has with the most frequent term one edit away, if there is one. */
  correctWord(word: string): string {
    if (!CORRECTABLE_WORD_PATTERN.test(word) || this.countShoes(word) > 0) {
      return word;
    }
    const corrections = listSingleEdits(word, LETTERS).filter(edit => this.countShoes(edit) > 0);
    return corrections.sort((a, b) => this.countShoes(b) - this.countShoes(a))[0] ?? word;
  }

  /** Ids of the shoes whose code is one edit from `sku`, or is `sku` plus a colour suffix. */
  suggestBySku(sku: string, limit: number): string[] {
    const shoeIndexes = parseSkuCodes(sku)
      .filter(code => code.length <= MAX_CORRECTABLE_CODE_LENGTH)
      .slice(0, MAX_CORRECTED_CODE_COUNT)
      .map(replaceHomoglyphs)
      .flatMap(code =>
        [code, ...listSingleEdits(code, CODE_CHARACTERS)].filter(edit =>
          this.codePostings.has(edit),
        ),
      )
      .flatMap(code => this.codePostings.get(code)?.slice(0, limit) ?? []);
    return [...new Set(shoeIndexes)].slice(0, limit).map(shoeIndex => this.getShoe(shoeIndex).id);
  }

  /** The shoes that share the most words with `name`. A rare word counts for more. */
  rankByName(name: string, limit: number): NameMatch[] {
    const terms = extractKeywords(name).map(word => this.correctWord(word));
    this.scores.fill(0);
    let totalWeight = 0;
    for (const term of terms) {
      const weight = this.getWeight(term);
      totalWeight += weight;
      this.addScores(this.namePostings.get(term), weight);
      this.addScores(this.detailPostings.get(term), weight * DETAIL_WEIGHT);
    }

    return this.selectTopIndexes(totalWeight * MIN_MATCH_SHARE, limit).map(shoeIndex => {
      const { id, nameTerms, detailTerms } = this.getShoe(shoeIndex);
      const shoeTerms = `${nameTerms} ${detailTerms}`.split(' ');
      return {
        shoeId: id,
        matchesAllWords: terms.every(term => shoeTerms.includes(term)),
      };
    });
  }

  private countShoes(term: string): number {
    return (
      (this.namePostings.get(term)?.length ?? 0) + (this.detailPostings.get(term)?.length ?? 0)
    );
  }

  /** The term's inverse document frequency. */
  private getWeight(term: string): number {
    const shoeCount = this.countShoes(term);
    if (shoeCount === 0) {
      return UNKNOWN_WORD_WEIGHT;
    }
    const weight = Math.log(1 + this.shoes.length / shoeCount);
    return /\d/.test(term) ? Math.max(weight, MIN_NUMBER_WEIGHT) : weight;
  }

  private addScores(postings: number[] | undefined, weight: number): void {
    for (const shoeIndex of postings ?? []) {
      this.scores[shoeIndex] = (this.scores[shoeIndex] ?? 0) + weight;
    }
  }

  private selectTopIndexes(scoreThreshold: number, limit: number): number[] {
    const topMatches: { shoeIndex: number; score: number }[] = [];
    for (let shoeIndex = 0; shoeIndex < this.scores.length; shoeIndex += 1) {
      const matchScore = this.scores[shoeIndex] ?? 0;
      if (matchScore <= scoreThreshold) {
        continue;
      }
      const score = matchScore - (this.nameWordCounts[shoeIndex] ?? 0) * NAME_WORD_PENALTY;
      if (score > (topMatches[limit - 1]?.score ?? -Infinity)) {
        topMatches.push({ shoeIndex, score });
        topMatches.sort((a, b) => b.score - a.score).splice(limit);
      }
    }
    return topMatches.map(match => match.shoeIndex);
  }

  private getShoe(shoeIndex: number): MatchableShoe {
    return this.shoes[shoeIndex] as MatchableShoe;
  }
}
