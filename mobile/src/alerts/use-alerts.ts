import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Alert } from '@timeline/core/alerts/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

export const useAlerts = (): UseInfiniteQueryResult<Alert[]> =>
  useInfiniteQuery({
    queryKey: queryKeys.alerts,
    queryFn: ({ pageParam: before, signal }) =>
      answer(api.GET('/notifications', { params: { query: { before } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.notifications),
    staleTime: 0,
  });

/** Marks the alerts on show as read, and gives those that were new during this visit, so that they stay marked. */
export function useReading(alerts: Alert[]): ReadonlySet<string> {
  const focused = useIsFocused();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const unread = alerts.filter(({ read }) => !read);
  if (unread.some(({ id }) => !newIds.has(id)))
    setNewIds(new Set([...newIds, ...unread.map(({ id }) => id)]));

  const upTo = focused ? unread[0]?.createdAt : undefined;
  useEffect(() => {
    // If this is lost they stay unread until the next visit.
    if (upTo) api.POST('/notifications/read', { body: { upTo } }).catch(() => undefined);
  }, [upTo]);
  return newIds;
}
