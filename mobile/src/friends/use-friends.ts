import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FriendList } from '@timeline/core/people/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

/** Friends, requests in both directions, blocked people and those hidden from. */
export const useFriends = (): UseQueryResult<FriendList> =>
  useQuery({ queryKey: queryKeys.friends, queryFn: ({ signal }) => answer(api.GET('/friends', { signal })) });
