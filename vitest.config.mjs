import { defineConfig } from 'vitest/config';

// Server code runs here as native ES modules, worker threads included. Phone code runs in Jest.
export default defineConfig({
  test: {
    globals: true,
    include: ['{core,backend}/**/*.test.js', '{dev,tests}/**/*.test.mjs'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
