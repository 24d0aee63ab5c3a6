import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { AlertType } from '@timeline/core/alerts/schemas';
import type { AlertSwitches } from '@timeline/core/people/schemas';
import { type SQL, sql } from 'drizzle-orm';
import { statement, type Value } from '../db/statement';
import type { Database } from '../db/store';
import { afterCommit } from '../db/transaction';

/**
 * Tells this process's sender that alerts are waiting. Not `pg_notify`: a transaction that calls it
 * holds one lock of the whole database server until its commit is on the disk.
 */
export const outboxBell = new EventEmitter<{ ring: [] }>().setMaxListeners(0);
const ring = (): void => void outboxBell.emit('ring');

export interface NewAlert {
  userId: string;
  type: AlertType;
  friendId: string;
  subjectId: string;
  detail?: string;
  planId?: string;
  /** The switch that must be on for it to be sent. Null never sends. */
  alertSwitch: keyof AlertSwitches | null;
}

export type AlertValues = { alerts: string; batch: string };

export const alertValues = (alerts: NewAlert[]): AlertValues => ({
  alerts: JSON.stringify(alerts),
  batch: randomUUID(),
});

/**
 * The end of a `with` statement. An alert that a person has had before is left out. A batch id is
 * per person, so that two people cannot tell from theirs that one write reached both.
 */
export const storingAlerts = (value: Value<AlertValues>): SQL => sql`
    stored as (
      insert into alerts (user_id, type, friend_id, subject_id, detail, plan_id, alert_switch, batch_id, silent, send_after)
      select "userId", type, "friendId", "subjectId", coalesce(detail, ''), "planId", "alertSwitch",
        md5(${value('batch')}::text || "userId")::uuid, not wanted, case when wanted then now() end
      from json_to_recordset(${value('alerts')}::json)
        as given("userId" uuid, type text, "friendId" uuid, "subjectId" text, detail text, "planId" uuid, "alertSwitch" text),
      lateral (select coalesce((select (alert_switches -> "alertSwitch")::boolean from users where id = "userId"), false) as wanted offset 0) choice
      on conflict do nothing
      returning silent)
    select from stored where not silent limit 1`;

/** Give it the rows of a statement that ends in `storingAlerts`. */
export function sendOnCommit(tx: Database, rows: unknown[]): void {
  if (rows.length > 0) afterCommit(tx, ring);
}

const insert = statement<AlertValues>('store_alerts', (value) => sql`with ${storingAlerts(value)}`);

/** Stores the alerts of one write in its transaction. */
export async function storeAlerts(tx: Database, alerts: NewAlert[]): Promise<void> {
  if (alerts.length > 0) sendOnCommit(tx, await insert(tx, alertValues(alerts)));
}
