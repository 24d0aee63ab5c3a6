import { ALL_TIME } from '@timeline/core/spans';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { expect } from 'vitest';
import { alerts, crossings, users } from '../server/src/db/schema';
import type { Database } from '../server/src/db/store';
import { loadCircle } from '../server/src/timeline/circle';

/**
 * Works every crossing out afresh from plans and friendships, and expects the stored ones to be
 * exactly those, with one alert for each side. Every plan must lie ahead. Returns how many there are.
 */
export async function expectCrossingsOfFullRecompute(db: Database) {
  const afresh = [];
  for (const { id: userId } of await db.select().from(users)) {
    const { crossings: found } = circleAsSeen(await loadCircle(db, userId, ALL_TIME));
    afresh.push(...found.map(({ id, spans }) => ({ side: `${userId} ${id}`, spans })));
  }
  const stored = (await db.select().from(crossings)).flatMap(({ id, userA, userB, spans }) =>
    [userA, userB].map((userId) => ({ side: `${userId} ${id}`, spans })),
  );
  const bySide = (a, b) => a.side.localeCompare(b.side);
  expect(stored.sort(bySide)).toEqual(afresh.sort(bySide));

  const alertCounts = new Map();
  for (const { userId, subjectId } of await db.select().from(alerts)) {
    const side = `${userId} ${subjectId}`;
    alertCounts.set(side, (alertCounts.get(side) ?? 0) + 1);
  }
  expect(afresh.filter(({ side }) => alertCounts.get(side) !== 1)).toEqual([]);
  return afresh.length / 2;
}
