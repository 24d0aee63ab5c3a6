import type { PingPresetId } from '@timeline/core/pings/schemas';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, WITH_ZONE } from './columns';
import { users } from './users';

export const pings = pgTable(
  'pings',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    toId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    presetId: text().$type<PingPresetId>().notNull(),
    sentAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    index('pings_pair').on(table.fromId, table.toId, table.sentAt),
    index('pings_to').on(table.toId),
  ],
);
