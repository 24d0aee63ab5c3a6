import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { users } from '../server/src/db/schema';
import { clientOf } from '../server/src/testing/client';
import { createPerson } from '../server/src/testing/remote-people';
import { temporaryFolder } from '../server/src/testing/temporary-folder';
import { command, openForTest, runToEnd } from './support';

const refusal = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

test('a second process is refused the data folder or the port, even while the first is frozen', async () => {
  const DATA_DIR = temporaryFolder();
  const first = await command({ DATA_DIR }).ready();
  const ana = await createPerson(first);

  process.kill(first.pid, 'SIGSTOP');
  expect(await runToEnd({ DATA_DIR })).toEqual(
    refusal(`Another process is using the data folder ${DATA_DIR}`),
  );
  process.kill(first.pid, 'SIGCONT');

  const PORT = new URL(first.url).port;
  expect(await runToEnd({ DATA_DIR: temporaryFolder(), PORT })).toEqual(
    refusal(`Port ${PORT} is already in use`),
  );
  expect(await ana.get('/me')).toMatchObject({ id: ana.id });
});

test('SIGTERM lets a request in progress finish, takes no new one, and closes the database', async () => {
  const DATA_DIR = temporaryFolder();
  const server = await command({ DATA_DIR }).ready();
  const visitor = clientOf(server);
  const email = 'ana@example.com';
  await visitor.post('/auth/code', { email });

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const halfSent = request(`${server.url}/api/auth/verify`, { method: 'POST', headers });
  await once(halfSent, 'continue');
  const exited = server.stop('SIGTERM');
  await vi.waitFor(() => expect(visitor.get('/health')).rejects.toThrow('fetch failed'), 5_000);
  halfSent.end(JSON.stringify({ email, code: await server.codeFor(email) }));

  const [response] = await once(halfSent, 'response');
  expect(await json(response)).toMatchObject({ token: expect.any(String) });
  expect(await exited).toBe(0);
  expect(server.output()).toMatch(/\nStopped\.\n$/);
  expect(await (await openForTest({ dataDir: DATA_DIR })).select().from(users)).toMatchObject([{ email }]);
});

test.each([
  [{ NODE_ENV: 'production' }, [], 'SMTP_URL is not set'],
  [{ PORT: 'eighty' }, [], 'PORT'],
  [{}, ['bakup'], 'There is no command "bakup"'],
  [{}, ['restore'], 'Usage: friends-timeline restore <file>'],
])('%j %j ends with a plain message', async (env, args, words) => {
  const outcome = await runToEnd({ DATA_DIR: temporaryFolder(), ...env }, ...args);
  expect(outcome).toEqual(refusal(words));
  expect(outcome.output).not.toMatch(/^\s+at /m);
});
