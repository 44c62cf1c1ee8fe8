import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createContext } from '../src/context.js';
import { DATABASE_FILE_NAME, openDatabase } from '../src/db/database.js';
import { createHttpApp } from '../src/http/httpApp.js';
import { loadStarterCatalogue } from '../src/modules/catalogue/catalogueImport.service.js';
import { outboxHandlers, routes } from '../src/modules/registry.js';
import { createSmtpMailer } from '../src/providers/mail/smtpMailer.js';
import { startServer } from '../src/startServer.js';
import { systemClock } from '../src/time.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createDevSettings } from './devSettings.js';
import { createDevRoutes } from './routes/devRoutes.js';
import { startSmtpListener } from './standIns/smtpListener.js';
import { createDevProviders, createStandIns } from './standIns/standIns.js';
import { StandInStore } from './standIns/StandInStore.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const { values: options } = parseArgs({
  options: {
    'in-memory': { type: 'boolean' },
    'skip-demo-data': { type: 'boolean' },
  },
});

const temporaryDirectory = options['in-memory']
  ? mkdtempSync(join(tmpdir(), 'crosslace-'))
  : undefined;
const settings = createDevSettings({
  ...process.env,
  ...(temporaryDirectory && { DATA_DIRECTORY: temporaryDirectory }),
});
mkdirSync(settings.DATA_DIRECTORY, { recursive: true });

function getDatabasePath(fileName: string): string {
  return temporaryDirectory ? ':memory:' : join(settings.DATA_DIRECTORY, fileName);
}

const standIns = createStandIns(new StandInStore(getDatabasePath('stand-ins.sqlite')), systemClock);
const smtpListener = await startSmtpListener(standIns.mailbox);
const mailer = createSmtpMailer({
  SMTP_URL: smtpListener.url,
  MAIL_FROM: 'Crosslace <hello@crosslace.test>',
});
const context = createContext(
  {
    db: openDatabase(getDatabasePath(DATABASE_FILE_NAME)),
    clock: standIns.clock,
    settings,
    providers: createDevProviders(standIns, settings.DATA_DIRECTORY, mailer),
  },
  outboxHandlers,
);
loadStarterCatalogue(context);
if (!options['skip-demo-data']) {
  await seedDemoData(context, standIns);
}

const devApp = express()
  .use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600, exposedHeaders: 'Date' }))
  .use((_request, response, next) => {
    // The app's countdowns follow this header, so it must show the adjustable clock.
    response.set('Date', new Date(context.clock.getTime()).toUTCString());
    next();
  })
  .use(createHttpApp(context, [...routes, ...createDevRoutes(standIns)]));

const server = await startServer(context, devApp).catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${settings.PORT} is in use. Stop the other process or set PORT.`
      : error,
  );
  process.exit(1);
});
console.log(`API ready at http://${settings.HOST}:${server.port}`);

async function shutDown(): Promise<void> {
  await server.stopServer();
  if (temporaryDirectory) {
    rmSync(temporaryDirectory, { recursive: true });
  }
  process.exit(0);
}

process.once('SIGINT', () => void shutDown());
process.once('SIGTERM', () => void shutDown());
