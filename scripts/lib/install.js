import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './run.js';
import { inTurn } from './turns.js';

/** @param {string} file @returns {Record<string, { version?: string, optional?: boolean }>} */
const packagesIn = (file) => JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages;

/** npm writes this as the last step of an install. */
const INSTALLED = 'node_modules/.package-lock.json';

/** @returns {boolean} */
function matchesLockfile() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      (path in installed && installed[path]?.version === version),
  );
}

/** @returns {Promise<void>} */
export async function ensureInstalled() {
  if (matchesLockfile()) return;
  await inTurn(async () => {
    if (matchesLockfile()) return;
    console.log('Installing packages…');
    // The build tools are needed under NODE_ENV=production too.
    await npm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error']);
  });
}
