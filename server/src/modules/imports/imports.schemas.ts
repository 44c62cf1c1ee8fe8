import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import {
  colourwaySchema,
  shoeSchema,
  sizeCategorySchema,
  sizeSchema,
  unlistedShoeSchema,
} from '../catalogue/catalogue.schemas.js';
import { conditionSchema, flawNoteSchema, willingnessSchema } from '../closet/closet.schemas.js';
import { IMPORT_FIELDS } from './columns.rules.js';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_LINES,
  MAX_IMPORT_QUANTITY,
  MAX_IMPORT_ROWS,
} from './imports.rules.js';
import { countCells, truncateAtInvalidRow, truncateExcessItems } from './truncation.rules.js';

export const TOO_MANY_ROWS_MESSAGE = `That file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it and import one part at a time.`;

function defineBoundedArray<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
  tooLongMessage?: string,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    input => truncateExcessItems(input, maxLength),
    z.array(itemSchema).max(maxLength, tooLongMessage),
  );
}

const importFieldSchema = z.enum(IMPORT_FIELDS).meta({ id: 'ImportField' });

const importDefaultsSchema = z
  .object({ condition: conditionSchema, hasBox: z.boolean(), willingness: willingnessSchema })
  .partial()
  .meta({ id: 'ImportDefaults', description: 'Values for the rows that give none.' });

export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

const importCorrectionSchema = importDefaultsSchema
  .extend({
    row: z.int().min(1).max(MAX_IMPORT_LINES),
    shoeId: idSchema.optional(),
    isUnlisted: z
      .boolean()
      .optional()
      .meta({ description: 'True accepts the row’s `proposedShoe`, unless `shoeId` is given.' }),
    sizeUS: sizeSchema.optional(),
    quantity: z.int().min(1).max(MAX_IMPORT_QUANTITY).optional(),
    flawNote: flawNoteSchema.optional(),
    isIncluded: z
      .boolean()
      .optional()
      .meta({ description: 'False skips the row. True includes a row that would be skipped.' }),
  })
  .meta({ id: 'ImportCorrection', description: 'Values that replace those of one row.' });

export type ImportCorrection = z.infer<typeof importCorrectionSchema>;

const columnMappingSchema = defineBoundedArray(
  importFieldSchema.nullable(),
  MAX_IMPORT_COLUMNS,
).refine(
  fields => fields.every((field, index) => field === null || fields.indexOf(field) === index),
  'Use each field for one column only.',
);

const cellsSchema = defineBoundedArray(
  z.string().max(MAX_IMPORT_BYTES),
  MAX_IMPORT_COLUMNS,
  `That file has more than ${MAX_IMPORT_COLUMNS} columns. Remove the ones you don’t need.`,
);

/** Refuses an oversized sheet before zod visits each of its cells. */
function limitRows(rows: unknown, context: z.RefinementCtx): unknown {
  if (countCells(rows) > MAX_IMPORT_CELLS) {
    context.addIssue(
      `That file has more than ${MAX_IMPORT_CELLS.toLocaleString('en-US')} cells. Remove the columns you don’t need.`,
    );
    return [];
  }
  return truncateAtInvalidRow(rows);
}

export const importRequestSchema = z
  .object({
    rows: z
      .preprocess(
        limitRows,
        defineBoundedArray(cellsSchema, MAX_IMPORT_LINES, TOO_MANY_ROWS_MESSAGE),
      )
      .meta({ description: 'The file’s cells, blank rows included.' }),
    fileName: z.string().max(255).nullish(),
    mapping: columnMappingSchema
      .nullish()
      .meta({ description: 'The field of each column. Replaces the proposed mapping.' }),
    defaults: importDefaultsSchema.nullish(),
    corrections: defineBoundedArray(importCorrectionSchema, MAX_IMPORT_ROWS).nullish(),
  })
  .meta({ id: 'ImportRequest' });

export type ImportRequest = z.infer<typeof importRequestSchema>;

export const previewRequestSchema = importRequestSchema
  .extend({
    scope: z
      .enum(['all', 'corrected'])
      .optional()
      .meta({ description: '`corrected` previews only the rows in `corrections`.' }),
  })
  .meta({ id: 'ImportPreviewRequest' });

