import { EventEmitter } from 'node:events';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { prepareDatabase, type Prepare } from './migrate';
import { createPool, databaseOn, ignoreConnectionError } from './pool';
import type { Store } from './store';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;

/** Keeps one connection outside the pool for LISTEN, and replaces it whenever it drops. */
function createListener(config: pg.ClientConfig): Pick<Store, 'listen' | 'close'> {
  const channels = new EventEmitter().setMaxListeners(0);
  let connection: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const subscribe = (client: pg.Client, channel: string): Promise<unknown> =>
    client.query(`listen ${pg.escapeIdentifier(channel)}`);

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(config)
      .on('error', ignoreConnectionError)
      .on('notification', ({ channel, payload }) => channels.emit(channel, payload))
      .once('end', () => {
        if (!closed)
          retry = setTimeout(() => (connection = connect()).catch(ignoreConnectionError), RECONNECT_MS);
      });
    try {
      await client.connect();
      for (const channel of channels.eventNames()) await subscribe(client, String(channel));
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  return {
    async listen(channel, onMessage) {
      channels.on(channel, onMessage);
      await subscribe(await (connection ??= connect()), channel);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await connection?.then((client) => client.end(), ignoreConnectionError);
    },
  };
}

async function checkReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the PostgreSQL server in DATABASE_URL: ${message || code}.`);
  }
}

export async function openPostgresStore(connectionString: string, prepare: Prepare): Promise<Store> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  // Idle connections are kept for a while because they hold the prepared statements.
  const pool = createPool({ ...config, idleTimeoutMillis: 300_000 });
  try {
    await checkReachable(pool);
    await prepareDatabase(pool, prepare);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const listener = createListener(config);
  return {
    db: databaseOn(pool),
    listen: listener.listen,
    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}
