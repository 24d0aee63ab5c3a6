import { boolean, index, pgTable, primaryKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, WITH_ZONE } from './columns';
import { userReference } from './users';

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  inviteCode: text().notNull().unique('groups_invite_code_unique'),
  createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
});

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, CASCADE),
    userId: userReference(),
    admin: boolean().notNull().default(false),
    joinedAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);

/** A person's latest request to join a group. */
export const joinRequests = pgTable(
  'join_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, CASCADE),
    userId: userReference(),
    status: text().$type<'pending' | 'approved' | 'declined'>().notNull().default('pending'),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    unique('join_requests_once').on(table.groupId, table.userId),
    index('join_requests_user').on(table.userId),
  ],
);
