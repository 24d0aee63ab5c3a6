import { randomInt } from 'node:crypto';
import { FREE_COLOUR_PAIR_IDS } from '@timeline/core/people/colour-pairs';
import type { Person } from '@timeline/core/people/schemas';
import { notFound } from '@timeline/core/refusal';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import type { Database } from '../db/store';
import { newInviteCode } from '../http/links';

export type User = typeof users.$inferSelect;

/** Select these and pass the row to `personOf`. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  colourPairId: users.colourPairId,
  photoId: users.photoId,
};

export const personOf = ({
  id,
  displayName,
  colourPairId,
  photoId,
}: Pick<User, keyof typeof personColumns>): Person => ({
  id,
  displayName,
  colourPairId,
  photoUrl: photoId && `/api/people/${id}/photo?v=${photoId}`,
});

export const newUser = (email: string | null): typeof users.$inferInsert => ({
  email,
  colourPairId: FREE_COLOUR_PAIR_IDS[randomInt(FREE_COLOUR_PAIR_IDS.length)]!,
  inviteCode: newInviteCode(),
});

/** The account with this proven address, made if there is none. */
export async function userWithEmail(db: Database, email: string): Promise<User> {
  const [user] = await db
    .insert(users)
    .values(newUser(email))
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user!;
}

export async function userById(db: Database, id: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  if (!user) throw notFound('account');
  return user;
}
