import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

/** Debian keeps the server's programs off PATH. */
function findPrograms(): string {
  const debian = '/usr/lib/postgresql';
  const versions = fs.existsSync(debian)
    ? fs.readdirSync(debian).map((name) => join(debian, name, 'bin'))
    : [];
  const folder = [...process.env.PATH!.split(delimiter), ...versions.reverse()].find((candidate) =>
    ['initdb', 'initdb.exe'].some((name) => fs.existsSync(join(candidate, name))),
  );
  if (!folder) throw new Error('PostgreSQL is not installed. Install it, or put its initdb on PATH.');
  return folder;
}

/** PostgreSQL will not run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL server of its own, on loopback, in a temporary folder. `settings` are lines of its configuration. */
export async function startPostgres(settings = '') {
  const programs = findPrograms();
  const user = unprivilegedUser();
  // Root's own TMPDIR may be closed to other users.
  const folder = fs.mkdtempSync(join(user ? '/tmp' : tmpdir(), 'timeline-postgres-'));
  const password = randomUUID();
  fs.writeFileSync(join(folder, 'password'), password);
  if (user) for (const name of ['.', 'password']) fs.chownSync(join(folder, name), user.uid, user.gid);

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const port = await freePort();
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  fs.appendFileSync(
    join(folder, 'data/postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n${settings}\n`,
  );

  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log');
  /** `immediate` is a crash: the next start has to recover from the log. */
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-w', '-m', mode);
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async discard() {
      if (fs.existsSync(join(folder, 'data/postmaster.pid'))) await stop('immediate');
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
