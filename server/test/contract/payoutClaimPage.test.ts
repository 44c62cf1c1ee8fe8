import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { createHttpApp } from '../../src/http/httpApp.js';
import { createPayoutClaimRoute } from '../../src/providers/payments/payoutClaimPage.js';
import { createTestServer } from '../testServer.js';

const HYPERSWITCH_URL = 'https://pay.example.com';
const { context } = createTestServer({}, afterAll);
const api = supertest(createHttpApp(context, [createPayoutClaimRoute({ HYPERSWITCH_URL })]));

test.for([
  'https://example.org/payout_link/1',
  'https://pay.example.com.example.org/payout_link/1',
  'https://pay.example.com@example.org/payout_link/1',
  'https://example.org\\@pay.example.com/payout_link/1',
  'https://example.org/#https://pay.example.com/payout_link/1',
  'https://pay.example.com:8443/payout_link/1',
  'http://pay.example.com/payout_link/1',
  'https://pay.example.com/payout_link/../payments/redirect',
  'https://pay.example.com/payout_link/%2e%2e/payments/redirect',
  'blob:https://pay.example.com/payout_link/1',
  'javascript://pay.example.com/payout_link/1',
  'data:text/html,https://pay.example.com/payout_link/1',
  '//example.org/payout_link/1',
  '',
])('neither frames nor redirects to “%s”', async link => {
  const response = await api.get('/payout-claim').query({ link });

  expect([404, 422]).toContain(response.status);
  expect(response.type).toBe('application/json');
});

test('refuses a second link after a permitted one', async () => {
  const link = [`${HYPERSWITCH_URL}/payout_link/1`, 'https://example.org'];

  expect((await api.get('/payout-claim').query({ link })).status).toBe(422);
});

async function readPageHeaders() {
  const link = `${HYPERSWITCH_URL}/payout_link/1`;
  return (await api.get('/payout-claim').query({ link }).expect(200)).headers;
}

test('confines its frame to the provider’s origin', async () => {
  expect((await readPageHeaders())['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", `frame-src ${HYPERSWITCH_URL}`]),
  );
});

test('cannot be framed by another site', async () => {
  expect((await readPageHeaders())['x-frame-options']).toBe('SAMEORIGIN');
});
