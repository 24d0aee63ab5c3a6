import { type RefObject, useEffect } from 'react';

const WHEEL_LINE = 32;

/** A wheel has one axis. Over `area`, it moves through the days. */
export function useSidewaysWheel(
  area: RefObject<HTMLElement | null>,
  scroller: RefObject<HTMLElement | null>,
): void {
  useEffect(() => {
    const element = area.current!;
    const turn = (event: WheelEvent): void => {
      if (event.deltaX !== 0 || event.shiftKey || event.ctrlKey) return;
      event.preventDefault();
      scroller.current!.scrollBy(event.deltaY * (event.deltaMode === 0 ? 1 : WHEEL_LINE), 0);
    };
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [area, scroller]);
}
