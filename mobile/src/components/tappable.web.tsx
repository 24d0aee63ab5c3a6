import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/theme/motion';
import { press } from '@/theme/tokens';
import type { TappableProps } from './tappable';

/** Browsers press only buttons with the space bar. */
const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

function onKeyDown(event: KeyboardEvent): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  (event.currentTarget as HTMLElement).click();
}

/** The browser animates the press. `Animated` would rebuild its nodes at each render of every row. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      {...(SPACE_ROLES.includes(role) && { onKeyDown })}
      {...props}
      style={({ pressed }) => [
        styles.eased,
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'opacity, transform', transitionDuration: '120ms' } as ViewStyle,
  dimmed: { opacity: press.opacity },
  shrunk: { transform: [{ scale: press.scale }] },
  disabled: { opacity: press.disabledOpacity },
});
