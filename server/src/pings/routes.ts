import { LIMITS } from '@timeline/core/limits';
import { pingsLeftAfterOneMore } from '@timeline/core/pings/allowance';
import { type Ping, PING_WORDS, pingSchema } from '@timeline/core/pings/schemas';
import { notFound } from '@timeline/core/refusal';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { storeAlerts } from '../alerts/store';
import { lockPeople } from '../crossings/locks';
import { pings } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import { areFriends } from '../friends/queries';
import type { Api } from '../http/api';
import { userById } from '../people/queries';
import type { Services } from '../services';

async function sendPing(
  tx: Database,
  fromId: string,
  { toId, presetId }: Ping,
  sentAt: Date,
): Promise<number> {
  // Pings sent at once are counted one after another, and none slips past an unfriending.
  await lockPeople(tx, [fromId, toId]);
  if (!(await areFriends(tx, fromId, toId))) throw notFound('friend');
  const latest = await tx
    .select({ sentAt: pings.sentAt })
    .from(pings)
    .where(and(eq(pings.fromId, fromId), eq(pings.toId, toId)))
    .orderBy(desc(pings.sentAt))
    .limit(LIMITS.pingsPerDay);
  const { displayName } = await userById(tx, toId);
  const left = pingsLeftAfterOneMore(
    latest.map((ping) => ping.sentAt),
    sentAt,
    displayName,
  );

  const [ping] = await tx.insert(pings).values({ fromId, toId, presetId, sentAt }).returning();
  await storeAlerts(tx, [
    {
      userId: toId,
      friendId: fromId,
      type: 'ping',
      subjectId: ping!.id,
      detail: PING_WORDS[presetId],
      alertSwitch: 'pings',
    },
  ]);
  return left;
}

export function pingRoutes(api: Api, { db, now }: Services): void {
  api.post(
    '/pings',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Send a friend a preset message, at most three in 24 hours',
        body: pingSchema,
        response: { 200: z.object({ left: z.number() }) },
      },
    },
    async ({ userId, body }) => ({
      left: await inTransaction(db, (tx) => sendPing(tx, userId, body, now())),
    }),
  );
}
