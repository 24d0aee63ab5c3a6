import type { FestivalMark } from '@timeline/core/festivals/schemas';
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userReference } from './users';

/** Those that the operator has imported. Bundled ones are computed, not stored. */
export const festivals = pgTable('festivals', {
  id: text().primaryKey(),
  name: text().notNull(),
  placeId: text().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
});

export const festivalMarks = pgTable(
  'festival_marks',
  {
    userId: userReference(),
    festivalId: text().notNull(),
    state: text().$type<FestivalMark>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.festivalId] })],
);
