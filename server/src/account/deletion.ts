import { eq, sql } from 'drizzle-orm';
import { wakeApps } from '../alerts/waiting-apps';
import { dropCodes } from '../auth/codes';
import { lockPeople, lockPersonAndFriendships } from '../crossings/locks';
import { plans, rateCounts, users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { leaveAllGroups } from '../groups/membership';
import type { Services } from '../services';

/** Removes an account at once and whole. Whatever has a foreign key to the user goes with that row; the rest is here. */
export async function deleteAccount({ db, keyedHash }: Services, userId: string): Promise<void> {
  await inTransaction(db, async (tx) => {
    const namesThem = sql`selected_ids || hidden_from || shown_to <> '{}'
      and selected_ids || hidden_from || shown_to @> array[${userId}::uuid]`;
    const owners = await tx.selectDistinct({ id: plans.ownerId }).from(plans).where(namesThem);
    await lockPeople(tx, [userId, ...owners.map(({ id }) => id)]);
    await lockPersonAndFriendships(tx, userId);
    await leaveAllGroups(tx, userId);
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();

    // The versions stay as they are, so that an edit which a friend has under way is not taken for stale.
    await tx.execute(sql`
      update plans set
        selected_ids = array_remove(selected_ids, ${userId}::uuid),
        hidden_from = array_remove(hidden_from, ${userId}::uuid),
        shown_to = array_remove(shown_to, ${userId}::uuid)
      where ${namesThem}`);

    const emailHash = user?.email && keyedHash(user.email);
    if (emailHash) await dropCodes(tx, emailHash);
    await tx
      .delete(rateCounts)
      .where(sql`split_part(${rateCounts.key}, ':', 2) in (${userId}, ${emailHash ?? userId})`);
  });
  // Their other devices learn at once that they are signed out.
  await wakeApps(db, [userId]);
}
