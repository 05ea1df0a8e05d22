import { defineConfig } from 'vitest/config';

const EMULATOR_SETUP = ['test/support/startEmulators.ts'];

export default defineConfig({
  test: {
    maxWorkers: Number(process.env.DAYLIT_WORKERS ?? 2),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,src,functions,console,dev,bench,test/release}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['test/rules/**/*.test.ts'],
          globalSetup: EMULATOR_SETUP,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{server,contracts}/**/*.test.ts'],
          globalSetup: EMULATOR_SETUP,
          setupFiles: ['test/support/closeTestServers.ts'],
          // Tests are isolated by project id, so files can share a worker's loaded modules.
          isolate: false,
          restoreMocks: true,
        },
      },
    ],
  },
});
