import type { TipCategory } from '@timeline/core/tips/schemas';
import { sql } from 'drizzle-orm';
import { pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

// The longest names do not fit in an index entry.
const KEY_DIGEST = sql`md5(venue_key)`;

export const tips = pgTable(
  'tips',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    placeId: text().notNull(),
    venueName: text().notNull(),
    venueKey: text().notNull(),
    category: text().$type<TipCategory>().notNull(),
    note: text(),
    /** For the owner's export only. */
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [uniqueIndex('tips_owner_venue').on(table.ownerId, table.placeId, KEY_DIGEST)],
);

/** Venues that a person has ticked, which nobody else sees. */
export const shortlistedVenues = pgTable(
  'shortlisted_venues',
  {
    ownerId: userReference(),
    placeId: text().notNull(),
    venueKey: text().notNull(),
  },
  (table) => [uniqueIndex('shortlisted_venues_owner').on(table.ownerId, table.placeId, KEY_DIGEST)],
);
