import { readEnvironment } from './environment.js';
import { createHttpApp } from './http/httpApp.js';
import { loadStarterCatalogue } from './modules/catalogue/catalogueImport.service.js';
import { routes } from './modules/registry.js';
import { createProductionContext, productionSettingsSchema } from './productionContext.js';
import { createPayoutClaimRoute } from './providers/payments/payoutClaimPage.js';
import { startServer } from './startServer.js';

const settings = readEnvironment(productionSettingsSchema);
const context = createProductionContext(settings);
loadStarterCatalogue(context);

const httpApp = createHttpApp(context, [...routes, createPayoutClaimRoute(settings)]);
let isDraining = false;
const server = await startServer(context, (request, response) => {
  // A proxy that keeps reusing a connection would otherwise hold the server open.
  if (isDraining) {
    response.setHeader('Connection', 'close');
  }
  httpApp(request, response);
});
// The listeners stay attached: npm forwards a signal that the process may already have received.
const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
context.logger.info({ host: settings.HOST, port: server.port }, 'Listening');

context.logger.info({ signal: await stopSignal }, 'Draining');
isDraining = true;
await server.stopServer();
context.logger.info('Stopped');
