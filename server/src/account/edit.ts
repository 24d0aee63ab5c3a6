import { colourPair } from '@timeline/core/people/colour-pairs';
import type { ProfileEdit } from '@timeline/core/people/profile-edit';
import { conflict } from '@timeline/core/refusal';
import { eq } from 'drizzle-orm';
import { lockPeople } from '../crossings/locks';
import { users } from '../db/schema';
import type { Database } from '../db/store';
import { type User, userById } from '../people/queries';

export async function editProfile(tx: Database, userId: string, edit: ProfileEdit): Promise<User> {
  const { displayName, colourPairId, birthdayDay, birthdayMonth } = edit;
  await lockPeople(tx, [userId]);
  const user = await userById(tx, userId);
  if (colourPairId && !colourPair(colourPairId).free && !user.plusOwned)
    throw conflict(
      'colour_locked',
      'That colour pair comes with the purchase. Unlock the colours first.',
      'colourPairId',
    );

  const birthday =
    birthdayDay === undefined && birthdayMonth === undefined
      ? {}
      : { birthdayDay: birthdayDay ?? null, birthdayMonth: birthdayMonth ?? null };
  const [edited] = await tx
    .update(users)
    .set({
      displayName,
      colourPairId,
      ...birthday,
      alertSwitches: { ...user.alertSwitches, ...edit.alertSwitches },
    })
    .where(eq(users.id, userId))
    .returning();
  return edited!;
}
