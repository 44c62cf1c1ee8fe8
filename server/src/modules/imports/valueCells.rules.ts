import type { Condition, Willingness } from '../../db/schema/closet.js';
import { normaliseWords } from './cells.rules.js';

// Each parser returns undefined for text that is unknown or ambiguous.

const NO_BOX_PATTERN =
  /\b(?:(?:no|without|w o|missing|lost) (?:og |original )?box|box (?:missing|lost)|boxless|nobox|nwo[bt])\b/g;
const WITH_BOX_PATTERN =
  /\b(?:(?:with|w|in|has|og|original|damaged|good) (?:og |original |damaged )?box|box damaged?|(?:no|missing) lid|og all|boxed|[bv]?nib|b?nw[bt])\b/g;

const NEARLY_NEW_PATTERN =
  /\b(?:like|as|near|nearly|almost|not|pass as|passes as) (?:brand )?(?:new|ds|dead ?stock)\b/g;
const DEADSTOCK_PATTERN =
  /\b(?:dead ?stock|ds(?:wt)?|bnds|(?:brand ?)?new|bn|b?nib|b?nwo?[bt]|unworn|unused|(?:never|not) (?:been )?(?:worn|used))\b/g;
const USED_PATTERN =
  /\b(?:used|worn|v*nds|pads|pre ?(?:owned|loved)|second ?hand|beat(?:ers?)?|[eg]uc|excellent|great|good|fair|poor)\b/;
const CONDITION_FILLER_PATTERN = /\b(?:condition|with|w|tags?|and|og|receipt|10 10)\b/g;
/** A grade below 10/10. Sellers give 10/10 to both new and worn pairs. */
const WORN_GRADE_PATTERN = /(?<![\d./])\d(?:[.,]\d)?\s?\/\s?10(?![\d/])/;

const WILLINGNESS_PATTERNS: [Willingness, RegExp][] = [
  [
    1,
    /^(?:1(?: 0+)?|(?:1 )?open(?: to (?:trades?|offers))?|for trade|ft|trade|trade?able|willing)$/,
  ],
  [2, /^(?:2(?: 0+)?|(?:2 )?maybe|perhaps|possibly|depends|unsure|not sure)$/],
  [
    3,
    /^(?:3(?: 0+)?|(?:3 )?untouchable|never|nf[st]|not for (?:trade|sale)|keep(?:er|ing)?|personal)$/,
  ],
];

export function parseYesNo(text: string): boolean | undefined {
  const words = normaliseWords(text);
  if (/^(?:yes|y|true|1(?: 0+)?)$/.test(words) || /^[✓✔✅☑]/u.test(text)) {
    return true;
  }
  return /^(?:no|n|false|0(?: 0+)?)$/.test(words) || /^[✗✘❌]/u.test(text) ? false : undefined;
}

/** What free text such as "VNDS/OG All" says about the box. Null if it does not mention it. */
export function parseBoxMention(text: string): boolean | null | undefined {
  const words = normaliseWords(text);
  const remainingWords = words.replace(NO_BOX_PATTERN, '');
  const deniesBox = remainingWords !== words;
  const confirmsBox = remainingWords.search(WITH_BOX_PATTERN) >= 0;
  if (deniesBox !== confirmsBox) {
    return confirmsBox;
  }
  return deniesBox || /\bbox\b/.test(words) ? undefined : null;
}

export function parseBox(text: string): boolean | undefined {
  const words = normaliseWords(text);
  if (/^(?:og|original|box|with|included|good(?: condition)?|damaged)$/.test(words)) {
    return true;
  }
  if (/^(?:none|missing|without|lost)$/.test(words)) {
    return false;
  }
  return parseYesNo(text) ?? parseBoxMention(text) ?? undefined;
}

/** Deadstock is a promise that inspection checks, so any unknown word beside it is ambiguous. */
export function parseCondition(text: string): Condition | undefined {
  const words = normaliseWords(text).replace(NEARLY_NEW_PATTERN, 'used');
  const isDeadstock = words.search(DEADSTOCK_PATTERN) >= 0;
  const remainingWords = words
    .replace(DEADSTOCK_PATTERN, '')
    .replace(NO_BOX_PATTERN, '')
    .replace(WITH_BOX_PATTERN, '')
    .replace(CONDITION_FILLER_PATTERN, '')
    .trim();
  if (isDeadstock) {
    return remainingWords === '' ? 'deadstock' : undefined;
  }
  return USED_PATTERN.test(remainingWords) || WORN_GRADE_PATTERN.test(text) ? 'used' : undefined;
}

export function parseWillingness(text: string): Willingness | undefined {
  const words = normaliseWords(text);
  return WILLINGNESS_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function parseQuantity(text: string): number | undefined {
  // "1.000" and "1,000" can mean one or a thousand, so at most two decimal places are read.
  const match = /^[x×]?\s?(\d{1,6})(?:[.,]00?)?\s?(?:[x×]|pairs?|prs?|pcs?)?$/i.exec(
    text.normalize('NFKC'),
  );
  return match ? Number(match[1]) : undefined;
}

/** Whether a status cell says that the member no longer has the pair. */
export function isSoldStatus(text: string): boolean {
  return /^(?:sold|traded|returned|gone|donated|gifted)\b/.test(normaliseWords(text));
}

const STYLE_CODE_PATTERN =
  /\b(?:(?:[a-z\d]{2}\d{4}|\d{4}[a-z]\d{3})\s?[-–\s]\s?\d{3}|(?=[a-z]{0,4}\d{3})[a-z\d]{5,12}(?:-[a-z\d]{2,4})?)\b/gi;
const MAX_STYLE_CODES = 6;

/** The parts of `text` that have the shape of a style code. */
export function extractStyleCodes(text: string): string[] {
  return (text.match(STYLE_CODE_PATTERN) ?? []).slice(0, MAX_STYLE_CODES);
}

/** Whether `text` consists of style codes and separators only. */
export function isStyleCodeList(text: string): boolean {
  return /\d/.test(text) && normaliseWords(text.replace(STYLE_CODE_PATTERN, '')) === '';
}
