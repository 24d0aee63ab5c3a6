import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { friendsWithChanges } from '@timeline/core/offline/overlay';
import type { FriendList } from '@timeline/core/people/schemas';
import { useCallback } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useQueuedChanges } from '@/offline/queue-store';

/** Friends, requests in both directions, blocked people and those hidden from, with queued hides and blocks. */
export function useFriends(): UseQueryResult<FriendList> {
  const changes = useQueuedChanges();
  return useQuery({
    queryKey: queryKeys.friends,
    queryFn: ({ signal }) => answer(api.GET('/friends', { signal })),
    select: useCallback((synced: FriendList) => friendsWithChanges(synced, changes), [changes]),
  });
}
