// The grid's building blocks on a phone. Rows, ruler and backdrop are written once, in these terms.
import { createContext, type ReactElement, use } from 'react';
import { Animated, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { typeface } from '@/theme/tokens';
import {
  type BarProps,
  type BoxProps,
  type CaptionProps,
  clampTextScale,
  HELD_INSET,
  type HeldAtRightProps,
  type PinnedProps,
  type StripProps,
} from './surface-props';

export { Path, Svg };

/** The sideways scroll on the native driver, which holds names and labels in place without waiting for JavaScript. */
export const Sideways = createContext({ offset: new Animated.Value(0), nameWidth: 0, viewWidth: 0 });

export const useTextScale = (): number => clampTextScale(useWindowDimensions().fontScale);

export function Box({ style, testID, children }: BoxProps): ReactElement {
  return (
    <View testID={testID} style={[styles.box, style]}>
      {children}
    </View>
  );
}

const DASH_WIDTH = 1.5;
/** Android keeps a bitmap for each SVG, so anything longer is a plain view. */
const WIDEST_SHAPE = 400;

export function Bar({ style, solid, dashed }: BarProps): ReactElement {
  const { backgroundColor, ...frame } = style;
  const testID = solid ? 'trip' : 'home';
  if (!solid || style.width > WIDEST_SHAPE)
    return (
      <View
        testID={testID}
        style={[styles.box, style, !!dashed && [styles.dashed, { borderColor: dashed }]]}
      />
    );
  const inset = dashed ? DASH_WIDTH / 2 : 0;
  return (
    <Box testID={testID} style={frame}>
      <Svg width={style.width} height={style.height}>
        <Rect
          x={inset}
          y={inset}
          width={style.width - 2 * inset}
          height={style.height - 2 * inset}
          rx={style.borderRadius}
          fill={backgroundColor}
          {...(dashed && { stroke: dashed, strokeWidth: DASH_WIDTH, strokeDasharray: '4 3' })}
        />
      </Svg>
    </Box>
  );
}

export function Caption({
  text,
  size,
  weight,
  colour,
  centred,
  heldWidth,
  ...room
}: CaptionProps): ReactElement {
  const { offset, nameWidth } = use(Sideways);
  const words = (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        color: colour,
        fontSize: size,
        fontFamily: typeface[weight],
        textAlign: centred ? 'center' : 'left',
      }}
    >
      {text}
    </Text>
  );
  if (!heldWidth || heldWidth >= room.width) return <View style={[styles.caption, room]}>{words}</View>;
  const reachesNames = room.left - nameWidth - HELD_INSET;
  const travel = room.width - heldWidth;
  const translateX = offset.interpolate({
    inputRange: [reachesNames, reachesNames + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  // A little wider than estimated, so that the text is never cut.
  const width = Math.min(room.width, heldWidth * 1.2);
  return (
    <Animated.View style={[styles.caption, room, { width, transform: [{ translateX }] }]}>
      {words}
    </Animated.View>
  );
}

export function HeldAtRight({ from, children, ...frame }: HeldAtRightProps): ReactElement {
  const { offset, nameWidth, viewWidth } = use(Sideways);
  const settles = frame.left + frame.width + HELD_INSET - nameWidth - viewWidth;
  const travel = frame.left - from;
  const translateX = offset.interpolate({
    inputRange: [settles - travel, settles],
    outputRange: [-travel, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.box, frame, { transform: [{ translateX }] }]}>{children}</Animated.View>
  );
}

export function Pinned({ width, colour, edge, children }: PinnedProps): ReactElement {
  const { offset } = use(Sideways);
  const look = { width, backgroundColor: colour, borderColor: edge, transform: [{ translateX: offset }] };
  return <Animated.View style={[styles.pinned, look]}>{children}</Animated.View>;
}

export function Strip({ height, label, onTap, onOpen, pinned, testID, children }: StripProps): ReactElement {
  return (
    <View testID={testID} style={{ height }}>
      <Pressable
        aria-hidden
        testID={`${testID}-days`}
        unstable_pressDelay={80}
        onPress={({ nativeEvent }) => onTap(nativeEvent.locationX)}
        style={({ pressed }) => [styles.days, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      <Pinned {...pinned}>
        {/* Gesture Handler finds the button where it is drawn; core presses measure where it was laid out. */}
        <RectButton onPress={onOpen} style={StyleSheet.absoluteFill}>
          <View
            accessible
            role="button"
            aria-label={label}
            onAccessibilityTap={onOpen}
            style={StyleSheet.absoluteFill}
          >
            {pinned.children}
          </View>
        </RectButton>
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  dashed: { borderWidth: DASH_WIDTH, borderStyle: 'dashed' },
  caption: { position: 'absolute', justifyContent: 'center' },
  pinned: { position: 'absolute', top: 0, bottom: 0, left: 0, zIndex: 3, borderRightWidth: 1 },
  days: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  pressed: { backgroundColor: 'rgba(128, 136, 148, 0.12)' },
});
