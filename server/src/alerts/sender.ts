import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { announcementOf, inBatches } from '@timeline/core/alerts/announcements';
import { and } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import { logFailure } from '../log';
import type { Services } from '../services';
import { LEASE_SECONDS, leaseDueAlerts, settleAlerts } from './outbox';
import { isAmong, readAlerts, stillWanted } from './read';
import { outboxBell } from './store';

/** Finds retries, and alerts left behind by a process that has stopped. */
const LOOK_EVERY_MS = 2_000;
/** Lets a burst of writes share a round. */
const REST_MS = 100;
const SEND_TIME_OUT_MS = (LEASE_SECONDS * 1000) / 4;
/** How long a shutdown waits for sends under way before leaving them to be retried. */
const GRACE_MS = 1_000;

/** Sends some of what is due, with no transaction open. Resolves to whether there was anything. */
async function sendRound(services: Services, stopped: AbortSignal): Promise<boolean> {
  const { db, notifier } = services;
  const ids = await leaseDueAlerts(db);
  if (ids.length === 0) return false;
  const batches = inBatches(await readAlerts(services, and(isAmong(ids), stillWanted), ids.length));

  const sends = batches.map(async (batch) => {
    const { title, body, ...opens } = announcementOf(batch);
    return notifier.send(batch[0]!.userId, title, body, opens);
  });
  const outcomes = await Promise.allSettled(
    sends.map((send) => pTimeout(send, { milliseconds: SEND_TIME_OUT_MS, signal: stopped })),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure && !stopped.aborted) logFailure('Sending alerts', failure.reason);
  const failed = batches.filter((_, at) => outcomes[at]!.status === 'rejected').flat();
  await settleAlerts(
    db,
    ids,
    failed.map(({ id }) => id),
  );
  return true;
}

/** Empties the outbox for as long as the server runs. Any number of processes may do so at once. */
export function sendAlerts(app: FastifyInstance, services: Services): void {
  const giveUp = new AbortController();
  setMaxListeners(0, giveUp.signal);
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let woken = false;
  let closing = false;
  let failing = false;

  async function drain(): Promise<void> {
    while (woken && !closing) {
      woken = false;
      try {
        if (await sendRound(services, giveUp.signal)) {
          woken = true;
          await sleep(REST_MS);
        }
        failing = false;
      } catch (error) {
        if (!failing) logFailure('Reading the outbox', error);
        failing = true;
      }
    }
    running = undefined;
  }

  function wake(): void {
    woken = true;
    if (!closing) running ??= drain();
  }

  app.addHook('onReady', async () => {
    await services.notifier.register();
    outboxBell.on('ring', wake);
    timer = setInterval(wake, LOOK_EVERY_MS).unref();
    wake();
  });

  app.addHook('onClose', async () => {
    closing = true;
    outboxBell.off('ring', wake);
    clearInterval(timer);
    const grace = setTimeout(() => giveUp.abort(), GRACE_MS);
    await running;
    clearTimeout(grace);
  });
}
