import { once } from 'node:events';
import { expect, test } from 'vitest';
import { findUserById } from '../../src/modules/members/members.repository.js';
import { createTrader } from '../members.js';
import { createTestServer } from '../testServer.js';
import { encodeRequest, openRequest, readResponse, startListening } from './httpClient.js';

test('a write is refused when its account is deleted while its body is in transit', async () => {
  const server = createTestServer();
  const caller = createTrader(server);
  const request = encodeRequest(
    { method: 'patch', path: '/account' },
    { caller, body: { username: 'restored' }, headers: { Expect: '100-continue' } },
  );
  const clientRequest = openRequest(await startListening(server), request);
  await once(clientRequest, 'continue');

  await caller.api.delete('/account').expect(204);
  const response = await readResponse(clientRequest.end(request.payload));

  expect(response.status).toBe(401);
  expect(findUserById(server.context.db, caller.id).username).toBeNull();
});
