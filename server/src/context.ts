import { EventEmitter } from 'node:events';
import { pino, type Logger } from 'pino';
import type { Database } from './db/database.js';
import { TransactionManager } from './db/TransactionManager.js';
import { Outbox, type OutboxHandlers } from './jobs/Outbox.js';
import type { Providers } from './providers/providers.js';
import type { ServerEvents } from './realtime/events.js';
import type { Settings } from './settings.js';
import type { Clock } from './time.js';

/** Everything that a service depends on. Each entry point builds one. */
export interface AppContext {
  db: Database;
  clock: Clock;
  settings: Settings;
  providers: Providers;
  logger: Logger;
  transactions: TransactionManager;
  outbox: Outbox;
  events: EventEmitter<ServerEvents>;
}

export type ContextDependencies = Pick<AppContext, 'db' | 'clock' | 'settings' | 'providers'> & {
  logger?: Logger;
};

export function createContext(
  dependencies: ContextDependencies,
  outboxHandlers: OutboxHandlers,
): AppContext {
  const context: AppContext = {
    ...dependencies,
    logger: dependencies.logger ?? pino({ level: dependencies.settings.LOG_LEVEL }),
    transactions: new TransactionManager(dependencies.db),
    outbox: new Outbox(() => context, outboxHandlers),
    events: new EventEmitter(),
  };
  return context;
}
