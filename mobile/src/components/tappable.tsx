import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/theme/motion';
import { press } from '@/theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be pressed. It shrinks a little, or only dims under reduced motion. */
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
      useNativeDriver: true,
    }).start();
  const from1To = (end: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [1, end] });

  return (
    <AnimatedPressable
      role={role}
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
        { opacity: props.disabled ? press.disabledOpacity : from1To(press.opacity) },
        !still && { transform: [{ scale: from1To(press.scale) }] },
      ]}
    />
  );
}
