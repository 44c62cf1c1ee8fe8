import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStorage } from './MediaStorage.js';

export const MEDIA_DIRECTORY_NAME = 'media';
export const TEMPORARY_FILE_SUFFIX = '.tmp';

export function createDiskMediaStorage(dataDirectory: string): MediaStorage {
  const mediaDirectory = join(dataDirectory, MEDIA_DIRECTORY_NAME);
  mkdirSync(mediaDirectory, { recursive: true });
  const getFilePath = (key: string): string => join(mediaDirectory, encodeURIComponent(key));

  return {
    async writeFile(key, contents) {
      // The rename is atomic, so a concurrent reader never sees a partial file.
      const temporaryPath = getFilePath(randomUUID() + TEMPORARY_FILE_SUFFIX);
      await writeFile(temporaryPath, contents, { flush: true });
      await rename(temporaryPath, getFilePath(key));
    },
    async readFile(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    deleteFile: key => rm(getFilePath(key), { force: true }),
  };
}
