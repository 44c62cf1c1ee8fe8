import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { DATABASE_FILE_NAME } from '../../db/database.js';
import { backUpData } from '../dataBackup.js';

let rootDirectory, dataDirectory, outputDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'crosslace-backup-'));
  dataDirectory = join(rootDirectory, 'data');
  outputDirectory = join(rootDirectory, 'backup');
  mkdirSync(join(dataDirectory, 'media'), { recursive: true });
  writeFileSync(join(dataDirectory, DATABASE_FILE_NAME), 'corrupt'.repeat(100));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

it('refuses a data directory without a database', async () => {
  await expect(backUpData(rootDirectory, outputDirectory)).rejects.toThrow('holds no');
});

it('refuses to overwrite a directory', async () => {
  await expect(backUpData(dataDirectory, dataDirectory)).rejects.toThrow('already exists');
});

it('leaves no output when the copy fails', async () => {
  await expect(backUpData(dataDirectory, outputDirectory)).rejects.toThrow('not a database');
  expect(readdirSync(rootDirectory)).toEqual(['data']);
});
