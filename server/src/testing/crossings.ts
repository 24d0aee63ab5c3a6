import { ALL_TIME } from '@timeline/core/spans';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { crossings } from '../db/schema';
import type { Database } from '../db/store';
import { loadCircle } from '../timeline/circle';

/** These people's stored crossings, and what a recompute from nothing gives. Each maps `<person> <crossing>` to its spans. */
export async function storedAndRecomputed(db: Database, userIds: string[]) {
  const [stored, recomputed] = [{}, {}];
  const rows = await db.select().from(crossings);
  for (const userId of userIds) {
    for (const { id, spans, userA, userB } of rows)
      if (userId === userA || userId === userB) stored[`${userId} ${id}`] = spans;
    for (const { id, spans } of circleAsSeen(await loadCircle(db, userId, ALL_TIME)).crossings)
      recomputed[`${userId} ${id}`] = spans;
  }
  return { stored, recomputed };
}
