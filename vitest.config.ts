import { defineConfig } from 'vitest/config';

const POSTGRES = ['server/src/testing/postgres-setup.ts'];

/** Chosen with `--mode`. See docs/testing.md. */
const SUITES: Record<string, object> = {
  test: { include: ['{core,server}/**/*.test.ts'] },
  postgres: {
    include: ['server/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'server/src/db/embedded/**'],
    globalSetup: POSTGRES,
  },
};

export default defineConfig(({ mode }) => ({
  // Generous, because starting a database on two busy cores can take many seconds.
  test: { testTimeout: 120_000, hookTimeout: 120_000, ...SUITES[mode] },
}));
