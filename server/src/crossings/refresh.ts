import { ALL_TIME, mergeSpans, outerSpan, type Span, withoutSpan } from '@timeline/core/spans';
import type { Crossing } from '@timeline/core/timeline/schemas';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import isEqual from 'lodash/isEqual.js';
import type { Database } from '../db/store';
import type { Services } from '../services';
import { loadCircle } from '../timeline/circle';
import { alertsFor } from './alerts';
import { disclosuresOf, totalled } from './disclosures';
import { readStored, type StoredCrossing, writeChanges } from './queries';
import { sidesOf } from './sides';

export interface Reach {
  /** The only days that the write can have changed. */
  days?: Span;
  /** The only people with whom it can have changed anything. */
  friendIds?: readonly string[];
}

export function asStored(
  userId: string,
  { id, level, spans, friendId, myPlanId, friendPlanId }: Crossing,
): StoredCrossing {
  const sides =
    userId < friendId
      ? { userA: userId, planA: myPlanId, userB: friendId, planB: friendPlanId }
      : { userA: friendId, planA: friendPlanId, userB: userId, planB: myPlanId };
  return { id, level, spans, ...sides, ...outerSpan(spans) };
}

/**
 * Brings a person's stored crossings into line with their plans and friends, and stores the alerts for new ones.
 * Call it in the transaction of the write, with a lock from `./locks` held.
 */
export async function refreshCrossings(
  tx: Database,
  services: Pick<Services, 'gazetteer' | 'now'>,
  userId: string,
  { days = ALL_TIME, friendIds }: Reach = {},
): Promise<void> {
  const circle = await loadCircle(tx, userId, days, friendIds);
  const inReach = circleAsSeen(circle).crossings;
  const ids = inReach.map(({ id }) => id);
  const { stored, shownBefore } = await readStored(
    tx,
    { userId, friendIds: friendIds ?? null, ids, ...days },
    disclosuresOf(sidesOf(circle, inReach)),
  );
  const outOfReach = (id: string): Span[] => withoutSpan(stored.get(id) ?? [], days);
  const isChanged = ({ id, spans }: Pick<Crossing, 'id' | 'spans'>): boolean =>
    !isEqual(stored.get(id), spans);

  const found = inReach.map((crossing) => ({
    ...crossing,
    spans: mergeSpans([...outOfReach(crossing.id), ...crossing.spans]),
  }));
  const foundIds = new Set(ids);
  const rest = [...stored.keys()]
    .filter((id) => !foundIds.has(id))
    .map((id) => ({ id, spans: outOfReach(id) }))
    .filter(isChanged);
  const sides = sidesOf(circle, found);

  await writeChanges(tx, {
    found: found.filter(isChanged).map((crossing) => asStored(userId, crossing)),
    shortened: rest
      .filter(({ spans }) => spans.length > 0)
      .map((left) => ({ ...left, ...outerSpan(left.spans) })),
    goneIds: rest.filter(({ spans }) => spans.length === 0).map(({ id }) => id),
    shown: totalled([...shownBefore, ...disclosuresOf(sides)]),
    alerts: alertsFor(services, sides, stored),
  });
}
