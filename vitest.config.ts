import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/*.test.ts'],
    // Generous, because starting a database on two busy cores can take many seconds.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
