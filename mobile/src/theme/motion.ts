import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

const setReduced = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

const haptic = (play: () => Promise<void>) => (): void => {
  if (Platform.OS !== 'web' && !useReducedMotion.getState()) void play();
};

export const haptics = {
  choice: haptic(() => Haptics.selectionAsync()),
  success: haptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
