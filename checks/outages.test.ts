import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { plans } from '../server/src/db/schema';
import { openStore } from '../server/src/db/store';
import { freePort } from '../server/src/testing/free-port';
import { startMailServer } from '../server/src/testing/mail-server';
import { outboxEmpties } from '../server/src/testing/outbox';
import { startPostgres } from '../server/src/testing/postgres';
import { clientOf } from '../server/src/testing/client';
import { befriend, createPerson, placeIdOf } from '../server/src/testing/remote-people';
import { temporaryFolder } from '../server/src/testing/temporary-folder';
import { expectCrossingsOfFullRecompute } from './recompute';
import { command, rounds, runToEnd, tripAhead } from './support';
import { expectWoken } from './waiting';

const RESTARTS = rounds(3, 20);

test('a mail server that is down or silent gives a clear error, and sign-in works once it is back', async () => {
  const port = await freePort();
  const server = await command({
    NODE_ENV: 'production',
    DATA_DIR: temporaryFolder(),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'timeline@example.com',
  }).ready();
  const visitor = clientOf(server);
  const email = 'ana@example.com';
  const cannotMail = { status: 503, body: { message: expect.stringMatching(/mail/i) } };

  // More tries than an address is allowed, so an outage must not use the allowance up.
  for (let tries = 0; tries < 12; tries++)
    expect(await visitor.call('POST', '/auth/code', { email })).toMatchObject(cannotMail);

  const silent = createServer((socket) => socket.resume().on('error', () => {})).listen(port, '127.0.0.1');
  expect(await visitor.call('POST', '/auth/code', { email })).toMatchObject(cannotMail);
  await once(silent.close(), 'close');

  const { inbox } = await startMailServer({ port });
  await visitor.post('/auth/code', { email });
  const [, code] = /code is (\d{6})/.exec(inbox[0].text);
  expect(await visitor.post('/auth/verify', { email, code })).toMatchObject({ token: expect.any(String) });
  for (const secret of [email, code, /Spare code: (\S+)/.exec(inbox[0].text)[1]])
    expect(server.output()).not.toContain(secret);
});

test(`${RESTARTS} PostgreSQL restarts under writes give only 503s, lose nothing and need no help`, async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.discard);
  const server = await command({ DATABASE_URL: postgres.url }).ready();
  const store = await openStore({ databaseUrl: postgres.url, dataDir: '' });
  onTestFinished(() => store.close());

  const host = await createPerson(server, { home: 'Lisbon' });
  const visitors = await Promise.all(
    Array.from({ length: 12 }, () => createPerson(server, { home: 'Oslo' })),
  );
  await befriend(host, ...visitors);
  const placeId = await placeIdOf(host, 'Lisbon');

  const acknowledged = [];
  const refusals = [];
  let writing = true;
  onTestFinished(() => void (writing = false));
  const writers = visitors.map(async (visitor) => {
    for (let day = 0; writing; day++) {
      const id = randomUUID();
      const answer = await visitor.call('PUT', `/plans/${id}`, {
        kind: 'trip',
        audience: 'all',
        placeId,
        ...tripAhead('Lisbon', day),
      });
      if (answer.ok) acknowledged.push(id);
      else refusals.push(`${answer.status} ${answer.body.code}`);
      await sleep(60);
    }
  });

  for (let restart = 0; restart < RESTARTS; restart++) {
    const refusedBefore = refusals.length;
    await postgres.stop(restart % 2 ? 'fast' : 'immediate');
    await vi.waitUntil(() => refusals.length > refusedBefore, 30_000);
    await postgres.start();
    const savedBefore = acknowledged.length;
    await vi.waitUntil(() => acknowledged.length > savedBefore + 40, 60_000);
  }
  writing = false;
  await Promise.all(writers);

  expect([...new Set(refusals)], server.output().slice(-2_000)).toEqual(['503 database_down']);
  const saved = new Set((await store.db.select().from(plans)).map(({ id }) => id));
  expect(acknowledged.filter((id) => !saved.has(id))).toEqual([]);
  await expectCrossingsOfFullRecompute(store.db);

  // The sender and the listening connection are back too. Alerts taken just before a stop wait out their lease.
  await outboxEmpties(store.db);
  await vi.waitUntil(() => store.db.$count(sql`pg_stat_activity`, sql`query like 'listen %'`), 30_000);
  await expectWoken([server], host, () => visitors[0].post('/pings', { toId: host.id, presetId: 'meet' }));
  // A connection that was never given back to the pool would keep this from ending.
  expect(await server.stop()).toBe(0);
  console.log(
    `${RESTARTS} restarts, ${acknowledged.length} acknowledged saves, ${refusals.length} answered 503.`,
  );

  await postgres.stop('fast');
  const { code, output } = await runToEnd({ DATABASE_URL: postgres.url });
  expect({ code, output }).toEqual({
    code: 1,
    output: expect.stringContaining('Cannot use the PostgreSQL server'),
  });
  expect(output).not.toContain(new URL(postgres.url).password);
});
