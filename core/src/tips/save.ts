import { LIMITS } from '../limits';
import { conflict } from '../refusal';
import type { Tip, TipInput } from './schemas';
import { venueKey } from './venue-key';

export const isSameVenue = (a: Pick<Tip, 'placeId' | 'venueKey'>, b: typeof a): boolean =>
  a.placeId === b.placeId && a.venueKey === b.venueKey;

/**
 * What saving does to a person's tips, who has one for each venue at most. A new id for a venue already tipped
 * edits the earlier tip. A tip renamed to such a venue takes the other's place.
 */
export function placeTip(
  own: readonly Tip[],
  ownerId: string,
  id: string,
  { placeId, venueName, category, note }: TipInput,
): { tip: Tip; isNew: boolean; replaced?: Tip } {
  const tip = {
    id,
    ownerId,
    placeId,
    venueName,
    venueKey: venueKey(venueName),
    category,
    note: note || null,
  };
  const twin = own.find((other) => other.id !== id && isSameVenue(other, tip));
  if (own.some((other) => other.id === id)) return { tip, isNew: false, replaced: twin };
  return { tip: { ...tip, id: twin?.id ?? id }, isNew: !twin };
}

export function checkRoomForTips(count: number, adding = 1): void {
  if (count + adding > LIMITS.tips)
    throw conflict('too_many_tips', `You can keep at most ${LIMITS.tips} tips. Delete some to make room.`);
}
