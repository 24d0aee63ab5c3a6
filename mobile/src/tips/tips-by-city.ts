import type { Place, PlacesById } from '@timeline/core/places/schemas';
import type { Tip } from '@timeline/core/tips/schemas';
import { inNameOrder } from '@timeline/core/tips/venues';

/** One person's tips under their cities, both in name order. */
export function tipsByCity<T extends Tip>(
  tips: readonly T[],
  places: PlacesById,
): { place: Place; tips: T[] }[] {
  const cities = new Map<string, { place: Place; tips: T[] }>();
  for (const tip of inNameOrder(tips, ({ venueName }) => venueName)) {
    if (!cities.has(tip.placeId)) cities.set(tip.placeId, { place: places[tip.placeId]!, tips: [] });
    cities.get(tip.placeId)!.tips.push(tip);
  }
  return inNameOrder([...cities.values()], ({ place }) => place.name);
}
