import type { ReactElement, ReactNode, Ref } from 'react';
import type { Lane } from './lanes';
import type { Scale } from './scale';

export interface ScrollerHandle {
  scrollSideways: (offset: number, animated: boolean) => void;
  /** Brings a friend's row into view, if it is not. */
  showLane: (index: number) => void;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  scale: Scale;
  height: number;
  /** The ruler and the viewer's own row, which stay at the top. */
  head: ReactNode;
  backdrop: ReactNode;
  lanes: readonly Lane[];
  renderLane: (lane: Lane) => ReactElement;
  onSideways: (offset: number) => void;
}
