import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { openDiskServer } from './diskServer.js';

/**
 * A server in its own process, with the fields of `createTestServer` that fixtures use.
 * `crashPoint`, such as `['after', 'capturePayment']`, is where the process sends itself SIGKILL.
 */
export async function startServerProcess(crashPoint = []) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'crosslace-process-'));
  let child;
  let exitEvent;

  const server = {
    ...openDiskServer(dataDirectory),
    async startProcess(crashArguments = []) {
      child = fork(new URL('serverEntry.ts', import.meta.url), [dataDirectory, ...crashArguments], {
        execArgv: ['--import', 'tsx'],
      });
      exitEvent = once(child, 'exit');
      const [port] = await once(child, 'message');
      server.api = supertest(`http://127.0.0.1:${port}`);
    },
    /** Resolves to the signal that ended the process. */
    waitForExit: async () => (await exitEvent)[1],
    killProcess() {
      child.kill('SIGKILL');
      return exitEvent;
    },
  };

  onTestFinished(async () => {
    await server.killProcess();
    server.context.db.$client.close();
    server.store.closeStore();
    rmSync(dataDirectory, { recursive: true });
  });
  await server.startProcess(crashPoint);
  return server;
}
