import type { Day } from '@timeline/core/days';
import { covers, outerSpan, type Span } from '@timeline/core/spans';
import { widened } from '@timeline/core/timeline/ranges';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { findPlan } from '@timeline/core/timeline/whereabouts';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { useScheme } from '@/theme/appearance';
import { themed } from '@/theme/themed';
import { useToday } from '@/utils/use-today';
import { backdropOf, type Tint } from './backdrop';
import { oneDay } from './calendar';
import { laneStrips, type OnChoose } from './lane-strip';
import { lanesOf, searchLanes } from './lanes';
import { rulerStrip } from './ruler';
import { createScale, daysIn, headHeight, type Zoom } from './scale';
import { Scroller } from './scroller';
import type { Scene, ScrollerHandle } from './scroller-props';
import { useDraggedDays } from './use-dragged-days';
import { useFontScale } from './use-font-scale';
import { useSideways } from './use-sideways';

/** The grid runs this far to each side of today, and grows by as much again whenever an end is reached. */
const REACH_DAYS = 3 * 366;

export interface GridHandle {
  goTo: (day: Day) => void;
  /** Moves by this many screenfuls. */
  turn: (screenfuls: number) => void;
}

interface Props {
  ref: Ref<GridHandle>;
  /** Its first row is pinned, as the viewer's. */
  timeline: Timeline;
  zoom: Zoom;
  search?: string;
  selectedPlanId?: string;
  /** Scrolls to these days and to this plan's row, once for each plan. */
  reveal?: { planId: string; days: Span };
  pendingIds: ReadonlySet<string>;
  tint?: Tint;
  /** Shown when there is no row under the first. */
  empty: ReactNode;
  onChoose: OnChoose;
  onDay: (day: Day) => void;
  onDragTrip: (days: Span) => void;
  /** The days on screen or near it, for loading. */
  onDaysNear: (days: Span) => void;
}

/** People down the side and days across. It fills its parent. */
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
  zoom,
  search = '',
  selectedPlanId,
  reveal,
  pendingIds,
  tint,
  empty,
  onChoose,
  onDay,
  onDragTrip,
  onDaysNear,
  width,
  height,
}: Props & { width: number; height: number }): ReactElement {
  const styles = useLook();
  const today = useToday();
  const scheme = useScheme();
  const fontScale = useFontScale();
  const scroller = useRef<ScrollerHandle>(null);
  const [extent, setExtent] = useState(() => widened(oneDay(today), REACH_DAYS));
  const scale = useMemo(() => createScale(zoom, extent, width, fontScale), [zoom, extent, width, fontScale]);
  const { near, onSideways, daysInView, goTo, show, turn } = useSideways(scroller, scale, today);

  const everyone = useMemo(() => lanesOf(timeline, today), [timeline, today]);
  const lanes = useMemo(() => searchLanes(everyone.slice(1), search), [everyone, search]);

  const daysNear = useMemo(() => daysIn(scale, near), [scale, near]);
  useEffect(() => onDaysNear(daysNear), [daysNear, onDaysNear]);
  if (daysNear.startDate === extent.startDate || daysNear.endDate === extent.endDate) {
    const grown = outerSpan([extent, widened(daysNear, REACH_DAYS)]);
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

  const look = useMemo(() => ({ scale, scheme, today }), [scale, scheme, today]);
  const stripOf = useMemo(
    () => laneStrips({ ...look, selectedPlanId, pendingIds }, onChoose),
    [look, selectedPlanId, pendingIds, onChoose],
  );
  const { drag, dragged } = useDraggedDays(look, onDragTrip);
  const own = stripOf(everyone[0]!);
  const openDay = (day?: Day): void =>
    onDay(day ?? (covers(daysInView(), today) ? today : daysInView().startDate));
  const scene: Scene = {
    ...look,
    height,
    backdrop: (stretch) => backdropOf(look, stretch, tint),
    ruler: rulerStrip(look, openDay),
    own: { ...own, days: (stretch) => [...own.days(stretch), ...dragged] },
    lanes,
    stripOf,
  };

  return (
    <>
      <Scroller ref={scroller} {...{ scene, near, drag, onSideways }} />
      {lanes.length === 0 && <View style={[styles.empty, { top: headHeight(scale) }]}>{empty}</View>}
    </>
  );
}

const useLook = themed((colours) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colours.card },
  empty: { position: 'absolute', inset: 0, backgroundColor: colours.page },
}));
