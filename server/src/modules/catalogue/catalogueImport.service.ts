import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../../context.js';
import type { ShoeRow } from '../../db/schema/catalogue.js';
import type { MediaStorage } from '../../providers/media/MediaStorage.js';
import { findShoeById, findShoeIdByCode, listBrandsByShoeCount } from './catalogue.repository.js';
import {
  parseCatalogueCsv,
  type CatalogueRecord,
  type CatalogueRowError,
} from './catalogueCsv.rules.js';
import { mergeFormerName, resolveBrand } from './shoeName.rules.js';
import { saveShoe } from './shoeWriter.service.js';
import { parseSkuCodes } from './sku.rules.js';
import { storeStockPhoto } from './stockImages.service.js';

const STARTER_CATALOGUE_URL = new URL('../../../assets/starter-catalogue.csv', import.meta.url);

const BATCH_SIZE = 250;
/** SQLite retries a blocked write every 100 ms at most, so a running server's writes get through. */
const BATCH_DELAY_MS = 110;

type ImportContext = Pick<AppContext, 'db' | 'clock' | 'transactions'>;

type ShoeChanges = CatalogueRecord['fields'] & Partial<Pick<ShoeRow, 'photoFileName'>>;

interface ImportRow {
  rowNumber: number;
  fields: ShoeChanges;
}

export interface CatalogueImportOptions {
  /** Skip the rows whose SKU is already in the catalogue. */
  keepExisting: boolean;
}

export interface CatalogueImportReport {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
  errors: CatalogueRowError[];
}

/** Writes the rows of one file, and counts their outcomes in `report`. */
class CatalogueImporter {
  readonly report: CatalogueImportReport;
  private readonly knownBrands: Set<string>;
  private readonly rowNumbersByShoeId = new Map<string, number>();

  constructor(
    private readonly context: ImportContext,
    private readonly options: CatalogueImportOptions,
    parseErrors: CatalogueRowError[],
  ) {
    this.report = { addedCount: 0, updatedCount: 0, skippedCount: 0, errors: [...parseErrors] };
    this.knownBrands = new Set(listBrandsByShoeCount(context.db));
  }

  importBatch(rows: ImportRow[]): void {
    this.context.transactions.runAtomically(() => rows.forEach(row => this.importRow(row)));
  }

  rejectRow(rowNumber: number, message: string): void {
    this.report.errors.push({ rowNumber, message });
  }

  private importRow(row: ImportRow): void {
    const [existingShoe, conflictingShoe] = this.listShoesWithSku(row.fields.sku);
    const earlierRowNumber = existingShoe && this.rowNumbersByShoeId.get(existingShoe.id);
    if (existingShoe && this.options.keepExisting && !earlierRowNumber) {
      this.report.skippedCount += 1;
    } else if (conflictingShoe) {
      this.rejectRow(
        row.rowNumber,
        `sku: The codes in ${row.fields.sku} belong to different shoes.`,
      );
    } else if (earlierRowNumber) {
      this.rejectRow(row.rowNumber, `sku: ${row.fields.sku} repeats row ${earlierRowNumber}.`);
    } else {
      this.saveRow(row, existingShoe);
    }
  }

  private listShoesWithSku(sku: string): ShoeRow[] {
    const { db } = this.context;
    const shoeIds = parseSkuCodes(sku).flatMap(code => findShoeIdByCode(db, code, null) ?? []);
    return [...new Set(shoeIds)].flatMap(shoeId => findShoeById(db, shoeId) ?? []);
  }

  private saveRow({ rowNumber, fields }: ImportRow, existingShoe: ShoeRow | undefined): void {
    const { brand, name, estimatedValueCents, ...otherFields } = { ...existingShoe, ...fields };
    if (!brand || !name || !estimatedValueCents) {
      this.rejectRow(rowNumber, 'A new shoe needs brand, name and estimated_value_usd.');
      return;
    }
    const shoe = saveShoe(this.context, {
      ...otherFields,
      brand: resolveBrand([...this.knownBrands], brand),
      name,
      nicknames: fields.nicknames ?? (existingShoe && mergeFormerName(existingShoe, name)),
      estimatedValueCents,
    });
    this.knownBrands.add(shoe.brand);
    this.rowNumbersByShoeId.set(shoe.id, rowNumber);
    this.report[existingShoe ? 'updatedCount' : 'addedCount'] += 1;
  }
}

/** Adds the starter shoes that are missing. It never changes a shoe, so operator updates persist. */
export function loadStarterCatalogue(context: ImportContext): CatalogueImportReport {
  const { records, errors } = parseCatalogueCsv(readFileSync(STARTER_CATALOGUE_URL, 'utf8'));
  const importer = new CatalogueImporter(context, { keepExisting: true }, errors);
  importer.importBatch(records);
  return importer.report;
}

/** Imports the valid rows of the CSV at `csvPath`. Photo paths are relative to its directory. */
export async function importCatalogueFile(
  context: ImportContext,
  mediaStorage: MediaStorage,
  csvPath: string,
  options: CatalogueImportOptions,
): Promise<CatalogueImportReport> {
  const { records, errors } = parseCatalogueCsv(await readFile(csvPath, 'utf8'));
  const importer = new CatalogueImporter(context, options, errors);

  const rows: ImportRow[] = [];
  for (const { rowNumber, fields, photoPath } of records) {
    if (!photoPath) {
      rows.push({ rowNumber, fields });
      continue;
    }
    try {
      const photo = await readFile(resolve(dirname(csvPath), photoPath));
      const photoFileName = await storeStockPhoto(mediaStorage, photo);
      rows.push({ rowNumber, fields: { ...fields, photoFileName } });
    } catch (error) {
      importer.rejectRow(rowNumber, `photo: Cannot import ${photoPath}. ${String(error)}`);
    }
  }

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      await setTimeout(BATCH_DELAY_MS);
    }
    importer.importBatch(rows.slice(startIndex, startIndex + BATCH_SIZE));
  }
  importer.report.errors.sort((a, b) => a.rowNumber - b.rowNumber);
  return importer.report;
}
