import { mergeSpans } from '@timeline/core/spans';
import { sql } from 'drizzle-orm';
import { disclosures } from '../db/schema';
import type { Database } from '../db/store';

export type Disclosure = typeof disclosures.$inferSelect;

const keyOf = ({ planId, friendId }: Disclosure): string => `${planId} ${friendId}`;

const asRows = (shown: Disclosure[]): ReturnType<typeof sql> =>
  sql`json_to_recordset(${JSON.stringify(shown)}::json) as given("ownerId" uuid, "friendId" uuid, "planId" uuid, "placeId" text, spans jsonb)`;

/** Adds days to those that each friend has been shown. Days are never taken away. */
export async function recordDisclosures(tx: Database, shown: Disclosure[]): Promise<void> {
  if (shown.length === 0) return;
  const earlier = await tx
    .select()
    .from(disclosures)
    .where(
      sql`(owner_id, plan_id, friend_id) in (select "ownerId", "planId", "friendId" from ${asRows(shown)})`,
    );

  const totals = new Map<string, Disclosure>();
  for (const disclosure of [...earlier, ...shown]) {
    const spans = mergeSpans([...(totals.get(keyOf(disclosure))?.spans ?? []), ...disclosure.spans]);
    totals.set(keyOf(disclosure), { ...disclosure, spans });
  }
  await tx.execute(sql`
    insert into disclosures (owner_id, friend_id, plan_id, place_id, spans) select * from ${asRows([...totals.values()])}
    on conflict (owner_id, plan_id, friend_id) do update set place_id = excluded.place_id, spans = excluded.spans`);
}
