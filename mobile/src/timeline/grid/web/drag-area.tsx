import { type PointerEvent, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type Drag, HOLD_MS } from '../use-dragged-days';

const SLOP = 6;

interface Props extends Drag {
  /** Where a pointer is, as the grid's x. */
  xOf: (event: PointerEvent) => number;
  children: ReactNode;
}

/** A mouse drags at once; a finger holds first. */
export function DragArea({ onDrag, onDrop, onCancel, xOf, children }: Props): ReactElement {
  const area = useRef<HTMLDivElement>(null);
  const press = useRef<{
    from: number;
    ready: boolean;
    dragging: boolean;
    timer?: ReturnType<typeof setTimeout>;
  }>(null);

  useEffect(() => {
    const element = area.current!;
    // React's touch listeners are passive, and so cannot keep the browser from scrolling.
    const holdStill = (event: TouchEvent): void => void (press.current?.ready && event.preventDefault());
    element.addEventListener('touchmove', holdStill, { passive: false });
    return () => element.removeEventListener('touchmove', holdStill);
  }, []);

  const cancel = (): void => {
    clearTimeout(press.current?.timer);
    press.current = null;
    onCancel();
  };

  const begin = (event: PointerEvent): void => {
    if (event.button !== 0 || (event.target as HTMLElement).closest('button')) return;
    const from = xOf(event);
    const held = (): void => {
      press.current = { from, ready: true, dragging: false };
      onDrag(from, from);
    };
    const ready = event.pointerType === 'mouse';
    press.current = { from, ready, dragging: false, timer: ready ? undefined : setTimeout(held, HOLD_MS) };
  };

  const move = (event: PointerEvent): void => {
    const current = press.current;
    if (!current || (!current.dragging && Math.abs(xOf(event) - current.from) < SLOP)) return;
    if (!current.ready || event.buttons === 0) return cancel();
    // Capturing also sends the closing click here, not to the plan under the pointer.
    event.currentTarget.setPointerCapture(event.pointerId);
    press.current = { ...current, dragging: true };
    onDrag(current.from, xOf(event));
  };

  const end = (event: PointerEvent): void => {
    const current = press.current;
    cancel();
    if (current?.dragging) onDrop(current.from, xOf(event));
  };

  return (
    <div ref={area} onPointerDown={begin} onPointerMove={move} onPointerUp={end} onPointerCancel={cancel}>
      {children}
    </div>
  );
}
