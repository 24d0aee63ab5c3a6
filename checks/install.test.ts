import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { serverFile } from '../server/src/paths';
import { befriend, createPerson, savePlan } from '../server/src/testing/remote-people';
import { cleanEnv } from '../server/src/testing/server-process';
import { temporaryFolder } from '../server/src/testing/temporary-folder';
import { LONG, spawnForTest, tripAhead } from './support';

const CHECKOUT = serverFile('..');

const run = (cwd: string, program: string, ...args: string[]) =>
  promisify(execFile)(program, args, { cwd, env: cleanEnv(), maxBuffer: 1e8 });

async function expectWholeProduct(server) {
  const page = await (await fetch(`${server.url}/friends`)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  for (const path of scripts) {
    const response = await fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
    expect([response.status, response.headers.get('content-encoding')]).toEqual([200, 'br']);
    await response.arrayBuffer();
  }

  const [ana, ben] = [
    await createPerson(server, { home: 'Koeln' }),
    await createPerson(server, { home: 'Lisbon' }),
  ];
  await befriend(ana, ben);
  const { startDate, endDate } = await savePlan(ana, tripAhead('Lisbon', 0, 3));
  const { crossings } = await ben.get(`/timeline?from=${startDate}&to=${endDate}`);
  expect(crossings).toMatchObject([{ friendId: ana.id, level: 'city' }]);
}

/** Installs into an empty folder, tries the command there, and answers with the package's folder. */
async function installAndServe(source: string) {
  const folder = temporaryFolder();
  await run(folder, 'npm', 'install', '--prefix', folder, '--no-audit', source);
  const server = await spawnForTest(join(folder, 'node_modules/.bin/friends-timeline'), [], {
    cwd: folder,
  }).ready();
  await expectWholeProduct(server);
  expect(await server.stop()).toBe(0);
  expect(fs.existsSync(join(folder, 'data/database'))).toBe(true);
  return join(folder, 'node_modules/friends-timeline');
}

test('the command works from the tarball, which holds every file that the server reads', async () => {
  const folder = temporaryFolder();
  await run(CHECKOUT, 'npm', 'pack', '--pack-destination', folder);
  const installed = await installAndServe(join(folder, fs.readdirSync(folder)[0]));

  for (const part of ['mobile/dist', 'server/dist', 'server/data', 'server/migrations']) {
    const filesIn = (root) => fs.readdirSync(join(root, part), { recursive: true }).sort();
    expect(filesIn(installed)).toEqual(filesIn(CHECKOUT));
  }
});

// These two install and build the last commit from nothing, which takes minutes.
test.runIf(LONG)('the command works from a git address', async () => {
  await installAndServe(`git+${pathToFileURL(CHECKOUT).href.replace(/\/$/, '')}`);
});

test.runIf(LONG)(
  'two first starts at once in a fresh clone both serve, and end when npm is ended',
  async () => {
    const cwd = temporaryFolder();
    await run(cwd, 'git', 'clone', CHECKOUT, '.');
    const npmStart = (env = {}) =>
      spawnForTest('npm', ['start'], {
        cwd,
        env: { DATA_DIR: temporaryFolder(), ...env },
        patienceMs: 900_000,
      });

    const production = npmStart({ NODE_ENV: 'production' });
    const servers = await Promise.all([npmStart().ready(), npmStart().ready()]);
    expect(await production.exited).toBe(1);
    expect(production.output()).toContain('SMTP_URL is not set');
    for (const server of servers) await expectWholeProduct(server);
    await Promise.all([servers[0].stop('SIGTERM'), servers[1].stop('SIGKILL')]);
    for (const server of servers) await expect(fetch(server.url)).rejects.toThrow('fetch failed');

    const later = await npmStart().ready();
    expect(later.output()).not.toMatch(/Installing|Building/);
    expect((await run(cwd, 'git', 'status', '--porcelain')).stdout).toBe('');
  },
);
