import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../../testing/temporary-folder';
import { serverKeys } from '../schema';
import { openStore } from '../store';

async function open(dataDir = temporaryFolder()) {
  const store = await openStore({ dataDir });
  onTestFinished(() => store.close());
  return store.db;
}

test('every commit syncs the write-ahead log before it is acknowledged', async () => {
  const dataDir = temporaryFolder();
  const db = await open(dataDir);
  const log = join(dataDir, 'database/pg_wal');
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  const sync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => sync.mockRestore());

  for (let commit = 0; commit < 50; commit++) {
    sync.mockClear();
    await db.insert(serverKeys).values({ name: `key ${commit}`, value: '' });
    expect(sync.mock.calls.some(([descriptor]) => logFiles.includes(fs.fstatSync(descriptor).ino))).toBe(
      true,
    );
  }
});

test('a folder serves one store at a time, and keeps its rows for the next', async () => {
  const dataDir = temporaryFolder();
  const first = await openStore({ dataDir });
  await first.db.insert(serverKeys).values({ name: 'kept', value: 'yes' });
  await expect(openStore({ dataDir })).rejects.toThrow(`Another process is using the data folder ${dataDir}`);
  await first.close();
  expect(await (await open(dataDir)).select().from(serverKeys)).toEqual([{ name: 'kept', value: 'yes' }]);
});

test('what an interrupted first start left behind is discarded', async () => {
  const dataDir = temporaryFolder();
  fs.mkdirSync(join(dataDir, 'database.unfinished'));
  fs.writeFileSync(join(dataDir, 'database.unfinished/PG_VERSION'), '1');
  expect(await (await open(dataDir)).$count(serverKeys)).toBe(0);
  expect(fs.readdirSync(dataDir).sort()).toEqual(['database', 'lock']);
});

test('a file in place of the folder is refused by name', async () => {
  const dataDir = join(temporaryFolder(), 'file');
  fs.writeFileSync(dataDir, '');
  await expect(openStore({ dataDir })).rejects.toThrow(`Cannot use ${dataDir} as DATA_DIR`);
});

test('a database from a newer release is refused', async () => {
  const dataDir = temporaryFolder();
  const store = await openStore({ dataDir });
  await store.db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)`,
  );
  await store.close();
  await expect(openStore({ dataDir })).rejects.toThrow('written by a newer release');
});

test('upkeep reclaims dead rows, gathers statistics and checkpoints, unasked', async () => {
  const db = await open();
  await db.execute(sql`insert into server_keys select n, repeat('x', 1000) from generate_series(1, 20000) n`);
  await db.execute(sql`delete from server_keys where name::int > 100`);

  await vi.waitFor(
    async () => {
      const { rows } = await db.execute(sql`
        select reltuples as "rowsKnownToPlanner", pg_relation_size(oid) < 1e6 as shrunk,
          (select pg_current_wal_lsn() - redo_lsn < 1e6 from pg_control_checkpoint()) as checkpointed
        from pg_class where relname = 'server_keys'`);
      expect(rows).toEqual([{ rowsKnownToPlanner: 100, shrunk: true, checkpointed: true }]);
    },
    { timeout: 60_000, interval: 500 },
  );
});
