import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { errorMessage } from '@/api/errors';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';

const LOOKS = {
  success: { name: 'check-circle', tone: 'accent' },
  info: { name: 'info', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'red' },
} as const;

/** Clears the tab bar with the floating button above it, and so a form's footer too. */
const ABOVE_CONTROLS = 152;

interface Extras {
  /** A second, quieter line. */
  detail?: string;
  /** A button at the end. */
  action?: { label: string; onPress: () => void };
}

function show(type: keyof typeof LOOKS, message: string, extras: Extras = {}): void {
  Toast.show({ type, text1: message, props: extras, visibilityTime: type === 'success' ? 2_500 : 6_000 });
  AccessibilityInfo.announceForAccessibility([message, extras.detail].filter(Boolean).join('. '));
}

export const toast = {
  done(message: string): void {
    haptics.success();
    show('success', message);
  },
  info: (message: string, extras?: Extras): void => show('info', message, extras),
  /** Takes a message or whatever was thrown. */
  error: (problem: unknown): void =>
    show('error', typeof problem === 'string' ? problem : errorMessage(problem)),
};

function Bubble({ type, text1, props, isVisible, hide }: ToastConfigParams<Extras>): ReactElement | null {
  const styles = useLook();
  const { detail, action } = props;
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.bubble, !action && styles.untouchable]}>
      <BlurView intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.content}>
        <Icon {...LOOKS[type as keyof typeof LOOKS]} />
        <View style={styles.words}>
          <AppText size="secondary" weight="medium">
            {text1}
          </AppText>
          {!!detail && (
            <AppText size="secondary" tone="secondary" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Button
            small
            kind="text"
            label={action.label}
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const bubble = (params: ToastConfigParams<Extras>): ReactElement => <Bubble {...params} />;
const CONFIG = { success: bubble, info: bubble, error: bubble };

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottom + ABOVE_CONTROLS} />;
}

const useLook = themed((colours) => ({
  bubble: {
    maxWidth: size.dialog,
    marginHorizontal: space.gutter,
    overflow: 'hidden',
    borderRadius: corner.card,
    boxShadow: colours.float,
  },
  untouchable: { pointerEvents: 'none' },
  content: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colours.frost,
  },
  words: { flexShrink: 1 },
  action: { marginVertical: -space.m, marginRight: -space.s },
}));
