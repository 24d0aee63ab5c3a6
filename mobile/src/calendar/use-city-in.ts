import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LIMITS } from '@timeline/core/limits';
import type { Place } from '@timeline/core/places/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

/** The city that an event's location names. This text is all of an event that the server ever gets. */
export function useCityIn(location: string): UseQueryResult<Place | null> {
  const text = location.slice(0, LIMITS.calendarLocation);
  return useQuery({
    queryKey: queryKeys.placeMatch(text),
    staleTime: Infinity,
    queryFn: async ({ signal }) =>
      (await answer(api.POST('/places/match', { body: { text }, signal }))).place,
  });
}
