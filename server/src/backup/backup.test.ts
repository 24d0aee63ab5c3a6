import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { ALL_TIME } from '@timeline/core/spans';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { eq, getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { expect, onTestFinished, test } from 'vitest';
import { backUpToFile, moveToPostgres, restoreFromFile } from '../cli/keep-data';
import * as schema from '../db/schema';
import { openStore } from '../db/store';
import { serverFile } from '../paths';
import { CITY } from '../testing/server';
import { createTestDatabase, openTestStore, TEST_DATABASE_URL } from '../testing/store';
import { temporaryFolder } from '../testing/temporary-folder';
import { loadCircle } from '../timeline/circle';

/** Made-up people, as release 0.1.0 stored them. Every later release must open this file unchanged. */
const RELEASED = serverFile('src/backup/released/0.1.0.gz');

async function restored(file) {
  const location = { dataDir: temporaryFolder() };
  await restoreFromFile(location, file);
  return location;
}

async function everyRow(location) {
  const { db, close } = await openStore(location);
  const rows = {};
  for (const table of Object.values(schema).filter((value) => is(value, PgTable)))
    rows[getTableName(table)] = (await db.select().from(table)).map((row) => JSON.stringify(row)).sort();
  await close();
  return rows;
}

test('the database of release 0.1.0 opens with its plans, audiences and crossing', async () => {
  const { db, close } = await openStore(await restored(RELEASED));
  const [friend] = await db.select().from(schema.users).where(eq(schema.users.displayName, 'Secret friend'));
  const { rows, crossings } = circleAsSeen(await loadCircle(db, friend.id, ALL_TIME));
  const tips = await db.select().from(schema.tips);
  await close();
  const trips = rows[1].segments.filter(({ kind }) => kind === 'trip');
  expect(trips.map(({ placeId }) => placeId)).toEqual([CITY.lisbon, CITY.tokyo]);
  expect(crossings).toMatchObject([{ spans: [{ startDate: '2027-03-12', endDate: '2027-03-14' }] }]);
  expect(tips).toMatchObject([{ venueName: 'Secret café' }]);
});

test('a backup restores every row, and is refused over existing accounts', async () => {
  const first = await restored(RELEASED);
  const file = join(temporaryFolder(), 'backup.gz');
  await backUpToFile(first, file);
  const rows = await everyRow(first);
  expect(rows.photos).toHaveLength(1);
  expect(await everyRow(await restored(file))).toEqual(rows);
  await expect(restoreFromFile(first, file)).rejects.toThrow(/account/);
});

test('a damaged backup is refused in plain words, and leaves the database ready for a whole one', async () => {
  const location = { dataDir: temporaryFolder() };
  const file = join(temporaryFolder(), 'backup.gz');
  const restoring = (bytes) => (writeFileSync(file, bytes), restoreFromFile(location, file));
  const whole = readFileSync(RELEASED);
  const text = gunzipSync(whole).toString();

  await expect(restoring(whole.subarray(0, -4))).rejects.toThrow('unexpected end of file');
  await expect(restoring(text)).rejects.toThrow('as a gzipped backup');
  await expect(restoring(gzipSync(text.replace(/^users\t.*\n/m, '')))).rejects.toThrow(/damaged[^@]*$/);
  await restoring(gzipSync(`${text}\n`));
  expect((await everyRow(location)).users).toHaveLength(3);
});

test('the schema keeps nothing outside its tables, which are all that a backup holds', async () => {
  const { db, close } = await openTestStore();
  onTestFinished(close);
  const isSequenceOrStoredView = sql`relnamespace = 'public'::regnamespace and relkind in ('S', 'm')`;
  expect(await db.$count(sql`pg_class`, isSequenceOrStoredView)).toBe(0);
});

test.runIf(TEST_DATABASE_URL)('moving to PostgreSQL keeps every row', async () => {
  const embedded = await restored(RELEASED);
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await moveToPostgres({ ...embedded, databaseUrl: url });
  expect(await everyRow({ ...embedded, databaseUrl: url })).toEqual(await everyRow(embedded));
});
