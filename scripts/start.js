// Installs and builds whatever is missing, then runs the `friends-timeline` command with the same arguments.
import { ensureServerBuilt, ensureWebBuilt } from './lib/build.js';
import { followNpm } from './lib/follow-npm.js';
import { ensureInstalled } from './lib/install.js';

followNpm();
await ensureInstalled();
await ensureServerBuilt();
await ensureWebBuilt();
await import(new URL('../server/dist/cli.js', import.meta.url).href);
