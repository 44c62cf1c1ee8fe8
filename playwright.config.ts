import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_URL, PORTS, PREVIEW_URL } from './e2e/support/addresses';
import { TEXT_SCALE, toPagePoints } from './e2e/support/textScale';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

const CAPTURE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const serverOptions = { env: PORTS, timeout: 300_000, reuseExistingServer: !process.env.CI };

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Some tests advance the server's clock, which all tests share.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts' },
    ...CAPTURE_VIEWPORTS.map(viewport => ({
      name: `captures-${viewport.width}`,
      testDir: 'e2e/captures',
      testMatch: '*.capture.ts',
      use: {
        viewport: { width: toPagePoints(viewport.width), height: toPagePoints(viewport.height) },
        deviceScaleFactor: TEXT_SCALE * Number(process.env.CAPTURE_SCALE ?? 1),
      },
    })),
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm --prefix server run --silent dev -- --in-memory',
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      ...serverOptions,
      command: 'node dev/preview/serve.mjs --optimised',
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
    },
  ],
});
