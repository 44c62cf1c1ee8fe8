import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createDevSettings } from '../dev/devSettings.js';
import { createDevRoutes } from '../dev/routes/devRoutes.js';
import { createDevProviders, createStandIns } from '../dev/standIns/standIns.js';
import { StandInStore } from '../dev/standIns/StandInStore.js';
import { createContext } from '../src/context.js';
import { openDatabase } from '../src/db/database.js';
import { createHttpApp } from '../src/http/httpApp.js';
import { runJobs } from '../src/jobs/scheduler.js';
import { jobs, outboxHandlers, routes } from '../src/modules/registry.js';

const START_TIME = Date.UTC(2027, 0, 4, 12);

/** A real PDF costs more than the rest of a test. The production test renders real ones. */
export const renderPlainLabel = async label => Buffer.from(JSON.stringify(label));

/**
 * The real application on in-memory SQLite, with stand-in providers and a stopped clock. No
 * scheduler runs: a test calls `runDueJobs` or `advanceClock`.
 */
export function openTestServer(settingOverrides = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'crosslace-test-'));
  const store = new StandInStore(':memory:');
  const standIns = createStandIns(store, { getTime: () => START_TIME }, renderPlainLabel);
  const context = createContext(
    {
      db: openDatabase(':memory:'),
      clock: standIns.clock,
      settings: createDevSettings({
        DATA_DIRECTORY: dataDirectory,
        LOG_LEVEL: 'error',
        ...settingOverrides,
      }),
      providers: createDevProviders(standIns, dataDirectory),
    },
    outboxHandlers,
  );
  const httpApp = createHttpApp(context, [...routes, ...createDevRoutes(standIns)]);

  const runDueJobs = () => runJobs(context, jobs);
  return {
    context,
    standIns,
    httpApp,
    /** An HTTP client without a session. */
    api: supertest(httpApp),
    runDueJobs,
    advanceClock(durationMs) {
      standIns.clock.advanceTime(durationMs);
      return runDueJobs();
    },
    closeServer() {
      context.db.$client.close();
      store.closeStore();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

/** A test server that closes when the test finishes. Pass `afterAll` for one that a file shares. */
export function createTestServer(settingOverrides, registerCleanup = onTestFinished) {
  const server = openTestServer(settingOverrides);
  registerCleanup(server.closeServer);
  return server;
}
