// These tests pin the Limits table in docs/deployment.md. Change the two together.
import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { importRequestSchema } from '../../src/modules/imports/imports.schemas.js';
import { settingsSchema } from '../../src/settings.js';
import { createTrader } from '../members.js';
import { createTestServer } from '../testServer.js';
import { openSocket, sendRequest, startListening } from './httpClient.js';
import { operations } from './operations.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const server = createTestServer({}, afterAll);
const port = await startListening(server, afterAll);
const trader = createTrader(server);

function listOperationIds(predicate) {
  return operations
    .filter(({ route }) => predicate(route))
    .map(({ id }) => id)
    .sort();
}

test.for([
  ['/offers', 64 * KILOBYTE],
  ['/imports', 8 * MEGABYTE],
  ['/webhooks/payments', MEGABYTE],
])('%s reads a body of at most %i bytes, after decompression', async ([path, maxBytes]) => {
  const postBody = byteCount =>
    trader.api
      .post(path)
      .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
      .serialize(body => body)
      .send(gzipSync('{}'.padEnd(byteCount)));

  expect([401, 422]).toContain((await postBody(maxBytes)).status);
  expect(await postBody(maxBytes + 1)).toMatchObject({
    status: 413,
    body: { code: 'body_too_large' },
  });
});

test('only imports, uploads and webhooks have their own body limit', () => {
  expect(listOperationIds(route => route.maxBodyBytes || route.customBody)).toEqual([
    'importPairs',
    'previewImport',
    'receivePaymentWebhook',
    'receiveShippingWebhook',
    'receiveSupportWebhook',
    'uploadPhoto',
  ]);
});

test.for([
  ['rows', 1, { rows: Array(10_000).fill(0) }],
  ['cells', 202, { rows: Array(10).fill(Array(1000).fill(0)) }],
  ['mapped fields', 202, { rows: [], mapping: Array(10_000).fill(0) }],
  ['corrections', 5002, { rows: [], corrections: Array(10_000).fill(0) }],
])(
  'an import with 10,000 invalid %s yields at most %i validation issues',
  ([, maxIssueCount, body]) => {
    expect(importRequestSchema.safeParse(body).error.issues.length).toBeLessThanOrEqual(
      maxIssueCount,
    );
  },
);

test('a URL over 16 KB is refused in JSON', async () => {
  const path = `/health?${'x'.repeat(16 * KILOBYTE)}`;

  expect(await sendRequest(port, { path })).toMatchObject({
    status: 431,
    body: { code: 'headers_too_large' },
  });
});

test('invalid HTTP is refused in JSON', async () => {
  const request = { path: '/health', headers: { 'Content-Length': 'many' } };

  expect(await sendRequest(port, request)).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

test.for([
  ['SIGN_IN_REQUESTS_PER_MINUTE', 20],
  ['EXPENSIVE_REQUESTS_PER_MINUTE', 90],
  ['REQUESTS_PER_MINUTE', 1200],
])('%s defaults to %i', ([name, expectedValue]) => {
  expect(settingsSchema.shape[name].parse(undefined)).toBe(expectedValue);
});

test('the sign-in rate covers the documented operations', () => {
  expect(listOperationIds(route => route.rateLimit === 'signIn')).toEqual([
    'createAppleNonce',
    'createPasskeyRegistrationOptions',
    'createPasskeySignInOptions',
    'sendSignInCode',
    'signInWithApple',
    'signInWithPasskey',
    'verifySignInCode',
  ]);
});

test('the expensive rate covers the documented operations', () => {
  expect(listOperationIds(route => route.rateLimit === 'expensive')).toEqual([
    'changeTradeAddress',
    'exportCloset',
    'importPairs',
    'previewImport',
    'reportMember',
    'resubmitUnlistedShoe',
    'sendSupportMessage',
    'submitUnlistedShoe',
    'uploadPhoto',
  ]);
});

test('a member’s eleventh socket is closed', async () => {
  for (let socketCount = 0; socketCount < 10; socketCount += 1) {
    await once(await openSocket(port, trader), 'message');
  }

  const [closeCode] = await once(await openSocket(port, trader), 'close');

  expect(closeCode).toBe(4429);
});

test('a socket that has not authenticated after 5 seconds is closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const socket = await openSocket(port);

  vi.advanceTimersByTime(5000);

  expect((await once(socket, 'close'))[0]).toBe(4401);
});

test('an import of more than 500,000 cells is refused', async () => {
  const rows = Array(2501).fill(Array(200).fill(''));
  const { body } = await trader.api.post('/imports/preview').send({ rows }).expect(422);
  expect(body.message).toContain('500,000 cells');
});
