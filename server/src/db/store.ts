import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { openFolderStore } from './embedded/folder';
import { migrateDatabase, type Prepare } from './migrate';
import { openPostgresStore } from './postgres';

/** The database or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface Store {
  db: Database;
  /** Hears `pg_notify` from every process. Messages sent while a connection is down are missed. */
  listen(channel: string, onMessage: (payload: string) => void): Promise<void>;
  close(): Promise<void>;
}

export interface StoreLocation {
  databaseUrl?: string | null;
  dataDir: string;
}

/** Opens and migrates the PostgreSQL server's database if one is named, else the embedded one. */
export function openStore(
  { databaseUrl, dataDir }: StoreLocation,
  prepare: Prepare = migrateDatabase,
): Promise<Store> {
  return databaseUrl ? openPostgresStore(databaseUrl, prepare) : openFolderStore(dataDir, prepare);
}
