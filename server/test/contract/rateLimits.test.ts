import { expect, test } from 'vitest';
import { createTrader } from '../members.js';
import { createTestServer } from '../testServer.js';

function createLimitedServer(trustedProxyCount) {
  return createTestServer({
    TRUSTED_PROXY_COUNT: trustedProxyCount,
    REQUESTS_PER_MINUTE: 1,
    SIGN_IN_REQUESTS_PER_MINUTE: 1,
    EXPENSIVE_REQUESTS_PER_MINUTE: 1,
  });
}

// A proxy appends the address that it saw, so any earlier entry comes from the client.
test.for([
  [0, 'a forged header', '192.0.2.1', '192.0.2.2', 429],
  [1, 'the same client', '192.0.2.1', '192.0.2.1', 429],
  [1, 'a forged first entry', '192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
  [1, 'another address of one IPv6 subnet', '2001:db8::1', '2001:db8::2', 429],
  [1, 'another client', '192.0.2.1', '192.0.2.2', 200],
  [1, 'another IPv4-mapped client', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  [1, 'a client whose address another forged', '192.0.2.2, 192.0.2.1', '192.0.2.2', 200],
])(
  'with TRUSTED_PROXY_COUNT=%i and %s, “%s” then “%s” gives %i',
  async ([proxyCount, , firstHeader, secondHeader, expectedStatus]) => {
    const { api } = createLimitedServer(proxyCount);
    await api.post('/auth/apple/nonce').set('X-Forwarded-For', firstHeader).expect(200);

    const response = await api.post('/auth/apple/nonce').set('X-Forwarded-For', secondHeader);

    expect(response.status).toBe(expectedStatus);
  },
);

test('a member’s count follows them across addresses', async () => {
  const { api } = createTrader(createLimitedServer(1));
  await api.get('/account').set('X-Forwarded-For', '192.0.2.1').expect(200);

  const response = await api.get('/account').set('X-Forwarded-For', '192.0.2.2').expect(429);

  expect(response.body).toEqual({ code: 'rate_limited', message: expect.any(String) });
  expect(response.headers).toHaveProperty('retry-after');
});

test('members who share an address have separate counts', async () => {
  const server = createLimitedServer(0);
  await createTrader(server).api.get('/account').expect(200);

  expect((await createTrader(server).api.get('/account')).status).toBe(200);
});

test('requests with unknown tokens share their address’s count', async () => {
  const { api } = createLimitedServer(0);
  await api.get('/account').auth('first', { type: 'bearer' }).expect(401);

  expect((await api.get('/account').auth('second', { type: 'bearer' })).status).toBe(429);
});

test('a session does not reset its address’s sign-in count', async () => {
  const server = createLimitedServer(0);
  await server.api.post('/auth/apple/nonce').expect(200);

  expect((await createTrader(server).api.post('/auth/verify')).status).toBe(429);
});

test('the expensive limit is shared by its operations, and leaves the others available', async () => {
  const { api } = createTrader(createLimitedServer(0));
  await api.get('/exports/closet').expect(200);

  expect((await api.post('/imports/preview')).status).toBe(429);
  expect((await api.get('/account')).status).toBe(200);
});
