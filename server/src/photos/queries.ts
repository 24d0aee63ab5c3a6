import { randomUUID } from 'node:crypto';
import { notFound } from '@timeline/core/refusal';
import { and, eq } from 'drizzle-orm';
import { photos, users } from '../db/schema';
import type { Database } from '../db/store';
import { knows } from '../friends/queries';
import type { User } from '../people/queries';

type Pictures = Omit<typeof photos.$inferInsert, 'userId'>;

/** Replaces someone's photo, or removes it for null. */
export const setPhoto = (db: Database, userId: string, pictures: Pictures | null): Promise<User> =>
  db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ photoId: pictures && randomUUID() })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw notFound('account');
    await tx.delete(photos).where(eq(photos.userId, userId));
    if (pictures) await tx.insert(photos).values({ userId, ...pictures });
    return user;
  });

export async function photoSeenBy(
  db: Database,
  viewerId: string,
  personId: string,
  size: keyof Pictures,
): Promise<Uint8Array> {
  const [photo] = await db
    .select({ bytes: photos[size] })
    .from(photos)
    .where(and(eq(photos.userId, personId), knows(viewerId, personId)));
  if (!photo) throw notFound('photo');
  return photo.bytes;
}
