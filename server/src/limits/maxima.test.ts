import { randomUUID } from 'node:crypto';
import { addDays } from '@timeline/core/days';
import { LIMITS } from '@timeline/core/limits';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CITY, startTestServer } from '../testing/server';

// The most plans that a save accepts is in plans.test.ts, and the most tips in tips.test.ts.

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const TRIP = {
  kind: 'trip',
  audience: 'all',
  placeId: CITY.lisbon,
  startDate: '2027-03-10',
  endDate: '2027-03-14',
};
const ids = (count) => Array.from({ length: count }, () => randomUUID());

test('with the most friends, a trip crosses them all and hides from them all, and one more is refused', async () => {
  const [ana, last, extra] = await Promise.all(
    ['Ana', 'Last', 'Extra'].map((name) => server.member(name, CITY.lisbon)),
  );
  await server.services.db.execute(sql`
    with made as (
      insert into users (handle, display_name, colour_pair_id, invite_code)
      select 'friend' || n, 'Friend ' || n, 'navy', gen_random_uuid() from generate_series(2, ${LIMITS.friends}::int) n returning id),
    homes as (
      insert into plans (id, owner_id, kind, place_id, country_code, start_date, audience)
      select gen_random_uuid(), id, 'chapter', ${CITY.oslo}, 'NO', '2026-01-01', 'all' from made)
    insert into friendships select least(id, ${ana.id}), greatest(id, ${ana.id}) from made`);
  await server.befriend(ana, last);

  await extra.post('/friends/requests', { handle: ana.handle });
  const refused = await ana.call('POST', `/friends/${extra.id}/accept`);
  expect([refused.status, refused.body.code]).toEqual([409, 'too_many_friends']);
  const { friends, incoming } = await ana.get('/friends');
  expect([friends.length, incoming.length]).toEqual([LIMITS.friends, 1]);

  const inOslo = async () => {
    const { rows, crossings } = await ana.timeline();
    return [rows.length, crossings.filter(({ bothHome }) => !bothHome).length];
  };
  const trip = await ana.savePlan({ ...TRIP, placeId: CITY.oslo });
  expect(await inOslo()).toEqual([LIMITS.friends + 1, LIMITS.friends - 1]);
  expect((await ana.get('/notifications/unread')).count).toBeGreaterThan(LIMITS.friends);
  await ana.savePlan({ ...trip, hiddenFrom: friends.map(({ id }) => id) });
  expect(await inOslo()).toEqual([LIMITS.friends + 1, 0]);
});

test('with the most plans, a new friend crosses each, the export has each, and a batch cannot add one', async () => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben', CITY.oslo)];
  await server.services.db.execute(sql`
    insert into plans (id, owner_id, kind, place_id, country_code, start_date, end_date, audience)
    select gen_random_uuid(), ${ana.id}, 'trip', ${CITY.oslo}, 'NO', date '2028-01-01' + day, date '2028-01-01' + day, 'all'
    from generate_series(2, ${LIMITS.plans}::int) day`);
  await server.befriend(ana, ben);
  expect((await ben.get('/notifications/unread')).count).toBe(LIMITS.plans - 1);
  const { plans } = await ana.get('/me/export');
  expect(plans).toHaveLength(LIMITS.plans);

  const moves = plans
    .slice(1, LIMITS.planBatch)
    .map(({ id, startDate, endDate }) => ({ planId: id, input: { ...TRIP, startDate, endDate } }));
  const { refusals } = await ana.post('/plans/batch', {
    edits: [...moves, { planId: randomUUID(), input: TRIP }],
  });
  expect(refusals.map((refusal) => refusal?.code)).toEqual([...moves.map(() => undefined), 'too_many_plans']);
});

test('lists and ranges are taken at their maximum and refused one past it', async () => {
  const ana = await server.member('Ana');
  const path = `/plans/${randomUUID()}`;
  const attempts = {
    hiddenFrom: (over) => ana.call('PUT', path, { ...TRIP, hiddenFrom: ids(LIMITS.peoplePerList + over) }),
    groupIds: (over) =>
      ana.call('PUT', path, { ...TRIP, audience: 'selected', groupIds: ids(LIMITS.groupsPerPlan + over) }),
    edits: (over) =>
      ana.call('POST', '/plans/batch', {
        edits: ids(LIMITS.planBatch + over).map((planId) => ({ planId, input: null })),
      }),
    to: (over) =>
      ana.call(
        'GET',
        `/timeline?from=2027-01-01&to=${addDays('2027-01-01', LIMITS.timelineDays - 1 + over)}`,
      ),
  };
  for (const [field, attempt] of Object.entries(attempts)) {
    expect((await attempt(0)).status, field).toBe(200);
    expect(await attempt(1)).toMatchObject({ status: 400, body: { field } });
  }
});
