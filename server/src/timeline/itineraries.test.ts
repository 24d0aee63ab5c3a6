import { randomUUID } from 'node:crypto';
import { ALL_TIME } from '@timeline/core/spans';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plans } from '../db/schema';
import { CITY, startTestServer } from '../testing/server';
import { loadCircle } from './circle';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function friendsWithTrip() {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
  await server.befriend(ada, ben);
  const trip = await ben.trip(CITY.lisbon, '2027-03-10', '2027-03-14');
  const tripsSeen = async () =>
    (await ada.timeline()).rows[1].segments
      .filter(({ kind }) => kind === 'trip')
      .map(({ placeId }) => placeId);
  expect(await tripsSeen()).toEqual([CITY.lisbon]);
  return { ada, ben, tripsSeen, isTrip: eq(plans.id, trip.id) };
}

test('plans that anything else hides, adds or deletes are never answered from memory', async () => {
  const { db } = server.services;
  const { ada, tripsSeen, isTrip } = await friendsWithTrip();
  const [hidden] = await db
    .update(plans)
    .set({ hiddenFrom: [ada.id] })
    .where(isTrip)
    .returning();
  expect(await tripsSeen()).toEqual([]);

  const april = { id: randomUUID(), startDate: '2027-04-01', endDate: '2027-04-02' };
  await db.insert(plans).values({ ...hidden, ...april, placeId: CITY.porto, hiddenFrom: [] });
  expect(await tripsSeen()).toEqual([CITY.porto]);

  await db.delete(plans).where(eq(plans.id, april.id));
  expect(await tripsSeen()).toEqual([]);
});

test('a change that was read and then rolled back is never shown', async () => {
  const { ben, tripsSeen, isTrip } = await friendsWithTrip();
  const undone = server.services.db.transaction(async (tx) => {
    await tx.update(plans).set({ placeId: CITY.porto }).where(isTrip);
    const { viewer } = await loadCircle(tx, ben.id, ALL_TIME);
    throw new Error(viewer.stays.map(({ plan }) => plan.placeId).join());
  });
  await expect(undone).rejects.toThrow(CITY.porto);
  expect(await tripsSeen()).toEqual([CITY.lisbon]);
});
