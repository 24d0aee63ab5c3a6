import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { friendsWithChanges } from '@timeline/core/offline/overlay';
import type { FriendList } from '@timeline/core/people/schemas';
import { useCallback } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useQueuedChanges } from '@/offline/queue-store';

const { compare } = new Intl.Collator();

async function fetchFriends(signal: AbortSignal): Promise<FriendList> {
  const list = await answer(api.GET('/friends', { signal }));
  list.friends.sort((a, b) => compare(a.displayName, b.displayName));
  return list;
}

/** Friends by name, requests in both directions, blocked people and those hidden from, with queued hides and blocks. */
export function useFriends(): UseQueryResult<FriendList> {
  const changes = useQueuedChanges();
  return useQuery({
    queryKey: queryKeys.friends,
    queryFn: ({ signal }) => fetchFriends(signal),
    select: useCallback((synced: FriendList) => friendsWithChanges(synced, changes), [changes]),
  });
}
