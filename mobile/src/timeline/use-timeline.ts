import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Span } from '@timeline/core/spans';
import { mergeTimelines, type RangedTimeline } from '@timeline/core/timeline/merge';
import { openingRange, yearRange, yearsBeyond } from '@timeline/core/timeline/ranges';
import type { Crossing } from '@timeline/core/timeline/schemas';
import { useMemo } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useTimelineOverlay } from '@/offline/use-timeline-overlay';
import { currentDay } from '@/utils/use-today';

export interface TimelineQuery {
  /** The viewer's row is first. */
  data: RangedTimeline | undefined;
  /** The user's plans with an edit that the server has yet to take. */
  pendingIds: ReadonlySet<string>;
  /** The crossings as the server gave them, before any queued edit. */
  syncedCrossings: Crossing[];
  error: unknown;
  refetch: () => Promise<unknown>;
  /** Whether the `days` asked for are in `data` yet. */
  beyond: 'loaded' | 'loading' | 'failed';
}

async function fetchTimeline(
  groupId: string | undefined,
  range: Span,
  signal: AbortSignal,
): Promise<RangedTimeline> {
  const query = { from: range.startDate, to: range.endDate };
  const path = (groupId ? `/groups/${encodeURIComponent(groupId)}/timeline` : '/timeline') as '/timeline';
  const timeline = await answer(api.GET(path, { params: { query }, signal }));
  return { ...timeline, range };
}

function gather(
  years: UseQueryResult<RangedTimeline>[],
): Pick<TimelineQuery, 'beyond'> & { parts: RangedTimeline[] } {
  const missing = years.filter(({ data }) => !data);
  return {
    parts: years.flatMap(({ data }) => data ?? []),
    beyond: missing.length === 0 ? 'loaded' : missing.some(({ isError }) => isError) ? 'failed' : 'loading',
  };
}

/**
 * What the viewer may see of their friends, or of a group, from three months back to two years ahead.
 * Any `days` outside that are fetched a calendar year at a time and merged in.
 */
export function useTimeline({ groupId, days }: { groupId?: string; days?: Span } = {}): TimelineQuery {
  // The key holds no date, so that last month's cached copy still opens offline.
  const {
    data: main,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.timeline(groupId),
    queryFn: ({ signal }) => fetchTimeline(groupId, openingRange(currentDay()), signal),
  });
  const { parts, beyond } = useQueries({
    queries: (main && days ? yearsBeyond(main.range, days) : []).map((year) => ({
      queryKey: queryKeys.timelineYear(groupId, year),
      queryFn: ({ signal }: { signal: AbortSignal }) => fetchTimeline(groupId, yearRange(year), signal),
    })),
    combine: gather,
  });
  const synced = useMemo(() => main && mergeTimelines(main, parts), [main, parts]);
  return {
    ...useTimelineOverlay(synced, groupId),
    syncedCrossings: synced?.crossings ?? [],
    error,
    refetch,
    beyond,
  };
}
