import type { AlertType } from '@timeline/core/alerts/schemas';
import type { AlertSwitches } from '@timeline/core/people/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

/** The list of alerts and the outbox in one. Its text is built when it is read or sent. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    type: text().$type<AlertType>().notNull(),
    /** The other person that it is about. */
    friendId: userReference(),
    /** The crossing, ping, group or proposal. One subject alerts a person once. */
    subjectId: text().notNull(),
    /** A ping's words, a group's name or a proposal's title. */
    detail: text().notNull().default(''),
    /** For a crossing, the alerted person's own plan. */
    planId: uuid(),
    /** Shared by the alerts of one write, which arrive as one notification. */
    batchId: uuid().notNull(),
    /** Switched off or already over when made: never sent, and kept so that it does not alert later. */
    silent: boolean().notNull(),
    /** Checked again when it is sent. */
    alertSwitch: text().$type<keyof AlertSwitches>(),
    /** The sessions whose device has shown it. */
    shownOn: uuid().array().notNull().default([]),
    /** When to try sending next. Null once there is nothing more to send. */
    sendAfter: timestamp(WITH_ZONE),
    attempts: integer().notNull().default(0),
    read: boolean().notNull().default(false),
    createdAt: timestamp(WITH_ZONE)
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    uniqueIndex('alerts_once').on(table.userId, table.subjectId, table.type, table.friendId),
    index('alerts_newest').on(table.userId, table.createdAt),
    index('alerts_unread')
      .on(table.userId)
      .where(sql`not read`),
    index('alerts_friend').on(table.friendId),
    index('alerts_unsent')
      .on(table.sendAfter)
      .where(sql`send_after is not null`),
  ],
);
