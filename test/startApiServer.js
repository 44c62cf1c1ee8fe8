const { spawn } = require('node:child_process');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** Starts the real server on in-memory SQLite. All test files share it and create their own members. */
module.exports = async function startApiServer() {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--in-memory', '--skip-demo-data'],
    {
      cwd: path.join(__dirname, '../server'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  global.apiServerProcess = serverProcess;

  for await (const line of createInterface({ input: serverProcess.stdout })) {
    if (line.startsWith('API ready at ')) {
      process.env.TEST_API_URL = line.replace('API ready at ', '');
      return;
    }
  }
  throw new Error('The API server exited before it was ready');
};
