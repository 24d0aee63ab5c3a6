import { type Day, dayFromNumber, dayNumber } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';

export const ZOOMS = ['month', 'season', 'year'] as const;
export type Zoom = (typeof ZOOMS)[number];

const DAYS_IN_VIEW: Record<Zoom, number> = { month: 28, season: 92, year: 366 };
const NARROWEST_MONTH_DAY = 10;
const WIDEST_DAY = 30;
const ROOMY_FROM = 640;
/** The grid's type grows with the system's setting, up to double. */
const LARGEST_TEXT = 2;

/** Where days and rows fall on the grid. Every x counts from the grid's left edge, so the names come first. */
export interface Scale {
  zoom: Zoom;
  extent: Span;
  firstDay: number;
  dayWidth: number;
  /** Full names fit. */
  roomy: boolean;
  nameWidth: number;
  /** The part of the screen that shows days. */
  viewWidth: number;
  fullWidth: number;
  rulerHeight: number;
  rowHeight: number;
  textScale: number;
}

export function createScale(zoom: Zoom, extent: Span, width: number, fontScale = 1): Scale {
  const textScale = Math.min(Math.max(fontScale, 1), LARGEST_TEXT);
  const roomy = width >= ROOMY_FROM;
  const nameWidth = Math.round(Math.min((roomy ? 172 : 104) * textScale, width * 0.4));
  const viewWidth = width - nameWidth;
  const fitted = viewWidth / DAYS_IN_VIEW[zoom];
  const dayWidth = zoom === 'month' ? Math.min(Math.max(fitted, NARROWEST_MONTH_DAY), WIDEST_DAY) : fitted;
  const firstDay = dayNumber(extent.startDate);
  return {
    zoom,
    extent,
    firstDay,
    dayWidth,
    roomy,
    nameWidth,
    viewWidth,
    fullWidth: Math.ceil(nameWidth + (dayNumber(extent.endDate) + 1 - firstDay) * dayWidth),
    rulerHeight: Math.round(12 + 36 * textScale),
    rowHeight: Math.round(36 + 16 * textScale + 12 * (textScale - 1)),
    textScale,
  };
}

/** The ruler, the viewer's row and the line under them. */
export const headHeight = ({ rulerHeight, rowHeight }: Scale): number => rulerHeight + rowHeight + 1;

/** Where a trip's bar, or a home band, lies in its row. */
export function barFrame({ rowHeight, textScale }: Scale, solid: boolean): { top: number; height: number } {
  const height = Math.round((solid ? 14 : 8) + 16 * textScale);
  return { top: Math.round((rowHeight - height) / 2) + 2, height };
}

/** The left edge of a day, given by its number. */
export const xAt = (scale: Scale, day: number): number =>
  Math.round(scale.nameWidth + (day - scale.firstDay) * scale.dayWidth);

export interface Stretch {
  left: number;
  width: number;
}

export function stretchOf(scale: Scale, { startDate, endDate }: Span): Stretch {
  const left = xAt(scale, dayNumber(startDate));
  return { left, width: xAt(scale, dayNumber(endDate) + 1) - left };
}

export const rightOf = ({ left, width }: Stretch): number => left + width;

export const touches = (a: Stretch, b: Stretch): boolean => a.left <= rightOf(b) && b.left <= rightOf(a);

export function dayAt(scale: Scale, x: number): Day {
  const day = dayFromNumber(scale.firstDay + Math.max(0, Math.floor((x - scale.nameWidth) / scale.dayWidth)));
  return day > scale.extent.endDate ? scale.extent.endDate : day;
}

export const daysIn = (scale: Scale, stretch: Stretch): Span => ({
  startDate: dayAt(scale, stretch.left),
  endDate: dayAt(scale, rightOf(stretch)),
});
