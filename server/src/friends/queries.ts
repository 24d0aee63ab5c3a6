import type { FriendList } from '@timeline/core/people/schemas';
import { and, asc, type Column, eq, not, type SQL, sql } from 'drizzle-orm';
import { blocks, friendLinks, friendRequests, friendships, hideSwitches, users } from '../db/schema';
import type { Database } from '../db/store';
import { personColumns, personOf } from '../people/queries';

export const pairOf = (one: string, other: string): { userA: string; userB: string } =>
  one < other ? { userA: one, userB: other } : { userA: other, userB: one };

export function isPair(one: string, other: string): SQL {
  const { userA, userB } = pairOf(one, other);
  return and(eq(friendships.userA, userA), eq(friendships.userB, userB))!;
}

export const isRequest = (fromId: string, toId: string): SQL =>
  and(eq(friendRequests.fromId, fromId), eq(friendRequests.toId, toId))!;

export const isBlock = (ownerId: string, personId: string): SQL =>
  and(eq(blocks.ownerId, ownerId), eq(blocks.personId, personId))!;

export const areFriends = async (db: Database, one: string, other: string): Promise<boolean> =>
  (await db.$count(friendships, isPair(one, other))) > 0;

/** SQL: whether either has blocked the other. */
export const blockBetween = (one: string, other: string | Column): SQL<boolean> => sql`exists (
  select from blocks where (owner_id, person_id) in ((${one}::uuid, ${other}::uuid), (${other}::uuid, ${one}::uuid)))`;

/**
 * SQL: whether the viewer may see a person's name and photo: themselves, a friend, a group mate, or someone asking
 * to be their friend or to join a group they run, and no block.
 */
export const knows = (viewerId: string, personId: string): SQL<boolean> => sql`(
  ${viewerId}::uuid = ${personId}::uuid or (
    not ${blockBetween(viewerId, personId)}
    and (exists (select from friendships where ${isPair(viewerId, personId)})
      or exists (select from friend_requests where ${isRequest(personId, viewerId)} and not muted)
      or exists (select from group_members own join join_requests asked using (group_id)
        where own.user_id = ${viewerId} and own.admin and asked.user_id = ${personId} and asked.status = 'pending')
      or exists (select from group_members own join group_members theirs using (group_id)
        where own.user_id = ${viewerId} and theirs.user_id = ${personId}))))`;

export async function friendListOf(db: Database, userId: string): Promise<FriendList> {
  const named = { ...personColumns, handle: sql<string>`${users.handle}` };
  const [friends, incoming, outgoing, blocked, hidden] = await Promise.all([
    db
      .select({ ...named, birthdayDay: users.birthdayDay, birthdayMonth: users.birthdayMonth })
      .from(friendLinks)
      .innerJoin(users, eq(users.id, friendLinks.friendId))
      .where(eq(friendLinks.userId, userId))
      .orderBy(asc(users.id)),
    db
      .select(named)
      .from(friendRequests)
      .innerJoin(users, eq(users.id, friendRequests.fromId))
      .where(and(eq(friendRequests.toId, userId), not(friendRequests.muted)))
      .orderBy(asc(friendRequests.createdAt)),
    db
      .select({ handle: named.handle })
      .from(friendRequests)
      .innerJoin(users, eq(users.id, friendRequests.toId))
      .where(eq(friendRequests.fromId, userId))
      .orderBy(asc(friendRequests.createdAt)),
    db
      .select({ id: blocks.personId, displayName: blocks.knownAs })
      .from(blocks)
      .where(eq(blocks.ownerId, userId))
      .orderBy(asc(blocks.personId)),
    db
      .select({ id: hideSwitches.personId })
      .from(hideSwitches)
      .where(eq(hideSwitches.ownerId, userId))
      .orderBy(asc(hideSwitches.personId)),
  ]);
  return {
    friends: friends.map((friend) => ({ ...friend, ...personOf(friend) })),
    incoming: incoming.map((asker) => ({ ...asker, ...personOf(asker) })),
    outgoing,
    blocked,
    hiddenIds: hidden.map(({ id }) => id),
  };
}
