import type { Unread } from '@timeline/core/alerts/schemas';
import { answer, api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useReachable } from '@/api/reachability';
import { announceNews } from './notifier';

const POLL_TIME_OUT_MS = 40_000;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 10_000;

/** Ends early when another request finds the server. */
const pause = (ms: number, stopped: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    const unsubscribe = useReachable.subscribe((reachable) => reachable && end());
    stopped.addEventListener('abort', end);
    function end(): void {
      clearTimeout(timer);
      unsubscribe();
      stopped.removeEventListener('abort', end);
      resolve();
    }
  });

// An alert can be about a row, a friend, a group or a trip. Only what is on screen is fetched again.
const refreshScreens = (): void => void queryClient.invalidateQueries();

/** Long-polls until stopped. Each poll names the last state seen, so nothing that happens between two is missed. */
export async function listenForAlerts(userId: string, stopped: AbortSignal): Promise<void> {
  let after: string | undefined;
  let pauseMs = FIRST_PAUSE_MS;
  while (!stopped.aborted) {
    try {
      // After a failure the poll is not held, so that the offline banner goes as soon as the server is back.
      const query = { after: pauseMs === FIRST_PAUSE_MS ? after : undefined };
      const unread = await answer(
        api.GET('/notifications/unread', { params: { query }, signal: stopped, timeOutMs: POLL_TIME_OUT_MS }),
      );
      if (stopped.aborted) return;
      if (unread.version !== after) {
        queryClient.setQueryData<Unread>(queryKeys.unreadAlerts, unread);
        if (after) refreshScreens();
        if (unread.count > 0 && (await announceNews(userId)) && !after) refreshScreens();
      }
      after = unread.version;
      pauseMs = FIRST_PAUSE_MS;
    } catch {
      if (stopped.aborted) return;
      await pause(pauseMs, stopped);
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    }
  }
}
