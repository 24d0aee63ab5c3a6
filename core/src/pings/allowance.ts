import { LIMITS } from '../limits';
import { tooOften } from '../refusal';

const HOUR_MS = 60 * 60_000;
const WINDOW_MS = 24 * HOUR_MS;

/** How many more pings to this friend may follow one sent now, given the earlier ones, newest first. Refuses if it may not be sent. */
export function pingsLeftAfterOneMore(sentAt: Date[], now: Date, friendName: string): number {
  const waits = sentAt.map((moment) => moment.getTime() + WINDOW_MS - now.getTime()).filter((ms) => ms > 0);
  const wait = waits[LIMITS.pingsPerDay - 1];
  if (wait === undefined) return LIMITS.pingsPerDay - waits.length - 1;
  const when = wait > HOUR_MS ? `in ${Math.ceil(wait / HOUR_MS)} hours` : 'within the hour';
  throw tooOften(
    'ping_limit',
    `You have sent ${friendName} ${LIMITS.pingsPerDay} pings in 24 hours. You can send another ${when}.`,
    wait / 1000,
  );
}
