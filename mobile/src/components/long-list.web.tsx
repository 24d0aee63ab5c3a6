import { type CSSProperties, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { LongListProps } from './long-list';

const BRANCHES = 16;
const ROWS_AT_FIRST = 8;
/** More rows than any list holds. A fixed tree keeps rows in place as the list's length changes. */
const WHOLE = BRANCHES ** 4;
const DRAW_AHEAD = '600px 0px';

/**
 * FlashList measures every row inside each scroll event, which costs a browser its frames. Here rows flow
 * as usual, in a tree of stretches: one that is far from the view is an empty box of the same height.
 */
export function LongList<Item>({
  items,
  renderItem,
  usualHeight,
  header,
  footer,
  contentContainerStyle,
  testID,
}: LongListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  return (
    <div ref={scroller} data-testid={testID} style={SCROLLER}>
      <View style={contentContainerStyle}>
        {header}
        <Rows {...{ items, renderItem, usualHeight, scroller }} from={0} size={WHOLE} />
        {footer}
      </View>
    </div>
  );
}

interface StretchProps<Item> extends Pick<LongListProps<Item>, 'items' | 'renderItem' | 'usualHeight'> {
  scroller: { current: HTMLElement | null };
  from: number;
  size: number;
}

function Rows<Item>({ from, size, ...list }: StretchProps<Item>): ReactNode {
  if (size === 1) return list.renderItem(list.items[from]!);
  const step = size / BRANCHES;
  return Array.from({ length: BRANCHES }, (_, branch) => from + branch * step)
    .filter((start) => start < list.items.length)
    .map((start) => <Stretch key={start} {...list} from={start} size={step} />);
}

function Stretch<Item>(props: StretchProps<Item>): ReactElement {
  const { items, usualHeight, scroller, from, size } = props;
  const count = Math.min(size, items.length - from);
  const box = useRef<HTMLDivElement>(null);
  const [{ near, rowHeight }, setSight] = useState({ near: from < ROWS_AT_FIRST, rowHeight: usualHeight });

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => {
        const { isIntersecting, boundingClientRect } = entries.at(-1)!;
        // A covered screen has no size, and keeps its rows for the way back.
        if (boundingClientRect.width === 0) return;
        const seen = { near: isIntersecting, rowHeight: boundingClientRect.height / count };
        // Not a transition: while frames are busy one would wait, and the view would scroll into a blank.
        setSight((before) => (before.near === seen.near ? before : seen));
      },
      { root: scroller.current, rootMargin: DRAW_AHEAD },
    );
    observer.observe(box.current!);
    return () => observer.disconnect();
  }, [scroller, count]);

  return (
    <div ref={box} style={near ? undefined : { height: count * rowHeight }}>
      {near && <Rows {...props} />}
    </div>
  );
}

// Without a layer of its own, a browser may paint the whole list again at each step of a scroll.
const SCROLLER: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  willChange: 'scroll-position',
};
