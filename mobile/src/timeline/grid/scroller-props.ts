import type { Ref } from 'react';
import type { Lane } from './lanes';
import type { Stretch } from './scale';
import type { Look, Strip, Stripe } from './shapes';
import type { Drag } from './use-dragged-days';

export interface ScrollerHandle {
  scrollSideways: (offset: number, animated: boolean) => void;
  /** Brings a friend's row into view, if it is not. */
  showLane: (index: number) => void;
}

/** Everything on the grid. */
export interface Scene extends Look {
  height: number;
  backdrop: (stretch: Stretch) => Stripe[];
  ruler: Strip;
  /** The viewer's row, which stays at the top with the ruler. */
  own: Strip;
  lanes: readonly Lane[];
  stripOf: (lane: Lane) => Strip;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  scene: Scene;
  /** The days on screen or near it. */
  near: Stretch;
  drag: Drag;
  onSideways: (offset: number) => void;
}
