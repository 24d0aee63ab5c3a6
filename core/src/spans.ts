import { z } from 'zod';
import { addDays, type Day, daysBetween, FIRST_DAY, LAST_DAY } from './days';

export const spanSchema = z.object({ startDate: z.string(), endDate: z.string() });

/** A run of days that includes both ends. */
export interface Span {
  startDate: Day;
  endDate: Day;
}

export const ALL_TIME: Span = { startDate: FIRST_DAY, endDate: LAST_DAY };

export const spanOf = (dates: { startDate: Day; endDate: Day | null }): Span => ({
  startDate: dates.startDate,
  endDate: dates.endDate ?? LAST_DAY,
});

export const spanLength = (span: Span): number => daysBetween(span.startDate, span.endDate) + 1;

export const covers = (span: Span, day: Day): boolean => span.startDate <= day && day <= span.endDate;

export const overlaps = (a: Span, b: Span): boolean => a.startDate <= b.endDate && b.startDate <= a.endDate;

export function sharedSpan(a: Span, b: Span): Span | null {
  const startDate = a.startDate > b.startDate ? a.startDate : b.startDate;
  const endDate = a.endDate < b.endDate ? a.endDate : b.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export const byStartDate = (a: { startDate: Day }, b: { startDate: Day }): number =>
  a.startDate < b.startDate ? -1 : a.startDate > b.startDate ? 1 : 0;

/** From the first day to the last day of at least one span. */
export const outerSpan = (spans: readonly Span[]): Span => ({
  startDate: spans.reduce((first, span) => (span.startDate < first ? span.startDate : first), LAST_DAY),
  endDate: spans.reduce((last, span) => (span.endDate > last ? span.endDate : last), FIRST_DAY),
});

/** The same days as the fewest spans, in date order. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { startDate, endDate } of [...spans].sort(byStartDate)) {
    const last = merged[merged.length - 1];
    if (!last || daysBetween(last.endDate, startDate) > 1) merged.push({ startDate, endDate });
    else if (endDate > last.endDate) last.endDate = endDate;
  }
  return merged;
}

export function withoutSpan(spans: readonly Span[], removed: Span): Span[] {
  return spans.flatMap((span) => {
    if (!overlaps(span, removed)) return [span];
    const before = { startDate: span.startDate, endDate: addDays(removed.startDate, -1) };
    const after = { startDate: addDays(removed.endDate, 1), endDate: span.endDate };
    return [before, after].filter((part) => part.startDate <= part.endDate);
  });
}
