import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});

export const spareCodes = pgTable(
  'spare_codes',
  {
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.codeHash] })],
);

/** Unlogged, so that counting a request costs no disk sync. */
export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp(WITH_ZONE).notNull(),
});

/** Keys that the server makes for itself and that all its processes share. */
export const serverKeys = pgTable('server_keys', {
  name: text().primaryKey(),
  value: text().notNull(),
});
