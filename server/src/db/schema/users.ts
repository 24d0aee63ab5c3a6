import type { AlertSwitches } from '@timeline/core/people/schemas';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, CASCADE, WITH_ZONE } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  /** Null until onboarding. */
  handle: text().unique(),
  displayName: text().notNull().default(''),
  /** Changes with each new photo, so that its address does too. */
  photoId: uuid(),
  birthdayDay: smallint(),
  birthdayMonth: smallint(),
  colourPairId: text().notNull(),
  plusOwned: boolean().notNull().default(false),
  inviteCode: text().notNull().unique('users_invite_code_unique'),
  alertSwitches: jsonb()
    .$type<AlertSwitches>()
    .notNull()
    .default({ cityCrossings: true, countryCrossings: true, pings: true, requests: true, groupTrips: true }),
  createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  /** A trigger draws a new one whenever their plans change. It would betray a hidden edit, so it is never sent. */
  plansStamp: uuid().notNull().defaultRandom(),
});

/** A column that names a user. Its row goes when they do. */
export const userReference = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, CASCADE);

export const photos = pgTable('photos', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  full: bytes().notNull(),
  thumbnail: bytes().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    id: uuid().notNull().defaultRandom(),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);
