import { MAX_IMPORT_BYTES } from '../../core/api/generated/constants';
import { createLocalId } from '../../core/createLocalId';
import type { PickedDocument } from '../../core/device/services';
import { AppError } from '../../core/errors/AppError';
import { splitCsv } from './splitCsv';

export interface Spreadsheet {
  /** Distinguishes two picks of the same file. */
  id: string;
  name: string;
  rows: string[][];
}

export const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 / 1024;

const WORKBOOK_NAME_PATTERN = /\.(?:xls[xmb]?|numbers|ods)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

const FILE_ERROR_MESSAGES = {
  workbook:
    'That’s a workbook, and we need a CSV file. In Excel, Numbers or Google Sheets, export the sheet as CSV and choose that file.',
  too_large: `That file is over ${MAX_IMPORT_MEGABYTES} MB. Remove the columns you don’t need, or split it and import one part at a time.`,
  unreadable: 'We couldn’t read that file. Save it again as “CSV UTF-8” and choose the new file.',
  empty: 'That file is empty. Add a row for each pair, or start from the template.',
};

function createFileError(code: keyof typeof FILE_ERROR_MESSAGES): AppError {
  return new AppError({ code, message: FILE_ERROR_MESSAGES[code] });
}

/** Rejects with an AppError that tells the member what to do with a file we cannot use. */
export async function readSpreadsheet(file: PickedDocument): Promise<Spreadsheet> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    throw createFileError('workbook');
  }
  if (file.byteCount > MAX_IMPORT_BYTES) {
    throw createFileError('too_large');
  }
  const text = await file.readText().catch(() => {
    throw createFileError('unreadable');
  });
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw createFileError('workbook');
  }
  if (text.includes('\0')) {
    throw createFileError('unreadable');
  }
  const rows = splitCsv(text);
  if (rows.length === 0) {
    throw createFileError('empty');
  }
  return { id: createLocalId(), name: file.name, rows };
}
