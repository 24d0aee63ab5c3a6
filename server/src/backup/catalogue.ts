import { sql } from 'drizzle-orm';
import type { Database } from '../db/store';

/** Asked of the database itself, so that a new table cannot be left out of a backup. */
export async function tableNames(db: Database): Promise<string[]> {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`)
    .orderBy(sql`tablename`);
  return tables.map(({ name }) => name);
}

/** Lets `load` fill tables in any order, with no trigger changing them. Every foreign key is checked as it is put back. Needs a transaction. */
export async function withoutKeysOrTriggers(tx: Database, load: () => Promise<void>): Promise<void> {
  const keys = await tx
    .select({
      drop: sql<string>`format('alter table %s drop constraint %I', conrelid::regclass, conname)`,
      add: sql<string>`format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))`,
    })
    .from(sql`pg_constraint`)
    .where(sql`contype = 'f' and connamespace = 'public'::regnamespace`);
  const tables = (await tableNames(tx)).map(sql.identifier);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  for (const table of tables) await tx.execute(sql`alter table ${table} disable trigger user`);
  await tx.execute(sql`set constraints all immediate`);
  await load();
  for (const table of tables) await tx.execute(sql`alter table ${table} enable trigger user`);
  for (const { add } of keys) await tx.execute(sql.raw(add));
}
