import { colourPair } from '@timeline/core/people/colour-pairs';
import { photoSource } from '@/api/photo-source';
import { initialOf, initialSize } from '@/components/avatar';
import type { Scheme } from '@/theme/tokens';
import { type Box, type Caption, DASH, type Emblem, type Portrait, RING_WIDTH, type Shape } from '../shapes';
import { fontOf, lineOf } from './lettering';

export interface Easel {
  pen: CanvasRenderingContext2D;
  scheme: Scheme;
  /** The pen's present font. Setting or reading one is slow. */
  font?: string;
  /** Pixels to a point. */
  density: number;
  /** The photo at this address, once it has loaded. */
  photo: (uri: string) => HTMLImageElement | undefined;
}

const SQUEEZE = 5;
/** Rooms are worked out from estimated widths, so text may run over by this much. */
const LEEWAY = 1;

/** Rounds to the screen's own pixels, which keeps text sharp. */
export const snapped = (points: number, density: number): number => Math.round(points * density) / density;

function paintBox({ pen }: Easel, box: Box, x: number, y: number): void {
  const { width, height, radius = 0, opacity = 1, ring, dashes } = box;
  const outline = (grown: number): void => {
    pen.beginPath();
    pen.roundRect(x - grown, y - grown, width + 2 * grown, height + 2 * grown, Math.max(radius + grown, 0));
  };
  const fill = (colour: string, grown = 0): void => {
    outline(grown);
    pen.fillStyle = colour;
    pen.fill();
  };
  if (opacity < 1) pen.globalAlpha = opacity;
  if (ring) {
    fill(ring[1], 2 * RING_WIDTH);
    fill(ring[0], RING_WIDTH);
  }
  fill(box.colour);
  if (dashes) {
    outline(-DASH.width / 2);
    Object.assign(pen, { strokeStyle: dashes, lineWidth: DASH.width, lineCap: 'butt' });
    pen.setLineDash([DASH.length, DASH.gap]);
    pen.stroke();
    pen.setLineDash([]);
  }
  if (opacity < 1) pen.globalAlpha = 1;
}

function paintCaption(easel: Easel, caption: Caption, x: number, y: number, slid = 0): void {
  const { pen, density } = easel;
  const font = fontOf(caption);
  if (easel.font !== font) pen.font = easel.font = font;
  const spare = caption.width - lineOf(pen, font, caption.text)!.width;
  // A held label goes closer to the names if that saves its last letters.
  const squeezed = slid > spare && slid - SQUEEZE <= spare && spare >= 0;
  const inset = caption.centred ? spare / 2 : squeezed ? spare : slid;
  const line = lineOf(pen, font, caption.text, caption.centred ? Infinity : caption.width - inset + LEEWAY);
  if (!line) return;
  pen.fillStyle = caption.colour;
  pen.fillText(
    line.text,
    snapped(x + inset, density),
    snapped(y + caption.height / 2 + line.baseline, density),
  );
}

const outlines = new Map<string, Path2D>();

function paintEmblem(easel: Easel, { paths, caption }: Emblem, x: number, y: number): void {
  const { pen } = easel;
  pen.save();
  pen.translate(x, y);
  pen.lineCap = pen.lineJoin = 'round';
  for (const { d, fill, stroke, strokeWidth } of paths) {
    if (!outlines.has(d)) outlines.set(d, new Path2D(d));
    if (fill) {
      pen.fillStyle = fill;
      pen.fill(outlines.get(d)!);
    }
    pen.strokeStyle = stroke;
    pen.lineWidth = strokeWidth;
    pen.stroke(outlines.get(d)!);
  }
  pen.restore();
  if (caption) paintCaption(easel, caption, x + caption.left, y + caption.top);
}

function paintPortrait(easel: Easel, portrait: Portrait, x: number, y: number): void {
  const { pen, scheme } = easel;
  const { person, width: size } = portrait;
  const photo = person.photoUrl && easel.photo(photoSource(person.photoUrl, size).uri!);
  pen.beginPath();
  pen.arc(x + size / 2, y + size / 2, size / 2, 0, 2 * Math.PI);
  if (photo) {
    const { naturalWidth: wide, naturalHeight: high } = photo;
    const side = Math.min(wide, high);
    pen.save();
    pen.clip();
    pen.imageSmoothingQuality = 'medium';
    pen.drawImage(photo, (wide - side) / 2, (high - side) / 2, side, side, x, y, size, size);
    return pen.restore();
  }
  const { solid, solidLabel: colour } = colourPair(person.colourPairId)[scheme];
  pen.fillStyle = solid;
  pen.fill();
  const letter = { text: initialOf(person), size: initialSize(size), colour };
  paintCaption(easel, { ...portrait, ...letter, kind: 'caption', weight: 'strong', centred: true }, x, y);
}

/** Paints a shape of the row that begins at `rowTop`, with the days scrolled by `offset`. */
export function paintShape(easel: Easel, shape: Shape, offset: number, rowTop: number): void {
  const { hold } = shape;
  const slid = hold ? Math.min(Math.max(offset - hold.offset, hold.least), hold.most) : 0;
  const [x, y] = [shape.left - offset, rowTop + shape.top];
  if (shape.kind === 'box') paintBox(easel, shape, x, y);
  else if (shape.kind === 'caption') paintCaption(easel, shape, x, y, slid);
  else if (shape.kind === 'emblem') paintEmblem(easel, shape, x + slid, y);
  else paintPortrait(easel, shape, x, y);
}
