// The grid is described as plain shapes, once. Phones turn them into views and SVG, and the web paints them on a canvas.
import type { Day } from '@timeline/core/days';
import type { Face } from '@/components/avatar';
import type { Scheme, typeface } from '@/theme/tokens';
import { type Scale, type Stretch, touches } from './scale';

/** What every shape's place and colour depend on. */
export interface Look {
  scale: Scale;
  scheme: Scheme;
  today: Day;
}

/** `left` is the grid's x, and `top` counts from the top of the row. */
export interface Frame extends Stretch {
  top: number;
  height: number;
}

/** A shape with a hold moves with the view, from `least` to `most` points, and is in its own place at `offset`. */
export interface Hold {
  offset: number;
  least: number;
  most: number;
}

interface Placed extends Frame {
  hold?: Hold;
  testID?: string;
}

export interface Box extends Placed {
  kind: 'box';
  colour: string;
  radius?: number;
  opacity?: number;
  /** The colour of a dashed edge. */
  dashes?: string;
  /** The colours of a gap around it, and of a ring around that. */
  ring?: readonly [string, string];
  /** Shown while a mouse rests on it. */
  hint?: string;
}

/** One line of text, cut to fit its frame. */
export interface Caption extends Placed {
  kind: 'caption';
  text: string;
  size: number;
  weight: keyof typeof typeface;
  colour: string;
  centred?: boolean;
}

export interface Stroke {
  d: string;
  fill?: string;
  stroke: string;
  strokeWidth: number;
}

/** SVG paths and a caption, placed from its own corner. */
export interface Emblem extends Placed {
  kind: 'emblem';
  paths: Stroke[];
  caption?: Caption;
}

export interface Portrait extends Placed {
  kind: 'portrait';
  person: Face;
}

export type Shape = Box | Caption | Emblem | Portrait;

/** A column of colour, through every row. */
export interface Stripe extends Stretch {
  colour: string;
  testID?: string;
}

/** The ruler, or one person's row. */
export interface Strip {
  testID: string;
  height: number;
  /** What stays at the left edge. */
  name: readonly Shape[];
  /** At least the shapes that touch this stretch, lowest first. */
  days: (stretch: Stretch) => readonly Shape[];
  /** Read aloud in place of the shapes. */
  inWords: () => string;
  onTap: (x: number) => void;
  /** A tap on the name, or a press by keyboard or screen reader. */
  onOpen: () => void;
}

export const DASH = { width: 1.5, length: 4, gap: 3 };
export const RING_WIDTH = 1.5;
export const PRESSED = 'rgba(128, 136, 148, 0.12)';
/** How far from the edge of the view a held shape stops. */
const HELD_INSET = 6;

/** Keeps a label's first letters clear of the names. Its end is cut as its room runs out. */
export const heldAtLeft = (scale: Scale, room: Stretch): Hold => ({
  offset: room.left - scale.nameWidth - HELD_INSET,
  least: 0,
  most: room.width,
});

/** Keeps a shape within the right edge of the view, going left as far as `from`. */
export const heldAtRight = (scale: Scale, { left, width }: Stretch, from: number): Hold => ({
  offset: left + width + HELD_INSET - scale.nameWidth - scale.viewWidth,
  least: from - left,
  most: 0,
});

export function mayShowIn({ left, width, hold }: Shape, stretch: Stretch): boolean {
  const least = hold?.least ?? 0;
  return touches({ left: left + least, width: width - least }, stretch);
}