export type PreviewRequest = z.infer<typeof previewRequestSchema>;

const importProblemSchema = z
  .object({
    field: z.enum([
      'shoeId',
      'sizeUS',
      'condition',
      'hasBox',
      'willingness',
      'quantity',
      'flawNote',
    ]),
    message: z.string(),
    groupKey: z
      .string()
      .nullable()
      .meta({ description: 'One answer resolves all problems with the same field and key.' }),
  })
  .meta({ id: 'ImportProblem' });

export type ImportProblem = z.infer<typeof importProblemSchema>;

export const proposedShoeSchema = unlistedShoeSchema
  .extend({ colourway: colourwaySchema, sizeCategory: sizeCategorySchema })
  .meta({ id: 'ProposedShoe', description: 'An unlisted shoe as a spreadsheet describes it.' });

export type ProposedShoe = z.infer<typeof proposedShoeSchema>;

const importRowSchema = z
  .object({
    row: z.int().meta({ description: 'The row number that the spreadsheet shows.' }),
    status: z.enum(['ready', 'error', 'skipped']),
    skipReason: z.enum(['member', 'duplicate', 'sold', 'zero_quantity', 'heading']).nullable(),
    source: z
      .object({
        sku: z.string(),
        name: z.string(),
        brand: z.string(),
        colourway: z.string(),
        size: z.string(),
        sizeCategory: shoeSchema.shape.sizeCategory,
      })
      .meta({ description: 'The shoe and size as the file gives them.' }),
    shoeId: z.string().nullable(),
    proposedShoe: proposedShoeSchema.nullable(),
    isUnlisted: z.boolean().meta({ description: 'The import will create `proposedShoe`.' }),
    sizeUS: z.number().nullable(),
    condition: conditionSchema.nullable(),
    hasBox: z.boolean().nullable(),
    willingness: willingnessSchema.nullable(),
    quantity: z.int().nullable(),
    flawNote: z.string(),
    problems: z.array(importProblemSchema),
    isConditionMissing: z.boolean().meta({ description: '`defaults.condition` would fill it.' }),
    suggestedShoeIds: z.array(z.string()),
    isStrongMatch: z
      .boolean()
      .meta({ description: 'The first suggestion is the only close match for the name.' }),
    suggestedSizeUS: z.number().nullable(),
  })
  .meta({ id: 'ImportRow' });

export type ImportRow = z.infer<typeof importRowSchema>;

const importTotalsSchema = z.object({
  rowsTotal: z.int(),
  rowsOk: z.int(),
  pairCount: z.int(),
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
});

export type ImportTotals = z.infer<typeof importTotalsSchema>;

const importColumnSchema = z
  .object({ title: z.string(), samples: z.array(z.string()), field: importFieldSchema.nullable() })
  .meta({ id: 'ImportColumn' });

export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importPreviewSchema = importTotalsSchema
  .extend({
    headerRow: z.int().nullable(),
    columns: z.array(importColumnSchema),
    rows: z.array(importRowSchema),
    shoes: z.array(shoeSchema).meta({ description: 'Every shoe that `rows` refers to.' }),
  })
  .meta({ id: 'ImportPreview' });

export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importJobSchema = importTotalsSchema
  .extend({
    id: z.string(),
    ownerId: z.string(),
    fileName: z.string().nullable(),
    needsPhotosCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ImportJob' });

export type ImportJob = z.infer<typeof importJobSchema>;

const recentImportSchema = importJobSchema
  .pick({ id: true, fileName: true, pairCount: true, createdAt: true })
  .extend({ remainingPairCount: z.int().meta({ description: 'Its pairs still in the Closet.' }) })
  .meta({ id: 'RecentImport' });

export type RecentImport = z.infer<typeof recentImportSchema>;

export const recentImportPageSchema = createPageSchema(recentImportSchema);

export const undoResultSchema = z
  .object({
    removedCount: z.int(),
    keptCount: z.int().meta({ description: 'Pairs kept because they are in an offer or trade.' }),
  })
  .meta({ id: 'ImportUndoResult' });

export type UndoResult = z.infer<typeof undoResultSchema>;
