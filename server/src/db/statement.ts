import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './store';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

/** SQL for a hot path: built once, planned once for each connection, and usable inside a transaction. */
export function statement<Values extends Record<string, unknown>, Row = never>(
  name: string,
  build: (value: (key: keyof Values & string) => Placeholder) => SQL,
): Statement<Values, Row> {
  const query = dialect.sqlToQuery(build(sql.placeholder));
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}
