import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './store';

const dialect = new PgDialect({ casing: 'snake_case' });

type ListType = 'uuid[]' | 'text[]';

export type Value<Values> = (key: keyof Values & string, listType?: ListType) => SQL;

export type Statement<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

/** A list is hidden from the planner, which on seeing a short one would plan every call afresh. */
const value = (key: string, listType?: ListType): SQL =>
  listType
    ? sql`(select ${sql.placeholder(key)}::${sql.raw(listType)})::${sql.raw(listType)}`
    : sql`${sql.placeholder(key)}`;

/** SQL for a hot path: built once, planned once for each connection, and usable inside a transaction. */
export function statement<Values extends Record<string, unknown>, Row = never>(
  name: string,
  build: (value: Value<Values>) => SQL,
): Statement<Values, Row> {
  const query = dialect.sqlToQuery(build(value));
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}
