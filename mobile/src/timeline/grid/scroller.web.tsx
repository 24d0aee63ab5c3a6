// One scroller for both directions. CSS holds the names and the head in place, and only rows near the view are mounted.
import {
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
  useEffect,
} from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { FLOATING_CLEARANCE } from '@/components/floating-button';
import { useColours } from '@/theme/themed';
import type { ScrollerProps } from './scroller-props';
import { Pinned, SURFACE_CSS } from './surface.web';

const SPARE_ROWS = 4;
/** Rows are mounted this many at a time, since any change repaints them all. */
const BATCH = 6;
const FILL: CSSProperties = { position: 'absolute', inset: 0 };
const OWN_ROW = -1;
const WHEEL_LINE = 32;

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
  const { t } = useTranslation();
  const colours = useColours();
  const element = useRef<HTMLDivElement>(null);
  const top = useRef<HTMLDivElement>(null);
  const [topRow, setTopRow] = useState(0);
  const { rowHeight } = scale;
  const headHeight = scale.rulerHeight + rowHeight + 1;
  const rowsInView = Math.ceil((height - headHeight) / rowHeight) + 1;
  const first = Math.max(0, Math.min(topRow, lanes.length - rowsInView) - SPARE_ROWS);
  const mounted = lanes.slice(first, first + rowsInView + 2 * SPARE_ROWS + BATCH - 1);

  const showLane = (index: number): void => {
    const scroller = element.current!;
    const lowest = (index + 1) * rowHeight + headHeight - scroller.clientHeight;
    scroller.scrollTop = Math.min(Math.max(scroller.scrollTop, lowest), index * rowHeight);
  };

  useImperativeHandle(ref, () => ({
    showLane,
    scrollSideways: (left, animated) =>
      element.current!.scrollTo({ left, behavior: animated ? 'smooth' : 'instant' }),
  }));

  const followScroll = (): void => {
    const { scrollTop, scrollLeft } = element.current!;
    setTopRow(Math.floor(scrollTop / rowHeight / BATCH) * BATCH);
    onSideways(scrollLeft);
  };

  const moveByKey = (event: KeyboardEvent): void => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const sideways = { ArrowLeft: -1, ArrowRight: 1 }[event.key];
    const row = (event.target as HTMLElement).closest<HTMLElement>('[data-lane]');
    const from = row ? Number(row.dataset.lane) : OWN_ROW;
    const page = Math.max(1, rowsInView - 2);
    const steps = {
      ArrowUp: -1,
      ArrowDown: 1,
      PageUp: -page,
      PageDown: page,
      Home: -Infinity,
      End: Infinity,
    };
    const step = steps[event.key as keyof typeof steps] as number | undefined;
    if (sideways) element.current!.scrollLeft += (sideways * scale.viewWidth) / 4;
    else if (step) {
      const to = Math.min(Math.max(from + step, OWN_ROW), lanes.length - 1);
      showLane(Math.max(to, 0));
      flushSync(followScroll);
      const target = to === OWN_ROW ? '[data-testid="own-row"]' : `[data-lane="${to}"]`;
      element
        .current!.querySelector<HTMLElement>(`${target} [role="button"]`)
        ?.focus({ preventScroll: true });
    } else return;
    event.preventDefault();
  };

  // A wheel has one axis. Over the head, or with no rows to scroll, it moves through the days.
  const fewRows = headHeight + lanes.length * rowHeight + FLOATING_CLEARANCE <= height || lanes.length === 0;
  useEffect(() => {
    const scroller = element.current!;
    // Listening on the head alone leaves the rows' scrolling off the main thread.
    const listener = fewRows ? scroller : top.current!;
    const turn = (event: WheelEvent): void => {
      if (event.deltaX !== 0 || event.shiftKey || event.ctrlKey) return;
      event.preventDefault();
      scroller.scrollLeft += event.deltaY * (event.deltaMode === 0 ? 1 : WHEEL_LINE);
    };
    listener.addEventListener('wheel', turn, { passive: false });
    return () => listener.removeEventListener('wheel', turn);
  }, [fewRows]);

  const variables = { '--names': `${scale.nameWidth}px`, '--focus': colours.accent } as CSSProperties;
  return (
    <div
      ref={element}
      role="group"
      aria-label={t('timeline.grid')}
      data-testid="grid"
      onScroll={followScroll}
      onKeyDown={moveByKey}
      style={{
        ...FILL,
        ...variables,
        overflow: 'auto',
        overscrollBehavior: 'none',
        overflowAnchor: 'none',
        contain: 'strict',
        scrollbarWidth: 'thin',
        backgroundColor: colours.card,
      }}
    >
      <style>{SURFACE_CSS}</style>
      <div
        style={{
          position: 'relative',
          width: scale.fullWidth,
          height: headHeight + lanes.length * rowHeight + (lanes.length > 0 ? FLOATING_CLEARANCE : 0),
          minHeight: '100%',
          overflow: 'clip',
        }}
      >
        <div aria-hidden className="grid-box" style={{ ...FILL, zIndex: 0 }}>
          {backdrop}
          <Pinned width={scale.nameWidth} colour={colours.card} edge={colours.line} />
        </div>
        <div
          ref={top}
          style={{
            position: 'sticky',
            top: 0,
            zIndex: 2,
            backgroundColor: colours.card,
            borderBottom: `1px solid ${colours.line}`,
          }}
        >
          {head}
        </div>
        <div role={lanes.length > 0 ? 'list' : undefined}>
          {mounted.map((lane, at) => (
            <div
              key={lane.user.id}
              role="listitem"
              aria-posinset={first + at + 1}
              aria-setsize={lanes.length}
              data-lane={first + at}
              style={{
                position: 'absolute',
                left: 0,
                right: 0,
                top: headHeight + (first + at) * rowHeight,
                height: rowHeight,
                contain: 'size layout',
              }}
            >
              {renderLane(lane)}
            </div>
          ))}
        </div>
      </div>
    </div>
  );
}
