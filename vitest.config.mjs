import { defineConfig } from 'vitest/config';

const project = (name, include) => ({ extends: true, test: { name, include } });

// Server code runs here as native ES modules, worker threads included. Phone code runs in Jest.
export default defineConfig({
  test: {
    globals: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('units', ['{core,backend}/**/*.test.js', 'dev/**/*.test.mjs']),
      project('emulators', ['tests/**/*.test.mjs']),
    ],
  },
});
