import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { typeface } from '@/theme/tokens';
import type { Caption } from '../shapes';

export interface Line {
  text: string;
  width: number;
  /** From the middle of its frame. */
  baseline: number;
}

/** Fewer letters than this before an ellipsis say nothing. */
const FEWEST_LETTERS = 2;

/** By font and text: the line in full, and then its cut forms, each a letter shorter. */
const measured = new Map<string, Map<string, Line[]>>();

/** Measurements made before a font arrived were of its stand-in. */
export const forgetLines = (): void => measured.clear();

const fonts = new Map<Caption['weight'], Record<number, string>>();

export function fontOf({ size, weight }: Caption): string {
  if (!fonts.has(weight)) fonts.set(weight, {});
  return (fonts.get(weight)![size] ??= `${size}px ${typeface[weight]}, system-ui, sans-serif`);
}

function measure(pen: CanvasRenderingContext2D, text: string): Line {
  const { width, fontBoundingBoxAscent, fontBoundingBoxDescent } = pen.measureText(text);
  return { text, width, baseline: (fontBoundingBoxAscent - fontBoundingBoxDescent) / 2 };
}

/** As much of the text as fits the room, if any does. The pen must hold this font. */
export function lineOf(
  pen: CanvasRenderingContext2D,
  font: string,
  text: string,
  room = Infinity,
): Line | undefined {
  if (!measured.has(font)) measured.set(font, new Map());
  const inFont = measured.get(font)!;
  if (!inFont.has(text)) inFont.set(text, [measure(pen, text)]);
  const lines = inFont.get(text)!;
  if (lines[0]!.width > room && lines.length === 1) {
    const letters = [...splitGraphemes(text)];
    while (letters.pop() && letters.length >= FEWEST_LETTERS)
      lines.push(measure(pen, `${letters.join('').trimEnd()}…`));
  }
  return lines.find(({ width }) => width <= room);
}
