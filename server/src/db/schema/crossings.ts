import type { Span } from '@timeline/core/spans';
import type { CrossingLevel } from '@timeline/core/timeline/schemas';
import { date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from './users';

/** `userA` is the lower id and owns `planA`. */
export const crossings = pgTable(
  'crossings',
  {
    id: text().primaryKey(),
    userA: userReference(),
    userB: userReference(),
    planA: uuid().notNull(),
    planB: uuid().notNull(),
    level: text().$type<CrossingLevel>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    spans: jsonb().$type<Span[]>().notNull(),
  },
  (table) => [
    index('crossings_user_a').on(table.userA, table.endDate, table.startDate),
    index('crossings_user_b').on(table.userB, table.endDate, table.startDate),
  ],
);

/** Every day of a crossing-only plan that a friend has been shown. It outlives the crossing and the plan. */
export const disclosures = pgTable(
  'disclosures',
  {
    ownerId: userReference(),
    friendId: userReference(),
    planId: uuid().notNull(),
    placeId: text().notNull(),
    spans: jsonb().$type<Span[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.planId, table.friendId] }),
    index('disclosures_friend').on(table.friendId),
  ],
);
