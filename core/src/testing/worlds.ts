import fc from 'fast-check';
import { addDays } from '../days';

/** Two people's plans over a few weeks that take in a leap day, small enough that they often collide. */
export const DAYS = Array.from({ length: 24 }, (_, index) => addDays('2028-02-18', index));
export const RANGE = { startDate: DAYS[0], endDate: DAYS.at(-1) };
export const SEEDED = { seed: 20270106, numRuns: 1500 };

const CITIES = [
  { placeId: 'lisbon', countryCode: 'PT' },
  { placeId: 'porto', countryCode: 'PT' },
  { placeId: 'oslo', countryCode: 'NO' },
];

const sometimes = (id) => fc.oneof({ weight: 3, arbitrary: fc.constant([]) }, fc.subarray([id, 'someone']));

/** Everything about a plan except its kind and dates. */
export const planDetails = (otherId) =>
  fc
    .record({
      city: fc.constantFrom(...CITIES),
      audience: fc.constantFrom('all', 'all', 'selected', 'crossing'),
      selectedIds: fc.subarray([otherId, 'someone']),
      groupIds: fc.subarray(['club', 'choir']),
      hiddenFrom: sometimes(otherId),
      shownTo: sometimes(otherId),
      note: fc.constantFrom(null, 'a note', 'another note'),
    })
    .map(({ city, ...rest }) => ({ ...city, ...rest }));

const cuts = (maxLength) =>
  fc
    .uniqueArray(fc.integer({ min: -3, max: DAYS.length + 2 }), { maxLength })
    .map((at) => at.sort((a, b) => a - b));

const dayAt = (index) => addDays(DAYS[0], index);

const plansOf = (ownerId, otherId) =>
  fc
    .tuple(
      cuts(3),
      cuts(8),
      fc.array(fc.boolean(), { minLength: 8, maxLength: 8 }),
      fc.array(planDetails(otherId), { minLength: 11, maxLength: 11 }),
    )
    .map(([moves, edges, taken, details]) => {
      const chapters = moves.map((at, i) => ({
        kind: 'chapter',
        startDate: dayAt(at),
        endDate: i + 1 < moves.length ? dayAt(moves[i + 1] - 1) : null,
      }));
      const trips = edges
        .slice(1)
        .map((at, i) => ({
          kind: i % 3 ? 'trip' : 'festival',
          startDate: dayAt(edges[i]),
          endDate: dayAt(at - 1),
        }))
        .filter((_, i) => taken[i]);
      return [...trips, ...chapters].map((dates, i) => ({
        id: `${ownerId}${i}`,
        ownerId,
        ...dates,
        ...details[i],
      }));
    });

const rarely = fc.integer({ min: 0, max: 7 }).map((n) => n === 7);

export const worlds = fc.record({
  viewerPlans: plansOf('viewer', 'owner'),
  ownerPlans: plansOf('owner', 'viewer'),
  bond: fc.record({
    viewerId: fc.constant('viewer'),
    ownerId: fc.constant('owner'),
    friends: rarely.map((no) => !no),
    blocked: rarely,
    ownerHides: rarely,
    viewerHides: rarely,
    sharedGroupIds: fc.subarray(['club', 'choir']),
  }),
});
