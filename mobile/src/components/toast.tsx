import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { errorMessage } from '@/api/errors';
import { haptics } from '@/theme/motion';
import { COLOURS, corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

const ICONS = { success: 'check-circle', info: 'info', error: 'alert-circle' } as const;
type Kind = keyof typeof ICONS;

/** A toast is dark in both schemes, so that it is never taken for one of the cards under it. */
const DARK = COLOURS.dark;

/** Clears the tab bar with the floating button above it, and so a form's footer too. */
const ABOVE_CONTROLS = 152;

interface Extras {
  /** A second line, cut short if it does not fit. */
  detail?: string;
  /** What a tap does, besides closing it. */
  action?: { label: string; onPress: () => void };
}

function show(type: Kind, message: string, extras: Extras = {}): void {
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
  const { detail, action } = props;
  if (!isVisible) return null;
  return (
    <View style={styles.gutters}>
      <Pressable
        role="alert"
        tabIndex={-1}
        onPress={() => {
          hide();
          action?.onPress();
        }}
        style={styles.bubble}
      >
        <BlurView intensity={40} style={StyleSheet.absoluteFill} />
        <View style={styles.content}>
          <Icon name={ICONS[type as Kind]} colour={type === 'error' ? DARK.red : DARK.accent} />
          <View style={styles.words}>
            <AppText size="secondary" weight={detail ? 'strong' : 'medium'} style={styles.message}>
              {text1}
            </AppText>
            {!!detail && (
              <AppText size="secondary" numberOfLines={1} style={styles.message}>
                {detail}
              </AppText>
            )}
          </View>
          {action && (
            <AppText size="secondary" weight="strong" style={styles.action}>
              {action.label}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const bubble = (params: ToastConfigParams<Extras>): ReactElement => <Bubble {...params} />;
const CONFIG = { success: bubble, info: bubble, error: bubble };

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottom + ABOVE_CONTROLS} />;
}

const styles = StyleSheet.create({
  gutters: { maxWidth: '100%', paddingHorizontal: space.gutter, pointerEvents: 'box-none' },
  bubble: {
    maxWidth: size.dialog,
    overflow: 'hidden',
    borderRadius: corner.card,
    boxShadow: COLOURS.light.float,
  },
  content: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: DARK.frost,
  },
  words: { flexShrink: 1 },
  message: { color: DARK.text },
  action: { color: DARK.accent },
});
