import { randomUUID } from 'node:crypto';
import { LIMITS } from '@timeline/core/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { proposals } from '../db/schema';
import { formGroup } from '../testing/groups';
import { CITY, startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const JUNE = { title: 'Surf weekend', windowStart: '2027-06-01', windowEnd: '2027-06-10', lengthDays: 2 };

/** Ada proposes to Ben and Cal, who are not friends of each other. */
async function proposed(more = {}) {
  const [ada, ben, cal] = [
    await server.member('Ada'),
    await server.member('Ben', CITY.oslo),
    await server.member('Cal'),
  ];
  await server.befriend(ada, ben, cal);
  const { id } = await ada.ok('POST', '/proposals', {
    ...JUNE,
    placeId: CITY.lisbon,
    inviteeIds: [ben.id, cal.id],
    ...more,
  });
  return { ada, ben, cal, id, path: `/proposals/${id}` };
}

async function confirmed() {
  const trip = await proposed();
  await trip.ada.ok('POST', `${trip.path}/confirm`, { startDate: '2027-06-04' });
  return trip;
}

const tripsOf = async (person) =>
  (await person.ok('GET', '/plans')).plans.filter(({ kind }) => kind === 'trip');

test('windows are ranked by who is free, counting the proposer and those yet to answer', async () => {
  const { ada, ben, path } = await proposed();
  expect(await ben.alerts('tripProposed')).toMatchObject([{ title: 'Ada proposed Surf weekend' }]);
  expect((await ada.ok('GET', path)).windows.map(({ freeCount }) => freeCount)).toEqual(Array(9).fill(3));

  await ben.ok('PUT', `${path}/unavailability`, { dates: ['2027-06-08'] });
  await ben.ok('PUT', `${path}/unavailability`, { dates: ['2027-06-03', '2027-06-03'] });
  const { windows, unansweredCount } = await ada.ok('GET', path);
  expect(windows[0]).toEqual({ startDate: '2027-06-01', endDate: '2027-06-02', freeCount: 3 });
  expect(windows.slice(-3).map(({ startDate, freeCount }) => [startDate, freeCount])).toEqual([
    ['2027-06-09', 3],
    ['2027-06-02', 2],
    ['2027-06-03', 2],
  ]);
  expect(unansweredCount).toBe(2);
  expect((await ben.ok('GET', '/proposals')).proposals).toMatchObject([
    { mine: { unavailable: ['2027-06-03'] } },
  ]);
  expect((await ben.call('PUT', `${path}/unavailability`, { dates: ['2027-06-11'] })).body.code).toBe(
    'outside_window',
  );
});

test('invitees are told of their own friends only, and outsiders of nothing', async () => {
  const { ada, ben, cal, path } = await proposed();
  await formGroup(ben, cal);
  const { body, text } = await ben.call('GET', path);
  expect([body.people.map(({ user }) => user.id), body.peopleCount]).toEqual([[ben.id, ada.id], 3]);
  expect(text).not.toContain(cal.id);

  const dee = await server.member('Dee');
  await server.befriend(ada, dee);
  const missing = await dee.call('GET', `/proposals/${randomUUID()}`);
  expect((await dee.call('GET', path)).text).toBe(missing.text);
  expect((await dee.call('PUT', `${path}/unavailability`, { dates: [] })).text).toBe(missing.text);
  for (const inviteeIds of [[ada.id, ben.id], [dee.id], [randomUUID()]])
    expect((await dee.call('POST', '/proposals', { ...JUNE, inviteeIds })).body.code).toBe('not_a_friend');
});

test('only the proposer confirms, with a window on offer and a city, and later answers are refused', async () => {
  const { ada, ben, path } = await proposed({ placeId: null });
  const choice = { startDate: '2027-06-04', placeId: CITY.porto };
  const codeOf = async (person, verb, body?) =>
    (await person.call('POST', `${path}/${verb}`, body)).body.code;
  expect(await codeOf(ben, 'accept', { audience: 'all' })).toBe('not_confirmed');
  expect(await codeOf(ben, 'confirm', choice)).toBe('not_the_proposer');
  expect(await codeOf(ben, 'cancel')).toBe('not_the_proposer');
  expect(await codeOf(ada, 'confirm', { ...choice, startDate: '2027-06-10' })).toBe('not_a_window');
  expect(await codeOf(ada, 'confirm', { startDate: '2027-06-04' })).toBe('city_needed');
  for (let sent = 0; sent < 2; sent++)
    expect(await ada.ok('POST', `${path}/confirm`, choice)).toMatchObject({
      status: 'confirmed',
      place: { name: 'Porto' },
      confirmed: { startDate: '2027-06-04', endDate: '2027-06-05' },
    });
  expect([(await ben.alerts('tripProposed')).length, (await ben.alerts('tripConfirmed')).length]).toEqual([
    0, 1,
  ]);
  expect(await codeOf(ada, 'confirm', { ...choice, startDate: '2027-06-05' })).toBe('proposal_closed');
  expect(await ben.call('PUT', `${path}/unavailability`, { dates: [] })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('already has its dates') },
  });
  expect([await tripsOf(ada), await tripsOf(ben)]).toEqual([[], []]);
});

