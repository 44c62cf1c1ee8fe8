import { WILLINGNESS } from '../closet/closet.rules.js';

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
/** Bounds `rows` with its blank, title and total rows. */
export const MAX_IMPORT_LINES = 20_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_CELLS = 500_000;
export const MAX_IMPORT_CELL_LENGTH = 1000;
export const MAX_IMPORT_QUANTITY = 50;
export const MAX_IMPORT_PAIRS = 10_000;

/** There is no default condition: the member is asked. */
export const IMPORT_DEFAULTS = { hasBox: true, willingness: WILLINGNESS.maybe };
