import { isPlanChange, isShield } from '@timeline/core/offline/changes';
import { timelineWithChanges } from '@timeline/core/offline/timeline-overlay';
import type { RangedTimeline } from '@timeline/core/timeline/merge';
import { useMemo } from 'react';
import { useFriends } from '@/friends/use-friends';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useQueuedChanges } from './queue-store';

/** A timeline with the queue laid over it. With nothing queued it is the very same object. */
export function useTimelineOverlay(
  synced: RangedTimeline | undefined,
  groupId?: string,
): { data: RangedTimeline | undefined; pendingIds: ReadonlySet<string> } {
  const changed = useQueuedChanges().some((change) => isPlanChange(change) || isShield(change));
  const { data: own, pendingIds } = useOwnPlans();
  const { data: people } = useFriends();
  const data = useMemo(
    () =>
      synced && changed && own && people
        ? timelineWithChanges(synced, { own, people, pendingIds, groupId })
        : synced,
    [synced, changed, own, people, pendingIds, groupId],
  );
  return { data, pendingIds };
}
