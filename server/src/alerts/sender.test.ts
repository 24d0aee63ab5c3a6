import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildApp } from '../app';
import { alerts } from '../db/schema';
import { outboxEmpties } from '../testing/outbox';
import { CITY, type Member, startTestServer, type TestServer } from '../testing/server';
import { CALLS_KEPT, createLocalNotifier } from './local-notifier';

let server: TestServer;
let sent: { userId: string; title: string; body: string }[];
/** Awaited before each send; throw to fail it. */
let onSend: (userId: string) => unknown;

const notifier = {
  register: async () => {},
  async send(userId: string, title: string, body: string) {
    await onSend(userId);
    sent.push({ userId, title, body });
  },
};

beforeEach(async () => {
  sent = [];
  onSend = () => {};
  vi.spyOn(console, 'error').mockImplementation(() => {});
  server = await startTestServer({ services: { notifier } });
});
afterEach(async () => {
  await server.close();
  vi.restoreAllMocks();
});

const SOON = { timeout: 30_000 };
const titlesFor = ({ id }: Member) => sent.filter(({ userId }) => userId === id).map(({ title }) => title);
const ping = (from: Member, to: Member) => from.ok('POST', '/pings', { toId: to.id, presetId: 'meet' });

/** Ana in Köln and her friends in the given cities, with the alerts of befriending out of the way. */
async function circle(...homes: string[]) {
  const people = [await server.member('Ana')];
  for (const [at, home] of homes.entries()) people.push(await server.member(['Ben', 'Cy', 'Di'][at], home));
  await server.befriend(people[0], ...people.slice(1));
  await outboxEmpties(server.services.db);
  sent = [];
  return people;
}

/** Makes sends fail, and gives the failed tries so far. */
function failSends(only?: Member) {
  const tries: string[] = [];
  onSend = (userId) => {
    if (only && only.id !== userId) return;
    tries.push(userId);
    throw new Error('down');
  };
  return tries;
}

test('a crossing notifies each side once, and changing its dates does not', async () => {
  const [ana, ben] = await circle(CITY.oslo);
  await ben.trip(CITY.lisbon, '2027-03-10', '2027-03-14');
  const { id } = await ana.trip(CITY.lisbon, '2027-03-12', '2027-03-16');
  await outboxEmpties(server.services.db);
  await ana.trip(CITY.lisbon, '2027-03-11', '2027-03-16', { id });
  await outboxEmpties(server.services.db);
  expect([titlesFor(ana), titlesFor(ben)]).toEqual([
    ['You and Ben cross in Lisbon'],
    ['You and Ana cross in Lisbon'],
  ]);
});

test('several crossings from one save are one notification and several entries', async () => {
  const [ana, ...friends] = await circle(CITY.lisbon, CITY.lisbon, CITY.porto);
  await ana.trip(CITY.lisbon, '2027-03-12', '2027-03-16');
  await outboxEmpties(server.services.db);
  expect(titlesFor(ana)).toEqual(['3 new crossings']);
  expect(await ana.alerts()).toHaveLength(3);
  expect(friends.map((friend) => titlesFor(friend).length)).toEqual([1, 1, 1]);
});

test('a failed send is retried for that side alone, in the words that are true by then', async () => {
  const [ana, ben] = await circle(CITY.oslo);
  const tries = failSends(ben);
  const { id } = await ana.trip(CITY.oslo, '2027-03-12', '2027-03-16');
  await expect.poll(() => tries.length, SOON).toBe(2);
  await ana.trip(CITY.oslo, '2027-03-01', '2027-03-02', { id });
  onSend = () => {};
  await outboxEmpties(server.services.db);
  expect(sent.map(({ userId, body }) => [userId, body])).toEqual([
    [ana.id, 'Fri 12 – Tue 16 Mar 2027'],
    [ben.id, 'Mon 1 – Tue 2 Mar 2027'],
  ]);
});

test('retries never stop, and their pause has a ceiling', async () => {
  const [ana, ben] = await circle(CITY.oslo);
  const { db } = server.services;
  onSend = async () => {
    await db.execute(sql`update alerts set attempts = 100000 where type = 'ping'`);
    throw new Error('down');
  };
  await ping(ana, ben);
  const inFiveMinutes = sql`send_after - now() between interval '4 minutes' and interval '5 minutes'`;
  await expect.poll(() => db.$count(alerts, inFiveMinutes), SOON).toBe(1);
});

