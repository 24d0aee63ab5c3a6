import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import pg from 'pg';
import { startEngine, storeOnEngine } from '../db/embedded/engine';
import { knownMigrations, migrateDatabase } from '../db/migrate';
import { openPostgresStore } from '../db/postgres';
import type { Store } from '../db/store';
import { serverFile } from '../paths';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** The files of a migrated database, made once for each state of the migrations and of PGlite's version. */
async function migratedTemplate(): Promise<Blob> {
  const { dependencies } = JSON.parse(readFileSync(serverFile('package.json'), 'utf8'));
  const state = JSON.stringify([knownMigrations(), dependencies['@electric-sql/pglite']]);
  const name = createHash('sha256').update(state).digest('hex').slice(0, 16);
  const file = serverFile(`../node_modules/.cache/test-database/${name}.tar`);
  if (!existsSync(file)) {
    const engine = await startEngine();
    const store = await storeOnEngine(engine, migrateDatabase);
    const files = await engine.dumpDataDir('none');
    await store.close();
    const unfinished = `${file}.${randomUUID()}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(unfinished, Buffer.from(await files.arrayBuffer()));
    renameSync(unfinished, file);
  }
  return new Blob([readFileSync(file)]);
}

export async function openMemoryStore(): Promise<Store> {
  return storeOnEngine(await startEngine({ loadDataDir: await migratedTemplate() }), migrateDatabase);
}

async function runOnServer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on a PostgreSQL server. */
export async function createTestDatabase(serverUrl = TEST_DATABASE_URL!) {
  const name = `timeline_test_${randomUUID().replaceAll('-', '')}`;
  await runOnServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runOnServer(serverUrl, `drop database ${name} with (force)`) };
}

/** A fresh, migrated database: in memory, or on the server in TEST_DATABASE_URL. Closing it discards it. */
export async function openTestStore(): Promise<Store> {
  if (!TEST_DATABASE_URL) return openMemoryStore();
  const { url, drop } = await createTestDatabase();
  const store = await openPostgresStore(url, migrateDatabase);
  return { ...store, close: () => store.close().finally(drop) };
}
