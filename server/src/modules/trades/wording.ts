import type { SideState } from './tradeState.rules.js';

const SINGULAR_WORDS = { pair: 'pair', is: 'is', has: 'has', it: 'it', its: 'its' };
const PLURAL_WORDS = { pair: 'pairs', is: 'are', has: 'have', it: 'them', its: 'their' };

export type PairWords = typeof SINGULAR_WORDS;

/** Words that agree in number with the pairs that `side` sends. */
export function getPairWords(side: SideState): PairWords {
  return side.pairs.length === 1 ? SINGULAR_WORDS : PLURAL_WORDS;
}

/** Skips each sentence that is empty or `false`. */
export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
