import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Member, startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ping = (from: Member, to: { id: string }, presetId = 'meet') =>
  from.call('POST', '/pings', { toId: to.id, presetId });
const passHours = (hours: number) => (server.clock.now = new Date(+server.clock.now + hours * 3_600_000));

async function friends() {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')];
  await server.befriend(ana, ben);
  return [ana, ben];
}

test('each preset reaches the friend in its own words, and the fourth ping is refused with a message', async () => {
  const [ana, ben] = await friends();
  for (const [at, presetId] of ['around', 'meet', 'welcome'].entries())
    expect((await ping(ana, ben, presetId)).body).toEqual({ left: 2 - at });

  const fourth = await ping(ana, ben);
  expect([fourth.status, fourth.headers.get('retry-after')]).toEqual([429, '86400']);
  expect(fourth.body.message).toBe(
    'You have sent Ben 3 pings in 24 hours. You can send another in 24 hours.',
  );
  expect((await ben.alerts('ping')).map(({ title, body, friendId }) => [title, body, friendId])).toEqual(
    ['Welcome back!', "Let's meet", 'When are you around?'].map((words) => ['Ana', words, ana.id]),
  );
  expect(await ana.alerts('ping')).toEqual([]);
});

test('the 24 hours roll', async () => {
  const [ana, ben] = await friends();
  await ping(ana, ben);
  passHours(20);
  await ping(ana, ben);
  await ping(ana, ben);
  passHours(3.5);
  expect((await ping(ana, ben)).body.message).toMatch(/within the hour/);
  passHours(0.5);
  expect((await ping(ana, ben)).status).toBe(200);
  expect((await ping(ana, ben)).body.message).toMatch(/in 20 hours/);
});

test('of many pings sent at once, in both directions, three get through each way', async () => {
  const [ana, ben] = await friends();
  const answers = await Promise.all(
    Array.from({ length: 16 }, (_, at) => (at % 2 ? ping(ana, ben) : ping(ben, ana))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(6).fill(200), ...Array(10).fill(429)]);
  expect(await ben.alerts('ping')).toHaveLength(3);
  expect(await ana.alerts('ping')).toHaveLength(3);
});

test('the limit is for each friend, and befriending again does not reset it', async () => {
  const [ana, ben] = await friends();
  const cy = await server.member('Cy');
  await server.befriend(ana, cy);
  for (let sent = 0; sent < 3; sent++) await ping(ana, ben);
  expect((await ping(ana, cy)).status).toBe(200);
  await ana.ok('DELETE', `/friends/${ben.id}`);
  await server.befriend(ana, ben);
  expect((await ping(ana, ben)).status).toBe(429);
});

test('yourself, someone not yet a friend, a blocker and nobody all answer alike', async () => {
  const [ana, ben] = await friends();
  const asked = await server.member('Cy');
  await ana.ok('POST', '/friends/requests', { handle: asked.handle });
  await ben.ok('PUT', `/friends/${ana.id}/block`);
  for (const to of [ana, asked, ben, { id: randomUUID() }])
    expect(await ping(ana, to)).toMatchObject({
      status: 404,
      body: { message: 'That friend is not available.' },
    });
});

test('free text never reaches the friend', async () => {
  const [ana, ben] = await friends();
  expect((await ping(ana, ben, 'Call me')).body).toMatchObject({
    field: 'presetId',
    message: 'Choose one of the three pings.',
  });
  await ana.ok('POST', '/pings', { toId: ben.id, presetId: 'meet', body: 'Call me' });
  expect((await ben.alerts('ping')).map(({ body }) => body)).toEqual(["Let's meet"]);
});