test.each([
  ['hidden', (ana, ben, id) => ana.trip(CITY.oslo, '2027-03-12', '2027-03-16', { id, hiddenFrom: [ben.id] })],
  ['deleted', (ana, _, id) => ana.ok('DELETE', `/plans/${id}`)],
  ['blocked', (ana, ben) => ana.ok('PUT', `/friends/${ben.id}/block`)],
  ['switched off', (_, ben) => ben.ok('PATCH', '/me', { alertSwitches: { cityCrossings: false } })],
])('a crossing %s before it could be sent never is', async (_, change) => {
  const [ana, ben] = await circle(CITY.oslo);
  const tries = failSends(ben);
  const { id } = await ana.trip(CITY.oslo, '2027-03-12', '2027-03-16');
  await expect.poll(() => tries.length, SOON).toBeGreaterThan(0);
  await change(ana, ben, id);
  onSend = () => {};
  await outboxEmpties(server.services.db);
  expect(titlesFor(ben)).toEqual([]);
  expect(await ben.ok('POST', '/notifications/announcements')).toEqual({ announcements: [] });
});

test('each switch silences its own kind and no other', async () => {
  const [ana, ben] = await circle(CITY.lisbon);
  const kinds = {
    cityCrossings: /in Lisbon/,
    countryCrossings: /in Portugal/,
    pings: /^Ana$/,
    requests: /asked/,
    groupTrips: /proposed/,
  };
  for (const [at, off] of Object.keys(kinds).entries()) {
    await ben.ok('PATCH', '/me', {
      alertSwitches: Object.fromEntries(Object.keys(kinds).map((kind) => [kind, kind !== off])),
    });
    server.clock.now = new Date(+server.clock.now + 86_400_000);
    sent = [];
    await ana.trip(CITY.lisbon, `2027-03-0${at + 1}`, `2027-03-0${at + 1}`);
    await ana.trip(CITY.porto, `2027-04-0${at + 1}`, `2027-04-0${at + 1}`);
    await ping(ana, ben);
    await (await server.member('Cy')).ok('POST', '/friends/requests', { handle: ben.handle });
    await ana.ok('POST', '/proposals', {
      title: 'Alps',
      windowStart: '2027-08-01',
      windowEnd: '2027-08-09',
      lengthDays: 2,
      inviteeIds: [ben.id],
    });
    await outboxEmpties(server.services.db);
    expect(
      Object.keys(kinds).filter((kind) => !titlesFor(ben).some((title) => kinds[kind].test(title))),
    ).toEqual([off]);
  }
});

test('several senders on one database send each batch once and whole', async () => {
  const [ana] = await circle(CITY.lisbon, CITY.lisbon, CITY.lisbon);
  const others = await Promise.all([1, 2, 3].map(() => buildApp(server.services).ready()));
  for (let day = 10; day < 20; day++) await ana.trip(CITY.lisbon, `2027-03-${day}`, `2027-03-${day}`);
  await outboxEmpties(server.services.db);
  await Promise.all(others.map((app) => app.close()));
  expect(titlesFor(ana)).toEqual(Array(10).fill('3 new crossings'));
  expect(sent).toHaveLength(40);
});

test('a send that hangs holds up neither writes nor the shutdown, and the next server makes it', async () => {
  const [ana, ben] = await circle(CITY.oslo);
  const hanging = new Promise((started) => (onSend = () => new Promise(() => started(true))));
  await ping(ana, ben);
  await hanging;
  await ben.ok('POST', '/notifications/read', { ids: [(await ben.alerts('ping'))[0].id] });
  await server.app.close();

  onSend = () => {};
  const next = await buildApp(server.services).ready();
  await outboxEmpties(server.services.db);
  await next.close();
  expect(titlesFor(ben)).toEqual(['Ana']);
});

test('the local notifier keeps only its latest calls', async () => {
  const local = createLocalNotifier(server.services.db);
  await Promise.all(Array.from({ length: CALLS_KEPT + 5 }, (_, at) => local.send('someone', String(at), '')));
  expect([local.calls.length, local.calls[0].title]).toEqual([CALLS_KEPT, '5']);
});
