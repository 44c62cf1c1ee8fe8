import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, opendir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_NAME } from '../db/database.js';
import {
  MEDIA_DIRECTORY_NAME,
  TEMPORARY_FILE_SUFFIX,
} from '../providers/media/diskMediaStorage.js';
import { CommandError } from './command.js';

/** `EEXIST`: media files are immutable, so the earlier copy stands. `ENOENT`: just deleted. */
const IGNORED_COPY_ERRORS = ['EEXIST', 'ENOENT'];

async function copyNewMedia(dataDirectory: string, outputDirectory: string): Promise<void> {
  const sourceDirectory = join(dataDirectory, MEDIA_DIRECTORY_NAME);
  const targetDirectory = join(outputDirectory, MEDIA_DIRECTORY_NAME);
  await mkdir(targetDirectory, { recursive: true });
  for await (const { name } of await opendir(sourceDirectory)) {
    if (name.endsWith(TEMPORARY_FILE_SUFFIX)) {
      continue;
    }
    try {
      await copyFile(
        join(sourceDirectory, name),
        join(targetDirectory, name),
        constants.COPYFILE_EXCL,
      );
    } catch (error) {
      if (!IGNORED_COPY_ERRORS.includes((error as NodeJS.ErrnoException).code ?? '')) {
        throw error;
      }
    }
  }
}

/** `VACUUM INTO` reads one snapshot. SQLite's backup API restarts whenever the server writes. */
function copyDatabase(dataDirectory: string, outputDirectory: string): void {
  const client = new Sqlite(join(dataDirectory, DATABASE_FILE_NAME), { readonly: true });
  try {
    client.prepare('VACUUM INTO ?').run(join(outputDirectory, DATABASE_FILE_NAME));
  } finally {
    client.close();
  }
}

/** Copies a data directory that may be in use. `outputDirectory` appears only when complete. */
export async function backUpData(dataDirectory: string, outputDirectory: string): Promise<void> {
  if (!existsSync(join(dataDirectory, DATABASE_FILE_NAME))) {
    throw new CommandError(`${dataDirectory} holds no ${DATABASE_FILE_NAME}.`);
  }
  if (existsSync(outputDirectory)) {
    throw new CommandError(`${outputDirectory} already exists.`);
  }
  await mkdir(dirname(outputDirectory), { recursive: true });
  const partialDirectory = await mkdtemp(`${resolve(outputDirectory)}.partial-`);
  try {
    // The first pass keeps files deleted just after the snapshot, the second those added just before.
    await copyNewMedia(dataDirectory, partialDirectory);
    copyDatabase(dataDirectory, partialDirectory);
    await copyNewMedia(dataDirectory, partialDirectory);
    await rename(partialDirectory, outputDirectory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
}
