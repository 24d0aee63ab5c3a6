import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/theme/motion';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Browsers press only buttons with the space bar. */
const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed. It springs to 0.97, or only dims under reduced motion. */
export function Tappable({
  style,
  role = 'button',
  onPressIn,
  onPressOut,
  ...props
}: TappableProps): ReactElement {
  const still = useReducedMotion();
  const [pressed] = useState(() => new Animated.Value(0));
  const springTo = (toValue: number): void =>
    Animated.spring(pressed, {
      toValue,
      speed: 40,
      bounciness: 4,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  const from1To = (end: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [1, end] });

  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    (event.currentTarget as HTMLElement).click();
  };

  return (
    <AnimatedPressable
      role={role}
      {...(Platform.OS === 'web' && SPACE_ROLES.includes(role) && { onKeyDown })}
      {...props}
      onPressIn={(event) => {
        springTo(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        springTo(0);
        onPressOut?.(event);
      }}
      style={[
        style,
        { opacity: props.disabled ? 0.5 : from1To(0.8) },
        !still && { transform: [{ scale: from1To(0.97) }] },
      ]}
    />
  );
}
