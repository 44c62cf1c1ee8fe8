import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { sessions } from '../../../db/schema/auth.js';
import { DAY_MS } from '../../../time.js';
import { createSession } from '../sessions.service.js';

let server, trader, secondDevice;

beforeEach(() => {
  server = createTestServer();
  trader = createTrader(server);
  secondDevice = createApiClient(server, createSession(server.context, trader).token);
});

describe('sessions', () => {
  it('stores only a hash of the token', () => {
    expect(JSON.stringify(server.context.db.select().from(sessions).all())).not.toContain(
      trader.token,
    );
  });

  it('signs out one device', async () => {
    await trader.api.delete('/auth/session').expect(204);
    await trader.api.get('/account').expect(401);
    await secondDevice.get('/account').expect(200);
  });

  it('signs out every device', async () => {
    await trader.api.delete('/auth/sessions').expect(204);
    await secondDevice.get('/account').expect(401);
  });

  it('expires after 90 days without use', async () => {
    await server.advanceClock(90 * DAY_MS);
    await trader.api.get('/account').expect(401);
  });

  it('renews on use', async () => {
    await server.advanceClock(80 * DAY_MS);
    await trader.api.get('/account');
    await server.advanceClock(80 * DAY_MS);
    await trader.api.get('/account').expect(200);
  });
});
