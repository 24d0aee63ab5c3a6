import type { Place, PlaceResult } from '@timeline/core/places/schemas';
import { readAtlas } from './atlas';
import { matchLocation } from './match';
import { searchHits } from './search';
import type { Settlement } from './settlements';

/** Every answer is a city: a district's name or id gives the city that it is part of. */
export interface Gazetteer {
  /** Reads the names now, which takes a moment that the first search would otherwise pay. */
  prepare(): void;
  find(id: string): Place | undefined;
  /** Best first. */
  search(query: string): PlaceResult[];
  /** The city in an address or a calendar event's location, if it names one. */
  match(text: string): Place | null;
}

const RESULT_COUNT = 10;
const GEONAMES_ID = /^[1-9]\d{0,8}$/;

function createGazetteer(): Gazetteer {
  const atlas = readAtlas();
  const found = new Map<string, Place>();

  function placeOf(city: Settlement): Place {
    const [country, region] = atlas.areas.around(city);
    const countryCode = city.admin[0] ?? '';
    const { name, lat, lng } = city;
    return {
      id: String(city.id),
      name,
      region: region?.name ?? null,
      country: country?.name ?? countryCode,
      countryCode,
      lat,
      lng,
    };
  }

  function search(query: string): PlaceResult[] {
    const results = new Map<number, PlaceResult>();
    const hits = searchHits(atlas, query);
    // People paste addresses and hotel names too.
    const inAddress = hits.length === 0 && matchLocation(atlas, query);
    for (const hit of inAddress ? [inAddress] : hits) {
      const named = atlas.settlements.at(hit.row);
      const city = atlas.cityOf(named);
      const matched = hit.covers ?? (city === named ? undefined : named.name);
      if (!results.has(city.id))
        results.set(city.id, matched ? { ...placeOf(city), matched } : placeOf(city));
      if (results.size === RESULT_COUNT) break;
    }
    return [...results.values()];
  }

  return {
    prepare: () => void search('Lisbon, Portugal'),
    find(id) {
      const known = found.get(id);
      if (known || !GEONAMES_ID.test(id)) return known;
      const settlement = atlas.settlements.withId(Number(id));
      if (!settlement) return undefined;
      const place = placeOf(atlas.cityOf(settlement));
      found.set(id, place);
      return place;
    },
    search,
    match(text) {
      const hit = matchLocation(atlas, text);
      return hit ? placeOf(atlas.cityOf(atlas.settlements.at(hit.row))) : null;
    },
  };
}

let shared: Gazetteer | undefined;

export const openGazetteer = (): Gazetteer => (shared ??= createGazetteer());
