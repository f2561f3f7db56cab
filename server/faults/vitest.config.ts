import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/faults/*.faults.ts'],
    globalSetup: 'server/test/build.ts',
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
