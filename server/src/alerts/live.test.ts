import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { outboxEmpties } from '../testing/outbox';
import { CITY, type Member, startTestServer, type TestServer } from '../testing/server';
import { storeAlerts } from './store';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

type Caller = Pick<Member, 'ok'>;
const unread = (who: Caller, after = '') => who.ok('GET', `/notifications/unread?after=${after}`);
const take = async (who: Caller) => (await who.ok('POST', '/notifications/announcements')).announcements;
const ping = (from: Member, to: Member) => from.ok('POST', '/pings', { toId: to.id, presetId: 'meet' });
/** As the app does, it waits again when the sending of an earlier alert wakes it for nothing. */
async function news(who: Caller, version: string, polls = 1) {
  const answer = await unread(who, version);
  return answer.version === version ? news(who, version, polls + 1) : { ...answer, polls };
}
const heldAWhile = (poll: Promise<unknown>) => Promise.race([poll, sleep(400, 'held')]);

/** Two friends. Ben has no alerts yet. */
async function friends(on = server) {
  const [ana, ben] = [await on.member('Ana'), await on.member('Ben', CITY.oslo)];
  await on.befriend(ana, ben);
  return [ana, ben];
}

test('a poll is held until there is a crossing, which is then handed out once', async () => {
  const [ana, ben] = await friends();
  const trip = await ben.trip(CITY.lisbon, '2027-03-10', '2027-03-14');
  const poll = news(ben, (await unread(ben)).version);
  await heldAWhile(poll);

  await ana.trip(CITY.lisbon, '2027-03-12', '2027-03-16');
  const { count, polls } = await poll;
  expect(count).toBe(1);
  expect(polls, 'only the friend request can have woken it early').toBeLessThanOrEqual(2);
  const taken = await Promise.all([take(ben), take(ben), take(ben)]);
  expect(taken.flat()).toMatchObject([
    { title: 'You and Ana cross in Lisbon', body: 'Fri 12 – Sun 14 Mar 2027', path: `/?plan=${trip.id}` },
  ]);
});

test('an alert that comes between two polls answers the next at once', async () => {
  const [ana, ben] = await friends();
  const { version } = await unread(ben);
  await ping(ana, ben);
  await outboxEmpties(server.services.db);
  expect((await unread(ben, version)).count).toBe(1);
});

test('every signed-in device shows an alert, but a new sign-in replays nothing', async () => {
  const [ana, ben] = await friends();
  await ping(ana, ben);
  const tablet = await server.signIn(ben.email);
  expect(await take(tablet)).toEqual([]);
  await ping(ana, ben);
  expect(await take(tablet)).toHaveLength(1);
  expect(await take(ben)).toHaveLength(2);
});

test('a crossing hidden or read before a closed app checks is not shown', async () => {
  const [ana, ben] = await friends();
  const { id } = await ana.trip(CITY.oslo, '2027-03-12', '2027-03-16');
  await ana.trip(CITY.oslo, '2027-03-12', '2027-03-16', { id, hiddenFrom: [ben.id] });
  await ping(ana, ben);
  await ben.ok('POST', '/notifications/read', { ids: [(await ben.alerts('ping'))[0].id] });
  expect(await take(ben)).toEqual([]);
  expect((await unread(ben)).count).toBe(0);
});

test('a long absence ends in one notification', async () => {
  const [ana, ben] = await friends();
  for (const day of ['01', '03', '05']) await ana.trip(CITY.oslo, `2027-03-${day}`, `2027-03-${day}`);
  await ping(ana, ben);
  expect(await take(ben)).toMatchObject([
    { title: '4 new alerts', body: "Ana: Let's meet · You and Ana cross in Oslo · 2 more", path: '/alerts' },
  ]);
});

test('reading covers what was on show, wakes the other devices, and touches nobody else', async () => {
  const [ana, ben] = await friends();
  await ping(ana, ben);
  await ping(ana, ben);
  const [newest] = await ben.alerts('ping');
  await ping(ana, ben);
  await ana.ok('POST', '/notifications/read', { ids: [newest.id] });
  await ben.ok('POST', '/notifications/read', {});
  const before = await unread(ben);
  expect(before.count).toBe(3);

  const poll = news(ben, before.version);
  await heldAWhile(poll);
  await ben.ok('POST', '/notifications/read', { upTo: newest.createdAt });
  expect((await poll).count).toBe(1);
  expect((await ben.alerts('ping')).map(({ read }) => read)).toEqual([false, true, true]);
});

test('the list pages through every alert, in order, each once', async () => {
  const [ana, ben] = await friends();
  const details = Array.from({ length: 450 }, (_, at) => String(at));
  const from = { userId: ben.id, friendId: ana.id, type: 'ping', alertSwitch: 'pings' } as const;
  await storeAlerts(
    server.services.db,
    details.map((detail) => ({ ...from, detail, subjectId: randomUUID() })),
  );

  const pages = [await ben.ok('GET', '/notifications')];
  while (pages.at(-1).next) pages.push(await ben.ok('GET', `/notifications?before=${pages.at(-1).next}`));
  expect(pages.map((page) => page.notifications.length)).toEqual([200, 200, 50]);
  const listed = pages.flatMap((page) => page.notifications);
  expect(listed.map(({ body }) => body).sort()).toEqual(details.sort());
  const times = listed.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
  expect((await unread(ben)).count).toBe(450);
  expect((await ben.call('GET', '/notifications?before=yesterday')).status).toBe(400);
});

test('a held poll is answered when the server closes', async () => {
  const closing = await startTestServer();
  const ana = await closing.member('Ana');
  const poll = ana.call('GET', `/notifications/unread?after=${(await unread(ana)).version}`);
  await once(closing.app.server, 'request');
  await closing.close();
  expect((await poll).headers.get('connection')).toBe('close');
});
