import { startPostgres } from './postgres';

/** Vitest's global set-up for runs on PostgreSQL: a throwaway server, unless one is named. */
export default async function setUp() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.discard;
}
