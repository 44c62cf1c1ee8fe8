import { createContext, type AppContext } from '../../src/context.js';
import { users } from '../../src/db/schema/users.js';
import { runJobs } from '../../src/jobs/scheduler.js';
import { jobs, outboxHandlers } from '../../src/modules/registry.js';
import { HOUR_MS, type Clock } from '../../src/time.js';
import { runAsyncTransaction } from '../asyncTransaction.js';
import { renderSampleLabel } from '../standIns/sampleLabel.js';
import { createShippingStandIn } from '../standIns/shippingStandIn.js';
import type { StandIns } from '../standIns/standIns.js';
import { listCommunityEvents } from './communityEvents.js';
import { NEGOTIATIONS } from './data/negotiations.js';
import { TRADE_SCENARIOS } from './data/scenarios.js';
import { DeferredMediaStorage } from './DeferredMediaStorage.js';
import type { DemoContext, DemoEvent } from './demoContext.js';
import { listNegotiationEvents } from './offerEvents.js';
import { listCompletedScenarios, listTradeEvents } from './tradeEvents.js';

/** Oldest first, because lists sort by id and ids follow the order of creation. */
function listDemoEvents(): DemoEvent[] {
  return [
    ...listCommunityEvents(),
    ...[...listCompletedScenarios(), ...Object.values(TRADE_SCENARIOS)].flatMap(listTradeEvents),
    ...NEGOTIATIONS.flatMap(listNegotiationEvents),
  ].sort((first, second) => second.hoursAgo - first.hoursAgo);
}

function createDemoContext(
  { db, settings, providers, logger }: AppContext,
  standIns: StandIns,
  clock: Clock,
  mediaStorage: DeferredMediaStorage,
): DemoContext {
  const shipping = createShippingStandIn(
    standIns.store,
    standIns.faults,
    async (label, trackingNumber) =>
      mediaStorage.createPlaceholder(() => renderSampleLabel(label, trackingNumber)),
  );
  const context = createContext(
    {
      db,
      settings,
      clock,
      providers: {
        ...providers,
        mediaStorage,
        shipping,
        mailer: { sendMail: () => Promise.resolve() },
      },
      // The injected refund failures would each log a warning.
      logger: logger.child({}, { level: 'error' }),
    },
    outboxHandlers,
  );
  return { ...context, standIns, userIds: new Map(), photoScenes: new Map() };
}

async function replayEvents(appContext: AppContext, standIns: StandIns): Promise<void> {
  const endTime = appContext.clock.getTime();
  let currentTime = endTime;
  const mediaStorage = new DeferredMediaStorage();
  const context = createDemoContext(
    appContext,
    standIns,
    { getTime: () => currentTime },
    mediaStorage,
  );
  for (const event of listDemoEvents()) {
    currentTime = endTime - Math.round(event.hoursAgo * HOUR_MS);
    await event.applyEvent(context);
    await context.outbox.drainDueGroups();
  }
  currentTime = endTime;
  await runJobs(context, jobs);
  await mediaStorage.flushFiles(appContext.providers.mediaStorage);
}

/**
 * Replays five months of a community through the services, unless the database has a member. An
 * interrupted seed commits nothing, so the next start repeats it. Call it before serving requests.
 */
export async function seedDemoData(context: AppContext, standIns: StandIns): Promise<void> {
  if (context.db.select({ id: users.id }).from(users).get()) {
    return;
  }
  await runAsyncTransaction(context.db.$client, () =>
    standIns.store.runTransaction(() => replayEvents(context, standIns)),
  );
}
