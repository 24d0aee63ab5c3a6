import { addDays, type Day, FIRST_DAY, LAST_DAY } from '../days';
import { ALL_TIME, sharedSpan, type Span } from '../spans';

const MONTHS_BACK = 3;
const MONTHS_AHEAD = 24;
const MOST_YEARS_AT_ONCE = 8;

/** The first day of the month `count` months after that of `day`. */
export function monthStart(day: Day, count = 0): Day {
  const months = +day.slice(0, 4) * 12 + +day.slice(5, 7) - 1 + count;
  return `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}-01`;
}

/** The days that one request brings when the app opens. */
export const openingRange = (today: Day): Span => ({
  startDate: monthStart(today, -MONTHS_BACK),
  endDate: addDays(monthStart(today, MONTHS_AHEAD + 1), -1),
});

export const yearRange = (year: number): Span => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

/** The calendar years that hold days of `wanted` outside `loaded`. Of a span with no end, only its first day counts. */
export function yearsBeyond(loaded: Span, wanted: Span): number[] {
  const endDate = wanted.endDate === LAST_DAY ? wanted.startDate : wanted.endDate;
  const days = sharedSpan({ startDate: wanted.startDate, endDate }, ALL_TIME);
  if (!days) return [];
  const years: number[] = [];
  for (let year = +days.startDate.slice(0, 4); year <= +days.endDate.slice(0, 4); year++) {
    const part = sharedSpan(days, yearRange(year))!;
    if (part.startDate < loaded.startDate || part.endDate > loaded.endDate) years.push(year);
  }
  return years.slice(-MOST_YEARS_AT_ONCE);
}

/** `span` with some days added at both ends, within the days that the app knows. */
export function widened(span: Span, days: number): Span {
  const [startDate, endDate] = [addDays(span.startDate, -days), addDays(span.endDate, days)];
  return {
    startDate: startDate < FIRST_DAY ? FIRST_DAY : startDate,
    endDate: endDate > LAST_DAY ? LAST_DAY : endDate,
  };
}
