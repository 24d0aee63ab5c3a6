import { type Refusal, tooOften } from '@timeline/core/refusal';
import { and, eq, gt, sql } from 'drizzle-orm';
import { rateCounts } from '../db/schema';
import { statement } from '../db/statement';
import type { Services } from '../services';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** How often each thing may happen. Counts are kept in the database, so every process shares them. */
export const ALLOWANCES = {
  writes: { most: 1_200, seconds: MINUTE, what: 'changes' },
  unusedCodesByAddress: { most: 10, seconds: HOUR, what: 'codes for this address' },
  unusedCodesByNetwork: { most: 100, seconds: HOUR, what: 'codes from this network' },
  wrongCodesByAddress: { most: 10, seconds: HOUR, what: 'wrong codes' },
  wrongCodesByAddressDaily: { most: 30, seconds: DAY, what: 'wrong codes' },
  failedSignInsByNetwork: { most: 200, seconds: HOUR, what: 'failed sign-ins from this network' },
  friendRequests: { most: 3_000, seconds: DAY, what: 'friend requests' },
  unknownHandles: { most: 60, seconds: HOUR, what: 'handles or links that nobody has' },
  joins: { most: 100, seconds: HOUR, what: 'group links' },
  receipts: { most: 120, seconds: HOUR, what: 'receipts' },
  exports: { most: 20, seconds: HOUR, what: 'exports' },
  identityTokenUses: { most: 1, seconds: 2 * HOUR, what: 'uses of one sign-in' },
  uploads: { most: 60, seconds: HOUR, what: 'photos' },
} satisfies Record<string, { most: number; seconds: number; what: string }>;

export type Allowance = keyof typeof ALLOWANCES;
type Counting = Pick<Services, 'db' | 'now'>;

const count = statement<{ key: string; now: Date; resetsAt: Date }, { count: number; wait: number }>(
  'count_rate',
  (value) => sql`
    insert into rate_counts as counts values (${value('key')}, 1, ${value('resetsAt')})
    on conflict (key) do update set
      count = case when counts.resets_at <= ${value('now')} then 1 else counts.count + 1 end,
      resets_at = case when counts.resets_at <= ${value('now')} then excluded.resets_at else counts.resets_at end
    returning count, extract(epoch from resets_at - ${value('now')}::timestamptz)::float as wait`,
);

export function tooMany(what: string, seconds: number): Refusal {
  const wait =
    seconds <= MINUTE
      ? 'a minute'
      : seconds <= 2 * HOUR
        ? `${Math.ceil(seconds / MINUTE)} minutes`
        : `${Math.ceil(seconds / HOUR)} hours`;
  return tooOften('too_often', `Too many ${what}. Try again in ${wait}.`, seconds);
}

/** Counts one use, or refuses. Call it outside a transaction, so that a refused request still counts. */
export async function spend({ db, now }: Counting, allowance: Allowance, who: string): Promise<void> {
  const { most, seconds, what } = ALLOWANCES[allowance];
  const resetsAt = new Date(now().getTime() + seconds * 1000);
  const [used] = await count(db, { key: `${allowance}:${who}`, now: now(), resetsAt });
  if (used!.count > most) throw tooMany(what, used!.wait);
}

/** Takes one use back. Spending first and refunding on success counts failures without a race. */
export async function refund({ db }: Counting, allowance: Allowance, who: string): Promise<void> {
  await db
    .update(rateCounts)
    .set({ count: sql`${rateCounts.count} - 1` })
    .where(and(eq(rateCounts.key, `${allowance}:${who}`), gt(rateCounts.count, 0)));
}

export async function startAfresh({ db }: Counting, allowance: Allowance, who: string): Promise<void> {
  await db.delete(rateCounts).where(eq(rateCounts.key, `${allowance}:${who}`));
}
