import { COLOURS } from '@/theme/tokens';
import { BACKDROP_RISE } from '../backdrop';
import { headHeight } from '../scale';
import type { Scene } from '../scroller-props';
import { mayShowIn, type Strip } from '../shapes';
import { type Easel, paintShape } from './paint-shape';

/** Dates and rings reach this far beyond their own days. */
const BLEED = 30;

/** Paints all that is in view when the grid is scrolled by `left` and `top`. */
export function paintScene(easel: Easel, scene: Scene, left: number, top: number): void {
  const { pen } = easel;
  const { scale, height, lanes } = scene;
  const { nameWidth, viewWidth, rulerHeight, rowHeight } = scale;
  const colours = COLOURS[scene.scheme];
  const [width, head] = [nameWidth + viewWidth, headHeight(scale)];
  const view = { left: left + nameWidth - BLEED, width: viewWidth + 2 * BLEED };
  const fill = (colour: string, x: number, y: number, wide: number, high: number): void => {
    pen.fillStyle = colour;
    pen.fillRect(x, y, wide, high);
  };

  /** Each strip comes with its y. Nothing shows above `ceiling`. */
  const paintStrips = (strips: [Strip, number][], ceiling: number): void => {
    const within = (x: number, wide: number, paint: (strip: Strip, y: number) => void): void => {
      pen.save();
      pen.beginPath();
      pen.rect(x, ceiling, wide, height);
      pen.clip();
      for (const [strip, y] of strips) paint(strip, y);
      pen.restore();
    };
    within(nameWidth, width, (strip, y) => {
      for (const shape of strip.days(view)) if (mayShowIn(shape, view)) paintShape(easel, shape, left, y);
    });
    within(0, nameWidth, (strip, y) => {
      for (const shape of strip.name) paintShape(easel, shape, 0, y);
    });
  };

  fill(colours.card, 0, 0, width + 1, height + 1);
  for (const stripe of scene.backdrop(view)) {
    const [from, to] = [Math.max(stripe.left - left, nameWidth), stripe.left + stripe.width - left];
    if (to > from) fill(stripe.colour, from, rulerHeight - BACKDROP_RISE, to - from, height);
  }
  fill(colours.line, nameWidth - 1, 0, 1, height + 1);
  fill(colours.line, 0, head - 1, width + 1, 1);

  const first = Math.max(Math.floor(top / rowHeight), 0);
  const inView = lanes.slice(first, Math.max(Math.ceil((top + height - head) / rowHeight), 0));
  paintStrips(
    inView.map((lane, at) => [scene.stripOf(lane), head + (first + at) * rowHeight - top]),
    head,
  );
  paintStrips(
    [
      [scene.ruler, 0],
      [scene.own, rulerHeight],
    ],
    0,
  );
}
