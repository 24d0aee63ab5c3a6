import type { PingPresetId } from '@timeline/core/pings/schemas';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

export const pings = pgTable(
  'pings',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: userReference(),
    toId: userReference(),
    presetId: text().$type<PingPresetId>().notNull(),
    sentAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    index('pings_pair').on(table.fromId, table.toId, table.sentAt),
    index('pings_to').on(table.toId),
  ],
);
