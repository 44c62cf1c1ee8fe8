import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context.js';
import { handleClientError } from './http/clientErrorHandler.js';
import { startScheduler } from './jobs/scheduler.js';
import { jobs } from './modules/registry.js';
import { attachSocketServer } from './realtime/socketServer.js';
import { MINUTE_MS } from './time.js';

/** Longer than a proxy's or client's idle timeout, so neither reuses a socket that we have closed. */
const KEEP_ALIVE_TIMEOUT_MS = 3 * MINUTE_MS;

interface RunningServer {
  port: number;
  /** Finishes requests and jobs in progress, then closes the database. */
  stopServer(): Promise<void>;
}

export function createHttpServer(requestListener: RequestListener): Server {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  return httpServer.on('clientError', handleClientError);
}

/** Serves HTTP and WebSockets on the configured address, and starts the job scheduler. */
export async function startServer(
  context: AppContext,
  requestListener: RequestListener,
): Promise<RunningServer> {
  const httpServer = createHttpServer(requestListener);
  await once(httpServer.listen(context.settings.PORT, context.settings.HOST), 'listening');
  const socketServer = attachSocketServer(context, httpServer);
  const scheduler = startScheduler(context, jobs);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stopServer() {
      socketServer.closeSockets();
      await once(httpServer.close(), 'close');
      await scheduler.stopScheduling();
      context.db.$client.close();
    },
  };
}
