import { alertTypeSchema } from '@timeline/core/alerts/schemas';
import { LIMITS } from '@timeline/core/limits';
import { badInput, conflict } from '@timeline/core/refusal';
import { and, eq } from 'drizzle-orm';
import { blocks, friendRequests, hideSwitches, users } from '../db/schema';
import type { Database } from '../db/store';
import { dropAlerts } from './pair';
import { isBlock, isRequest, knows } from './queries';
import { dropRequest, endFriendship } from './requests';

// Each of these runs inside `changePair`. They take any id and answer alike, so that one queued offline
// holds even if the friendship has ended meanwhile, and so that none tells whether an account exists.

async function personToShieldFrom(
  tx: Database,
  table: typeof blocks | typeof hideSwitches,
  ownerId: string,
  personId: string,
): Promise<{ displayName: string; known: boolean } | undefined> {
  if (ownerId === personId) throw badInput('that_is_you', 'Choose someone other than yourself.');
  if ((await tx.$count(table, eq(table.ownerId, ownerId))) >= LIMITS.blockedOrHidden)
    throw conflict(
      'too_many_people',
      `You can do this for ${LIMITS.blockedOrHidden} people. Undo it for some first.`,
    );
  const [person] = await tx
    .select({ displayName: users.displayName, known: knows(ownerId, personId) })
    .from(users)
    .where(eq(users.id, personId));
  return person;
}

export async function block(tx: Database, ownerId: string, personId: string): Promise<void> {
  const person = await personToShieldFrom(tx, blocks, ownerId, personId);
  if (!person) return;
  await tx
    .insert(blocks)
    .values({ ownerId, personId, knownAs: person.known ? person.displayName : null })
    .onConflictDoNothing();
  await endFriendship(tx, ownerId, personId);
  await dropRequest(tx, ownerId, personId);
  await tx.update(friendRequests).set({ muted: true }).where(isRequest(personId, ownerId));
  // Crossing alerts leave the list with their crossings; the rows stay so that they never alert twice.
  await dropAlerts(tx, ownerId, personId, alertTypeSchema.exclude(['crossing']).options);
}

export async function unblock(tx: Database, ownerId: string, personId: string): Promise<void> {
  await tx.delete(blocks).where(isBlock(ownerId, personId));
}

export async function setHideSwitch(
  tx: Database,
  ownerId: string,
  personId: string,
  hidden: boolean,
): Promise<void> {
  if (!hidden)
    await tx
      .delete(hideSwitches)
      .where(and(eq(hideSwitches.ownerId, ownerId), eq(hideSwitches.personId, personId)));
  else if (await personToShieldFrom(tx, hideSwitches, ownerId, personId))
    await tx.insert(hideSwitches).values({ ownerId, personId }).onConflictDoNothing();
}
