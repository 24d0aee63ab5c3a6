import { kmBetween } from './distance';
import type { Settlement, Settlements } from './settlements';

const SMALLEST_CITY_WITH_DISTRICTS = 40_000;
const SECTION = 'X';

/** The level of administrative code that names a municipality, where the data has one. */
const MUNICIPALITY_LEVELS: Record<string, number> = {
  BR: 2,
  DK: 2,
  MX: 2,
  NL: 2,
  NO: 2,
  PT: 2,
  RO: 2,
  SE: 2,
  AT: 3,
  CH: 3,
  ES: 3,
  FI: 3,
  IT: 3,
  PL: 3,
  BE: 4,
  DE: 4,
  FR: 4,
};

/** About 7 km for a city of 100,000, 14 km for a million and 36 km for ten million. */
const reachKm = (city: Settlement): number => 4 + Math.sqrt(city.population) / 100;

const regionOf = ({ admin }: Settlement): string => `${admin[0]}.${admin[1]}`;

function isDistrictOf(place: Settlement, city: Settlement): boolean {
  if (place.population >= city.population || kmBetween(place, city) > reachKm(city)) return false;
  const level = MUNICIPALITY_LEVELS[place.admin[0] ?? ''];
  if (level && place.admin[level] && city.admin[level]) return place.admin[level] === city.admin[level];
  const sameCounty = !place.admin[2] || !city.admin[2] || place.admin[2] === city.admin[2];
  // "Lyon 03", "Praha 5"
  const numbered = place.name.startsWith(city.name) && /^ \d/.test(place.name.slice(city.name.length));
  return numbered || (place.feature === SECTION && sameCounty);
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
  const extents = [...settlements.corrections].flatMap(([row, { extent }]) =>
    extent ? [{ city: settlements.at(row), prefix: `${extent.admin}.`, km: extent.km }] : [],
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

  return function cityOf(place): Settlement {
    const parent = parentOf(place);
    return parent && parent.row !== place.row ? cityOf(parent) : place;
  };
}
