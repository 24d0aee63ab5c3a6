import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { typeface } from '@/theme/tokens';
import type { Caption } from '../shapes';

export interface Line {
  font: string;
  /** Cut to fit. */
  text: string;
  width: number;
  /** From the top of its frame. */
  baseline: number;
}

let lines = new WeakMap<Caption, Line>();

/** Measurements made before a font arrived were of its stand-in. */
export const forgetLines = (): void => void (lines = new WeakMap());

function measure(pen: CanvasRenderingContext2D, caption: Caption): Line {
  const font = `${caption.size}px ${typeface[caption.weight]}, system-ui, sans-serif`;
  pen.font = font;
  let { text } = caption;
  let metrics = pen.measureText(text);
  if (metrics.width > caption.width && !caption.centred) {
    const letters = [...splitGraphemes(text)];
    // Starts from a guess a little too long, since each try shapes the text anew.
    let count = Math.ceil((letters.length * caption.width) / metrics.width) + 1;
    while (metrics.width > caption.width && --count > 0) {
      text = `${letters.slice(0, count).join('').trimEnd()}…`;
      metrics = pen.measureText(text);
    }
  }
  const { width, fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = metrics;
  return { font, text, width, baseline: (caption.height + ascent - descent) / 2 };
}

export function lineOf(pen: CanvasRenderingContext2D, caption: Caption): Line {
  if (!lines.has(caption)) lines.set(caption, measure(pen, caption));
  return lines.get(caption)!;
}
