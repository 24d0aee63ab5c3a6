import { categoryOfName } from '@timeline/core/tips/category-words';
import { isSameVenue } from '@timeline/core/tips/save';
import type { CityTips, Tip, TipCategory, Venue } from '@timeline/core/tips/schemas';
import { venueKey } from '@timeline/core/tips/venue-key';
import { useCityTips, useOwnTips } from './use-tips';

/** What is already known of a name typed into the tip form. */
export interface TipMatch {
  venue: Venue | undefined;
  /** The user's other tip for the same place. */
  earlier: Tip | undefined;
  category: TipCategory;
}

export function useTipMatch(
  placeId = '',
  editedId?: string,
): { city: CityTips | undefined; match: (name: string) => TipMatch } {
  const city = useCityTips(placeId).data;
  const ownTips = useOwnTips().data?.tips;
  function match(name: string): TipMatch {
    const named = { placeId, venueKey: venueKey(name) };
    const venue = city?.venues.find((other) => other.venueKey === named.venueKey);
    const earlier = ownTips?.find((tip) => tip.id !== editedId && isSameVenue(tip, named));
    return {
      venue,
      earlier,
      category: earlier?.category ?? venue?.category ?? categoryOfName(name) ?? 'eat',
    };
  }
  return { city, match };
}
