import { createDevRoutes } from '../../dev/routes/devRoutes.js';
import { createHttpApp } from '../../src/http/httpApp.js';
import { routes } from '../../src/modules/registry.js';
import { startServer } from '../../src/startServer.js';
import { openDiskServer } from './diskServer.js';

const [dataDirectory, crashTiming, crashOperation] = process.argv.slice(2);
const { context, standIns } = openDiskServer(dataDirectory);

if (crashOperation) {
  const { payments } = context.providers;
  const callProvider = payments[crashOperation];
  payments[crashOperation] = async input => {
    if (crashTiming === 'after') {
      await callProvider(input);
    }
    process.kill(process.pid, 'SIGKILL');
  };
}

const httpApp = createHttpApp(context, [...routes, ...createDevRoutes(standIns)]);
const { port } = await startServer(context, httpApp);
process.once('disconnect', () => process.exit());
process.send(port);
