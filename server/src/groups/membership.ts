import { needsSuccessor } from '@timeline/core/groups/succession';
import { LIMITS } from '@timeline/core/limits';
import { badInput, conflict, notFound } from '@timeline/core/refusal';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockPeople, lockPersonAndFriendships } from '../crossings/locks';
import { refreshCrossings } from '../crossings/refresh';
import { alerts, groupMembers, groups } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import { newInviteCode } from '../http/links';
import type { Services } from '../services';
import { checkRole, isMembership, type Membership, membersOf, type StoredGroup } from './queries';

export type LockedGroup = StoredGroup & { members: Membership[] };

/** Take after any lock on a person. Until the transaction ends, nobody else changes its members or requests. */
export async function lockGroup(tx: Database, groupId: string): Promise<LockedGroup> {
  const [group] = await tx.select().from(groups).where(eq(groups.id, groupId)).for('no key update');
  if (!group) throw notFound('group');
  return { ...group, members: await membersOf(tx, groupId) };
}

/** Takes one person into or out of a group, and their crossings with them: a plan can be shared with a group. */
export function changeMembership(
  services: Services,
  groupId: string,
  personId: string,
  change: (tx: Database, group: LockedGroup) => Promise<void>,
): Promise<void> {
  return inTransaction(services.db, async (tx) => {
    await lockPersonAndFriendships(tx, personId);
    const group = await lockGroup(tx, groupId);
    await change(tx, group);
    const friendIds = group.members.map(({ id }) => id).filter((id) => id !== personId);
    await refreshCrossings(tx, services, personId, { friendIds });
  });
}

/** Call it with the person locked. */
export async function checkRoomForGroup(tx: Database, personId: string, who: 'You' | 'They'): Promise<void> {
  if ((await tx.$count(groupMembers, eq(groupMembers.userId, personId))) >= LIMITS.groups)
    throw conflict(
      'too_many_groups',
      `${who} are in ${LIMITS.groups} groups, which is the most, and must leave one first.`,
    );
}

export async function createGroup(tx: Database, userId: string, name: string): Promise<string> {
  await lockPeople(tx, [userId]);
  await checkRoomForGroup(tx, userId, 'You');
  const [group] = await tx.insert(groups).values({ name, inviteCode: newInviteCode() }).returning();
  await tx.insert(groupMembers).values({ groupId: group!.id, userId, admin: true });
  return group!.id;
}

export async function makeAdmin(tx: Database, group: LockedGroup, personId: string): Promise<void> {
  if (!group.members.some(({ id }) => id === personId)) throw notFound('member');
  await tx.update(groupMembers).set({ admin: true }).where(isMembership(group.id, personId));
}

/** The last admin must name a successor. The last member takes the group with them. */
export async function dropMember(
  tx: Database,
  group: LockedGroup,
  personId: string,
  successorId?: string | null,
): Promise<void> {
  checkRole(group.members, personId, 'member');
  if (needsSuccessor(group.members, personId)) {
    if (!successorId)
      throw conflict(
        'successor_needed',
        'You are the last admin. Choose who takes over, then leave.',
        'successorId',
      );
    if (successorId === personId || !group.members.some(({ id }) => id === successorId))
      throw badInput('not_a_member', 'Choose another member of this group to take over.', 'successorId');
    await makeAdmin(tx, group, successorId);
  }
  await tx.delete(alerts).where(and(eq(alerts.userId, personId), eq(alerts.subjectId, group.id)));
  if (group.members.length === 1) await tx.delete(groups).where(eq(groups.id, group.id));
  else await tx.delete(groupMembers).where(isMembership(group.id, personId));
}

/**
 * For deleting an account: a group left with no admin passes to its longest-standing member, and an emptied one goes.
 * Call it in the deletion's transaction, after `lockPersonAndFriendships` and before deleting the user.
 */
export async function leaveAllGroups(tx: Database, userId: string): Promise<void> {
  const own = tx
    .select({ id: groupMembers.groupId })
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  const locked = await tx
    .select({ id: groups.id })
    .from(groups)
    .where(inArray(groups.id, own))
    .orderBy(groups.id)
    .for('no key update');
  const ids = locked.map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.delete(groupMembers).where(eq(groupMembers.userId, userId));
  await tx.execute(sql`
    update group_members set admin = true where (group_id, user_id) in (
      select group_id, (array_agg(user_id order by joined_at, user_id))[1]
      from group_members where group_id in ${ids} group by group_id having not bool_or(admin))`);
  await tx.execute(sql`
    delete from groups where id in ${ids} and not exists (select from group_members where group_id = groups.id)`);
}
