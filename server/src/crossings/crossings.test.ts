import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { storedAndRecomputed } from '../testing/crossings';
import { dice } from '../testing/dice';
import { FEW_CITIES, randomStep } from '../testing/random-life';
import { CITY, startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function friends(homes = [CITY.koeln, CITY.oslo]) {
  const [ada, ben] = [await server.member('Ada', homes[0]), await server.member('Ben', homes[1])];
  await server.befriend(ada, ben);
  return [ada, ben];
}

test.each([11, 12])('stored crossings equal a full recompute after every write (seed %i)', async (seed) => {
  const roll = dice(seed);
  const people = [];
  for (const name of 'ABCD') people.push(await server.member(name, roll.pick(FEW_CITIES)));
  await server.befriend(people[0], ...people.slice(1));
  let most = 0;
  for (let step = 0; step < 120; step++) {
    await randomStep(roll, people);
    const { stored, recomputed } = await storedAndRecomputed(
      server.services.db,
      people.map(({ id }) => id),
    );
    expect(stored).toEqual(recomputed);
    most = Math.max(most, Object.keys(stored).length);
  }
  expect(most).toBeGreaterThan(10);
});

test('two friends who save at the same instant get their crossing', async () => {
  const [ada, ben] = await friends();
  for (let day = 10; day < 30; day++) {
    const date = `2027-05-${day}`;
    await Promise.all([ada, ben].map((person) => person.trip(CITY.lisbon, date, date)));
  }
  expect([(await ada.alerts()).length, (await ben.alerts()).length]).toEqual([20, 20]);
});

test('a save that races an accept still gets its crossing', async () => {
  for (let round = 0; round < 8; round++) {
    const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
    await ada.ok('POST', '/friends/requests', { handle: ben.handle });
    await Promise.all([
      ben.ok('POST', `/friends/${ada.id}/accept`),
      ada.trip(CITY.oslo, '2027-05-01', '2027-05-03'),
    ]);
    expect(await ben.alerts()).toHaveLength(1);
  }
});

describe('alerts', () => {
  test('date edits, a replay and a crossing that comes back keep the one alert, in today’s words', async () => {
    const [ada, ben] = await friends();
    const trip = await ada.trip(CITY.oslo, '2027-03-12', '2027-03-16');
    const [first] = await ben.alerts();
    await ada.savePlan(trip);
    await ada.savePlan({ ...trip, hiddenFrom: [ben.id] });
    expect(await ben.alerts()).toEqual([]);
    await ada.savePlan({ ...trip, endDate: '2027-03-17' });
    expect(await ben.alerts()).toEqual([{ ...first, body: 'Fri 12 – Wed 17 Mar 2027' }]);
    await ada.ok('DELETE', `/plans/${trip.id}`);
    expect([await ada.alerts(), await ben.alerts()]).toEqual([[], []]);
  });

  test('a host who leaves in the middle of a visit makes one crossing of two spans', async () => {
    const [ada, ben] = await friends();
    await ada.trip(CITY.oslo, '2027-03-10', '2027-03-20');
    await ben.trip(CITY.london, '2027-03-14', '2027-03-15');
    expect(await ada.alerts()).toMatchObject([
      { body: 'Wed 10 – Sat 13 Mar 2027, Tue 16 – Sat 20 Mar 2027' },
    ]);
  });

  test('a crossing that is over alerts nobody', async () => {
    const [ada, ben] = await friends();
    await ada.trip(CITY.oslo, '2027-01-01', '2027-01-03');
    expect((await ada.timeline()).crossings).toHaveLength(1);
    expect([await ada.alerts(), await ben.alerts()]).toEqual([[], []]);
  });

  test('neighbours cross as both home', async () => {
    const [ada] = await friends([CITY.koeln, CITY.koeln]);
    expect((await ada.timeline()).crossings).toMatchObject([{ bothHome: true, level: 'city' }]);
    expect(await ada.alerts()).toMatchObject([{ title: 'You and Ben both live in Köln' }]);
  });

  test('one save’s alerts share a batch', async () => {
    const [ada] = await friends();
    await server.befriend(ada, await server.member('Cleo', CITY.oslo));
    await ada.trip(CITY.oslo, '2027-03-12', '2027-03-16');
    const [one, other] = await ada.alerts();
    expect(one.batchId).toBe(other.batchId);
  });

  test('fishing with a made-up trip, even a past one, leaves the owner a lasting record of every day shown', async () => {
    const [ada, ben] = await friends();
    await ada.trip(CITY.lisbon, '2026-11-01', '2026-11-30', { audience: 'crossing' });
    const bait = await ben.trip(CITY.porto, '2026-11-02', '2026-11-03');
    await ben.savePlan({ ...bait, startDate: '2026-11-20', endDate: '2026-11-21' });
    const record = await ada.alerts();
    expect(record).toMatchObject([
      {
        silent: true,
        title: 'Ben has been shown your Lisbon plan',
        body: expect.stringContaining('Mon 2 – Tue 3 Nov 2026, Fri 20 – Sat 21 Nov 2026'),
      },
    ]);
    await ben.ok('DELETE', `/plans/${bait.id}`);
    await ben.ok('PUT', `/friends/${ada.id}/block`);
    expect(await ada.alerts()).toEqual(record);
    expect(await ben.alerts()).toEqual([]);
  });
});