test('a cancelled trip leaves lists and alerts, and says so to a late answer', async () => {
  const { ada, ben, path } = await proposed();
  await ada.ok('POST', `${path}/cancel`);
  expect([(await ben.ok('GET', '/proposals')).proposals, await ben.alerts('tripProposed')]).toEqual([[], []]);
  expect((await ben.call('PUT', `${path}/unavailability`, { dates: [] })).body.message).toBe(
    'This trip has been cancelled.',
  );
  expect((await ben.call('POST', `${path}/accept`, { audience: 'all' })).body.message).toBe(
    'This trip has been cancelled.',
  );
});

test('of a confirmation and a cancellation sent at once, one wins', async () => {
  for (let round = 0; round < 5; round++) {
    const { ada, ben, path } = await proposed();
    const answers = await Promise.all([
      ada.call('POST', `${path}/confirm`, { startDate: '2027-06-04' }),
      ada.call('POST', `${path}/cancel`),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await ben.alerts('tripConfirmed')).toHaveLength(answers[0].status === 200 ? 1 : 0);
  }
});

test('accepting makes one plan with the chosen audience, and its crossings', async () => {
  const { ada, ben, cal, path } = await confirmed();
  const acceptance = { audience: 'selected', selectedIds: [ada.id], planId: randomUUID() };
  for (let sent = 0; sent < 2; sent++) await ben.ok('POST', `${path}/accept`, acceptance);
  expect(await tripsOf(ben)).toMatchObject([
    {
      placeId: CITY.lisbon,
      startDate: '2027-06-04',
      endDate: '2027-06-05',
      source: 'groupTrip',
      selectedIds: [ada.id],
    },
  ]);
  const twice = await Promise.all([1, 2].map(() => ada.call('POST', `${path}/accept`, { audience: 'all' })));
  expect(twice.map(({ body }) => body.code).sort()).toEqual(['already_accepted', undefined]);
  expect((await ada.timeline()).crossings.filter(({ bothHome }) => !bothHome)).toMatchObject([
    { friendId: ben.id, level: 'city' },
  ]);
  expect(
    (await ada.ok('GET', path)).people.filter(({ accepted }) => accepted).map(({ user }) => user.id),
  ).toEqual([ada.id, ben.id]);
  expect(await tripsOf(cal)).toEqual([]);

  await ben.ok('DELETE', `/plans/${acceptance.planId}`);
  expect((await ben.ok('POST', `${path}/decline`)).mine).toMatchObject({ planId: null, declined: true });
  expect((await ben.ok('POST', `${path}/accept`, { audience: 'all' })).mine.declined).toBe(false);
});

test('accepting neither overlaps nor overwrites one’s own trip', async () => {
  const { ben, path } = await confirmed();
  const oslo = await ben.trip(CITY.oslo, '2027-06-01', '2027-06-04');
  expect((await ben.call('POST', `${path}/accept`, { audience: 'all' })).body).toMatchObject({
    code: 'trip_overlap',
    planId: oslo.id,
  });
  expect((await ben.call('POST', `${path}/accept`, { audience: 'all', planId: oslo.id })).status).toBe(409);
  expect(await tripsOf(ben)).toMatchObject([{ placeId: CITY.oslo, version: 1 }]);
  expect((await ben.ok('GET', path)).mine.planId).toBeNull();
});

test('silence, declining and accepting with an unseen plan look the same', async () => {
  const { ada, ben, path } = await confirmed();
  const received = () =>
    Promise.all(
      [path, '/proposals', '/notifications'].map(async (each) => (await ada.call('GET', each)).text),
    );
  const silence = await received();
  await ben.ok('POST', `${path}/decline`);
  expect(await received()).toEqual(silence);
  for (const audience of [
    { audience: 'all', hiddenFrom: [ada.id] },
    { audience: 'selected' },
    { audience: 'crossing' },
  ]) {
    const { mine } = await ben.ok('POST', `${path}/accept`, audience);
    expect(await received()).toEqual(silence);
    await ben.ok('DELETE', `/plans/${mine.planId}`);
  }
  await ben.ok('POST', `${path}/accept`, { audience: 'all' });
  expect(await received()).not.toEqual(silence);
  await ben.ok('PUT', `/friends/${ada.id}/hide-trips`, { hidden: true });
  expect(await received()).toEqual(silence);
});

test('the end of a friendship takes the invitation and its alert with it', async () => {
  const { ada, ben, cal, path } = await proposed();
  await ben.ok('PUT', `/friends/${ada.id}/block`);
  await ada.ok('DELETE', `/friends/${cal.id}`);
  expect(await cal.alerts('tripProposed')).toEqual([]);
  expect((await ada.ok('POST', `${path}/confirm`, { startDate: '2027-06-04' })).peopleCount).toBe(1);
  for (const person of [ben, cal]) {
    expect((await person.call('GET', path)).status).toBe(404);
    expect(await person.alerts('tripConfirmed')).toEqual([]);
  }
});

test('open proposals are limited, and cancelling one makes room', async () => {
  const { ada, ben, path } = await proposed();
  await server.services.db
    .insert(proposals)
    .values(Array(LIMITS.openProposals - 1).fill({ ...JUNE, proposerId: ada.id }));
  const another = () => ada.call('POST', '/proposals', { ...JUNE, inviteeIds: [ben.id] });
  expect((await another()).body.code).toBe('too_many_proposals');
  await ada.ok('POST', `${path}/cancel`);
  expect((await another()).status).toBe(200);
});
