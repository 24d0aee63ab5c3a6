// A sideways scroll view around the head and a FlashList of rows.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useListPadding } from '@/components/page';
import { themed } from '@/theme/themed';
import { BACKDROP_RISE } from './backdrop';
import type { Lane } from './lanes';
import { DragArea } from './phone/drag-area';
import { SidewaysOffset } from './phone/shape-view';
import { Pinned, StripView } from './phone/strip-view';
import type { ScrollerProps } from './scroller-props';

const SidewaysScroll = Animated.createAnimatedComponent(ScrollView);
const NEVER_ANCHOR = { disabled: true };

export function Scroller({ ref, scene, near, drag, onSideways }: ScrollerProps): ReactElement {
  const styles = useLook();
  const { paddingBottom } = useListPadding();
  const scroll = useRef<ScrollView>(null);
  const list = useRef<FlashListRef<Lane>>(null);
  const laidOutWidth = useRef(0);
  const waitingOffset = useRef<number>(undefined);
  const [offset] = useState(() => new Animated.Value(0));
  const { nameWidth, fullWidth, rulerHeight } = scene.scale;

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
    <SidewaysOffset value={offset}>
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
        <View style={{ width: fullWidth, height: scene.height }}>
          <View aria-hidden style={[styles.backdrop, { top: rulerHeight - BACKDROP_RISE }]}>
            {scene.backdrop(near).map(({ left, width, colour, testID }, at) => (
              <View
                key={at}
                testID={testID}
                style={[styles.stripe, { left, width, backgroundColor: colour }]}
              />
            ))}
            <Pinned width={nameWidth} />
          </View>
          <View style={styles.head}>
            <StripView strip={scene.ruler} {...{ near, nameWidth }} />
            <DragArea {...drag}>
              <StripView strip={scene.own} {...{ near, nameWidth }} />
            </DragArea>
          </View>
          <FlashList
            ref={list}
            data={scene.lanes}
            keyExtractor={({ user }) => user.id}
            renderItem={({ item }) => <StripView strip={scene.stripOf(item)} {...{ near, nameWidth }} />}
            maintainVisibleContentPosition={NEVER_ANCHOR}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            nestedScrollEnabled
            contentContainerStyle={{ paddingBottom }}
          />
        </View>
      </SidewaysScroll>
    </SidewaysOffset>
  );
}

const useLook = themed((colours) => ({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 0, pointerEvents: 'none' },
  stripe: { position: 'absolute', top: 0, bottom: 0 },
  head: { borderBottomWidth: 1, borderColor: colours.line },
}));
