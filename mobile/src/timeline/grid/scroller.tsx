// A sideways scroll view around the head and a FlashList of rows.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useListPadding } from '@/components/page';
import { themed, useColours } from '@/theme/themed';
import type { Lane } from './lanes';
import type { ScrollerProps } from './scroller-props';
import { Pinned, Sideways } from './surface';

const SidewaysScroll = Animated.createAnimatedComponent(ScrollView);
const NEVER_ANCHOR = { disabled: true };

export function Scroller({
  ref,
  scale,
  height,
  head,
  backdrop,
  lanes,
  renderLane,
  onSideways,
}: ScrollerProps): ReactElement {
  const styles = useLook();
  const colours = useColours();
  const { paddingBottom } = useListPadding();
  const scroll = useRef<ScrollView>(null);
  const list = useRef<FlashListRef<Lane>>(null);
  const laidOutWidth = useRef(0);
  const waitingOffset = useRef<number>(undefined);
  const [offset] = useState(() => new Animated.Value(0));
  const { nameWidth, viewWidth, fullWidth } = scale;
  const sideways = useMemo(() => ({ offset, nameWidth, viewWidth }), [offset, nameWidth, viewWidth]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          // Until a new zoom is laid out, offsets still belong to the old one.
          if (Math.abs(nativeEvent.contentSize.width - fullWidth) < 1)
            onSideways(nativeEvent.contentOffset.x);
        },
      }),
    [offset, onSideways, fullWidth],
  );

  useImperativeHandle(ref, () => ({
    scrollSideways(x, animated) {
      // A scroll view stops at the end of the content that it has, so a jump waits for the new width.
      if (Math.abs(laidOutWidth.current - fullWidth) >= 1) waitingOffset.current = x;
      scroll.current?.scrollTo({ x, animated });
    },
    showLane(index) {
      const inView = list.current?.computeVisibleIndices();
      if (!inView || index <= inView.startIndex || index >= inView.endIndex)
        void list.current?.scrollToIndex({ index, animated: false });
    },
  }));

  const finishJump = (width: number): void => {
    laidOutWidth.current = width;
    if (waitingOffset.current !== undefined)
      scroll.current?.scrollTo({ x: waitingOffset.current, animated: false });
    waitingOffset.current = undefined;
  };

  return (
    <Sideways value={sideways}>
      <SidewaysScroll
        ref={scroll}
        testID="grid"
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={onScroll}
        onContentSizeChange={finishJump}
      >
        <View style={{ width: fullWidth, height }}>
          <View aria-hidden style={styles.backdrop}>
            {backdrop}
            <Pinned width={nameWidth} colour={colours.card} edge={colours.line} />
          </View>
          <View style={styles.head}>{head}</View>
          <FlashList
            ref={list}
            data={lanes}
            keyExtractor={({ user }) => user.id}
            renderItem={({ item }) => renderLane(item)}
            maintainVisibleContentPosition={NEVER_ANCHOR}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            nestedScrollEnabled
            contentContainerStyle={{ paddingBottom }}
          />
        </View>
      </SidewaysScroll>
    </Sideways>
  );
}

const useLook = themed((colours) => ({
  backdrop: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'none' },
  head: { borderBottomWidth: 1, borderColor: colours.line, backgroundColor: colours.card },
}));
