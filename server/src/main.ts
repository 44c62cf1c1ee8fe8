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

const server = await startServer(
  context,
  createHttpApp(context, [...routes, createPayoutClaimRoute(settings)]),
);
// The listeners stay attached: npm forwards a signal that the process may already have received.
const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
context.logger.info({ host: settings.HOST, port: server.port }, 'Listening');

context.logger.info({ signal: await stopSignal }, 'Draining');
await server.stopServer();
context.logger.info('Stopped');
