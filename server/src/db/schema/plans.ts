import type { Audience, PlanKind, PlanSource } from '@timeline/core/plans/schemas';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

/** The migrations add exclusion constraints: neither an owner's trips nor their chapters may overlap. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    kind: text().$type<PlanKind>().notNull(),
    placeId: text().notNull(),
    countryCode: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    audience: text().$type<Audience>().notNull(),
    selectedIds: uuid().array().notNull().default([]),
    groupIds: uuid().array().notNull().default([]),
    hiddenFrom: uuid().array().notNull().default([]),
    shownTo: uuid().array().notNull().default([]),
    note: text(),
    arrivalTime: text(),
    flightNumber: text(),
    festivalId: text(),
    source: text().$type<PlanSource>().notNull().default('manual'),
    returnsFromId: uuid(),
    version: integer().notNull().default(1),
    editChain: uuid(),
    editStep: integer(),
    updatedAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    index('plans_owner').on(table.ownerId, table.startDate),
    index('plans_naming_people')
      .using('gin', sql`(selected_ids || hidden_from || shown_to)`)
      .where(sql`selected_ids || hidden_from || shown_to <> '{}'`),
    check('plans_dates_ordered', sql`end_date >= start_date`),
    check('plans_trips_end', sql`kind = 'chapter' or end_date is not null`),
  ],
);

/** Keeps a late edit from bringing a deleted plan back. */
export const deletedPlans = pgTable(
  'deleted_plans',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
  },
  (table) => [index('deleted_plans_owner').on(table.ownerId)],
);
