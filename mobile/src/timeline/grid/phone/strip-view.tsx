import { memo, type ReactElement, type ReactNode, use } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { themed } from '@/theme/themed';
import type { Stretch } from '../scale';
import { mayShowIn, PRESSED, type Strip } from '../shapes';
import { ShapeView, SidewaysOffset } from './shape-view';

/** Of the days near the view, labels beyond this share cannot reach the names before the next render. */
const MAY_REACH_NAMES = 0.55;

/** The name column's piece of a row, held at the left edge. */
export function Pinned({ width, children }: { width: number; children?: ReactNode }): ReactElement {
  const styles = useLook();
  const translateX = use(SidewaysOffset);
  return (
    <Animated.View style={[styles.pinned, { width, transform: [{ translateX }] }]}>{children}</Animated.View>
  );
}

interface Props {
  strip: Strip;
  /** Only what touches this is mounted. */
  near: Stretch;
  nameWidth: number;
}

export const StripView = memo(function StripView({ strip, near, nameWidth }: Props) {
  const styles = useLook();
  const { testID, height, onTap, onOpen } = strip;
  const byNames = { left: near.left, width: near.width * MAY_REACH_NAMES };
  return (
    <View testID={testID} style={{ height }}>
      <Pressable
        aria-hidden
        testID={`${testID}-days`}
        unstable_pressDelay={80}
        onPress={({ nativeEvent }) => onTap(nativeEvent.locationX)}
        style={({ pressed }) => [styles.days, pressed && styles.pressed]}
      >
        {strip
          .days(near)
          .map(
            (shape, at) =>
              mayShowIn(shape, near) && (
                <ShapeView
                  key={at}
                  shape={shape}
                  sliding={shape.kind === 'emblem' || mayShowIn(shape, byNames)}
                />
              ),
          )}
      </Pressable>
      <Pinned width={nameWidth}>
        {/* Gesture Handler finds the button where it is drawn; core presses measure where it was laid out. */}
        <RectButton onPress={onOpen} style={StyleSheet.absoluteFill}>
          <View
            accessible
            role="button"
            aria-label={strip.inWords()}
            onAccessibilityTap={onOpen}
            style={StyleSheet.absoluteFill}
          >
            {strip.name.map((shape, at) => (
              <ShapeView key={at} shape={shape} />
            ))}
          </View>
        </RectButton>
      </Pinned>
    </View>
  );
});

const useLook = themed((colours) => ({
  pinned: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: 3,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  days: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  pressed: { backgroundColor: PRESSED },
}));
