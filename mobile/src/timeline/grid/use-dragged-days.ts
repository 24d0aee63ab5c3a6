import { spanInWords } from '@timeline/core/day-words';
import type { Span } from '@timeline/core/spans';
import { useState } from 'react';
import { haptics } from '@/theme/motion';
import { COLOURS, typeScale } from '@/theme/tokens';
import { barFrame, daysIn, stretchOf } from './scale';
import type { Look, Shape } from './shapes';
import { textWidth } from './text-width';

/** A finger rests this long before it drags, so that a swipe still scrolls. */
export const HOLD_MS = 180;

export interface Drag {
  /** From where the drag began to where it is, as the grid's x. */
  onDrag: (from: number, to: number) => void;
  onDrop: (from: number, to: number) => void;
  onCancel: () => void;
}

function draggedShapes(days: Span, { scale, scheme, today }: Look): Shape[] {
  const colours = COLOURS[scheme];
  const stretch = stretchOf(scale, days);
  const text = spanInWords(days, today);
  const [width, height] = [(textWidth(text) + 16) * scale.textScale, 22 * scale.textScale];
  const tag = { width, height, left: stretch.left + (stretch.width - width) / 2, top: 4 - height };
  const size = typeScale.grid.fontSize * scale.textScale;
  return [
    { kind: 'box', ...stretch, ...barFrame(scale, true), radius: 8, opacity: 0.6, colour: colours.accent },
    { kind: 'box', ...tag, radius: 6, colour: colours.text },
    { kind: 'caption', ...tag, text, size, weight: 'strong', colour: colours.page, centred: true },
  ];
}

/** Dragging across the viewer's row picks the days of a new trip. `dragged` shows them meanwhile. */
export function useDraggedDays(
  look: Look,
  onDragTrip: (days: Span) => void,
): { drag: Drag; dragged: Shape[] } {
  const [days, setDays] = useState<Span>();
  const between = (from: number, to: number): Span =>
    daysIn(look.scale, { left: Math.min(from, to), width: Math.abs(to - from) });
  return {
    dragged: days ? draggedShapes(days, look) : [],
    drag: {
      onDrag(from, to) {
        const next = between(from, to);
        if (next.startDate === days?.startDate && next.endDate === days.endDate) return;
        haptics.choice();
        setDays(next);
      },
      onDrop(from, to) {
        setDays(undefined);
        if (from !== to) onDragTrip(between(from, to));
      },
      onCancel: () => setDays(undefined),
    },
  };
}
