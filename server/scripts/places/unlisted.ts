import { kmBetween, type Position } from '../../src/places/distance';
import { keyOf, keysOf, NameKind } from '../../src/places/name-keys';
import type { Name } from './names';
import { readNewerPlaces, type SourcePlace } from './sources';

const SAME_PLACE_KM = 15;
const FURTHEST_STAND_IN_KM = 12;
const CELLS_PER_DEGREE = 4;

const cellOf = ({ lat, lng }: Position, north = 0, east = 0): string =>
  `${Math.floor(lat * CELLS_PER_DEGREE) + north} ${Math.floor(lng * CELLS_PER_DEGREE) + east}`;

/** The newer export has more districts and villages but no ids, so their names lead to the place beside them. */
export function unlistedNames(places: SourcePlace[], listed: Name[]): Name[] {
  const known = new Set(listed.map(({ key, row }) => `${key} ${row}`));
  const cells = new Map<string, { place: SourcePlace; row: number }[]>();
  for (const [row, place] of places.entries()) {
    const cell = cells.get(cellOf(place)) ?? [];
    cell.push({ place, row });
    cells.set(cellOf(place), cell);
  }

  return readNewerPlaces().flatMap((newer) => {
    const key = keyOf(newer.name);
    const nearby = [-1, 0, 1]
      .flatMap((north) => [-1, 0, 1].flatMap((east) => cells.get(cellOf(newer, north, east)) ?? []))
      .map(({ place, row }) => ({ place, row, km: kmBetween(place, newer) }))
      .filter(({ place, km }) => km < SAME_PLACE_KM && place.admin[0] === newer.country);
    if (nearby.some(({ row }) => known.has(`${key} ${row}`))) return [];

    // A large city's edge is further from its centre than a village's.
    const remoteness = ({ place, km }: (typeof nearby)[number]): number =>
      km / (place.population + 500) ** 0.25;
    const [standIn] = nearby
      .filter(({ km }) => km < FURTHEST_STAND_IN_KM)
      .sort((a, b) => remoteness(a) - remoteness(b));
    if (!standIn) return [];
    return keysOf(newer.name).map((spelling) => ({
      key: spelling,
      row: standIn.row,
      kind: NameKind.unlisted,
      label: newer.name,
    }));
  });
}
