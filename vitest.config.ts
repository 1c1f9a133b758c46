import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,server,mobile}/src/**/*.test.ts',
      'test/{api,build,crashes,guards,integration,partners,production,simulation,upgrade}/**/*.test.ts',
    ],
    globalSetup: ['test/support/template-database.ts', 'test/support/built-server.ts'],
    isolate: false,
    // A test can take 30 of the 100 connections that PostgreSQL allows by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
