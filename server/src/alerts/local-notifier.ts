import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Notifier } from '@timeline/core/alerts/notifier';
import type { Database } from '../db/store';
import { wakeApps } from './waiting-apps';

export const CALLS_KEPT = 1_000;

export interface LocalNotifier extends Notifier {
  /** The latest calls, oldest first. */
  calls: { userId: string; title: string; body: string }[];
}

/** With no push vendor, a notification is delivered by waking the person's connected apps, which then show it. */
export function createLocalNotifier(db: Database): LocalNotifier {
  const calls: LocalNotifier['calls'] = [];
  const toWake = new Set<string>();
  let waking: Promise<void> | undefined;

  // One trip can cross hundreds of friends, so the calls of one turn share a query.
  async function wakeTogether(): Promise<void> {
    await nextTurn();
    const userIds = [...toWake];
    toWake.clear();
    waking = undefined;
    await wakeApps(db, userIds);
  }

  return {
    calls,
    // There is no vendor to register with.
    register: async () => {},
    async send(userId, title, body) {
      toWake.add(userId);
      await (waking ??= wakeTogether());
      if (calls.push({ userId, title, body }) > CALLS_KEPT) calls.shift();
    },
  };
}
