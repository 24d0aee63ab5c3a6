import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, WITH_ZONE } from './columns';
import { users } from './users';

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
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    admin: boolean().notNull().default(false),
    joinedAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);
