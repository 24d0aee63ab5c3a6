import { LIMITS } from '@timeline/core/limits';
import { tooOften } from '@timeline/core/refusal';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { statement } from '../db/statement';
import type { Database, Store } from '../db/store';

const WAKE_CHANNEL = 'wake_apps';

/** Below the idle time-out of common proxies. It is also the longest that a missed wake-up can delay an alert. */
export const WAIT_MS = 25_000;

const notify = statement<{ channel: string; userIds: string[] }>(
  'wake_apps',
  (value) =>
    sql`select count(pg_notify(${value('channel')}, id)) from unnest(${value('userIds')}::text[]) id`,
);

/** Answers these people's waiting polls, in every process. Never call it inside a write: see `outboxBell`. */
export async function wakeApps(db: Database, userIds: string[]): Promise<void> {
  await notify(db, { channel: WAKE_CHANNEL, userIds });
}

/** Gives a function that resolves when a person is woken, the wait runs out, the reply ends or the server closes. */
export function holdPolls(
  api: FastifyInstance,
  store: Store,
): (userId: string, reply: FastifyReply) => Promise<void> {
  const waiting = new Map<string, Set<() => void>>();
  let closing = false;
  const wake = (userId: string): void => waiting.get(userId)?.forEach((release) => release());

  api.addHook('onReady', () => store.listen(WAKE_CHANNEL, wake));
  api.addHook('preClose', async () => {
    closing = true;
    for (const userId of waiting.keys()) wake(userId);
  });

  return (userId, reply) => {
    const own = waiting.get(userId) ?? new Set();
    if (own.size >= LIMITS.openApps)
      throw tooOften(
        'too_many_apps',
        `At most ${LIMITS.openApps} of your apps can wait for alerts at once.`,
        WAIT_MS / 1000,
      );
    return new Promise((resolve) => {
      const timer = setTimeout(release, WAIT_MS);
      function release(): void {
        clearTimeout(timer);
        if (own.delete(release) && own.size === 0) waiting.delete(userId);
        // A connection kept alive after its answer would hold up the shutdown.
        if (closing && !reply.sent) reply.header('connection', 'close');
        resolve();
      }
      waiting.set(userId, own.add(release));
      reply.raw.once('close', release);
      if (closing || reply.raw.closed) release();
    });
  };
}
