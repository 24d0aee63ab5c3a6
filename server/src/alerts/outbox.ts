import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Database } from '../db/store';

const BATCHES_PER_ROUND = 200;
const LONGEST_PAUSE_SECONDS = 300;

/** A process that dies while sending leaves its alerts to the others after this long. */
export const LEASE_SECONDS = 60;

// The advisory lock hands a whole batch to one process. It lasts only as long as this statement.
const lease = statement<Record<string, never>, { id: string }>(
  'lease_alerts',
  () => sql`
    with due as materialized (
      select user_id, batch_id from alerts where send_after <= now()
      group by user_id, batch_id order by min(send_after) limit ${sql.raw(String(BATCHES_PER_ROUND))}),
    won as materialized (select * from due where pg_try_advisory_xact_lock(hashtextextended(batch_id::text, 0)))
    update alerts set send_after = now() + ${sql.raw(`interval '${LEASE_SECONDS} seconds'`)}, attempts = attempts + 1
    where send_after <= now() and (user_id, batch_id) in (select * from won)
    returning id`,
);

const settle = statement<{ ids: string[]; failedIds: string[] }>(
  'settle_alerts',
  (value) => sql`
    update alerts set send_after = case when id = any(${value('failedIds')}::uuid[])
      then now() + least(2 ^ least(attempts - 1, 20), ${sql.raw(String(LONGEST_PAUSE_SECONDS))}) * interval '1 second' end
    where id = any(${value('ids')}::uuid[])`,
);

/** Takes whole batches of the alerts that are due, and keeps other processes off them for a while. */
export const leaseDueAlerts = async (db: Database): Promise<string[]> =>
  (await lease(db, {})).map(({ id }) => id);

/** Ends a lease. The failed ones come due again after a pause that doubles with each try. */
export async function settleAlerts(db: Database, ids: string[], failedIds: string[]): Promise<void> {
  await settle(db, { ids, failedIds });
}
