import { ALL_TIME } from '@timeline/core/spans';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { crossings } from '../db/schema';
import type { Database } from '../db/store';
import { loadCircle } from '../timeline/circle';

/** These people's stored crossings, and what a recompute from nothing gives. Each maps a crossing's id to its spans. */
export async function storedAndRecomputed(db: Database, userIds: string[]) {
  const rows = (await db.select().from(crossings)).filter(({ userA }) => userIds.includes(userA));
  const recomputed = {};
  for (const id of userIds) {
    for (const crossing of circleAsSeen(await loadCircle(db, id, ALL_TIME)).crossings)
      recomputed[crossing.id] = crossing.spans;
  }
  return { stored: Object.fromEntries(rows.map(({ id, spans }) => [id, spans])), recomputed };
}
