import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,mobile}/src/**/*.test.ts', 'test/{api,build}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
