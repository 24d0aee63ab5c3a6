import type { Span } from '@timeline/core/spans';
import { sql } from 'drizzle-orm';
import type { crossings } from '../db/schema';
import { statement } from '../db/statement';
import type { Database } from '../db/store';

export type StoredCrossing = typeof crossings.$inferSelect;

type Scope = {
  userId: string;
  friendIds: readonly string[] | null;
  ids: string[];
  startDate: string;
  endDate: string;
};

const selectSpans = statement<Scope, { spans: Record<string, Span[]> | null }>(
  'crossing_spans',
  (value) => sql`
    select json_object_agg(id, spans) as spans from (
      select id, spans from crossings
      where (user_a = ${value('userId')} or user_b = ${value('userId')})
        and start_date <= ${value('endDate')}::date and end_date >= ${value('startDate')}::date
        and (${value('friendIds', 'uuid[]')} is null or array[user_a, user_b] && ${value('friendIds', 'uuid[]')})
      union all select id, spans from crossings where id = any(${value('ids', 'text[]')})) stored`,
);

/** The spans, by crossing id, of a person's crossings that reach into the scope's days or are among its `ids`. */
export async function storedSpans(tx: Database, scope: Scope): Promise<Map<string, Span[]>> {
  const [row] = await selectSpans(tx, scope);
  return new Map(Object.entries(row!.spans ?? {}));
}

export type Respanned = Pick<StoredCrossing, 'id' | 'startDate' | 'endDate' | 'spans'>;

const write = statement<{ found: string; shortened: string; goneIds: string[] }>(
  'write_crossings',
  (value) => sql`
    with gone as (delete from crossings where id = any(${value('goneIds', 'text[]')})),
    shortened as (
      update crossings set start_date = given."startDate", end_date = given."endDate", spans = given.spans
      from json_to_recordset(${value('shortened')}::json) as given(id text, "startDate" date, "endDate" date, spans jsonb)
      where crossings.id = given.id)
    insert into crossings (id, user_a, user_b, plan_a, plan_b, level, start_date, end_date, spans)
    select * from json_to_recordset(${value('found')}::json) as given(
      id text, "userA" uuid, "userB" uuid, "planA" uuid, "planB" uuid, level text, "startDate" date, "endDate" date, spans jsonb)
    on conflict (id) do update set start_date = excluded.start_date, end_date = excluded.end_date, spans = excluded.spans`,
);

export async function writeCrossings(
  tx: Database,
  found: StoredCrossing[],
  shortened: Respanned[],
  goneIds: string[],
): Promise<void> {
  if (found.length + shortened.length + goneIds.length > 0)
    await write(tx, { found: JSON.stringify(found), shortened: JSON.stringify(shortened), goneIds });
}
