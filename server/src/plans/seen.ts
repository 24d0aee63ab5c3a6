import type { Plan, SeenPlan } from '@timeline/core/plans/schemas';
import { spanOf } from '@timeline/core/spans';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { seenPlan } from '@timeline/core/visibility/seen-plan';
import type { Database } from '../db/store';
import { loadCircle } from '../timeline/circle';
import { planById } from './queries';

/** The whole plan for its owner, the visible part for anyone else, and null alike for unseen and missing. */
export function planAsSeenBy(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Plan | Omit<SeenPlan, 'place'> | null> {
  // One snapshot: otherwise an edit between the two reads could pair a hidden version's details with an open one's days.
  return db.transaction(
    async (tx) => {
      const plan = await planById(tx, id);
      if (!plan || plan.ownerId === viewerId) return plan ?? null;
      const circle = await loadCircle(tx, viewerId, spanOf(plan), [plan.ownerId]);
      return seenPlan(plan, circleAsSeen(circle).rows[1]!.segments, circle.others[0]!.bond);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
