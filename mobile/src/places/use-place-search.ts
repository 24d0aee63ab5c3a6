import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PlaceResult } from '@timeline/core/places/schemas';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

const PAUSE_MS = 250;
const SHORTEST_QUERY = 2;

export interface PlaceSearchState {
  text: string;
  /** Whether enough has been typed to search. */
  active: boolean;
  /** Whether `results` are still those of earlier text. */
  behind: boolean;
  results: PlaceResult[] | undefined;
  error: unknown;
  retry: () => void;
}

export function usePlaceSearch(typed: string): PlaceSearchState {
  const text = typed.trim();
  const [asked, setAsked] = useState('');
  const [askAfterPause] = useState(() => debounce(setAsked, PAUSE_MS));
  useEffect(() => {
    askAfterPause(text);
    return askAfterPause.cancel;
  }, [askAfterPause, text]);

  // Keyed by its text, so that a late answer to earlier text can never replace a newer one.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.placeSearch(asked),
    queryFn: ({ signal }) => answer(api.GET('/places', { params: { query: { q: asked } }, signal })),
    enabled: asked.length >= SHORTEST_QUERY,
    placeholderData: asked.length >= SHORTEST_QUERY ? keepPreviousData : undefined,
    staleTime: Infinity,
    gcTime: 60_000,
    retry: false,
  });

  return {
    text,
    active: text.length >= SHORTEST_QUERY,
    behind: text !== asked || isFetching,
    results: data,
    error,
    retry: () => void refetch(),
  };
}
