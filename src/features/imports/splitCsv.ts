import Papa from 'papaparse';
import { AppError } from '../../core/errors/AppError';

/** The comma loses a tie, because it also occurs inside values. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 50;
/** Excel reads this first line as a directive and does not show it as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t ]*\n/i;

/**
 * Rates `delimiter` by the cells in the largest set of equally wide rows. Papaparse's own detection
 * reads ten rows and prefers a constant width, so title rows and decimal commas mislead it.
 */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  const widths = data.map(cells => cells.length).filter(width => width > 1);
  return Math.max(
    0,
    ...widths.map(width => width * widths.filter(other => other === width).length),
  );
}

function detectDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function isBlankRow(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

/** Splits a file into cells. Blank rows are kept, so that row numbers match the spreadsheet. */
export function splitCsv(fileText: string): string[][] {
  const fullText = fileText.replace(/^\uFEFF/, '').replace(/\r*\n|\r/g, '\n');
  const text = fullText.replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter = SEPARATOR_LINE_PATTERN.exec(fullText)?.[1] ?? detectDelimiter(text);
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });

  // After a stray quote, the following rows end up inside one cell.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new AppError({
      code: 'unbalanced_quote',
      message: `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("). Remove it, or save the file again as CSV.`,
    });
  }
  return rows.slice(0, rows.map(isBlankRow).lastIndexOf(false) + 1);
}
