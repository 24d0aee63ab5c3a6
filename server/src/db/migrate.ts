import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { OperatorError } from '../operator-error';
import { serverFile } from '../paths';
import { orm } from './pool';
import type { Database } from './store';

/** What is done to a database before anything may use it. */
export type Prepare = (db: Database) => Promise<void>;

const CONFIG = { migrationsFolder: serverFile('migrations') };

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles(CONFIG);
}

/** Applies whichever of the first `count` migrations are missing, and refuses a database that is past them. */
export async function migrateTo(db: Database, count: number): Promise<void> {
  await new PgDialect().migrate(knownMigrations().slice(0, count), db._.session as PgSession, CONFIG);
  if ((await db.$count(sql`drizzle.__drizzle_migrations`)) > count) {
    throw new OperatorError('This database was written by a newer release. Run that release or a later one.');
  }
}

export const migrateDatabase: Prepare = (db) => migrateTo(db, knownMigrations().length);

/** Processes that start together take turns, so each migration runs once. */
export async function prepareDatabase(pool: pg.Pool, prepare: Prepare): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'), 0)`);
    await prepare(orm(client));
    await client.query('select pg_advisory_unlock_all()');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
