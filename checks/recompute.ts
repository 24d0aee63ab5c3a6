import countBy from 'lodash/countBy.js';
import { expect } from 'vitest';
import { alerts, users } from '../server/src/db/schema';
import type { Database } from '../server/src/db/store';
import { storedAndRecomputed } from '../server/src/testing/crossings';

/**
 * Works every crossing out afresh from plans and friendships, and expects the stored ones to be
 * exactly those, with one alert for each side. Every plan must lie ahead. Returns how many there are.
 */
export async function expectCrossingsOfFullRecompute(db: Database) {
  const everyone = (await db.select().from(users)).map(({ id }) => id);
  const { stored, recomputed } = await storedAndRecomputed(db, everyone);
  expect(stored).toEqual(recomputed);

  const sides = Object.keys(recomputed);
  const alertCounts = countBy(
    await db.select().from(alerts),
    ({ userId, subjectId }) => `${userId} ${subjectId}`,
  );
  expect(sides.filter((side) => alertCounts[side] !== 1)).toEqual([]);
  return sides.length / 2;
}
