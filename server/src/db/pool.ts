import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database } from './store';

/** A lost connection fails the query that needed it; an unheard `error` event would end the process too. */
export function ignoreConnectionError(): void {}

export function createPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool(config)
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export const orm = (client: pg.Pool | pg.PoolClient): NodePgDatabase =>
  drizzle({ client, casing: 'snake_case' });

export function databaseOn(pool: pg.Pool): Database {
  const db = orm(pool);
  const byClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // Drizzle never returns a connection whose BEGIN failed, so database restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const connection = byClient.get(client) ?? orm(client);
      byClient.set(client, connection);
      return await connection.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
