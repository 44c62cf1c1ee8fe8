import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const WAIT_OPTIONS = { timeout: 90_000 };

function runNode(nodeArguments, options) {
  return promisify(execFile)(process.execPath, nodeArguments, options);
}

/** Compiles the server into a temporary directory, where only its production dependencies resolve. */
export async function buildRelease() {
  const releaseDirectory = mkdtempSync(join(tmpdir(), 'crosslace-release-'));
  const compilerArguments = [
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(releaseDirectory, 'dist'),
  ];
  await runNode(['node_modules/typescript/bin/tsc', ...compilerArguments], {
    cwd: SERVER_DIRECTORY,
  });
  for (const name of ['package.json', 'assets', 'migrations']) {
    cpSync(join(SERVER_DIRECTORY, name), join(releaseDirectory, name), { recursive: true });
  }
  const { dependencies } = JSON.parse(readFileSync(join(releaseDirectory, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(releaseDirectory, 'node_modules', name);
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
  return releaseDirectory;
}

/** `commandArguments` starts with a script's path inside the release. */
export function runReleaseCommand(releaseDirectory, settings, commandArguments) {
  return runNode(commandArguments, { cwd: releaseDirectory, env: settings });
}

/** Runs the production entry until the test finishes. */
export async function startRelease(releaseDirectory, settings) {
  const child = spawn(process.execPath, ['dist/main.js'], { cwd: releaseDirectory, env: settings });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  let logs = '';
  child.stdout.on('data', chunk => (logs += chunk));
  child.stderr.on('data', chunk => (logs += chunk));

  async function waitForLog(pattern) {
    await vi.waitUntil(() => pattern.test(logs) || child.exitCode !== null, WAIT_OPTIONS);
    if (!pattern.test(logs)) {
      throw new Error(`The server exited before logging ${pattern}:\n${logs}`);
    }
    return pattern.exec(logs);
  }

  const [, port] = await waitForLog(/"port":(\d+),/);
  const url = `http://127.0.0.1:${port}`;
  return { url, api: supertest(url), child, exitCode, waitForLog, readLogs: () => logs };
}
