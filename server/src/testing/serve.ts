// The real server on a fresh database and a free port, for tests in other processes. It prints its
// address and the sign-in codes, and ends when its standard input does, so it never outlives them.
import { runServer } from '../cli/serve';
import { readSettings } from '../settings';
import { openTestStore } from './store';

await runServer(readSettings({ PORT: '0', PROXY_COUNT: '1', ...process.env }), await openTestStore());
process.stdin.once('end', () => process.kill(process.pid, 'SIGTERM')).resume();
