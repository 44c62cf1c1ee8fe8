import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE_NAME, openDatabase } from '../db/database.js';
import { TransactionManager } from '../db/TransactionManager.js';
import { readEnvironment } from '../environment.js';
import { importCatalogueFile } from '../modules/catalogue/catalogueImport.service.js';
import { createDiskMediaStorage } from '../providers/media/diskMediaStorage.js';
import { settingsSchema } from '../settings.js';
import { systemClock } from '../time.js';
import { CommandError, runCommand } from './command.js';

const KEEP_EXISTING_FLAG = '--keep-existing';

await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const [csvPath, ...extraArguments] = commandArguments.filter(
    argument => argument !== KEEP_EXISTING_FLAG,
  );
  if (!csvPath || csvPath.startsWith('-') || extraArguments.length > 0) {
    throw new CommandError(`Usage: npm run import-catalogue -- <file.csv> [${KEEP_EXISTING_FLAG}]`);
  }
  if (!statSync(csvPath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`${csvPath} is not a file.`);
  }
  const { DATA_DIRECTORY } = readEnvironment(settingsSchema.pick({ DATA_DIRECTORY: true }));
  const databasePath = join(DATA_DIRECTORY, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) {
    throw new CommandError(
      `${databasePath} does not exist. Check DATA_DIRECTORY, or start the server once.`,
    );
  }

  const db = openDatabase(databasePath);
  const { addedCount, updatedCount, skippedCount, errors } = await importCatalogueFile(
    { db, clock: systemClock, transactions: new TransactionManager(db) },
    createDiskMediaStorage(DATA_DIRECTORY),
    csvPath,
    { keepExisting: commandArguments.includes(KEEP_EXISTING_FLAG) },
  );
  db.$client.close();

  const summary = `Added ${addedCount}, updated ${updatedCount}, skipped ${skippedCount}, rejected ${errors.length}.`;
  if (errors.length > 0) {
    const errorLines = errors.map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
    throw new CommandError([...errorLines, summary].join('\n'));
  }
  return summary;
});
