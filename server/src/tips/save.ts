import { LIMITS } from '@timeline/core/limits';
import { conflict, notFound } from '@timeline/core/refusal';
import { checkRoomForTips, placeTip } from '@timeline/core/tips/save';
import type { ShortlistInput, Tip, TipInput } from '@timeline/core/tips/schemas';
import { venueKey } from '@timeline/core/tips/venue-key';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { lockPeople } from '../crossings/locks';
import { shortlistedVenues, tips } from '../db/schema';
import type { Database } from '../db/store';
import { tipColumns } from './queries';

const atVenue = (
  table: typeof tips | typeof shortlistedVenues,
  ownerId: string,
  { placeId, venueName }: { placeId: string; venueName: string },
): SQL =>
  and(eq(table.ownerId, ownerId), eq(table.placeId, placeId), eq(table.venueKey, venueKey(venueName)))!;

export async function saveTip(tx: Database, ownerId: string, id: string, input: TipInput): Promise<Tip> {
  await lockPeople(tx, [ownerId]);
  const related = await tx
    .select(tipColumns)
    .from(tips)
    .where(or(eq(tips.id, id), atVenue(tips, ownerId, input)));
  if (related.some((tip) => tip.ownerId !== ownerId)) throw notFound('tip');

  const { tip, isNew, replaced } = placeTip(related, ownerId, id, input);
  if (replaced) await tx.delete(tips).where(eq(tips.id, replaced.id));
  if (isNew) {
    checkRoomForTips(await tx.$count(tips, eq(tips.ownerId, ownerId)));
    await tx.insert(tips).values(tip);
  } else await tx.update(tips).set(tip).where(eq(tips.id, tip.id));
  return tip;
}

export async function deleteTip(tx: Database, ownerId: string, id: string): Promise<void> {
  await lockPeople(tx, [ownerId]);
  const gone = await tx
    .delete(tips)
    .where(and(eq(tips.id, id), eq(tips.ownerId, ownerId)))
    .returning({ id: tips.id });
  if (gone.length === 0) throw notFound('tip');
}

export async function setShortlisted(tx: Database, ownerId: string, input: ShortlistInput): Promise<void> {
  await lockPeople(tx, [ownerId]);
  await tx.delete(shortlistedVenues).where(atVenue(shortlistedVenues, ownerId, input));
  if (!input.shortlisted) return;
  if ((await tx.$count(shortlistedVenues, eq(shortlistedVenues.ownerId, ownerId))) >= LIMITS.shortlist)
    throw conflict(
      'shortlist_full',
      `A shortlist holds at most ${LIMITS.shortlist} places. Untick some first.`,
    );
  await tx
    .insert(shortlistedVenues)
    .values({ ownerId, placeId: input.placeId, venueKey: venueKey(input.venueName) });
}
