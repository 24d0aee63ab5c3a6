import type { ReactNode } from 'react';
import type { typeface } from '@/theme/tokens';

/** The few styles that mean the same to a phone and to a browser. */
export interface BoxStyle {
  left?: number;
  top?: number;
  bottom?: number;
  width?: number;
  height?: number;
  borderRadius?: number;
  backgroundColor?: string;
  opacity?: number;
  boxShadow?: string;
}

export interface BoxProps {
  style: BoxStyle;
  testID?: string;
  children?: ReactNode;
}

export interface BarProps {
  style: BoxStyle & { width: number; height: number; borderRadius: number; backgroundColor: string };
  /** Trips are drawn as shapes; bands, which can run for years, are not. */
  solid: boolean;
  /** The colour of a dashed edge. */
  dashed?: string;
  planId: string;
  hint: string;
}

export interface CaptionProps {
  text: string;
  /** The room for it. It is cut to fit. */
  left: number;
  width: number;
  top: number;
  height: number;
  size: number;
  weight: keyof typeof typeface;
  colour: string;
  centred?: boolean;
  /** Its own width, given when it should slide along its room to stay in view. */
  heldWidth?: number;
}

/** A box that slides left, as far as `from`, to stay within the right edge of the view. */
export interface HeldAtRightProps extends Record<'left' | 'top' | 'width' | 'height' | 'from', number> {
  children: ReactNode;
}

export interface PinnedProps {
  width: number;
  colour: string;
  edge: string;
  children?: ReactNode;
}

export interface StripProps {
  height: number;
  /** Read aloud. Everything inside is left unread. */
  label: string;
  /** A tap on the days, at this x. */
  onTap: (x: number) => void;
  /** A tap on the name, or a press by keyboard or screen reader. */
  onOpen: () => void;
  /** In the Tab order. The arrow keys reach the rest. */
  tabStop: boolean;
  /** What stays at the left edge. */
  pinned: PinnedProps;
  testID: string;
  children: ReactNode;
}

/** How far from the names a held label stops. */
export const HELD_INSET = 6;
/** The grid's type grows with the system's setting, up to double. */
export const clampTextScale = (scale: number): number => Math.min(Math.max(scale, 1), 2);
