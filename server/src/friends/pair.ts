import type { AlertType } from '@timeline/core/alerts/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import { lockPeople } from '../crossings/locks';
import { refreshCrossings } from '../crossings/refresh';
import { alerts } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import type { Services } from '../services';

/** Changes what two people are to each other, and their crossings with it. */
export function changePair<T>(
  services: Services,
  userId: string,
  otherId: string,
  change: (tx: Database) => Promise<T>,
): Promise<T> {
  return inTransaction(services.db, async (tx) => {
    await lockPeople(tx, [userId, otherId]);
    const result = await change(tx);
    await refreshCrossings(tx, services, userId, { friendIds: [otherId] });
    return result;
  });
}

export async function dropAlerts(
  tx: Database,
  userId: string,
  friendId: string,
  types: AlertType[],
): Promise<void> {
  await tx
    .delete(alerts)
    .where(and(eq(alerts.userId, userId), eq(alerts.friendId, friendId), inArray(alerts.type, types)));
}
