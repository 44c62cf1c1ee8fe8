import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { attachSocketServer } from '../../src/realtime/socketServer.js';
import { createHttpServer } from '../../src/startServer.js';

/** Serves a test server's HTTP routes and WebSocket on loopback, and resolves to the port. */
export async function startListening(server, registerCleanup = onTestFinished) {
  const httpServer = createHttpServer(server.httpApp).listen(0, '127.0.0.1');
  // An idle timeout can close a connection just as the client reuses it.
  httpServer.keepAliveTimeout = 0;
  const socketServer = attachSocketServer(server.context, httpServer);
  registerCleanup(() => {
    socketServer.closeSockets();
    httpServer.close().closeAllConnections();
  });
  await once(httpServer, 'listening');
  return httpServer.address().port;
}

/** Turns an example into the argument of `sendRequest`. */
export function encodeRequest(operation, example) {
  const { caller, params, query, body, payload, headers, signPayload } = example;
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  return {
    method: operation.method,
    path: query ? `${path}?${new URLSearchParams(query)}` : path,
    headers: {
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    payload: payload ?? JSON.stringify(body),
    signPayload,
  };
}

/** Unlike supertest and fetch, `node:http` sends `path` and `payload` without normalising them. */
export function openRequest(port, { method, path, headers, payload = '', signPayload }) {
  return createRequest({
    host: '127.0.0.1',
    port,
    method,
    path,
    headers: { ...headers, ...signPayload?.(payload) },
  });
}

export async function readResponse(clientRequest) {
  const [response] = await once(clientRequest, 'response');
  const text = await readText(response);
  const contentType = response.headers['content-type']?.split(';')[0];
  const body = contentType === 'application/json' ? JSON.parse(text) : undefined;
  return { status: response.statusCode, contentType, text, body };
}

export function sendRequest(port, request) {
  return readResponse(openRequest(port, request).end(request.payload));
}

/** Sends the authentication message if `member` is given. */
export async function openSocket(port, member) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/socket`);
  await once(socket, 'open');
  if (member) {
    socket.send(JSON.stringify({ type: 'authenticate', token: member.token }));
  }
  return socket;
}
