// A canvas the size of the view, repainted as an unseen scroller above it moves. That one holds a button for each row.
import debounce from 'lodash/debounce';
import {
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { FLOATING_CLEARANCE } from '@/components/floating-button';
import { useColours } from '@/theme/themed';
import { headHeight, touches } from './scale';
import type { ScrollerProps } from './scroller-props';
import type { Box, Strip } from './shapes';
import { DragArea } from './web/drag-area';
import { type Painter, startPainter } from './web/painter';
import { STRIP_CSS, StripButton } from './web/strip-button';
import { useSidewaysWheel } from './web/use-wheel';

const SPARE_ROWS = 6;
/** The buttons catch up once scrolling has paused for this long. Pointers do not need them. */
const REST_MS = 100;
const OWN_ROW = -1;
const KEY_TURNS: Record<string, number> = { ArrowLeft: -0.25, ArrowRight: 0.25 };

export function Scroller({ ref, scene, drag, onSideways }: ScrollerProps): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const canvas = useRef<HTMLCanvasElement>(null);
  const element = useRef<HTMLDivElement>(null);
  const top = useRef<HTMLDivElement>(null);
  const painter = useRef<Painter>(null);
  const [restingTop, setRestingTop] = useState(0);
  const [restAt] = useState(() => debounce(setRestingTop, REST_MS));
  const { scale, height, lanes, stripOf } = scene;
  const { rowHeight, nameWidth, viewWidth } = scale;
  const head = headHeight(scale);
  const rowsHeight = lanes.length > 0 ? lanes.length * rowHeight + FLOATING_CLEARANCE : 0;
  const rowsInView = Math.ceil((height - head) / rowHeight) + 1;
  const first = Math.max(
    0,
    Math.min(Math.floor(restingTop / rowHeight), lanes.length - rowsInView) - SPARE_ROWS,
  );

  const followScroll = useEffectEvent(() => {
    restAt(element.current!.scrollTop);
    onSideways(element.current!.scrollLeft);
  });
  useLayoutEffect(() => {
    painter.current = startPainter(canvas.current!, element.current!, () => followScroll());
    return painter.current.stop;
  }, []);
  useLayoutEffect(() => painter.current!.show(scene), [scene]);
  useSidewaysWheel(head + rowsHeight <= height ? element : top, element);

  const showLane = (index: number): void => {
    const scroller = element.current!;
    const lowest = (index + 1) * rowHeight + head - scroller.clientHeight;
    scroller.scrollTop = Math.min(Math.max(scroller.scrollTop, lowest), index * rowHeight);
  };

  useImperativeHandle(ref, () => ({
    showLane,
    scrollSideways: (left, animated) =>
      element.current!.scrollTo({ left, behavior: animated ? 'smooth' : 'instant' }),
  }));

  const moveByKey = (event: KeyboardEvent): void => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const scroller = element.current!;
    const page = Math.max(1, rowsInView - 2);
    const step = { ArrowUp: -1, ArrowDown: 1, PageUp: -page, PageDown: page, Home: -Infinity, End: Infinity }[
      event.key
    ];
    const turn = KEY_TURNS[event.key];
    if (turn) scroller.scrollBy(turn * viewWidth, 0);
    else if (step) {
      const from = Number(
        (event.target as HTMLElement).closest<HTMLElement>('[data-lane]')?.dataset.lane ?? OWN_ROW,
      );
      const to = Math.min(Math.max(from + step, OWN_ROW), lanes.length - 1);
      showLane(Math.max(to, 0));
      restAt.cancel();
      flushSync(() => setRestingTop(scroller.scrollTop));
      const row = to === OWN_ROW ? '[data-testid="own-row"]' : `[data-lane="${to}"]`;
      scroller.querySelector<HTMLElement>(`${row} button`)?.focus({ preventScroll: true });
    } else return;
    event.preventDefault();
  };

  const xOf = ({ clientX }: MouseEvent): number =>
    clientX - element.current!.getBoundingClientRect().left + element.current!.scrollLeft;
  const onNames = (event: MouseEvent): boolean => xOf(event) - element.current!.scrollLeft < nameWidth;
  const stripUnder = ({ clientY }: MouseEvent): Strip | undefined => {
    const y = clientY - element.current!.getBoundingClientRect().top;
    if (y < head) return y < scale.rulerHeight ? scene.ruler : scene.own;
    const lane = lanes[Math.floor((y - head + element.current!.scrollTop) / rowHeight)];
    return lane && stripOf(lane);
  };
  const tap = (event: MouseEvent): void =>
    onNames(event) ? stripUnder(event)?.onOpen() : stripUnder(event)?.onTap(xOf(event));
  const hint = (event: MouseEvent<HTMLElement>): void => {
    const point = { left: xOf(event), width: 0 };
    const shapes = onNames(event) ? [] : (stripUnder(event)?.days(point) ?? []);
    const bar = shapes.findLast(
      (shape): shape is Box => shape.kind === 'box' && !!shape.hint && touches(shape, point),
    );
    event.currentTarget.title = bar?.hint ?? '';
  };

  const variables = { '--names': `${nameWidth}px`, '--focus': colours.accent } as CSSProperties;
  return (
    <>
      <canvas ref={canvas} aria-hidden data-testid="grid-canvas" style={styles.canvas} />
      <div
        ref={element}
        role="group"
        aria-label={t('timeline.grid')}
        data-testid="grid"
        onKeyDown={moveByKey}
        style={{ ...styles.scroller, ...variables }}
      >
        <style>{STRIP_CSS}</style>
        <div style={{ width: scale.fullWidth }}>
          <div onMouseMove={hint} style={{ ...styles.view, width: nameWidth + viewWidth }}>
            <div ref={top} style={{ ...styles.head, height: head }}>
              <div onClick={tap}>
                <StripButton strip={scene.ruler} tabStop />
              </div>
              <DragArea {...drag} xOf={xOf}>
                <div onClick={tap}>
                  <StripButton strip={scene.own} tabStop />
                </div>
              </DragArea>
            </div>
            <div
              role={lanes.length > 0 ? 'list' : undefined}
              onClick={tap}
              style={{ boxSizing: 'border-box', height: rowsHeight, paddingTop: first * rowHeight }}
            >
              {lanes.slice(first, first + rowsInView + 2 * SPARE_ROWS).map((lane, at) => (
                <div
                  key={lane.user.id}
                  role="listitem"
                  aria-posinset={first + at + 1}
                  aria-setsize={lanes.length}
                  data-lane={first + at}
                >
                  <StripButton strip={stripOf(lane)} />
                </div>
              ))}
            </div>
          </div>
        </div>
      </div>
    </>
  );
}

const styles = {
  canvas: { position: 'absolute', left: 0, top: 0 },
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overscrollBehavior: 'none',
    overflowAnchor: 'none',
    contain: 'strict',
    scrollbarWidth: 'thin',
    willChange: 'scroll-position',
  },
  view: { position: 'sticky', left: 0 },
  head: { position: 'sticky', top: 0 },
} satisfies Record<string, CSSProperties>;
