import type { Scene } from '../scroller-props';
import { forgetLines } from './lettering';
import { snapped } from './paint-shape';
import { paintScene, type Position } from './paint-scene';

export interface Painter {
  show: (scene: Scene) => void;
  stop: () => void;
}

/** Keeps a canvas showing the part of a scene that `scroller` is scrolled to. */
export function startPainter(
  canvas: HTMLCanvasElement,
  scroller: HTMLElement,
  onScroll: () => void,
): Painter {
  const pen = canvas.getContext('2d')!;
  const photos = new Map<string, HTMLImageElement>();
  const stopped = new AbortController();
  const until = { signal: stopped.signal };
  let scene: Scene | undefined;
  let painted: Position | undefined;
  let frame: number | undefined;

  function photo(uri: string): HTMLImageElement | undefined {
    if (!photos.has(uri)) photos.set(uri, Object.assign(new Image(), { src: uri, onload: repaintSoon }));
    const image = photos.get(uri)!;
    return image.complete && image.naturalWidth > 0 ? image : undefined;
  }

  function paint(): void {
    // A covered screen has no scroll position to read.
    if (!scene || scroller.clientWidth === 0) return;
    const density = devicePixelRatio;
    const [left, top] = [snapped(scroller.scrollLeft, density), snapped(scroller.scrollTop, density)];
    if (left === painted?.left && top === painted.top) return;
    const width = Math.round((scene.scale.nameWidth + scene.scale.viewWidth) * density);
    const height = Math.round(scene.height * density);
    if (canvas.width !== width || canvas.height !== height) {
      painted = undefined;
      Object.assign(canvas, { width, height });
      Object.assign(canvas.style, { width: `${width / density}px`, height: `${height / density}px` });
    }
    pen.setTransform(density, 0, 0, density, 0, 0);
    paintScene({ pen, scheme: scene.scheme, density, photo }, scene, { left, top }, painted);
    painted = { left, top };
  }

  function repaintSoon(): void {
    painted = undefined;
    frame ??= requestAnimationFrame(() => {
      frame = undefined;
      paint();
    });
  }

  // Scroll events come just before a frame is drawn, so the picture keeps up with the finger.
  // Taking them at the window spares every frame React's dispatch.
  const follow = (event: Event): void => {
    if (event.target !== scroller) return;
    event.stopPropagation();
    paint();
    onScroll();
  };
  addEventListener('scroll', follow, { ...until, capture: true });
  canvas.addEventListener('contextrestored', repaintSoon, until);
  document.fonts.addEventListener('loadingdone', () => (forgetLines(), repaintSoon()), until);
  const resizes = new ResizeObserver(repaintSoon);
  resizes.observe(scroller);

  return {
    show(next) {
      scene = next;
      repaintSoon();
    },
    stop() {
      scene = undefined;
      stopped.abort();
      resizes.disconnect();
    },
  };
}
