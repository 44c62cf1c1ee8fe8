import { join } from 'node:path';
import { createDevSettings } from '../../dev/devSettings.js';
import { createDevProviders, createStandIns } from '../../dev/standIns/standIns.js';
import { StandInStore } from '../../dev/standIns/StandInStore.js';
import { createContext } from '../../src/context.js';
import { DATABASE_FILE_NAME, openDatabase } from '../../src/db/database.js';
import { outboxHandlers } from '../../src/modules/registry.js';
import { systemClock } from '../../src/time.js';

/** The server process and its test both open `dataDirectory`, the test to add and read records. */
export function openDiskServer(dataDirectory) {
  const store = new StandInStore(join(dataDirectory, 'stand-ins.sqlite'));
  const standIns = createStandIns(store, systemClock);
  const dependencies = {
    db: openDatabase(join(dataDirectory, DATABASE_FILE_NAME)),
    clock: standIns.clock,
    settings: createDevSettings({ DATA_DIRECTORY: dataDirectory, PORT: 0 }),
    providers: createDevProviders(standIns, dataDirectory),
  };
  return { store, standIns, context: createContext(dependencies, outboxHandlers) };
}
