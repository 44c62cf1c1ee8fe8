import { once } from 'node:events';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient, createTrader } from '../../../test/members.js';
import { createTestServer } from '../../../test/testServer.js';
import { createSession } from '../../modules/auth/sessions.service.js';
import { publishEvent } from '../events.js';
import { attachSocketServer } from '../socketServer.js';

let server, trader, socketUrl;

beforeEach(async () => {
  server = createTestServer();
  trader = createTrader(server);
  const httpServer = server.httpApp.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const socketServer = attachSocketServer(server.context, httpServer);
  socketUrl = `ws://127.0.0.1:${httpServer.address().port}/socket`;
  onTestFinished(() => {
    socketServer.closeSockets();
    httpServer.close();
  });
});

async function openSocket(firstMessage) {
  const socket = new WebSocket(socketUrl);
  await once(socket, 'open');
  socket.send(firstMessage);
  return socket;
}

async function readMessage(socket) {
  return JSON.parse((await once(socket, 'message'))[0]);
}

async function readCloseCode(socket) {
  return (await once(socket, 'close'))[0];
}

async function openAuthenticatedSocket({ token }) {
  const socket = await openSocket(JSON.stringify({ type: 'authenticate', token }));
  expect(await readMessage(socket)).toEqual({ type: 'ready' });
  return socket;
}

function publishTradeUpdate(member, tradeId) {
  publishEvent(server.context, [member.id], { type: 'trade.updated', tradeId });
}

it('sends a member only their own events', async () => {
  const socket = await openAuthenticatedSocket(trader);
  publishTradeUpdate(createTrader(server), 'theirs');
  publishTradeUpdate(trader, 'mine');
  expect(await readMessage(socket)).toEqual({ type: 'trade.updated', tradeId: 'mine' });
});

it.each(['{"token":"unknown"}', 'null', 'not JSON'])(
  'closes a socket that opens with %s',
  async message => {
    expect(await readCloseCode(await openSocket(message))).toBe(4401);
  },
);

it('closes a socket that sends a message over the size limit', async () => {
  expect(await readCloseCode(await openSocket('x'.repeat(2000)))).toBe(1009);
});

it('closes the socket when its session signs out', async () => {
  const closeCode = readCloseCode(await openAuthenticatedSocket(trader));
  await trader.api.delete('/auth/session');
  expect(await closeCode).toBe(4401);
});

it('keeps the socket open when another device signs out', async () => {
  const socket = await openAuthenticatedSocket(trader);
  await createApiClient(server, createSession(server.context, trader).token).delete(
    '/auth/session',
  );
  publishTradeUpdate(trader, 'mine');
  expect((await readMessage(socket)).tradeId).toBe('mine');
});
