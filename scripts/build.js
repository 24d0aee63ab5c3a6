// Builds the server bundle and the web app, where they are out of date.
import { relative } from 'node:path';
import { ensureServerBuilt, ensureWebBuilt } from './lib/build.js';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/run.js';

// npm runs `prepare` to pack, to install from git, and after any install in a checkout, which needs no build.
const { npm_lifecycle_event: event, npm_command: command = '', INIT_CWD: startedIn = ROOT } = process.env;
const isCheckoutInstall =
  event === 'prepare' &&
  ['ci', 'install'].includes(command) &&
  ['', 'core', 'server', 'mobile'].includes(relative(ROOT, startedIn));

if (!isCheckoutInstall) {
  await ensureInstalled();
  await ensureServerBuilt();
  await ensureWebBuilt();
}
