// Starts the API, Metro for a phone and the browser preview. Ctrl-C stops all three.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const { PORT = '4000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(settingName, port) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop the other process or set ${settingName}.`),
  );
  await once(server.close(), 'close');
}

if (!existsSync(new URL('../server/node_modules/tsx', import.meta.url))) {
  exitWithMessage('The server’s packages are missing. Run: npm ci --prefix server');
}
for (const [settingName, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
  await assertPortIsFree(settingName, port);
}

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              http://localhost:${PORT}
  Metro (phone)    http://localhost:${METRO_PORT}
`);

concurrently(
  [
    { name: 'api', command: 'npm --prefix server run --silent dev' },
    { name: 'metro', command: `react-native start --port ${Number(METRO_PORT)} --no-interactive` },
    { name: 'preview', command: 'node dev/preview/serve.mjs' },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => process.exit(1));
