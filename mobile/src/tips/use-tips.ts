import { useQuery } from '@tanstack/react-query';
import { cityWithChanges, tipListWithChanges } from '@timeline/core/offline/tips-overlay';
import type { CityTips, TipList, TippedCities } from '@timeline/core/tips/schemas';
import { useMemo } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { useQueuedChanges } from '@/offline/queue-store';
import { cityTipsQuery, ownTipsQuery, tippedCitiesQuery } from './tip-queries';

export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** With queued edits laid over them. Nothing is fetched until there is a city. */
export function useCityTips(placeId = ''): Loading<CityTips> {
  const { id } = useProfile();
  const changes = useQueuedChanges();
  const { data: synced, error, refetch } = useQuery({ ...cityTipsQuery(placeId), enabled: placeId !== '' });
  const data = useMemo(() => synced && cityWithChanges(synced, changes, id), [synced, changes, id]);
  return { data, error, refetch };
}

/** With queued edits laid over them. */
export function useOwnTips(): Loading<TipList> {
  const { id } = useProfile();
  const changes = useQueuedChanges();
  const { data: synced, error, refetch } = useQuery(ownTipsQuery);
  const data = useMemo(() => synced && tipListWithChanges(synced, changes, id), [synced, changes, id]);
  return { data, error, refetch };
}

export const useTippedCities = (): Loading<TippedCities> => useQuery(tippedCitiesQuery);

export const useFriendTips = (userId: string): Loading<TipList> =>
  useQuery({
    queryKey: queryKeys.friendTips(userId),
    queryFn: ({ signal }) =>
      answer(api.GET('/friends/{userId}/tips', { params: { path: { userId } }, signal })),
  });
