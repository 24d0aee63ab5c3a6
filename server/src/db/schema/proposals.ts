import type { ProposalStatus } from '@timeline/core/proposals/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, WITH_ZONE } from './columns';
import { plans } from './plans';
import { userReference } from './users';

export const proposals = pgTable(
  'proposals',
  {
    id: uuid().primaryKey().defaultRandom(),
    proposerId: userReference(),
    title: text().notNull(),
    placeId: text(),
    windowStart: date().notNull(),
    windowEnd: date().notNull(),
    lengthDays: smallint().notNull(),
    status: text().$type<ProposalStatus>().notNull().default('open'),
    confirmedStart: date(),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    index('proposals_proposer').on(table.proposerId),
    check(
      'proposals_confirmed_whole',
      sql`status <> 'confirmed' or (confirmed_start is not null and place_id is not null)`,
    ),
  ],
);

/** The proposer and each invitee. An invitee's row goes when they stop being the proposer's friend. */
export const proposalPeople = pgTable(
  'proposal_people',
  {
    proposalId: uuid()
      .notNull()
      .references(() => proposals.id, CASCADE),
    userId: userReference(),
    /** The days they cannot do; null until they answer. Text, since the driver would read dates as timestamps. */
    unavailable: text().array(),
    /** The plan that accepting made. */
    planId: uuid().references(() => plans.id, { onDelete: 'set null' }),
    /** Known to this person alone. */
    declined: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.proposalId, table.userId] }),
    index('proposal_people_user').on(table.userId),
    index('proposal_people_plan').on(table.planId),
  ],
);
