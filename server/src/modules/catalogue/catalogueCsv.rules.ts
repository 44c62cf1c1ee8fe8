import Papa from 'papaparse';
import { z } from 'zod';
import { SILHOUETTES } from '../../db/schema/catalogue.js';
import {
  brandSchema,
  colourwaySchema,
  releaseDateSchema,
  shoeNameSchema,
  shoeValueSchema,
  sizeCategorySchema,
  skuSchema,
} from './catalogue.schemas.js';
import { findHexColour } from './colours.rules.js';
import { PALETTE_ROLES } from './illustration.rules.js';

const REPLACEMENT_CHARACTER = '\uFFFD';

const PALETTE_MESSAGE = `Give ${PALETTE_ROLES.length} colour words or #RRGGBB values: ${PALETTE_ROLES.join(', ')}.`;

const paletteSchema = z
  .string()
  .transform(text => text.split(/\s+/).map(colour => findHexColour(colour) ?? ''))
  .refine(
    colours => colours.length === PALETTE_ROLES.length && !colours.includes(''),
    PALETTE_MESSAGE,
  );

const dollarsToCentsSchema = z
  .string()
  .regex(/^\$?(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/, 'Use a dollar amount such as 120 or 120.50.')
  .transform(text => Math.round(Number(text.replace(/[$,]/g, '')) * 100))
  .pipe(shoeValueSchema);

const recordSchema = z
  .object({
    sku: skuSchema.prefault(''),
    brand: brandSchema.optional(),
    name: shoeNameSchema.optional(),
    colourway: colourwaySchema.optional(),
    nicknames: shoeNameSchema.optional(),
    release_date: releaseDateSchema.optional(),
    size_category: z.string().toLowerCase().pipe(sizeCategorySchema).optional(),
    estimated_value_usd: dollarsToCentsSchema.optional(),
    silhouette: z.enum(SILHOUETTES).optional(),
    palette: paletteSchema.optional(),
    photo: z.string().optional(),
  })
  .transform(({ release_date, size_category, estimated_value_usd, photo, ...fields }) => ({
    photoPath: photo,
    fields: {
      ...fields,
      ...(release_date && { releaseDate: release_date }),
      ...(size_category && { sizeCategory: size_category }),
      ...(estimated_value_usd && { estimatedValueCents: estimated_value_usd }),
    },
  }));

/** `fields` has no key for an empty cell. `rowNumber` is the one that a spreadsheet shows. */
export type CatalogueRecord = z.infer<typeof recordSchema> & { rowNumber: number };

export interface CatalogueRowError {
  rowNumber: number;
  message: string;
}

export interface ParsedCatalogue {
  records: CatalogueRecord[];
  errors: CatalogueRowError[];
}

function parseRow(
  columns: string[],
  cells: string[],
  rowNumber: number,
): CatalogueRecord | CatalogueRowError {
  if (cells.slice(columns.length).some(Boolean)) {
    return {
      rowNumber,
      message: 'The row has more cells than the header. Quote cells with commas.',
    };
  }
  if (cells.some(cell => cell.includes(REPLACEMENT_CHARACTER))) {
    return { rowNumber, message: 'The row is not valid UTF-8. Save the file as CSV UTF-8.' };
  }
  const entries = columns.map((column, index) => [column, cells[index]]);
  const result = recordSchema.safeParse(Object.fromEntries(entries.filter(([, cell]) => cell)));
  if (result.success) {
    return { ...result.data, rowNumber };
  }
  const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  return { rowNumber, message: messages.join(' ') };
}

export function parseCatalogueCsv(csv: string): ParsedCatalogue {
  const { data, errors } = Papa.parse<string[]>(csv, {
    delimiter: ',',
    transform: cell => cell.trim(),
  });
  const [header = [], ...rows] = data;
  const columns = header.map(column => column.toLowerCase());

  // Row boundaries are unknown after an unbalanced quote, so the whole file is refused.
  const [syntaxError] = errors;
  if (syntaxError) {
    const rowNumber = (syntaxError.row ?? 0) + 1;
    return { records: [], errors: [{ rowNumber, message: `${syntaxError.message}.` }] };
  }
  if (!columns.includes('sku')) {
    const message = 'The header must be comma-separated and have a sku column.';
    return { records: [], errors: [{ rowNumber: 1, message }] };
  }

  const results = rows.flatMap((cells, index) =>
    cells.some(Boolean) ? parseRow(columns, cells, index + 2) : [],
  );
  return {
    records: results.filter(result => 'fields' in result),
    errors: results.filter(result => 'message' in result),
  };
}
