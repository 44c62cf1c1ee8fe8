import Papa from 'papaparse';
import type { AppContext } from '../../context.js';
import { formatSize } from '../catalogue/sizes.rules.js';
import { FORMULA_PREFIX_PATTERN } from './cells.rules.js';
import { listExportRows } from './imports.repository.js';

const COLUMN_TITLES = ['sku', 'size', 'condition', 'willingness', 'box', 'flaw note', 'name'];
const WILLINGNESS_WORDS = { 1: 'open', 2: 'maybe', 3: 'untouchable' };

function formatCsv(rows: string[][]): string {
  return Papa.unparse([COLUMN_TITLES, ...rows], {
    quotes: true,
    escapeFormulae: FORMULA_PREFIX_PATTERN,
  });
}

export function exportCloset(context: AppContext, ownerId: string): string {
  return formatCsv(
    listExportRows(context.db, ownerId).map(pair => [
      pair.sku,
      formatSize(pair.sizeUS, pair.sizeCategory),
      pair.condition,
      WILLINGNESS_WORDS[pair.willingness],
      pair.hasBox ? 'yes' : 'no',
      pair.flawNote ?? '',
      pair.name,
    ]),
  );
}

/** The example is a comment row, so it is not imported if the member leaves it in. */
export function createImportTemplate(): string {
  return formatCsv([
    [
      '# Example: DD1391-100',
      '10.5 or 8.5W or 6Y',
      'deadstock or used',
      'open or maybe or untouchable',
      'yes or no',
      'optional',
      'needed only without a SKU',
    ],
  ]);
}
