import { defineConfig } from 'vitest/config';

const ON_POSTGRES = { globalSetup: ['server/src/testing/postgres-setup.ts'] };
const CHECKS = { ...ON_POSTGRES, include: ['checks/*.test.ts'], testTimeout: 600_000, maxWorkers: 2 };

/** Chosen with `--mode`. See docs/testing.md. */
const SUITES: Record<string, object> = {
  test: { include: ['{core,server}/**/*.test.ts'] },
  postgres: {
    ...ON_POSTGRES,
    include: ['server/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'server/src/db/embedded/**'],
  },
  checks: CHECKS,
  'long-checks': { ...CHECKS, env: { LONG: '1' }, testTimeout: 3_600_000 },
};

export default defineConfig(({ mode }) => ({
  // Generous, because starting a database on two busy cores can take many seconds.
  test: { testTimeout: 120_000, hookTimeout: 120_000, ...SUITES[mode] },
}));
