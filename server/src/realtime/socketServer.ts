import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { AppContext } from '../context.js';
import { findSessionUser } from '../modules/auth/sessions.service.js';
import { SECOND_MS } from '../time.js';

const SOCKET_PATH = '/socket';
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const TOO_MANY_SOCKETS_CLOSE_CODE = 4429;
const AUTHENTICATION_TIMEOUT_MS = 5 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const MAX_MESSAGE_BYTES = 1024;
const MAX_SOCKETS_PER_USER = 10;

interface Connection {
  socket: WebSocket;
  token: string;
  hasAnsweredPing: boolean;
}

interface SocketServer {
  closeSockets(): void;
}

function readToken(message: string): string {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return '';
  }
}

/**
 * The client's first message is `{"type":"authenticate","token":"…"}`, which keeps the token out
 * of URLs and proxy logs. The server answers `{"type":"ready"}`, then sends member events.
 */
export function attachSocketServer(context: AppContext, httpServer: Server): SocketServer {
  const server = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const connectionsByUserId = new Map<string, Set<Connection>>();

  function authenticateSocket(socket: WebSocket, token: string): void {
    const userId = findSessionUser(context, token)?.id;
    if (!userId) {
      socket.close(UNAUTHENTICATED_CLOSE_CODE);
      return;
    }
    const connections = connectionsByUserId.get(userId) ?? new Set();
    if (connections.size >= MAX_SOCKETS_PER_USER) {
      socket.close(TOO_MANY_SOCKETS_CLOSE_CODE);
      return;
    }
    const connection: Connection = { socket, token, hasAnsweredPing: true };
    connectionsByUserId.set(userId, connections.add(connection));
    socket.on('pong', () => {
      connection.hasAnsweredPing = true;
    });
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByUserId.delete(userId);
      }
    });
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  server.on('connection', socket => {
    const timeout = setTimeout(
      () => socket.close(UNAUTHENTICATED_CLOSE_CODE),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('error', () => socket.terminate());
    socket.on('close', () => clearTimeout(timeout));
    socket.once('message', message => {
      clearTimeout(timeout);
      authenticateSocket(socket, readToken(message.toString()));
    });
  });

  context.events.on('memberEvent', (userIds, event) => {
    for (const userId of userIds) {
      connectionsByUserId.get(userId)?.forEach(({ socket }) => socket.send(JSON.stringify(event)));
    }
  });

  context.events.on('sessionsRevoked', userId => {
    for (const { socket, token } of connectionsByUserId.get(userId) ?? []) {
      if (!findSessionUser(context, token)) {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    }
  });

  const heartbeat = setInterval(() => {
    connectionsByUserId.forEach(connections => connections.forEach(checkHeartbeat));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    closeSockets() {
      clearInterval(heartbeat);
      server.clients.forEach(socket => socket.terminate());
      server.close();
    },
  };
}

function checkHeartbeat(connection: Connection): void {
  if (connection.hasAnsweredPing) {
    connection.hasAnsweredPing = false;
    connection.socket.ping();
  } else {
    connection.socket.terminate();
  }
}
