import { daysBetween } from '../days';
import { LIMITS } from '../limits';
import type { Person } from '../people/schemas';
import type { Place } from '../places/schemas';
import { byStartDate, mergeSpans, overlaps, sharedSpan, type Span, spanLength, withoutSpan } from '../spans';
import type { Crossing, CrossingLevel, Row, Segment, Timeline } from '../timeline/schemas';

const NEAR_MISS_DAYS = 2;

export interface Presence {
  friend: Person;
  level: CrossingLevel;
  friendPlace: Place;
  livesThere: boolean;
  spans: Span[];
}

export interface NearMiss {
  friend: Person;
  /** Moving this end of the trip by `days`, to `day`, meets the friend. */
  field: keyof Span;
  day: string;
  days: number;
}

type Seen = Pick<Timeline, 'rows' | 'places'>;
type CanMeet = (friendId: string) => boolean;

const byName = (a: { friend: Person }, b: { friend: Person }): number =>
  a.friend.displayName.localeCompare(b.friend.displayName);

/** Friends whom the user already sees in a city or its country on some days: one entry each, the city first. */
export function whoIsThere(
  { rows, places }: Seen,
  place: Place,
  days: readonly Span[],
  canMeet: CanMeet,
): Presence[] {
  const shared = (segment: Segment): Span[] => days.flatMap((span) => sharedSpan(span, segment) ?? []);
  return rows
    .slice(1)
    .flatMap(({ user, segments }): Presence[] => {
      const inCountry = segments.filter(
        (segment) => places[segment.placeId]?.countryCode === place.countryCode && shared(segment).length > 0,
      );
      const first = inCountry.find(({ placeId }) => placeId === place.id) ?? inCountry[0];
      if (!first || !canMeet(user.id)) return [];
      const there = inCountry.filter(({ placeId }) => placeId === first.placeId);
      return [
        {
          friend: user,
          level: first.placeId === place.id ? 'city' : 'country',
          friendPlace: places[first.placeId]!,
          livesThere: there.some(({ state }) => state === 'home'),
          spans: mergeSpans(there.flatMap(shared)),
        },
      ];
    })
    .sort((a, b) => a.level.localeCompare(b.level) || byStartDate(a.spans[0]!, b.spans[0]!) || byName(a, b));
}

/** A friend's audience is never sent, but a crossing-only plan shows no day outside its crossings with the user. */
function isSeenInFull(row: Row, planId: string, crossings: readonly Crossing[]): boolean {
  const seen: Span[] = row.segments.filter((segment) => segment.planId === planId);
  const crossed = crossings.filter(({ friendId }) => friendId === row.user.id).flatMap(({ spans }) => spans);
  return crossed.reduce(withoutSpan, seen).length > 0;
}

/**
 * Friends whom a trip misses in its city by up to two days, nearest first. `crossings` must be the server's, and
 * `busy` holds the user's other trips, which a longer stay may not run into.
 */
export function nearMisses(
  { rows, crossings }: Pick<Timeline, 'rows' | 'crossings'>,
  trip: Span & { placeId: string },
  busy: readonly Span[],
  canMeet: CanMeet,
): NearMiss[] {
  const nearestFirst = (a: NearMiss, b: NearMiss): number =>
    a.days - b.days || a.field.localeCompare(b.field);
  const isPossible = ({ field, day, days }: NearMiss): boolean => {
    const longer = { ...trip, [field]: day };
    return (
      days <= NEAR_MISS_DAYS &&
      spanLength(longer) <= LIMITS.tripDays &&
      !busy.some((span) => overlaps(span, longer))
    );
  };
  return rows
    .slice(1)
    .flatMap((row) => {
      const inCity = row.segments.filter(({ placeId }) => placeId === trip.placeId);
      if (inCity.length === 0 || inCity.some((segment) => overlaps(segment, trip)) || !canMeet(row.user.id))
        return [];
      const misses = inCity.flatMap(({ planId, startDate, endDate }) => {
        const miss: NearMiss =
          startDate > trip.endDate
            ? {
                friend: row.user,
                field: 'endDate',
                day: startDate,
                days: daysBetween(trip.endDate, startDate),
              }
            : {
                friend: row.user,
                field: 'startDate',
                day: endDate,
                days: daysBetween(endDate, trip.startDate),
              };
        return isPossible(miss) && isSeenInFull(row, planId, crossings) ? [miss] : [];
      });
      return misses.sort(nearestFirst).slice(0, 1);
    })
    .sort((a, b) => nearestFirst(a, b) || byName(a, b));
}
