import { randomUUID } from 'node:crypto';
import type { Onboarding } from '@timeline/core/people/schemas';
import { conflict } from '@timeline/core/refusal';
import { eq } from 'drizzle-orm';
import { lockPeople } from '../crossings/locks';
import { users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { requirePlace } from '../places/lookup';
import { savePlan } from '../plans/save';
import type { Services } from '../services';
import { type User, userById } from './queries';

export function onboard(
  services: Services,
  userId: string,
  { homePlaceId, homeSince, ...profile }: Onboarding,
): Promise<User> {
  const placeId = requirePlace(services.gazetteer, homePlaceId, 'homePlaceId').id;
  return inTransaction(services.db, async (tx) => {
    await lockPeople(tx, [userId]);
    const user = await userById(tx, userId);
    // The same form sent again, after its answer was lost.
    if (user.handle === profile.handle) return user;
    if (user.handle !== null)
      throw conflict('already_onboarded', 'Your profile is already set up. Change it in Settings.');
    if (await tx.$count(users, eq(users.handle, profile.handle)))
      throw conflict('handle_taken', 'Someone has that handle. Try another.', 'handle');

    const [onboarded] = await tx.update(users).set(profile).where(eq(users.id, userId)).returning();
    await savePlan(tx, services, userId, randomUUID(), {
      kind: 'chapter',
      placeId,
      startDate: homeSince,
      audience: 'all',
    });
    return onboarded!;
  });
}
