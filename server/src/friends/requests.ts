import { LIMITS } from '@timeline/core/limits';
import { badInput, conflict, notFound } from '@timeline/core/refusal';
import { and, eq, not } from 'drizzle-orm';
import { storeAlerts } from '../alerts/store';
import { blocks, friendLinks, friendRequests, friendships } from '../db/schema';
import type { Database } from '../db/store';
import { dropInvitations } from '../proposals/proposing';
import { dropAlerts } from './pair';
import { areFriends, isBlock, isPair, isRequest, pairOf } from './queries';

// Each of these runs inside `changePair`.

export async function dropRequest(tx: Database, fromId: string, toId: string): Promise<void> {
  await tx.delete(friendRequests).where(isRequest(fromId, toId));
  await dropAlerts(tx, toId, fromId, ['friendRequest']);
}

const isAsking = async (tx: Database, fromId: string, toId: string): Promise<boolean> =>
  (await tx.$count(friendRequests, and(isRequest(fromId, toId), not(friendRequests.muted)))) > 0;

export async function acceptRequest(tx: Database, userId: string, askerId: string): Promise<void> {
  if (await areFriends(tx, userId, askerId)) return;
  if (!(await isAsking(tx, askerId, userId))) throw notFound('request');
  for (const id of [userId, askerId]) {
    if ((await tx.$count(friendLinks, eq(friendLinks.userId, id))) >= LIMITS.friends)
      throw conflict(
        'too_many_friends',
        `${id === userId ? 'You' : 'They'} already have ${LIMITS.friends} friends, which is the most.`,
      );
  }
  await dropRequest(tx, askerId, userId);
  await dropRequest(tx, userId, askerId);
  await tx.insert(friendships).values(pairOf(userId, askerId));
  await storeAlerts(tx, [
    { userId: askerId, friendId: userId, type: 'friendAccepted', subjectId: userId, alertSwitch: 'requests' },
  ]);
}

export async function askToBeFriends(
  tx: Database,
  userId: string,
  otherId: string,
): Promise<'pending' | 'friends'> {
  if (userId === otherId)
    throw badInput('own_handle', 'That is you. Ask a friend for their handle or link.', 'handle');
  if (await tx.$count(blocks, isBlock(userId, otherId)))
    throw conflict('blocked_by_you', 'You have blocked this person. Unblock them first.', 'handle');
  if ((await areFriends(tx, userId, otherId)) || (await isAsking(tx, otherId, userId))) {
    await acceptRequest(tx, userId, otherId);
    return 'friends';
  }
  if ((await tx.$count(friendRequests, eq(friendRequests.fromId, userId))) >= LIMITS.pendingRequests)
    throw conflict(
      'too_many_requests',
      `You have ${LIMITS.pendingRequests} requests waiting. Cancel some first.`,
    );

  const muted = (await tx.$count(blocks, isBlock(otherId, userId))) > 0;
  await tx
    .insert(friendRequests)
    .values({ fromId: userId, toId: otherId, muted })
    .onConflictDoUpdate({ target: [friendRequests.fromId, friendRequests.toId], set: { muted } });
  if (!muted)
    await storeAlerts(tx, [
      {
        userId: otherId,
        friendId: userId,
        type: 'friendRequest',
        subjectId: userId,
        alertSwitch: 'requests',
      },
    ]);
  return 'pending';
}

export async function endFriendship(tx: Database, userId: string, otherId: string): Promise<void> {
  await tx.delete(friendships).where(isPair(userId, otherId));
  for (const [one, other] of [
    [userId, otherId],
    [otherId, userId],
  ] as const) {
    await dropAlerts(tx, one, other, ['friendAccepted', 'ping', 'tripProposed', 'tripConfirmed']);
    await dropInvitations(tx, one, other);
  }
}

/** Unfriends, declines or withdraws, whichever applies. A request that met a block stays pending. */
export async function part(tx: Database, userId: string, otherId: string): Promise<void> {
  await endFriendship(tx, userId, otherId);
  await dropRequest(tx, userId, otherId);
  if (await isAsking(tx, otherId, userId)) await dropRequest(tx, otherId, userId);
}
