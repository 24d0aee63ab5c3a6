import { kmBetween } from './distance';
import type { Settlement, Settlements } from './settlements';

const SMALLEST_CITY_WITH_DISTRICTS = 40_000;
const SECTION = 'X';
const SEAT = /^(?:C|A|A2)$/;
/** How far past its reach a city's own sections may lie. */
const OUTSKIRTS = 1.6;
const WIDEST_REACH_DEGREES = 1;

/** The level of administrative code that names a municipality, where the data has one. */
const MUNICIPALITY_LEVELS: Record<string, number> = {
  BR: 2,
  CO: 2,
  DK: 2,
  MX: 2,
  NL: 2,
  NO: 2,
  NZ: 2,
  PT: 2,
  RO: 2,
  SE: 2,
  AT: 3,
  CA: 3,
  CH: 3,
  ES: 3,
  FI: 3,
  IT: 3,
  JP: 3,
  PL: 3,
  US: 3,
  ZA: 3,
  BE: 4,
  DE: 4,
  FR: 4,
};

/** About 7 km for a city of 100,000, 14 km for a million and 36 km for ten million. */
const reachKm = (city: Settlement): number => 4 + Math.sqrt(city.population) / 100;

const regionOf = ({ admin }: Settlement): string => `${admin[0]}.${admin[1]}`;

/** Distance alone would merge Bonn into Köln, so the data must also say that the place is part of something. */
function isDistrictOf(place: Settlement, city: Settlement): boolean {
  if (place.population >= city.population || Math.abs(place.lat - city.lat) > WIDEST_REACH_DEGREES)
    return false;
  const reaches = kmBetween(place, city) / reachKm(city);
  if (reaches > OUTSKIRTS) return false;
  const agreeAt = (level: number): boolean | undefined =>
    place.admin[level] && city.admin[level] ? place.admin[level] === city.admin[level] : undefined;
  // "Lyon 03", "Praha 5"
  const numbered = place.name.startsWith(city.name) && /^ \d/.test(place.name.slice(city.name.length));
  if (numbered) return true;
  const level = MUNICIPALITY_LEVELS[place.admin[0] ?? ''];
  if (place.feature !== SECTION) {
    const isSuburb = reaches <= 1 && !SEAT.test(place.feature) && place.population < city.population / 2;
    return isSuburb && level !== undefined && agreeAt(level) === true;
  }
  return (level ? agreeAt(level) : undefined) ?? agreeAt(2) ?? reaches <= 1;
}

/** Returns the function that gives a district's city, and any other place itself. */
export function cityFinder(settlements: Settlements): (place: Settlement) => Settlement {
  const citiesByRegion = new Map<string, Settlement[]>();
  for (const city of settlements.withAtLeast(SMALLEST_CITY_WITH_DISTRICTS)) {
    if (city.feature === SECTION) continue;
    const cities = citiesByRegion.get(regionOf(city)) ?? [];
    cities.push(city);
    citiesByRegion.set(regionOf(city), cities);
  }
  const extents = [...settlements.corrections].flatMap(
    ([row, { extent }]) =>
      extent?.admins.map((admin) => ({ city: settlements.at(row), prefix: `${admin}.`, km: extent.km })) ??
      [],
  );

  function parentOf(place: Settlement): Settlement | undefined {
    const correction = settlements.corrections.get(place.row);
    if (correction?.cityId) return settlements.withId(correction.cityId);
    if (correction?.extent) return undefined;
    const admin = `${place.admin.join('.')}.`;
    const around = extents.find(
      ({ city, prefix, km }) =>
        city.admin[0] === place.admin[0] && admin.startsWith(prefix) && kmBetween(place, city) <= km,
    );
    if (around) return around.city;
    const share = (city: Settlement): number => kmBetween(place, city) / reachKm(city);
    return citiesByRegion
      .get(regionOf(place))
      ?.filter((city) => isDistrictOf(place, city))
      .sort((a, b) => share(a) - share(b))[0];
  }

  /** One more than each city's row, so that zero means not yet known. */
  const cityRows = new Uint32Array(settlements.weights.length);
  return function cityOf(place): Settlement {
    if (cityRows[place.row] === 0) {
      const parent = parentOf(place);
      cityRows[place.row] = 1 + (parent && parent.row !== place.row ? cityOf(parent) : place).row;
    }
    const row = cityRows[place.row]! - 1;
    return row === place.row ? place : settlements.at(row);
  };
}
