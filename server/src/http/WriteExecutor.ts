import { hash } from 'node:crypto';
import type { Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import type { IdempotencyRecordRow } from '../db/schema/infrastructure.js';
import { KeyedMutex } from '../KeyedMutex.js';
import { DAY_MS } from '../time.js';
import { ApiError } from './ApiError.js';
import {
  deleteIdempotencyRecordsBefore,
  findIdempotencyRecord,
  insertIdempotencyRecord,
} from './idempotency.repository.js';
import { parseInput } from './validation.js';

const RECORD_RETENTION_MS = DAY_MS;

export const idempotencyKeySchema = z
  .string()
  .max(128, 'Idempotency-Key is over 128 characters.')
  .optional();

type RequestIdentity = Pick<IdempotencyRecordRow, 'userId' | 'key' | 'requestHash'>;

interface Write {
  request: Request;
  userId: string | undefined;
  /** The validated body. An undeclared field of the raw one can be too deep to serialise. */
  body: unknown;
}

function identifyRequest({ request, userId, body }: Write): RequestIdentity | undefined {
  const key = parseInput(idempotencyKeySchema, request.get('Idempotency-Key'));
  if (!key || !userId) {
    return undefined;
  }
  return {
    userId,
    key,
    requestHash: hash('sha256', JSON.stringify([request.method, request.originalUrl, body])),
  };
}

/** Runs write handlers. A request that repeats a successful one's `Idempotency-Key` gets its result. */
export class WriteExecutor {
  private readonly mutex = new KeyedMutex();

  constructor(private readonly context: AppContext) {}

  runInTransaction(write: Write, handler: () => unknown): Promise<unknown> {
    const identity = identifyRequest(write);
    return this.context.transactions.runInBatch(() => {
      if (!identity) {
        return handler();
      }
      const record = this.findRecord(identity);
      return record ? record.response : this.saveResponse(identity, handler());
    });
  }

  runWithoutTransaction(write: Write, handler: () => unknown): unknown {
    const identity = identifyRequest(write);
    if (!identity) {
      return handler();
    }
    return this.mutex.runExclusively(`${identity.userId}:${identity.key}`, async () => {
      const record = this.findRecord(identity);
      return record ? record.response : this.saveResponse(identity, await handler());
    });
  }

  private findRecord({
    userId,
    key,
    requestHash,
  }: RequestIdentity): IdempotencyRecordRow | undefined {
    const record = findIdempotencyRecord(this.context.db, userId, key);
    if (record && record.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'idempotency_key_reused',
        'This Idempotency-Key belongs to a different request.',
      );
    }
    return record;
  }

  private saveResponse(identity: RequestIdentity, response: unknown): unknown {
    const { db, clock } = this.context;
    insertIdempotencyRecord(db, {
      ...identity,
      response: response ?? null,
      createdAt: clock.getTime(),
    });
    return response;
  }
}

export function purgeIdempotencyRecords({ db, clock }: AppContext): void {
  deleteIdempotencyRecordsBefore(db, clock.getTime() - RECORD_RETENTION_MS);
}
