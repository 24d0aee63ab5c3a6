import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { crossings, plans } from '../server/src/db/schema';
import { dice } from '../server/src/testing/dice';
import { freePort } from '../server/src/testing/free-port';
import { befriend, createPerson, savePlan } from '../server/src/testing/remote-people';
import { temporaryFolder } from '../server/src/testing/temporary-folder';
import { expectCrossingsOfFullRecompute } from './recompute';
import { command, openForTest, rounds, tripAhead } from './support';

const KILLS = rounds(5, 50);

test(`${KILLS} SIGKILLs during writes lose no acknowledged plan, crossing or alert`, async () => {
  const { below } = dice(7);
  const env = { DATA_DIR: temporaryFolder(), PORT: String(await freePort()) };
  let server = await command(env).ready();
  const host = await createPerson(server, { home: 'Lisbon' });
  const visitors = [];
  for (const home of ['Oslo', 'Tokyo', 'Bangkok', 'London'])
    visitors.push(await createPerson(server, { home }));
  await befriend(host, ...visitors);

  const acknowledged = [];
  let nextDay = 0;
  for (let kill = 0; kill < KILLS; kill++) {
    const enough = acknowledged.length + 1 + below(60);
    let killed;
    await Promise.all(
      visitors.map(async (visitor) => {
        try {
          for (;;) {
            const id = randomUUID();
            await savePlan(visitor, { id, ...tripAhead('Lisbon', nextDay++) });
            acknowledged.push(id);
            if (acknowledged.length >= enough) killed ??= sleep(below(20)).then(() => server.stop('SIGKILL'));
          }
        } catch (error) {
          // Only the loss of the connection may end a writer, never a refusal.
          if (!killed || !(error instanceof TypeError)) throw error;
        }
      }),
    );
    await killed;
    server = await command(env).ready();
  }
  expect(await server.stop()).toBe(0);

  const db = await openForTest({ dataDir: env.DATA_DIR });
  const saved = new Set((await db.select().from(plans)).map(({ id }) => id));
  const crossing = new Set((await db.select().from(crossings)).flatMap(({ planA, planB }) => [planA, planB]));
  expect(acknowledged.filter((id) => !saved.has(id) || !crossing.has(id))).toEqual([]);
  const count = await expectCrossingsOfFullRecompute(db);
  console.log(
    `${KILLS} kills, ${acknowledged.length} acknowledged saves, ${count} crossings, ${count * 2} alerts.`,
  );
});

test(`${KILLS} SIGKILLs spread over the first start each leave a folder that opens`, async () => {
  /** Starts on a new folder, and answers from the moment that the server first writes there. */
  async function firstStart() {
    const env = { DATA_DIR: temporaryFolder() };
    const server = command(env);
    await vi.waitUntil(
      () =>
        existsSync(join(env.DATA_DIR, 'database.unfinished/PG_VERSION')) ||
        existsSync(join(env.DATA_DIR, 'database')),
      { timeout: 100_000, interval: 2 },
    );
    return { env, server };
  }

  const { server: timed } = await firstStart();
  const began = performance.now();
  await timed.ready();
  const takes = performance.now() - began;
  await timed.stop();

  for (let kill = 0; kill < KILLS; kill++) {
    const { env, server } = await firstStart();
    await sleep((takes * kill) / KILLS);
    await server.stop('SIGKILL');
    const again = await command(env).ready();
    expect(await (await createPerson(again)).get('/me')).toMatchObject({ onboarded: true });
    await again.stop();
  }
});
