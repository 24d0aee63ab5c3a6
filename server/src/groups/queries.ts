import type { JoinRequestList } from '@timeline/core/groups/schemas';
import type { Person } from '@timeline/core/people/schemas';
import { notFound } from '@timeline/core/refusal';
import { and, asc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { groupMembers, groups, joinRequests, users } from '../db/schema';
import type { Database } from '../db/store';
import { blockBetween } from '../friends/queries';
import { personColumns, personOf } from '../people/queries';

export type StoredGroup = typeof groups.$inferSelect;
export interface Membership {
  id: string;
  admin: boolean;
}

export const isMembership = (groupId: string, userId: string): SQL =>
  and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId))!;

export const isPending = eq(joinRequests.status, 'pending');
const BY_STANDING = [asc(groupMembers.joinedAt), asc(groupMembers.userId)];

/** Longest-standing first. */
export const membersOf = (db: Database, groupId: string): Promise<Membership[]> =>
  db
    .select({ id: groupMembers.userId, admin: groupMembers.admin })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(...BY_STANDING);

/** To anyone without the role, a group answers as one that does not exist. */
export function checkRole(members: readonly Membership[], userId: string, role: 'member' | 'admin'): void {
  if (!members.some(({ id, admin }) => id === userId && (admin || role === 'member')))
    throw notFound('group');
}

/** Pending requests to these groups, oldest first. An admin gets none from across a block. */
export async function requestsSeenBy(
  db: Database,
  adminId: string,
  groupIds: string[],
): Promise<(JoinRequestList['requests'][number] & { groupId: string })[]> {
  const rows = await db
    .select({
      id: joinRequests.id,
      groupId: joinRequests.groupId,
      user: { ...personColumns, handle: sql<string>`${users.handle}` },
    })
    .from(joinRequests)
    .innerJoin(users, eq(users.id, joinRequests.userId))
    .where(
      and(inArray(joinRequests.groupId, groupIds), isPending, sql`not ${blockBetween(adminId, users.id)}`),
    )
    .orderBy(asc(joinRequests.createdAt));
  return rows.map(({ user, ...request }) => ({
    ...request,
    user: { ...personOf(user), handle: user.handle },
  }));
}

type GroupWithMembers = StoredGroup & {
  admin: boolean;
  members: (Person & Membership)[];
  requestCount: number;
};

/** The viewer's groups in the order joined, or just one of them. */
export async function groupsOf(db: Database, viewerId: string, onlyId?: string): Promise<GroupWithMembers[]> {
  const own = await db
    .select({ group: groups, admin: groupMembers.admin })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(onlyId ? isMembership(onlyId, viewerId) : eq(groupMembers.userId, viewerId))
    .orderBy(asc(groupMembers.joinedAt), asc(groups.id));
  if (own.length === 0) return [];

  const byId = new Map(
    own.map(({ group, admin }): [string, GroupWithMembers] => [
      group.id,
      { ...group, admin, members: [], requestCount: 0 },
    ]),
  );
  const [members, requests] = await Promise.all([
    db
      .select({
        ...personColumns,
        groupId: groupMembers.groupId,
        admin: groupMembers.admin,
        blocked: blockBetween(viewerId, users.id),
      })
      .from(groupMembers)
      .innerJoin(users, eq(users.id, groupMembers.userId))
      .where(inArray(groupMembers.groupId, [...byId.keys()]))
      .orderBy(...BY_STANDING),
    requestsSeenBy(
      db,
      viewerId,
      own.filter(({ admin }) => admin).map(({ group }) => group.id),
    ),
  ]);
  for (const { groupId, admin, blocked, ...user } of members)
    byId
      .get(groupId)!
      .members.push({ ...personOf({ ...user, photoId: blocked ? null : user.photoId }), admin });
  for (const { groupId } of requests) byId.get(groupId)!.requestCount++;
  return [...byId.values()];
}

export const groupsAskedToJoin = (db: Database, userId: string): Promise<{ id: string; name: string }[]> =>
  db
    .select({ id: groups.id, name: groups.name })
    .from(joinRequests)
    .innerJoin(groups, eq(groups.id, joinRequests.groupId))
    .where(and(eq(joinRequests.userId, userId), isPending))
    .orderBy(asc(joinRequests.createdAt));
