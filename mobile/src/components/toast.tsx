import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { errorMessage } from '@/api/errors';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

const LOOKS = {
  success: { name: 'check-circle', tone: 'accent' },
  info: { name: 'info', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'red' },
} as const;

function show(type: keyof typeof LOOKS, message: string, onPress?: () => void): void {
  Toast.show({ type, text1: message, onPress, visibilityTime: type === 'success' ? 3_000 : 6_000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done(message: string): void {
    haptics.success();
    show('success', message);
  },
  info: (message: string, onPress?: () => void): void => show('info', message, onPress),
  /** Takes a message or whatever was thrown. */
  error: (problem: unknown): void =>
    show('error', typeof problem === 'string' ? problem : errorMessage(problem)),
};

function Bubble({ type, text1, isVisible, onPress, hide }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useLook();
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      tabIndex={-1}
      onPress={() => {
        hide();
        onPress();
      }}
      style={styles.bubble}
    >
      <BlurView intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.content}>
        <Icon {...LOOKS[type as keyof typeof LOOKS]} />
        <AppText size="secondary" weight="medium" style={styles.message}>
          {text1}
        </AppText>
      </View>
    </Pressable>
  );
}

const bubble = (params: ToastConfigParams<unknown>): ReactElement => <Bubble {...params} />;
const CONFIG = { success: bubble, info: bubble, error: bubble };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + space.m} />;
}

const useLook = themed((colours) => ({
  bubble: {
    maxWidth: size.dialog,
    marginHorizontal: space.gutter,
    overflow: 'hidden',
    borderRadius: corner.card,
    boxShadow: colours.float,
  },
  content: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colours.frost,
  },
  message: { flexShrink: 1 },
}));
