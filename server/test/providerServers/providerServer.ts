import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** A loopback HTTP server for `router` that records requests. It closes when the test finishes. */
export async function startProviderServer(router) {
  const requests = [];
  let nextWriteFault;

  const app = express().use(
    express.json(),
    (request, response, next) => {
      requests.push({ method: request.method, path: request.path, body: request.body });
      if (request.method !== 'POST' || !nextWriteFault) {
        return next();
      }
      const fault = nextWriteFault;
      nextWriteFault = undefined;
      fault(request, response, next);
    },
    router,
  );
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests,
    /** The next POST has no effect, and gets an error response that quotes the request. */
    failNextWrite(status = 503) {
      nextWriteFault = ({ originalUrl, headers, body }, response) =>
        response.status(status).json({ originalUrl, headers, body });
    },
    /** The next POST takes effect, but gets no response. */
    timeOutNextWrite() {
      nextWriteFault = (_request, response, next) => {
        response.json = () => response;
        next();
      };
    },
    /** The next POST is handled twice, and gets the second response. */
    duplicateNextWrite() {
      nextWriteFault = (request, response, next) => {
        response.json = () => {
          delete response.json;
          next();
        };
        router(request, response, next);
      };
    },
  };
}

/** Adapts the `{ body, headers }` of a webhook request to an adapter's `readWebhook`. */
export function toWebhook({ body, headers }) {
  return { body: Buffer.from(body), getHeader: name => headers[name] };
}

export function postWebhook(api, providerName, { body, headers }) {
  return api.post(`/webhooks/${providerName}`).type('json').set(headers).send(body);
}
