const MAX_QUOTED_LENGTH = 40;

/**
 * A spreadsheet evaluates a cell that starts with one of these characters. The apostrophe is the
 * escape character, so it is escaped too and `cleanCell` can reverse the escape exactly.
 */
export const FORMULA_PREFIX_PATTERN = /^\s*['=+\-@＝＋－＠]|^[\t\r\n]/;

const PLACEHOLDER_PATTERN = /^(?:[-–—?.]*|#?n\/?a|null|nan|tbd|unknown|\\n)$/i;

/** Removes padding, invisible characters and a spreadsheet's text escapes (`'=x`, `="x"`). */
export function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return text.startsWith("'") && FORMULA_PREFIX_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

/** Whether `text` is empty or stands for "no value", as "N/A" and "-" do. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Lower-case words and numbers without accents or punctuation, separated by single spaces. */
export function normaliseWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}

/** A cell's text as it appears inside a message. */
export function quoteCell(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
