import { serverFile } from '../paths';
import { spawnServer } from './server-process';

/** The real server, from source, on a fresh database and a free port. */
export function spawnTestServer(env = {}) {
  const args = ['--import', 'tsx', serverFile('src/testing/serve.ts')];
  return spawnServer(process.execPath, args, { env, cwd: serverFile('') }).ready();
}
