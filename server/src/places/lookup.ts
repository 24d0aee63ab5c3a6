import type { Place, PlacesById } from '@timeline/core/places/schemas';
import { badInput } from '@timeline/core/refusal';
import type { Gazetteer } from './gazetteer';

/** The city that a user chose. Store the returned id: a district's id answers with its city. */
export function requirePlace(gazetteer: Gazetteer, id: string, field = 'placeId'): Place {
  const place = gazetteer.find(id);
  if (!place) throw badInput('unknown_place', 'We do not know that city. Choose one from the search.', field);
  return place;
}

export function placesNamedBy(gazetteer: Gazetteer, ...lists: Iterable<{ placeId: string }>[]): PlacesById {
  const places = new Map<string, Place>();
  for (const list of lists)
    for (const { placeId } of list) if (!places.has(placeId)) places.set(placeId, gazetteer.find(placeId)!);
  return Object.fromEntries(places);
}
