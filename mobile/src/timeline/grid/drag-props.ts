import type { ReactNode } from 'react';

/** A finger rests this long before it drags, so that a swipe still scrolls. */
export const HOLD_MS = 180;

export interface DragProps {
  /** From where the drag began to where it is, as the grid's x. */
  onDrag: (from: number, to: number) => void;
  onDrop: (from: number, to: number) => void;
  onCancel: () => void;
  children: ReactNode;
}
