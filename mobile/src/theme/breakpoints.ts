import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function onResize(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

const useWidthFrom = (points: number): boolean =>
  useSyncExternalStore(onResize, () => Dimensions.get('window').width >= points);

/** From 768 a side rail replaces the tabs, and forms and sheets become dialogs. */
export const useIsWide = (): boolean => useWidthFrom(768);

/** From 1024 there is room for a panel beside the timeline. */
export const useIsDesktop = (): boolean => useWidthFrom(1024);
