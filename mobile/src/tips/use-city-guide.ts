import { LIMITS } from '@timeline/core/limits';
import type { Person } from '@timeline/core/people/schemas';
import type { Place } from '@timeline/core/places/schemas';
import { type Span, spanLength } from '@timeline/core/spans';
import { type CityTie, tiesToCity } from '@timeline/core/tips/city-ties';
import type { Venue } from '@timeline/core/tips/schemas';
import { useMemo } from 'react';
import { useProfile } from '@/auth/profile';
import { useTimeline } from '@/timeline/use-timeline';
import { useToday } from '@/utils/use-today';
import { type Loading, useCityTips } from './use-tips';

/** A city's venues with all that their cards show. */
export interface CityGuide {
  place: Place;
  viewerId: string;
  venues: Venue[];
  people: ReadonlyMap<string, Person>;
  ties: ReadonlyMap<string, CityTie>;
  shortlist: ReadonlySet<string>;
}

/** `days` are the viewer's own there, saved or not. */
export function useCityGuide(placeId: string, days?: Span): Loading<CityGuide> {
  const profile = useProfile();
  const today = useToday();
  const { data: city, error, refetch } = useCityTips(placeId);
  // A chapter may run for ever, and its years are not worth fetching for a label.
  const rows = useTimeline({ days: days && spanLength(days) <= LIMITS.tripDays ? days : undefined }).data
    ?.rows;
  const { startDate, endDate } = days ?? {};

  const data = useMemo(() => {
    if (!city) return undefined;
    const ties = tiesToCity(
      rows ?? [],
      city.place.id,
      today,
      startDate && endDate ? { startDate, endDate } : undefined,
    );
    return {
      place: city.place,
      viewerId: profile.id,
      venues: city.venues,
      people: new Map([...city.people, profile].map((person) => [person.id, person])),
      ties: new Map(ties.map((tie) => [tie.friend.id, tie])),
      shortlist: new Set(city.shortlist),
    };
  }, [city, rows, today, startDate, endDate, profile]);
  return { data, error, refetch };
}
