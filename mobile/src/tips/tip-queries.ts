import type { UseQueryOptions } from '@tanstack/react-query';
import type { CityTips, TipList, TippedCities } from '@timeline/core/tips/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

export const cityTipsQuery = (placeId: string): UseQueryOptions<CityTips> => ({
  queryKey: queryKeys.cityTips(placeId),
  queryFn: ({ signal }) => answer(api.GET('/tips', { params: { query: { placeId } }, signal })),
});

export const ownTipsQuery: UseQueryOptions<TipList> = {
  queryKey: queryKeys.ownTips,
  queryFn: ({ signal }) => answer(api.GET('/me/tips', { signal })),
};

export const tippedCitiesQuery: UseQueryOptions<TippedCities> = {
  queryKey: queryKeys.tippedCities,
  queryFn: ({ signal }) => answer(api.GET('/tips/cities', { signal })),
};
