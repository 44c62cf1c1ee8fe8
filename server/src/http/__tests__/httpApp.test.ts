import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createTrader } from '../../../test/members.js';
import { createTestServer } from '../../../test/testServer.js';
import { findUserById, updateUser } from '../../modules/members/members.repository.js';
import { publishEvent } from '../../realtime/events.js';
import { ApiError } from '../ApiError.js';
import { createHttpApp } from '../httpApp.js';

/** Serves one route that increments `followerCount`, publishes an event, and can then throw. */
function createCounterApp({ managesTransactions = false, settings = {} } = {}) {
  const server = createTestServer(settings);
  const trader = createTrader(server);
  const events = [];
  server.context.events.on('memberEvent', (_userIds, event) => events.push(event));
  const getCount = () => findUserById(server.context.db, trader.id).followerCount;
  const route = {
    method: 'post',
    path: '/counter',
    access: 'trader',
    body: z.object({ shouldFail: z.boolean().optional() }),
    response: z.object({ count: z.int() }),
    managesTransactions,
    handler({ context, user, body }) {
      updateUser(context.db, user.id, { followerCount: getCount() + 1 });
      publishEvent(context, [user.id], { type: 'trade.updated', tradeId: '1' });
      if (body.shouldFail) {
        throw new ApiError(409, 'conflict', 'Conflict.');
      }
      return { count: getCount() };
    },
  };
  const api = supertest(createHttpApp(server.context, [route]));
  const postCounter = () => api.post('/counter').auth(trader.token, { type: 'bearer' });
  return { postCounter, getCount, events };
}

describe('a write handler that throws', () => {
  it('rolls back its changes', async () => {
    const { postCounter, getCount } = createCounterApp();
    await postCounter().send({ shouldFail: true }).expect(409);
    expect(getCount()).toBe(0);
  });

  it('publishes no event', async () => {
    const { postCounter, events } = createCounterApp();
    await postCounter().send({ shouldFail: true });
    await postCounter().send({});
    expect(events).toHaveLength(1);
  });
});

describe.each([false, true])(
  'Idempotency-Key with managesTransactions = %s',
  managesTransactions => {
    it('applies concurrent duplicates once', async () => {
      const { postCounter } = createCounterApp({ managesTransactions });
      const responses = await Promise.all(
        [1, 2, 3].map(() => postCounter().set('Idempotency-Key', 'a').send({})),
      );
      expect(responses.map(response => response.body.count)).toEqual([1, 1, 1]);
    });

    it('refuses the key on a different body', async () => {
      const { postCounter } = createCounterApp({ managesTransactions });
      await postCounter().set('Idempotency-Key', 'a').send({});
      await postCounter().set('Idempotency-Key', 'a').send({ shouldFail: false }).expect(422);
    });
  },
);

describe('refusals', () => {
  it('reports malformed JSON', async () => {
    const { body } = await createCounterApp().postCounter().type('json').send('{"a":').expect(400);
    expect(body.code).toBe('malformed_request');
  });

  it('reports a body over the limit', async () => {
    const { body } = await createCounterApp()
      .postCounter()
      .send({ padding: 'x'.repeat(70_000) })
      .expect(413);
    expect(body.code).toBe('body_too_large');
  });

  it('reports the rate limit', async () => {
    const { postCounter } = createCounterApp({ settings: { REQUESTS_PER_MINUTE: 1 } });
    await postCounter().send({}).expect(200);
    const { body } = await postCounter().send({}).expect(429);
    expect(body.code).toBe('rate_limited');
  });
});
