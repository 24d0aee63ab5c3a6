import { type Day, dayOnDevice } from '@timeline/core/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const currentDay = (): Day => dayOnDevice(new Date());

function onClock(notify: () => void): () => void {
  const timer = setInterval(notify, 60_000);
  const subscription = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The date on this device. It moves on at midnight and when the app comes back to the front. */
export const useToday = (): Day => useSyncExternalStore(onClock, currentDay);
