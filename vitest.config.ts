import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/**/*.test.ts', 'mobile/**/*.node.test.ts'],
    globalSetup: 'server/test/build.ts',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
