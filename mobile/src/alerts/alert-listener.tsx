import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { useProfile } from '@/auth/profile';
import { useAccount } from '@/auth/session';
import { useFriends } from '@/friends/use-friends';
import { scheduleBackgroundCheck } from './background-check';
import { listenForAlerts } from './listen';
import { notifier, openAlert } from './notifier';
import { whilePresent } from './presence';
import { dismissAll, onTap } from './system-notifications';
import { askOnce } from './use-permission';

/** Keeps the signed-in person's alerts coming. Mount it after the screens, which a tap navigates. */
export function AlertListener(): ReactElement | null {
  const { id } = useProfile();

  useEffect(() => {
    // If the system refuses either, alerts still reach the open app.
    void Promise.allSettled([notifier.register(), scheduleBackgroundCheck()]);
    const stops = [whilePresent((stopped) => listenForAlerts(id, stopped)), onTap(openAlert)];
    return () => {
      for (const stop of stops) stop();
      if (useAccount.getState()?.id !== id) void dismissAll();
    };
  }, [id]);

  // A browser may ask only after a click.
  return Platform.OS === 'web' ? null : <PermissionAsker />;
}

/** Notifications first matter when there is someone to hear from. */
function PermissionAsker(): null {
  const { data } = useFriends();
  const expectsNews = !!data && data.friends.length + data.outgoing.length > 0;
  useEffect(() => {
    if (expectsNews) void askOnce();
  }, [expectsNews]);
  return null;
}
