import type { Day } from '@timeline/core/days';
import { covers, outerSpan, type Span } from '@timeline/core/spans';
import { widened } from '@timeline/core/timeline/ranges';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { findPlan } from '@timeline/core/timeline/whereabouts';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { themed } from '@/theme/themed';
import { useToday } from '@/utils/use-today';
import { Backdrop, type Tint } from './backdrop';
import { oneDay } from './calendar';
import { type LaneProps, LaneView } from './lane-view';
import { type Lane, lanesOf, searchLanes } from './lanes';
import { OwnLane } from './own-lane';
import { Ruler } from './ruler';
import { createScale, daysIn, type Zoom } from './scale';
import { Scroller } from './scroller';
import type { ScrollerHandle } from './scroller-props';
import { useTextScale } from './surface';
import { useSideways } from './use-sideways';

/** The grid runs this far to each side of today, and grows by as much again whenever an end is reached. */
const REACH_DAYS = 3 * 366;

export interface GridHandle {
  goTo: (day: Day) => void;
  /** Moves by this many screenfuls. */
  turn: (screenfuls: number) => void;
}

interface Props {
  ref?: Ref<GridHandle>;
  /** Its first row is pinned, as the viewer's. */
  timeline: Timeline;
  zoom?: Zoom;
  /** The day in view at first; today if left out. */
  opensOn?: Day;
  search?: string;
  selectedPlanId?: string;
  /** Scrolls to these days and to this plan's row, once for each plan. */
  reveal?: { planId: string; days: Span };
  pendingIds?: ReadonlySet<string>;
  tint?: Tint;
  /** Shown when there is no row under the first. */
  empty?: ReactNode;
  onChoose?: LaneProps['onChoose'];
  onDay?: (day: Day) => void;
  onDragTrip?: (days: Span) => void;
  /** The days on screen or near it, for loading. */
  onDaysNear?: (days: Span) => void;
}

const ignore = (): void => {};

/** People down the side and days across. It fills its parent; the ruler and one row take 101 points. */
export function TimelineGrid(props: Props): ReactElement {
  const styles = useLook();
  const [frame, setFrame] = useState<{ width: number; height: number }>();
  return (
    <View
      testID="grid-frame"
      style={styles.frame}
      // A screen that is covered measures nothing, and must come back where it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && <MeasuredGrid {...props} width={frame.width} height={frame.height} />}
    </View>
  );
}

function MeasuredGrid({
  ref,
  timeline,
  zoom = 'month',
  opensOn,
  search = '',
  selectedPlanId,
  reveal,
  pendingIds,
  tint,
  empty,
  onChoose = ignore,
  onDay,
  onDragTrip,
  onDaysNear,
  width,
  height,
}: Props & { width: number; height: number }): ReactElement {
  const styles = useLook();
  const today = useToday();
  const textScale = useTextScale();
  const scroller = useRef<ScrollerHandle>(null);
  const [extent, setExtent] = useState(() =>
    widened(outerSpan([oneDay(today), oneDay(opensOn ?? today)]), REACH_DAYS),
  );
  const scale = useMemo(() => createScale(zoom, extent, width, textScale), [zoom, extent, width, textScale]);
  const { drawn, onSideways, daysInView, goTo, show, turn } = useSideways(
    scroller,
    scale,
    today,
    opensOn ?? today,
  );

  const everyone = useMemo(() => lanesOf(timeline, today), [timeline, today]);
  const own = everyone[0];
  const lanes = useMemo(() => searchLanes(everyone.slice(1), search), [everyone, search]);

  const near = useMemo(() => daysIn(scale, drawn), [scale, drawn]);
  useEffect(() => onDaysNear?.(near), [near, onDaysNear]);
  if (near.startDate === extent.startDate || near.endDate === extent.endDate) {
    const grown = outerSpan([extent, widened(near, REACH_DAYS)]);
    if (grown.startDate !== extent.startDate || grown.endDate !== extent.endDate) setExtent(grown);
  }

  useImperativeHandle(ref, () => ({ goTo, turn }));
  const bringIntoView = useEffectEvent(() => {
    if (!reveal) return;
    show(reveal.days);
    const index = lanes.findIndex((lane) => findPlan([lane], reveal.planId));
    if (index >= 0) scroller.current?.showLane(index);
  });
  useEffect(() => bringIntoView(), [reveal?.planId]);

  const renderLane = useCallback(
    (lane: Lane) => <LaneView {...{ lane, scale, drawn, today, selectedPlanId, onChoose }} />,
    [scale, drawn, today, selectedPlanId, onChoose],
  );
  const openDay = (day?: Day): void =>
    onDay?.(day ?? (covers(daysInView(), today) ? today : daysInView().startDate));
  const backdrop = <Backdrop {...{ scale, drawn, today, tint }} />;
  const { rulerHeight, rowHeight } = scale;

  return (
    <>
      <Scroller
        ref={scroller}
        {...{ scale, height, backdrop, lanes, renderLane, onSideways }}
        head={
          <>
            <View aria-hidden style={[styles.behindOwnRow, { top: rulerHeight - 4 }]}>
              {backdrop}
            </View>
            <Ruler {...{ scale, drawn, today }} onDay={openDay} />
            {own && (
              <OwnLane
                lane={own}
                {...{ scale, drawn, today, selectedPlanId, pendingIds, onChoose, onDragTrip }}
              />
            )}
          </>
        }
      />
      {lanes.length === 0 && !!empty && (
        <View style={[styles.empty, { top: rulerHeight + rowHeight + 1 }]}>{empty}</View>
      )}
    </>
  );
}

const useLook = themed((colours) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colours.card },
  behindOwnRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: Platform.OS === 'web' ? -1 : 0,
    flexDirection: 'row',
  },
  empty: { position: 'absolute', inset: 0, backgroundColor: colours.page },
}));
