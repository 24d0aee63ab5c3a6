import type { Provider } from '@timeline/core/platform-sign-in/schemas';
import type { StoreName } from '@timeline/core/purchases/schemas';
import { boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { WITH_ZONE } from './columns';
import { userReference } from './users';

/** An Apple or Google account that signs in as this user. */
export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    userId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** The key makes one receipt belong to one account. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreName>().notNull(),
    transactionId: text().notNull(),
    userId: userReference(),
    productId: text().notNull(),
    refunded: boolean().notNull(),
    /** When the store vouched for this, so that an older copy of the receipt cannot undo a refund. */
    verifiedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index('purchases_user').on(table.userId),
  ],
);
