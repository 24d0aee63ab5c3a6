// Installs whatever is missing, then runs the rules' and the server's tests, then the app's.
import { ensureInstalled } from './lib/install.js';
import { EXPO_ENV, npm } from './lib/run.js';

await ensureInstalled();
await npm(['exec', '--no', '--', 'vitest', 'run'], { NODE_ENV: 'test' });
await npm(['test', '-w', 'mobile'], { ...EXPO_ENV, NODE_ENV: 'test' });
