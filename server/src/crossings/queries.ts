import type { Span } from '@timeline/core/spans';
import { type SQL, sql } from 'drizzle-orm';
import { type AlertValues, alertValues, type NewAlert, sendOnCommit, storingAlerts } from '../alerts/store';
import type { crossings } from '../db/schema';
import { statement } from '../db/statement';
import type { Database } from '../db/store';
import type { Disclosure } from './disclosures';

export type StoredCrossing = typeof crossings.$inferSelect;

type Scope = {
  userId: string;
  friendIds: readonly string[] | null;
  ids: string[];
  startDate: string;
  endDate: string;
};

const disclosureRows = (json: SQL): SQL =>
  sql`json_to_recordset(${json}::json) as given("ownerId" uuid, "friendId" uuid, "planId" uuid, "placeId" text, spans jsonb)`;

const selectStored = statement<
  Scope & { shown: string },
  { spans: Record<string, Span[]> | null; shownBefore: Disclosure[] | null }
>(
  'stored_crossings',
  (value) => sql`
    select
      (select json_object_agg(id, spans) from (
        select id, spans from crossings
        where (user_a = ${value('userId')} or user_b = ${value('userId')})
          and start_date <= ${value('endDate')}::date and end_date >= ${value('startDate')}::date
          and (${value('friendIds', 'uuid[]')} is null or array[user_a, user_b] && ${value('friendIds', 'uuid[]')})
        union all select id, spans from crossings where id = any(${value('ids', 'text[]')})) stored) as spans,
      (select json_agg(earlier) from ${disclosureRows(value('shown'))}, lateral (
        select "ownerId", "friendId", "planId", place_id as "placeId", spans from disclosures
        where (owner_id, plan_id, friend_id) = ("ownerId", "planId", "friendId") offset 0) earlier) as "shownBefore"`,
);

/**
 * The spans, by crossing id, of a person's crossings that reach into the scope's days or are among
 * its `ids`, and what the plans in `shown` had shown those friends before.
 */
export async function readStored(
  tx: Database,
  scope: Scope,
  shown: Disclosure[],
): Promise<{ stored: Map<string, Span[]>; shownBefore: Disclosure[] }> {
  const { spans, shownBefore } = (await selectStored(tx, { ...scope, shown: JSON.stringify(shown) }))[0]!;
  return { stored: new Map(Object.entries(spans ?? {})), shownBefore: shownBefore ?? [] };
}

export interface Changes {
  found: StoredCrossing[];
  shortened: Pick<StoredCrossing, 'id' | 'startDate' | 'endDate' | 'spans'>[];
  goneIds: string[];
  shown: Disclosure[];
  alerts: NewAlert[];
}

const write = statement<{ found: string; shortened: string; goneIds: string[]; shown: string } & AlertValues>(
  'write_crossings',
  (value) => sql`
    with gone as (delete from crossings where id = any(${value('goneIds', 'text[]')})),
    shortened as (
      update crossings set start_date = given."startDate", end_date = given."endDate", spans = given.spans
      from json_to_recordset(${value('shortened')}::json) as given(id text, "startDate" date, "endDate" date, spans jsonb)
      where crossings.id = given.id),
    found as (
      insert into crossings (id, user_a, user_b, plan_a, plan_b, level, start_date, end_date, spans)
      select * from json_to_recordset(${value('found')}::json) as given(
        id text, "userA" uuid, "userB" uuid, "planA" uuid, "planB" uuid, level text, "startDate" date, "endDate" date, spans jsonb)
      on conflict (id) do update set start_date = excluded.start_date, end_date = excluded.end_date, spans = excluded.spans),
    shown as (
      insert into disclosures (owner_id, friend_id, plan_id, place_id, spans) select * from ${disclosureRows(value('shown'))}
      on conflict (owner_id, plan_id, friend_id) do update set place_id = excluded.place_id, spans = excluded.spans),
    ${storingAlerts(value)}`,
);

export async function writeChanges(
  tx: Database,
  { found, shortened, goneIds, shown, alerts }: Changes,
): Promise<void> {
  const toSend = await write(tx, {
    found: JSON.stringify(found),
    shortened: JSON.stringify(shortened),
    goneIds,
    shown: JSON.stringify(shown),
    ...alertValues(alerts),
  });
  sendOnCommit(tx, toSend);
}
