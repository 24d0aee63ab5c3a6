import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ALLOWANCES } from '../server/src/limits/allowances';
import { bearer, clientOf } from '../server/src/testing/client';
import { dice } from '../server/src/testing/dice';
import { outboxEmpties } from '../server/src/testing/outbox';
import { befriend, createPerson, placeIdOf, savePlan } from '../server/src/testing/remote-people';
import { expectCrossingsOfFullRecompute } from './recompute';
import { expectWoken } from './waiting';
import { command, emptyPostgresDatabase, openForTest, rounds, tripAhead } from './support';

const BURSTS = rounds(40, 500);
const HOMES = ['Oslo', 'Tokyo', 'Bangkok', 'London', 'Köln', 'Lisbon'];

/** They start at the same moment on an empty database, so they also race to migrate it. */
async function twoProcesses() {
  const databaseUrl = await emptyPostgresDatabase();
  const servers = await Promise.all([0, 1].map(() => command({ DATABASE_URL: databaseUrl }).ready()));
  return { servers, db: await openForTest({ databaseUrl, dataDir: '' }) };
}

test(`${BURSTS} bursts of racing saves, accepts and blocks each end with the crossings of a full recompute`, async () => {
  const { servers, db } = await twoProcesses();
  const { below, pick } = dice(11);
  const people = await Promise.all(
    HOMES.map(async (home, at) => ({
      ...(await createPerson(servers[at % 2], { home })),
      planIds: [randomUUID(), randomUUID(), randomUUID()],
    })),
  );
  const placeIds = await Promise.all(['Lisbon', 'Lisbon', 'Porto'].map((city) => placeIdOf(people[0], city)));

  const save = (me) => {
    const slot = pick([0, 1, 2]);
    const days = tripAhead('', slot * 10 + pick([0, 1, 2, 3]), pick([2, 4, 6]));
    return [
      'PUT',
      `/plans/${me.planIds[slot]}`,
      { kind: 'trip', audience: pick(['all', 'all', 'crossing']), placeId: pick(placeIds), ...days },
    ];
  };
  const remove = (me) => {
    const slot = pick([0, 1, 2]);
    return ['DELETE', `/plans/${me.planIds.splice(slot, 1, randomUUID())[0]}`];
  };
  const ask = (_me, other) => ['POST', '/friends/requests', { handle: other.handle }];
  const accept = (_me, other) => ['POST', `/friends/${other.id}/accept`];
  const block = (_me, other) => [pick(['PUT', 'DELETE', 'DELETE', 'DELETE']), `/friends/${other.id}/block`];
  const hide = (_me, other) => ['PUT', `/friends/${other.id}/hide-trips`, { hidden: below(7) === 0 }];
  const moves = [save, save, save, save, remove, ask, ask, accept, accept, block, hide];

  let writes = 0;
  let compared = 0;
  for (let burst = 0; burst < BURSTS; burst++) {
    const calls = [...people, ...people, ...people].map((me) => {
      const move = pick(moves)(me, pick(people.filter((other) => other !== me)));
      return clientOf(pick(servers), bearer(me.token)).call(...move);
    });
    const answers = await Promise.all(calls);
    expect(answers.filter(({ status }) => ![200, 404, 409, 429].includes(status))).toEqual([]);
    writes += answers.filter(({ ok }) => ok).length;
    compared += await expectCrossingsOfFullRecompute(db);
  }
  expect(compared).toBeGreaterThan(BURSTS * 3);
  console.log(`${BURSTS} bursts, ${writes} accepted writes, ${compared} crossings compared.`);
});

test('an alert wakes the apps that wait on either process', async () => {
  const { servers, db } = await twoProcesses();
  const [ana, ben] = [await createPerson(servers[0]), await createPerson(servers[1], { home: 'Lisbon' })];
  await befriend(ana, ben);
  await outboxEmpties(db);
  await expectWoken(servers, ben, () => savePlan(ana, tripAhead('Lisbon', 0)));
  expect((await ben.post('/notifications/announcements')).announcements).toMatchObject([
    { title: 'You and Ana cross in Lisbon' },
  ]);
});

test('hiding a plan, signing out and using up an allowance on one process hold at once on the other', async () => {
  const { servers } = await twoProcesses();
  const [ana, ben] = [await createPerson(servers[0]), await createPerson(servers[1])];
  await befriend(ana, ben);
  const trip = { id: randomUUID(), ...tripAhead('Lisbon', 0) };
  const timeline = async () =>
    (await ben.call('GET', `/timeline?from=${trip.startDate}&to=${trip.endDate}`)).text;
  await savePlan(ana, trip);
  expect(await timeline()).toContain(trip.id);
  await savePlan(ana, { ...trip, hiddenFrom: [ben.id] });
  expect(await timeline()).not.toContain(trip.id);

  await clientOf(servers[0], bearer(ben.token)).post('/auth/sign-out');
  expect((await ben.call('GET', '/me')).status).toBe(401);

  const statuses = [];
  for (let ask = 0; ask <= ALLOWANCES.unusedCodesByAddress.most; ask++)
    statuses.push((await clientOf(servers[ask % 2]).call('POST', '/auth/code', { email: ben.email })).status);
  expect(statuses.indexOf(429)).toBe(ALLOWANCES.unusedCodesByAddress.most);
});
