import { colourPair, FREE_COLOUR_PAIR_IDS } from '@timeline/core/people/colour-pairs';
import { COLOURS_PRODUCT_ID, type Receipt } from '@timeline/core/purchases/schemas';
import { badInput, conflict, Refusal } from '@timeline/core/refusal';
import { and, eq, lt, lte, ne, not } from 'drizzle-orm';
import { lockPeople } from '../crossings/locks';
import { purchases, users } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import { logFailure } from '../log';
import { userById } from '../people/queries';
import type { Services } from '../services';

/** Unlocks or locks a person's colours by their recorded purchases. Locking takes away a paid pair in use. */
async function applyPurchases(tx: Database, { settings }: Services, userId: string): Promise<void> {
  await lockPeople(tx, [userId]);
  const honoured = settings.production ? ne(purchases.store, 'local') : undefined;
  const plusOwned =
    (await tx.$count(purchases, and(eq(purchases.userId, userId), not(purchases.refunded), honoured))) > 0;
  const keepsPair = plusOwned || colourPair((await userById(tx, userId)).colourPairId).free;
  await tx
    .update(users)
    .set({ plusOwned, colourPairId: keepsPair ? undefined : FREE_COLOUR_PAIR_IDS[0] })
    .where(eq(users.id, userId));
}

/** Checks a receipt with its store and records it, once. Refuses unless it unlocks this person's colours. */
export async function recordReceipt(
  services: Services,
  userId: string,
  { store, token }: Receipt,
): Promise<void> {
  const check = services.receiptCheckers[store];
  if (!check)
    throw badInput('store_not_set_up', 'This server does not take purchases from that store.', 'store');
  const { transactionId, state, verifiedAt, acknowledge } = await check(token, services.now());
  if (state === 'pending')
    throw conflict(
      'purchase_pending',
      'Your payment has not gone through yet. The colours unlock once it has.',
    );

  const recorded = await inTransaction(services.db, async (tx) => {
    const news = { refunded: state === 'refunded', verifiedAt };
    await tx
      .insert(purchases)
      .values({ store, transactionId, userId, productId: COLOURS_PRODUCT_ID, ...news })
      .onConflictDoUpdate({
        target: [purchases.store, purchases.transactionId],
        set: news,
        setWhere: news.refunded
          ? lte(purchases.verifiedAt, verifiedAt)
          : lt(purchases.verifiedAt, verifiedAt),
      });
    const [row] = await tx
      .select()
      .from(purchases)
      .where(and(eq(purchases.store, store), eq(purchases.transactionId, transactionId)));
    await applyPurchases(tx, services, row!.userId);
    return row!;
  });

  if (recorded.refunded)
    throw conflict('purchase_refunded', 'That purchase was refunded, so it no longer unlocks the colours.');
  if (recorded.userId !== userId)
    throw conflict(
      'receipt_taken',
      'That purchase belongs to another account. Sign in to that one to use it.',
    );
  // The app acknowledges too, and so does the next restore.
  await acknowledge?.().catch((error) => logFailure('Acknowledging a purchase', error));
}

/** Play drops a refunded purchase from the phone's list, so only asking about the recorded ones can find the refund. */
export async function recheckPurchases(services: Services, userId: string): Promise<void> {
  const fromPlay = await services.db
    .select({ store: purchases.store, token: purchases.transactionId })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), eq(purchases.store, 'google'), not(purchases.refunded)));
  for (const receipt of fromPlay) {
    await recordReceipt(services, userId, receipt).catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
    });
  }
  await inTransaction(services.db, (tx) => applyPurchases(tx, services, userId));
}
