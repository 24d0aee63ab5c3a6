import { type ReactNode, useEffect, useState } from 'react';
import { useReachable } from '@/api/reachability';
import { useProfile } from '@/auth/profile';
import { useFriends } from '@/friends/use-friends';
import { useGroups } from '@/groups/use-groups';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useTimeline } from '@/timeline/use-timeline';
import { keepCaching, restoreCache } from './cache';
import { fetchScreens } from './fetch-screens';
import { updateQueue } from './queue-store';
import { keepSyncing } from './sync';

const AFTER_FIRST_PAINT_MS = 700;

/** Holds the screens back for the moment that it takes to read the account's cache and queue from the device. */
export function OfflineServices({ children }: { children: ReactNode }): ReactNode {
  const { id } = useProfile();
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    const stop = keepCaching(id);
    void Promise.allSettled([restoreCache(id), updateQueue(id)]).then(() => setRestored(true));
    return stop;
  }, [id]);

  if (!restored) return null;
  return (
    <>
      <KeepSynced accountId={id} />
      {children}
    </>
  );
}

/** Planning offline needs these, whichever screens have been opened. */
function KeepSynced({ accountId }: { accountId: string }): null {
  useOwnPlans();
  useFriends();
  useGroups();
  const loaded = !!useTimeline().data;
  const reachable = useReachable();
  useEffect(() => keepSyncing(accountId), [accountId]);
  useEffect(() => {
    if (!loaded || !reachable) return;
    const timer = setTimeout(() => void fetchScreens(), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [loaded, reachable]);
  return null;
}
