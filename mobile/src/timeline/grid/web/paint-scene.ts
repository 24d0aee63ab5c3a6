import { COLOURS } from '@/theme/tokens';
import { BACKDROP_RISE } from '../backdrop';
import { headHeight, touches } from '../scale';
import type { Scene } from '../scroller-props';
import { mayShowIn, type Strip } from '../shapes';
import { nearbyOf } from './nearby';
import { type Easel, paintShape, snapped } from './paint-shape';

/** Dates and rings reach this far beyond their own days. */
const BLEED = 30;

/** How far the grid is scrolled. */
export interface Position {
  left: number;
  top: number;
}

/** The strips of the head or of the friends, each with its y, and the heights between which they show. */
interface Band {
  strips: [Strip, number][];
  from: number;
  to: number;
}

/** Paints what is in view at this position. Given the position `before`, it keeps what it can of that picture. */
export function paintScene(easel: Easel, scene: Scene, { left, top }: Position, before?: Position): void {
  const { pen, density } = easel;
  const { scale, height, lanes } = scene;
  const { nameWidth, viewWidth, rulerHeight, rowHeight } = scale;
  const colours = COLOURS[scene.scheme];
  const view = { left: left + nameWidth - BLEED, width: viewWidth + 2 * BLEED };
  const near = nearbyOf(scene, view);
  const fill = (colour: string, x: number, y: number, wide: number, high: number): void => {
    pen.fillStyle = colour;
    pen.fillRect(x, y, wide, high);
  };

  const names = ({ strips }: Band): void => {
    fill(colours.line, nameWidth - 1, 0, 1, height + 1);
    for (const [strip, y] of strips) for (const shape of strip.name) paintShape(easel, shape, 0, y);
  };
  const days = ({ strips }: Band): void => {
    for (const stripe of near.stripes)
      if (touches(stripe, view))
        fill(stripe.colour, stripe.left - left, rulerHeight - BACKDROP_RISE, stripe.width, height);
    for (const [strip, y] of strips)
      for (const shape of near.shapesOf(strip)) if (mayShowIn(shape, view)) paintShape(easel, shape, left, y);
  };
  // Panes meet on whole pixels, or each repaint would wear at the seam.
  const [seamX, seamY] = [snapped(nameWidth, density), snapped(headHeight(scale), density)];
  const pane = (band: Band, paint: (band: Band) => void): void => {
    const [x, wide] = paint === names ? [0, seamX] : [seamX, viewWidth + 1];
    pen.save();
    pen.beginPath();
    pen.rect(x, band.from, wide, band.to - band.from);
    pen.clip();
    fill(colours.card, x, band.from, wide, band.to - band.from);
    paint(band);
    fill(colours.line, x, seamY - 1, wide, 1);
    pen.restore();
    easel.font = undefined;
  };

  const friends = (from: number, to: number): Band => {
    const rowAt = (y: number): number => Math.max((top + y - seamY) / rowHeight, 0);
    const first = Math.floor(rowAt(from));
    const between = lanes.slice(first, Math.ceil(rowAt(to)));
    return {
      from,
      to,
      strips: between.map((lane, at) => [scene.stripOf(lane), seamY + (first + at) * rowHeight - top]),
    };
  };

  const bottom = pen.canvas.height / density;
  const risen = before?.left === left ? top - before.top : Infinity;
  if (Math.abs(risen) < bottom - seamY) {
    // Up or down alone: the rows that stay in view are moved, and only the rest is painted.
    const [source, kept] = [seamY + Math.max(risen, 0), bottom - seamY - Math.abs(risen)];
    const { width } = pen.canvas;
    pen.drawImage(
      pen.canvas,
      0,
      source * density,
      width,
      kept * density,
      0,
      source - risen,
      width / density,
      kept,
    );
    const uncovered = risen > 0 ? friends(bottom - risen, bottom) : friends(seamY, seamY - risen);
    pane(uncovered, names);
    return pane(uncovered, days);
  }
  const head: Band = {
    strips: [
      [scene.ruler, 0],
      [scene.own, rulerHeight],
    ],
    from: 0,
    to: seamY,
  };
  const all = friends(seamY, bottom);
  if (!before) pane(head, names);
  if (left !== before?.left) pane(head, days);
  if (top !== before?.top) pane(all, names);
  pane(all, days);
}
