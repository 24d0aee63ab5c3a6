import type { GroupLink } from '@timeline/core/groups/schemas';
import { LIMITS } from '@timeline/core/limits';
import { conflict, notFound } from '@timeline/core/refusal';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { storeAlerts } from '../alerts/store';
import { lockPeople } from '../crossings/locks';
import { alerts, groupMembers, joinRequests } from '../db/schema';
import type { Database } from '../db/store';
import { blockBetween } from '../friends/queries';
import { checkRoomForGroup, type LockedGroup, lockGroup } from './membership';
import { checkRole, isMembership, isPending, type StoredGroup } from './queries';

const isRequestOf = (groupId: string, userId: string): SQL =>
  and(eq(joinRequests.groupId, groupId), eq(joinRequests.userId, userId))!;

export async function standingIn(
  db: Database,
  groupId: string,
  userId: string,
): Promise<GroupLink['status']> {
  if (await db.$count(groupMembers, isMembership(groupId, userId))) return 'member';
  const [request] = await db.select().from(joinRequests).where(isRequestOf(groupId, userId));
  return !request || request.status === 'approved' ? 'outside' : request.status;
}

export async function askToJoin(
  tx: Database,
  linked: StoredGroup,
  userId: string,
): Promise<GroupLink['status']> {
  await lockPeople(tx, [userId]);
  const group = await lockGroup(tx, linked.id);
  if (group.inviteCode !== linked.inviteCode) throw notFound('group link');
  const standing = await standingIn(tx, group.id, userId);
  if (standing === 'member' || standing === 'pending') return standing;
  await checkRoomForGroup(tx, userId, 'You');
  if (
    (await tx.$count(joinRequests, and(eq(joinRequests.groupId, group.id), isPending))) >= LIMITS.joinRequests
  )
    throw conflict(
      'too_many_requests',
      `${LIMITS.joinRequests} people are already waiting to join. Try again once an admin has answered some.`,
    );

  // A new id, so that a screen left open on the earlier request cannot decide this one.
  await tx.delete(joinRequests).where(isRequestOf(group.id, userId));
  await tx.insert(joinRequests).values({ groupId: group.id, userId });
  const admins = await tx
    .select({ id: groupMembers.userId })
    .from(groupMembers)
    .where(
      and(
        eq(groupMembers.groupId, group.id),
        groupMembers.admin,
        sql`not ${blockBetween(userId, groupMembers.userId)}`,
      ),
    );
  await storeAlerts(
    tx,
    admins.map(({ id }) => ({
      userId: id,
      friendId: userId,
      type: 'joinRequest',
      subjectId: group.id,
      detail: group.name,
      alertSwitch: 'requests',
    })),
  );
  return 'pending';
}

const dropRequestAlerts = async (tx: Database, groupId: string, userId: string): Promise<void> => {
  await tx
    .delete(alerts)
    .where(and(eq(alerts.friendId, userId), eq(alerts.subjectId, groupId), eq(alerts.type, 'joinRequest')));
};

export async function withdrawRequest(tx: Database, groupId: string, userId: string): Promise<void> {
  // Approving locks the asker too, so the two cannot both succeed.
  await lockPeople(tx, [userId]);
  await tx.delete(joinRequests).where(and(isRequestOf(groupId, userId), isPending));
  await dropRequestAlerts(tx, groupId, userId);
}

export async function requestSeenBy(
  db: Database,
  adminId: string,
  groupId: string,
  requestId: string,
): Promise<typeof joinRequests.$inferSelect> {
  const [request] = await db
    .select()
    .from(joinRequests)
    .where(
      and(
        eq(joinRequests.id, requestId),
        eq(joinRequests.groupId, groupId),
        sql`not ${blockBetween(adminId, joinRequests.userId)}`,
      ),
    );
  if (!request) throw notFound('request');
  return request;
}

/** Call it inside `changeMembership`. The same decision twice changes nothing. */
export async function decideRequest(
  tx: Database,
  group: LockedGroup,
  adminId: string,
  requestId: string,
  decision: 'approved' | 'declined',
): Promise<void> {
  checkRole(group.members, adminId, 'admin');
  const { userId, status } = await requestSeenBy(tx, adminId, group.id, requestId);
  if (status === decision) return;
  if (status !== 'pending') throw conflict('already_decided', `That request has already been ${status}.`);
  await tx.update(joinRequests).set({ status: decision }).where(eq(joinRequests.id, requestId));
  await dropRequestAlerts(tx, group.id, userId);
  if (decision === 'declined') return;

  if (group.members.length >= LIMITS.groupMembers)
    throw conflict('group_full', `A group can have ${LIMITS.groupMembers} members. Remove someone first.`);
  await checkRoomForGroup(tx, userId, 'They');
  await tx.insert(groupMembers).values({ groupId: group.id, userId });
  await storeAlerts(tx, [
    {
      userId,
      friendId: adminId,
      type: 'joinApproved',
      subjectId: group.id,
      detail: group.name,
      alertSwitch: 'requests',
    },
  ]);
}
