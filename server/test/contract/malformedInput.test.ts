import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { errorSchema } from '../../src/http/schemas.js';
import { createExample } from './examples/examples.js';
import { createFixture } from './fixture.js';
import { sendRequest } from './httpClient.js';
import { applyMutation, createMutationArbitrary } from './mutations.js';
import { operations } from './operations.js';

/** Mutations per operation. */
const RUN_COUNT = Number(process.env.MALFORMED_INPUT_RUN_COUNT ?? 30);
const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

const fixture = await createFixture();

function sampleMutations(operation, example) {
  const mutations = fc.sample(createMutationArbitrary(operation, example), {
    seed: SEED * operations.length + operations.indexOf(operation),
    numRuns: RUN_COUNT,
  });
  return new Map(mutations.map(mutation => [JSON.stringify(mutation), mutation])).values();
}

function isAcceptable({ status, body }) {
  return status < 300 || (status < 500 && errorSchema.safeParse(body).success);
}

test.for(operations)(
  '$id accepts a mutated request or refuses it with a JSON 4xx',
  { timeout: TIMEOUT_MS },
  async operation => {
    const { logger } = fixture.server.context;
    const logSpies = [vi.spyOn(logger, 'warn'), vi.spyOn(logger, 'error')];
    const failures = [];
    let example = await createExample(fixture, operation);

    for (const mutation of sampleMutations(operation, example)) {
      const headers = { 'Idempotency-Key': randomUUID(), ...example.headers };
      const request = applyMutation(operation, { ...example, headers }, mutation);
      const response = await sendRequest(fixture.port, request);
      if (!isAcceptable(response)) {
        failures.push(`${response.status}: ${inspect(mutation, { maxStringLength: 80 })}`);
      }
      // A successful write consumes its example, and a refused sign-in consumes its challenge.
      if ((example.body || example.payload) && (response.status < 300 || response.status === 401)) {
        example = await createExample(fixture, operation);
      }
    }
    await fixture.server.runDueJobs();

    expect(failures).toEqual([]);
    expect(logSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
    expect({}).not.toHaveProperty('isPolluted');
  },
);
