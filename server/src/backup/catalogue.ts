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

/** Lets `load` fill tables in any order. Every foreign key is checked as it is put back. Needs a transaction. */
export async function withoutForeignKeys(tx: Database, load: () => Promise<void>): Promise<void> {
  const keys = await tx
    .select({
      drop: sql<string>`format('alter table %s drop constraint %I', conrelid::regclass, conname)`,
      add: sql<string>`format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))`,
    })
    .from(sql`pg_constraint`)
    .where(sql`contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await tx.execute(sql`set constraints all immediate`);
  await load();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}
