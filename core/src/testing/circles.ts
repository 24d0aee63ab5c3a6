import type { Span } from '../spans';
import type { RangedTimeline } from '../timeline/merge';
import { circleAsSeen } from '../visibility/circle';
import { type PlanFacts, staysOf } from '../visibility/stays';

const COUNTRIES = { DE: 'Germany', PT: 'Portugal', NO: 'Norway', MX: 'Mexico' };
const CITIES = {
  Köln: 'DE',
  Berlin: 'DE',
  Lisbon: 'PT',
  Porto: 'PT',
  Oslo: 'NO',
  'San Cristóbal de las Casas': 'MX',
} as const;
type City = keyof typeof CITIES;

/** A city alone is a first home; with one day, a move; with two, a trip. Days are MM-DD in 2027, or whole dates. */
type Entry = City | [City, string, string?];

const dated = (day: string) => (day.length === 5 ? `2027-${day}` : day);

function planOf(owner: string, entry: Entry, index: number): PlanFacts {
  const [city, start, end] = typeof entry === 'string' ? [entry, '2020-01-01'] : entry;
  return {
    id: `${owner}/${index}`,
    kind: end ? 'trip' : 'chapter',
    placeId: city,
    countryCode: CITIES[city],
    startDate: dated(start),
    endDate: end ? dated(end) : null,
    audience: 'all',
    selectedIds: [],
    groupIds: [],
    hiddenFrom: [],
    shownTo: [],
  };
}

/** The timeline that the first of these friends gets. A plan's id is its owner's name and its position: "Ben/1". */
export function timelineOf(
  people: Record<string, Entry[]>,
  range: Span = { startDate: '2027-01-01', endDate: '2027-12-31' },
): RangedTimeline {
  const [viewer, ...friends] = Object.entries(people).map(([name, entries]) => ({
    person: { id: name, displayName: name, colourPairId: 'navy', photoUrl: null },
    stays: staysOf(
      entries.map((entry, index) => planOf(name, entry, index)),
      range,
    ),
  }));
  const bond = {
    viewerId: viewer!.person.id,
    friends: true,
    blocked: false,
    ownerHides: false,
    viewerHides: false,
    sharedGroupIds: [],
  };
  const others = friends.map((friend) => ({ ...friend, bond: { ...bond, ownerId: friend.person.id } }));
  const places = Object.entries(CITIES).map(([name, countryCode]) => [
    name,
    { id: name, name, region: null, country: COUNTRIES[countryCode], countryCode, lat: 0, lng: 0 },
  ]);
  return { ...circleAsSeen({ viewer: viewer!, others }), places: Object.fromEntries(places), range };
}
