import { type Day, dayNumber } from '@timeline/core/days';
import { overlaps, type Span } from '@timeline/core/spans';
import { type RefObject, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from '@/theme/motion';
import { daysIn, type Scale, type Stretch, xAt } from './scale';
import type { ScrollerHandle } from './scroller-props';

/** A day brought into view sits this far across, so that the days after it get most of the room. */
const LEAD_IN = 0.08;
/** In screenfuls: how far to each side counts as near, and how far the view moves before that is worked out again. */
const MARGIN = 1;
const MOVE_AFTER = 0.5;
const FARTHEST_GLIDE = 2;

/** A moment, in days, and how far across the view it lies. */
interface Anchor {
  day: number;
  across: number;
}

const leftDay = (scale: Scale, { day, across }: Anchor): number =>
  Math.round(day - (across * scale.viewWidth) / scale.dayWidth);
const offsetOf = (scale: Scale, anchor: Anchor): number =>
  xAt(scale, leftDay(scale, anchor)) - scale.nameWidth;

function anchorAt(scale: Scale, offset: number, today: Day): Anchor {
  const now = dayNumber(today);
  const across = (xAt(scale, now) - scale.nameWidth - offset) / scale.viewWidth;
  if (across >= 0 && across < 1) return { day: now, across };
  return { day: scale.firstDay + (offset + scale.viewWidth / 2) / scale.dayWidth, across: 0.5 };
}

interface Sideways {
  /** The stretch to load, and on phones to mount. It changes twice in a screenful of scrolling, and nothing else does. */
  near: Stretch;
  onSideways: (offset: number) => void;
  daysInView: () => Span;
  goTo: (day: Day) => void;
  /** Brings the start of these days into view, unless some of them are. */
  show: (days: Span) => void;
  turn: (screenfuls: number) => void;
}

/** Where the grid is in time. It keeps that date in view through a zoom or a resize. */
export function useSideways(scroller: RefObject<ScrollerHandle | null>, scale: Scale, today: Day): Sideways {
  const [around, setAround] = useState<Anchor>({ day: dayNumber(today), across: LEAD_IN });
  const place = useRef({ anchor: around, offset: offsetOf(scale, around) });

  useLayoutEffect(() => {
    const { anchor } = place.current;
    place.current = { anchor, offset: offsetOf(scale, anchor) };
    scroller.current?.scrollSideways(place.current.offset, false);
    setAround(anchor);
  }, [scroller, scale]);

  const aroundOffset = offsetOf(scale, around);
  const onSideways = useCallback(
    (offset: number): void => {
      // Our own jump comes back as a scroll. Keeping its anchor lets a zoom out and in end where it began.
      if (Math.abs(offset - place.current.offset) >= 1)
        place.current = { anchor: anchorAt(scale, offset, today), offset };
      if (Math.abs(offset - aroundOffset) > scale.viewWidth * MOVE_AFTER) setAround(place.current.anchor);
    },
    [scale, today, aroundOffset],
  );
  const near = useMemo(
    () => ({
      left: scale.nameWidth + aroundOffset - scale.viewWidth * MARGIN,
      width: scale.viewWidth * (1 + 2 * MARGIN),
    }),
    [scale, aroundOffset],
  );

  const moveTo = (anchor: Anchor): void => {
    const offset = offsetOf(scale, anchor);
    const glides =
      !useReducedMotion.getState() &&
      Math.abs(offset - place.current.offset) <= scale.viewWidth * FARTHEST_GLIDE;
    if (!glides) {
      place.current = { anchor, offset };
      setAround(anchor);
    }
    scroller.current?.scrollSideways(offset, glides);
  };
  const daysInView = (): Span =>
    daysIn(scale, { left: scale.nameWidth + place.current.offset, width: scale.viewWidth - 1 });
  const goTo = (day: Day): void => moveTo({ day: dayNumber(day), across: LEAD_IN });

  return {
    near,
    onSideways,
    daysInView,
    goTo,
    show: (days) => void (overlaps(days, daysInView()) || goTo(days.startDate)),
    turn: (screenfuls) =>
      moveTo({ day: scale.firstDay + place.current.offset / scale.dayWidth, across: -screenfuls }),
  };
}
