import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { lockPersonAndFriendships } from '../server/src/crossings/locks';
import { befriend, clientOf, createPerson, placeIdOf, savePlan } from '../server/src/testing/remote-people';
import { expectCrossingsOfFullRecompute } from './recompute';
import { command, emptyPostgresDatabase, openForTest, rounds, seededRandom, tripAhead } from './support';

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
  const random = seededRandom(11);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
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
  const hide = (_me, other) => ['PUT', `/friends/${other.id}/hide-trips`, { hidden: random() < 0.15 }];
  const moves = [save, save, save, save, remove, ask, ask, accept, accept, block, hide];

  let writes = 0;
  let compared = 0;
  for (let burst = 0; burst < BURSTS; burst++) {
    const calls = [...people, ...people, ...people].map((me) => {
      const move = pick(moves)(me, pick(people.filter((other) => other !== me)));
      return clientOf(pick(servers), me.token).send(...move);
    });
    const answers = await Promise.all(calls);
    expect(answers.filter(({ status }) => ![200, 404, 409, 429].includes(status))).toEqual([]);
    writes += answers.filter(({ ok }) => ok).length;
    compared += await expectCrossingsOfFullRecompute(db);
  }
  expect(compared).toBeGreaterThan(BURSTS * 3);
  console.log(`${BURSTS} bursts, ${writes} accepted writes, ${compared} crossings compared.`);
});

test('a write in progress holds up that person and their friends, and nobody else', async () => {
  const { servers, db } = await twoProcesses();
  const [ana, ben, cleo, dev] = await Promise.all([0, 1, 0, 1].map((at) => createPerson(servers[at])));
  await befriend(ana, ben);
  await befriend(cleo, dev);

  const finished = [];
  const saveAs = (person) => savePlan(person, tripAhead('Lisbon', 0)).then(() => finished.push(person.id));
  let waiting;
  await db.transaction(async (tx) => {
    await lockPersonAndFriendships(tx, ana.id);
    waiting = saveAs(ben);
    await saveAs(cleo);
    await saveAs(dev);
  });
  await waiting;
  expect(finished).toEqual([cleo.id, dev.id, ben.id]);
});
