import { eq, sql } from 'drizzle-orm';
import { date, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openTestStore } from '../testing/store';

const samples = pgTable('samples', { id: integer().primaryKey(), firstDay: date(), extra: jsonb() });
let store;

beforeAll(async () => {
  store = await openTestStore();
  await store.db.execute(sql`create table samples (id int primary key, first_day date, extra jsonb)`);
  await store.db.insert(samples).values({ id: 1, firstDay: '2027-03-28', extra: { city: 'Köln' } });
});
afterAll(() => store.close());

test('days come back as strings, from typed and from raw queries', async () => {
  expect(await store.db.select().from(samples).where(eq(samples.id, 1))).toEqual([
    { id: 1, firstDay: '2027-03-28', extra: { city: 'Köln' } },
  ]);
  const { rows } = await store.db.execute(sql`select first_day from samples where id = 1`);
  expect(rows).toEqual([{ first_day: '2027-03-28' }]);
});

test('a prepared query keeps working after other queries fail', async () => {
  const byId = store.db
    .select({ id: samples.id })
    .from(samples)
    .where(eq(samples.id, sql.placeholder('id')))
    .prepare('sample_by_id');
  for (let round = 0; round < 20; round++) {
    expect(await byId.execute({ id: 1 })).toEqual([{ id: 1 }]);
    await expect(byId.execute({ id: 'one' })).rejects.toMatchObject({ cause: { code: '22P02' } });
    await expect(store.db.insert(samples).values({ id: 1 })).rejects.toMatchObject({
      cause: { code: '23505' },
    });
    await expect(store.db.execute(sql`select nonsense`)).rejects.toMatchObject({ cause: { code: '42703' } });
  }
});

test('a failed transaction leaves nothing, and takes nothing from the queries beside it', async () => {
  const failing = store.db.transaction(async (tx) => {
    await tx.insert(samples).values({ id: 2 });
    await tx.insert(samples).values({ id: 1 });
  });
  const outcomes = await Promise.allSettled([failing, store.db.insert(samples).values({ id: 3 })]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await store.db.select({ id: samples.id }).from(samples).orderBy(samples.id)).toEqual([
    { id: 1 },
    { id: 3 },
  ]);
});

test('large values go in and come out whole', async () => {
  const text = 'ü'.repeat(2_000_000);
  const { rows } = await store.db.execute(sql`select ${text}::text as text`);
  expect(rows[0].text === text).toBe(true);
});

test('listeners hear committed messages only', async () => {
  const heard = [];
  await store.listen('news', (payload) => heard.push(payload));
  await store.db
    .transaction(async (tx) => {
      await tx.execute(sql`select pg_notify('news', 'undone')`);
      tx.rollback();
    })
    .catch(() => {});
  await store.db.execute(sql`select nonsense`).catch(() => {});
  await store.db.transaction((tx) => tx.execute(sql`select pg_notify('news', 'kept')`));
  await vi.waitFor(() => expect(heard).toEqual(['kept']), 10_000);
});
