import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

/** One row for each accepted pair. The row is also the lock on that pair's crossings. */
export const friendships = pgTable(
  'friendships',
  {
    userA: userReference(),
    userB: userReference(),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index('friendships_reverse').on(table.userB, table.userA),
    check('friendships_ordered', sql`user_a < user_b`),
  ],
);

/** Each friendship from both sides. */
export const friendLinks = pgView('friend_links', {
  userId: uuid().notNull(),
  friendId: uuid().notNull(),
}).as(
  sql`select user_a as user_id, user_b as friend_id from friendships union all select user_b, user_a from friendships`,
);

export const friendRequests = pgTable(
  'friend_requests',
  {
    fromId: userReference(),
    toId: userReference(),
    /** Met a block: pending to the asker, never shown to the person asked. */
    muted: boolean().notNull().default(false),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.fromId, table.toId] }),
    index('friend_requests_to').on(table.toId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    ownerId: userReference(),
    personId: userReference(),
    knownAs: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.personId] }),
    index('blocks_person').on(table.personId),
  ],
);

/** "Hide my trips from this person". It outlives the friendship. */
export const hideSwitches = pgTable(
  'hide_switches',
  {
    ownerId: userReference(),
    personId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.personId] }),
    index('hide_switches_person').on(table.personId),
  ],
);
