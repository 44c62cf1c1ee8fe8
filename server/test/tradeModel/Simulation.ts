import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createDevSettings } from '../../dev/devSettings.js';
import { createStandIns } from '../../dev/standIns/standIns.js';
import { createContext } from '../../src/context.js';
import { openDatabase } from '../../src/db/database.js';
import { createId } from '../../src/db/ids.js';
import { ApiError } from '../../src/http/ApiError.js';
import { upsertAddress } from '../../src/modules/account/address.repository.js';
import { insertUpload } from '../../src/modules/media/media.repository.js';
import { formatMediaUrl } from '../../src/modules/media/media.rules.js';
import { insertUser } from '../../src/modules/members/members.repository.js';
import { expireOverdueOffers } from '../../src/modules/offers/offerExpiry.service.js';
import { outboxHandlers } from '../../src/modules/registry.js';
import { cancelOverdueTrades } from '../../src/modules/trades/tradeDeadlines.service.js';
import { saveWishlistEntry } from '../../src/modules/wishlist/wishlistEntries.service.js';
import { ADDRESS } from '../members.js';
import { createPair } from '../pairs.js';
import { createShoe } from '../shoes.js';
import { renderPlainLabel } from '../testServer.js';

const START_TIME = Date.UTC(2027, 0, 4);
const SETTINGS = createDevSettings({});
const EXPECTED_TASK_ERROR = /^Injected fault|^Transfer .* is pending/;

function openMemoryCollection() {
  const values = new Map();
  return {
    getValue: key => values.get(key),
    setValue: (key, value) => values.set(key, value),
    listValues: () => [...values.values()],
  };
}

/**
 * The real services on one in-memory database, with providers whose responses can be delayed past
 * other requests or dropped by a restart. Sequences share the database to reuse its statements.
 */
export class Simulation {
  constructor() {
    this.db = openDatabase(':memory:');
    this.resetProviders();
    this.shoes = [15_000, 42_000].map(estimatedValueCents =>
      createShoe(this, { estimatedValueCents }),
    );
    const client = this.db.$client;
    this.clearStatements = client
      .prepare(
        "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
      )
      .pluck()
      .all()
      .filter(name => !client.prepare(`SELECT 1 FROM ${name}`).get())
      .map(name => client.prepare(`DELETE FROM ${name}`));
  }

  resetProviders() {
    this.standIns = createStandIns(
      { openCollection: openMemoryCollection },
      { getTime: () => START_TIME },
      renderPlainLabel,
    );
    this.labelFiles = new Map();
    this.unexpectedErrors = [];
    this.restartServer();
  }

  /** Three traders, the last without an address, and two authenticators. */
  resetState() {
    this.resetProviders();
    this.context.transactions.runAtomically(() => {
      this.db.$client.pragma('defer_foreign_keys = ON');
      // The second pass removes counter rows that the first pass's triggers wrote.
      [...this.clearStatements, ...this.clearStatements].forEach(statement => statement.run());
    });
    this.traders = ['ana', 'ben', 'cam'].map(username => this.createUser(username, 'trader'));
    this.authenticators = ['dee', 'eli'].map(username =>
      this.createUser(username, 'authenticator'),
    );
    this.traders
      .slice(0, -1)
      .forEach(({ id }) => upsertAddress(this.db, id, { ...ADDRESS, name: id }));
    const [commonShoe, rareShoe] = this.shoes;
    const pairs = this.traders.flatMap(trader => {
      saveWishlistEntry(this.context, trader.id, rareShoe.id, [10.5]);
      return [commonShoe, commonShoe, rareShoe].map(shoe =>
        createPair(this, trader, { shoeId: shoe.id }),
      );
    });
    this.firstOwnerIds = new Map(pairs.map(pair => [pair.id, pair.ownerId]));
    this.refundableFeeKeys = new Set();
    this.refundedTradeIds = new Set();
  }

  createUser(username, role) {
    return insertUser(this.db, { id: createId(), username, role, createdAt: START_TIME });
  }

  createEvidenceUrl(ownerId) {
    const id = randomUUID();
    insertUpload(this.db, { id, ownerId, createdAt: START_TIME });
    return formatMediaUrl(id);
  }

  /** A delayed call takes effect at once, and answers only on `releaseResponses`. */
  wrapProvider(provider) {
    const wrapMethod = method => async input => {
      try {
        return await method(input);
      } finally {
        if (this.delaysNextResponse) {
          this.delaysNextResponse = false;
          await new Promise(resolve => this.delayedResponses.push(resolve));
        }
      }
    };
    return Object.fromEntries(
      Object.entries(provider).map(([name, method]) => [name, wrapMethod(method)]),
    );
  }

  releaseResponses() {
    this.delaysNextResponse = false;
    this.delayedResponses.splice(0).forEach(resolve => resolve());
  }

  /** Discards everything in memory, including requests that await a provider. */
  restartServer() {
    this.delaysNextResponse = false;
    this.delayedResponses = [];
    const recordError = ({ err }) =>
      EXPECTED_TASK_ERROR.test(err.message) || this.unexpectedErrors.push(err);
    const providers = {
      payments: this.wrapProvider(this.standIns.payments),
      shipping: this.wrapProvider(this.standIns.shipping),
      mailer: this.standIns.mailbox,
      mediaStorage: {
        writeFile: async (key, contents) => this.labelFiles.set(key, contents),
        deleteFile: async key => this.labelFiles.delete(key),
      },
    };
    const logger = { warn: recordError, error: recordError };
    this.context = createContext(
      { db: this.db, clock: this.standIns.clock, settings: SETTINGS, providers, logger },
      outboxHandlers,
    );
  }

  /** Runs `request` until it ends or awaits a delayed response. Resolves to whether it succeeded. */
  async runRequest(request) {
    let hasSucceeded = false;
    Promise.resolve()
      .then(request)
      .then(
        () => (hasSucceeded = true),
        error => error instanceof ApiError || this.unexpectedErrors.push(error),
      );
    do {
      await setImmediate();
    } while (this.context.transactions.hasBatchedWrites);
    if (this.unexpectedErrors.length > 0) {
      throw this.unexpectedErrors[0];
    }
    return hasSucceeded;
  }

  async advanceClock(durationMs) {
    this.standIns.clock.advanceTime(durationMs);
    await expireOverdueOffers(this.context);
    await cancelOverdueTrades(this.context);
    await this.runRequest(() => this.context.outbox.drainDueGroups());
  }
}
