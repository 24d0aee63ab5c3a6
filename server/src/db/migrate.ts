import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { OperatorError } from '../operator-error';
import { serverFile } from '../paths';
import type { Database } from './store';

const migrationsFolder = serverFile('migrations');

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder });
}

async function refuseNewerSchema(db: Database): Promise<void> {
  const known = new Set(knownMigrations().map(({ folderMillis }) => String(folderMillis)));
  const applied = await db.select({ at: sql<string>`created_at` }).from(sql`drizzle.__drizzle_migrations`);
  if (applied.some(({ at }) => !known.has(at))) {
    throw new OperatorError('This database was written by a newer release. Run that release or a later one.');
  }
}

/** Processes that start together take turns, so each migration runs once. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    const db = drizzle({ client });
    await client.query(`select pg_advisory_lock(hashtext('migrations'), 0)`);
    await migrate(db, { migrationsFolder });
    await refuseNewerSchema(db);
    await client.query('select pg_advisory_unlock_all()');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
