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

const useTextRoomUnder = (points: number): boolean =>
  useSyncExternalStore(onResize, () => {
    const { width, fontScale } = Dimensions.get('window');
    return width / fontScale < points;
  });

/** A small phone or large text: a name and two buttons no longer share a line. */
export const useIsNarrow = (): boolean => useTextRoomUnder(360);

/** Very large text or a zoomed page: nothing does. */
export const useIsCramped = (): boolean => useTextRoomUnder(300);
