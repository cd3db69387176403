import { defineConfig } from 'vitest/config';

/** They replace a module, which takes a process that has not loaded it yet. */
const mocking = ['src/database/durable-pglite.test.ts', 'src/compare/choose-options.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
    unstubEnvs: true,
    globalSetup: 'testing/global-setup.ts',
    projects: [
      // Loading the server and compiling PGlite anew for each file would double the run.
      {
        extends: true,
        test: { name: 'server', include: ['src/**/*.test.ts'], exclude: mocking, isolate: false },
      },
      { extends: true, test: { name: 'mocking', include: mocking } },
    ],
  },
});
