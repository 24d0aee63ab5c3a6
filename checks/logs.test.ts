import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { clientOf, madeUpAddress } from '../server/src/testing/client';
import { createPerson, placeIdOf } from '../server/src/testing/remote-people';
import { command, emptyPostgresDatabase, openForTest, tripAhead } from './support';

test('logs name what failed, and hold no token, address, search text or plan', async () => {
  const databaseUrl = await emptyPostgresDatabase();
  const server = await command({ DATABASE_URL: databaseUrl }).ready();
  const db = await openForTest({ databaseUrl, dataDir: '' });
  const ana = await createPerson(server, { name: 'Anastasia' });
  const placeId = await placeIdOf(ana, 'Ljubljana');
  const plan = {
    kind: 'trip',
    audience: 'all',
    placeId,
    note: 'Surprise\n    at the wedding',
    flightNumber: 'LH1166',
    ...tripAhead('Ljubljana', 0),
  };
  const planId = randomUUID();
  const network = madeUpAddress();

  // The database's own errors now quote whole rows, and the driver's quote every parameter.
  await db.execute(sql`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'refused %', new; end $$;
    create trigger refuse before insert on plans for each row execute function refuse();
    create trigger refuse before insert on users for each row execute function refuse()`);
  const email = 'newcomer@example.com';
  await clientOf(server).post('/auth/code', { email });
  const answers = [
    await ana.call('PUT', `/plans/${planId}`, plan),
    await clientOf(server).call('POST', '/auth/verify', { email, code: await server.codeFor(email) }),
    await ana.call('PUT', `/plans/${planId}`, { ...plan, kind: 'Surprise' }),
  ];
  await db.execute(sql`alter table sessions rename to lost`);
  answers.push(
    await fetch(`${server.url}/api/places?q=Ljubljana`, {
      headers: { authorization: `Bearer ${ana.token}`, 'x-forwarded-for': network },
    }),
  );
  expect(answers.map(({ status }) => status)).toEqual([500, 500, 400, 500]);
  await server.stop();

  // With no mail server, printing a code is how it is delivered. Production refuses to run so.
  const log = server.output().replaceAll(/^Sign-in code for .*$/gm, '');
  for (const route of ['PUT /api/plans/:id', 'POST /api/auth/verify', 'GET /api/places'])
    expect(log).toContain(`${route} failed`);
  const secrets = [
    ana.token,
    ana.name,
    ana.handle,
    ana.id,
    email,
    network,
    planId,
    placeId,
    plan.city,
    plan.startDate,
    plan.flightNumber,
    'Surprise',
    'wedding',
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
