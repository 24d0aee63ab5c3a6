import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { openStore } from '../server/src/db/store';
import { serverFile } from '../server/src/paths';
import { formGroup } from '../server/src/testing/groups';
import { startPostgres } from '../server/src/testing/postgres';
import { befriend, createPerson, placeIdOf, savePlan } from '../server/src/testing/remote-people';
import { spawnServer } from '../server/src/testing/server-process';
import { expectCrossingsOfFullRecompute } from './recompute';
import { tripAhead } from './support';

// A plan with this note makes its commit wait for a standby that never comes. The real save then hangs at its very
// last step, unseen by others and holding every lock that it has taken, so each race can be run in a fixed order.
const STALL = 'stall';
const SOON = 30_000;

let postgres, server, store;
beforeAll(async () => {
  postgres = await startPostgres(`synchronous_standby_names = 'absent'\nsynchronous_commit = local`);
  const env = { DATABASE_URL: postgres.url };
  server = await spawnServer(process.execPath, [serverFile('bin.js')], { env }).ready();
  store = await openStore({ databaseUrl: postgres.url, dataDir: '' });
  await store.db.execute(sql`
    create function stall() returns trigger language plpgsql as $$
      begin set local synchronous_commit = on; return null; end $$;
    create trigger stall after insert on plans for each row when (new.note = ${sql.raw(`'${STALL}'`)}) execute function stall()`);
});
afterAll(async () => {
  await server?.stop('SIGKILL');
  await store?.close();
  await postgres?.discard();
});

const waitingFor = (what) => store.db.$count(sql`pg_stat_activity`, what);
const isStalled = sql`wait_event = 'SyncRep'`;
const letCommit = () =>
  store.db.execute(sql`select pg_cancel_backend(pid) from pg_stat_activity where ${isStalled}`);
afterEach(letCommit);

const people = (...homes) => Promise.all(homes.map((home) => createPerson(server, { home })));

/** Starts a save to Lisbon, and answers once it hangs, with a function that lets it finish. */
async function stallSaveOf(person, fields = {}) {
  const saving = savePlan(person, { ...tripAhead('Lisbon', 0), note: STALL, ...fields });
  await vi.waitUntil(() => waitingFor(isStalled), SOON);
  return () => Promise.all([saving, letCommit()]);
}

test('a save that hangs in its commit holds up no write of people who are not its owner’s friends', async () => {
  const [ana, ben, cleo, dev] = await people('Oslo', 'Lisbon', 'Tokyo', 'Lisbon');
  await befriend(ana, ben);
  await befriend(ben, cleo);
  const placeId = await placeIdOf(cleo, 'Lisbon');
  const finish = await stallSaveOf(ana);

  let done = false;
  const others = (async () => {
    await befriend(cleo, dev);
    await savePlan(cleo, tripAhead('Lisbon', 0));
    await dev.post('/pings', { toId: cleo.id, presetId: 'meet' });
    await dev.put(`/tips/${randomUUID()}`, { placeId, venueName: 'Ramiro', category: 'eat' });
    await cleo.post('/notifications/read', { upTo: '2100-01-01T00:00:00Z' });
    await dev.delete('/me');
  })().finally(() => (done = true));
  await vi.waitUntil(() => done, SOON);
  expect(await waitingFor(isStalled)).toBe(1);
  await Promise.all([others, finish()]);
});

/** Each readies two people and gives the write that races Ana's save, with how many crossings the two must end with. */
const RACES = {
  'a friend’s save': async (ana, ben) => {
    await befriend(ana, ben);
    return { write: () => savePlan(ben, tripAhead('Lisbon', 0)), crossings: 1 };
  },
  'accepting a request': async (ana, ben) => {
    await savePlan(ben, tripAhead('Lisbon', 0));
    await ana.post('/friends/requests', { handle: ben.handle });
    return { write: () => ben.post(`/friends/${ana.id}/accept`), crossings: 1 };
  },
  'a block': async (ana, ben) => {
    await savePlan(ben, tripAhead('Lisbon', 0));
    await befriend(ana, ben);
    return { write: () => ben.put(`/friends/${ana.id}/block`), crossings: 0 };
  },
  'the hide switch': async (ana, ben) => {
    await savePlan(ben, tripAhead('Lisbon', 0));
    await befriend(ana, ben);
    return { write: () => ben.put(`/friends/${ana.id}/hide-trips`, { hidden: true }), crossings: 0 };
  },
  'leaving the group that the plan is for': async (ana, ben) => {
    await savePlan(ben, tripAhead('Lisbon', 0));
    await befriend(ana, ben);
    const { id } = await formGroup(ana, ben);
    const plan = { audience: 'selected', groupIds: [id] };
    return { write: () => ben.post(`/groups/${id}/leave`), crossings: 0, plan };
  },
};

test.each(Object.keys(RACES))('%s during a save ends with the right crossings', async (race) => {
  const [ana, ben] = await people('Oslo', 'Tokyo');
  const { write, crossings, plan } = await RACES[race](ana, ben);
  const finish = await stallSaveOf(ana, plan);

  let done = false;
  const racing = write().finally(() => (done = true));
  await vi.waitUntil(async () => done || (await waitingFor(sql`wait_event_type = 'Lock'`)), SOON);
  await Promise.all([finish(), racing]);

  const { notifications } = await ben.get('/notifications');
  expect(notifications.filter(({ type }) => type === 'crossing')).toHaveLength(crossings);
  await expectCrossingsOfFullRecompute(store.db);
});
