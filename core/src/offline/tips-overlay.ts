import { placeTip } from '../tips/save';
import type { CityTips, Tip, TipList } from '../tips/schemas';
import { venueKey } from '../tips/venue-key';
import { groupVenues } from '../tips/venues';
import { type Change, isTipChange } from './changes';

function ownTipsWithChanges(synced: Tip[], changes: readonly Change[], ownerId: string): Tip[] {
  return changes.filter(isTipChange).reduce((tips, change) => {
    if (change.kind === 'deleteTip') return tips.filter(({ id }) => id !== change.tipId);
    const { tip, replaced } = placeTip(tips, ownerId, change.tipId, change.input);
    return [...tips.filter((other) => other.id !== tip.id && other !== replaced), tip];
  }, synced);
}

/** The user's own tips as they will be once the changes are sent. */
export function tipListWithChanges(synced: TipList, changes: readonly Change[], ownerId: string): TipList {
  const places = changes.filter(isTipChange).map(({ place }) => [place.id, place]);
  if (places.length === 0) return synced;
  return {
    tips: ownTipsWithChanges(synced.tips, changes, ownerId),
    places: { ...Object.fromEntries(places), ...synced.places },
  };
}

/** A city's tips as they will be once the changes are sent, grouped as the server will group them. */
export function cityWithChanges(synced: CityTips, changes: readonly Change[], viewerId: string): CityTips {
  if (changes.length === 0) return synced;
  const placeId = synced.place.id;
  const shortlist = new Set(synced.shortlist);
  const blocked = new Set<string>();
  for (const change of changes) {
    if (change.kind === 'block' && change.on) blocked.add(change.personId);
    if (change.kind === 'shortlist' && change.input.placeId === placeId)
      shortlist[change.input.shortlisted ? 'add' : 'delete'](venueKey(change.input.venueName));
  }
  const ticked = { ...synced, shortlist: [...shortlist] };
  if (blocked.size === 0 && !changes.some(isTipChange)) return ticked;

  const tips = synced.venues.flatMap((venue) =>
    venue.tips.map((tip) => ({ ...tip, placeId, venueKey: venue.venueKey })),
  );
  const own = ownTipsWithChanges(
    tips.filter((tip) => tip.ownerId === viewerId),
    changes,
    viewerId,
  );
  const friends = tips.filter((tip) => tip.ownerId !== viewerId && !blocked.has(tip.ownerId));
  return {
    ...ticked,
    venues: groupVenues([...friends, ...own.filter((tip) => tip.placeId === placeId)], viewerId),
  };
}
