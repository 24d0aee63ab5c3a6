import { randomUUID } from 'node:crypto';
import { LIMITS } from '@timeline/core/limits';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { brokenConstraint } from '../db/failures';
import { plans } from '../db/schema';
import { CITY, startTestServer } from '../testing/server';

let server, ada, path;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ada = await server.member('Ada');
  path = `/plans/${randomUUID()}`;
});

const lisbon = {
  kind: 'trip',
  placeId: CITY.lisbon,
  startDate: '2027-03-10',
  endDate: '2027-03-14',
  audience: 'all',
};
const outcome = ({ status, body }) => [status, body.code];

test('a repeated PUT changes nothing, and a list left out is emptied', async () => {
  const hiddenFrom = [randomUUID()];
  const first = await ada.ok('PUT', path, { ...lisbon, hiddenFrom, baseVersion: 0 });
  expect(await ada.ok('PUT', path, { ...lisbon, hiddenFrom, baseVersion: 0 })).toEqual(first);
  expect(await ada.ok('GET', path)).toEqual(first);
  expect(await ada.ok('PUT', path, { ...lisbon, note: null })).toMatchObject({ hiddenFrom: [], version: 2 });
});

test('refusals carry the fixed codes', async () => {
  await ada.savePlan(lisbon);
  expect(outcome(await ada.call('PUT', path, { ...lisbon, startDate: '2027-03-14' }))).toEqual([
    409,
    'trip_overlap',
  ]);
  expect(
    outcome(await ada.call('PUT', path, { ...lisbon, startDate: '2027-04-01', endDate: '2027-07-01' })),
  ).toEqual([400, 'trip_too_long']);
  expect((await ada.call('PUT', path, { ...lisbon, placeId: 'atlantis' })).body).toMatchObject({
    code: 'unknown_place',
    field: 'placeId',
  });
  expect((await ada.call('PUT', path, { ...lisbon, startDate: '10/03/2027' })).body).toMatchObject({
    field: 'startDate',
    message: expect.stringContaining('YYYY-MM-DD'),
  });
});

test('a deleted plan’s id and someone else’s both answer 404', async () => {
  const ben = await server.member('Ben');
  await ada.ok('PUT', path, lisbon);
  expect([(await ben.call('PUT', path, lisbon)).status, (await ben.call('DELETE', path)).status]).toEqual([
    404, 404,
  ]);
  await ada.ok('DELETE', path);
  expect((await ada.call('PUT', path, lisbon)).status).toBe(404);
});

test('of two overlapping trips saved at once, one is refused', async () => {
  const answers = await Promise.all([1, 2].map(() => ada.call('PUT', `/plans/${randomUUID()}`, lisbon)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['trip', 'chapter'])('the database itself refuses an overlapping %s', async (kind) => {
  await ada.savePlan(lisbon);
  const row = { ...lisbon, kind, id: randomUUID(), ownerId: ada.id, countryCode: 'PT' };
  expect(await server.services.db.insert(plans).values(row).catch(brokenConstraint)).toBe(
    'plans_never_overlap',
  );
});

test('a device’s edits follow its own lost reply, never run backwards, and stop at someone else’s change', async () => {
  const chain = randomUUID();
  const eve = randomUUID();
  const edit = (step, more = {}) =>
    ada.call('PUT', path, { ...lisbon, baseVersion: 0, edit: { chain, step }, ...more });
  await edit(1);
  expect((await edit(2, { hiddenFrom: [eve] })).body.hiddenFrom).toEqual([eve]);
  expect((await edit(1)).body.hiddenFrom).toEqual([eve]);
  await ada.ok('POST', `${path}/exclusions`, { hiddenFrom: [randomUUID()] });
  expect(outcome(await edit(3))).toEqual([409, 'stale_edit']);
  expect((await ada.ok('GET', path)).hiddenFrom).toHaveLength(2);
});

test('a chapter with an end date stores its return, once, under the id asked for', async () => {
  const returnPlanId = randomUUID();
  const abroad = { ...lisbon, kind: 'chapter', endDate: '2027-09-09', returnPlanId };
  await ada.ok('PUT', path, abroad);
  const stored = await ada.ok('GET', '/plans');
  expect(stored.plans).toMatchObject([
    { endDate: '2027-03-09' },
    { endDate: '2027-09-09' },
    { id: returnPlanId, placeId: CITY.koeln, startDate: '2027-09-10', endDate: null },
  ]);
  await ada.ok('PUT', path, abroad);
  expect(await ada.ok('GET', '/plans')).toEqual(stored);
});

test('a friend gets a chapter’s dates from the days they can see, and none of its settings', async () => {
  const ben = await server.member('Ben', CITY.oslo);
  await server.befriend(ada, ben);
  await ada.ok('PUT', path, { ...lisbon, kind: 'chapter', endDate: null, note: 'Spare room' });
  await ada.trip(CITY.tokyo, '2027-03-08', '2027-03-12', { hiddenFrom: [ben.id] });
  const seen = await ben.ok('GET', path);
  expect(seen).toMatchObject({ startDate: '2027-03-13', endDate: null, note: 'Spare room' });
  expect(Object.keys(seen).join(' ')).not.toMatch(/audience|Ids|hiddenFrom|shownTo|source|version|updatedAt/);
});

test('plans stop at the stated limit, and can still be edited there', async () => {
  await ada.ok('PUT', path, lisbon);
  await server.services.db.execute(sql`
    insert into plans (id, owner_id, kind, place_id, country_code, start_date, end_date, audience)
    select gen_random_uuid(), ${ada.id}, 'trip', ${CITY.oslo}, 'NO', date '2000-01-01' + day, date '2000-01-01' + day, 'all'
    from generate_series(1, ${LIMITS.plans - 2}) day`);
  const later = { ...lisbon, startDate: '2027-06-01', endDate: '2027-06-02' };
  expect(outcome(await ada.call('PUT', `/plans/${randomUUID()}`, later))).toEqual([409, 'too_many_plans']);
  await ada.ok('PUT', path, later);
  expect((await ada.ok('GET', '/plans')).plans).toHaveLength(LIMITS.plans);
});
