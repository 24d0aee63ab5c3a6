import isEqual from 'lodash/isEqual';
import { createContext, memo, type ReactElement, use } from 'react';
import { Animated, StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Avatar } from '@/components/avatar';
import { typeface } from '@/theme/tokens';
import { EmblemView } from '../emblem-view';
import { type Box, type Caption, DASH, RING_WIDTH, type Shape } from '../shapes';

/** The sideways scroll on the native driver, which holds names and labels in place without waiting for JavaScript. */
export const SidewaysOffset = createContext(new Animated.Value(0));

/** Android keeps a bitmap for each SVG, so anything longer is a plain view. */
const WIDEST_SVG = 400;

function BoxView({
  left,
  top,
  width,
  height,
  radius,
  colour,
  opacity,
  dashes,
  ring,
  testID,
}: Box): ReactElement {
  const boxShadow = ring && `0 0 0 ${RING_WIDTH}px ${ring[0]}, 0 0 0 ${2 * RING_WIDTH}px ${ring[1]}`;
  const frame = [styles.placed, { left, top, width, height, opacity, boxShadow, borderRadius: radius }];
  if (testID !== 'trip' || width > WIDEST_SVG) {
    const edge = !!dashes && [styles.dashed, { borderColor: dashes }];
    return <View testID={testID} style={[frame, edge, { backgroundColor: colour }]} />;
  }
  const inset = dashes ? DASH.width / 2 : 0;
  return (
    <View testID={testID} style={frame}>
      <Svg width={width} height={height}>
        <Rect
          x={inset}
          y={inset}
          width={width - 2 * inset}
          height={height - 2 * inset}
          rx={radius}
          fill={colour}
          {...(dashes && {
            stroke: dashes,
            strokeWidth: DASH.width,
            strokeDasharray: [DASH.length, DASH.gap],
          })}
        />
      </Svg>
    </View>
  );
}

function Words({ text, size, weight, colour, centred }: Caption): ReactElement {
  return (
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
}

/** `sliding` is false while a shape is too far from the edges for its hold to matter. */
export const ShapeView = memo(function ShapeView({ shape, sliding }: { shape: Shape; sliding?: boolean }) {
  const offset = use(SidewaysOffset);
  if (shape.kind === 'box') return <BoxView {...shape} />;
  const { left, top, width, height, hold } = shape;
  const frame = [styles.placed, { left, top, width, height }];
  const content = (
    <>
      {shape.kind === 'caption' && <Words {...shape} />}
      {shape.kind === 'portrait' && <Avatar person={shape.person} size={width} />}
      {shape.kind === 'emblem' && <EmblemView {...shape} />}
      {shape.kind === 'emblem' && shape.caption && <ShapeView shape={shape.caption} />}
    </>
  );
  if (!hold || !sliding) return <View style={frame}>{content}</View>;
  const translateX = offset.interpolate({
    inputRange: [hold.offset + hold.least, hold.offset + hold.most],
    outputRange: [hold.least, hold.most],
    extrapolate: 'clamp',
  });
  return (
    <View style={[frame, shape.kind === 'caption' && styles.cutting]}>
      <Animated.View style={{ transform: [{ translateX }] }}>{content}</Animated.View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  placed: { position: 'absolute', justifyContent: 'center' },
  cutting: { overflow: 'hidden' },
  dashed: { borderWidth: DASH.width, borderStyle: 'dashed' },
});
