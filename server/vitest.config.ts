import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Each test builds its own server, so files can share one import of the application.
    isolate: false,
    restoreMocks: true,
    slowTestThreshold: 10_000,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
