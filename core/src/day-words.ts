import { type Day, LAST_DAY, weekday } from './days';
import type { Span } from './spans';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

const yearOf = (day: Day): string => day.slice(0, 4);
const weekdayAndDate = (day: Day): string => `${WEEKDAY_NAMES[weekday(day)]!.slice(0, 3)} ${+day.slice(8)}`;
const withMonth = (day: Day): string =>
  `${weekdayAndDate(day)} ${MONTH_NAMES[+day.slice(5, 7) - 1]!.slice(0, 3)}`;

/** "March 2027". */
export const monthInWords = (day: Day): string => `${MONTH_NAMES[+day.slice(5, 7) - 1]} ${yearOf(day)}`;

/** "Fri 12 Mar", with the year unless it is that of `today`. */
export const dayInWords = (day: Day, today?: Day): string =>
  today && yearOf(day) === yearOf(today) ? withMonth(day) : `${withMonth(day)} ${yearOf(day)}`;

/** "Fri 12 – Tue 16 Mar", or "from Fri 12 Mar" for a span with no end. */
export function spanInWords({ startDate, endDate }: Span, today?: Day): string {
  if (endDate === LAST_DAY) return `from ${dayInWords(startDate, today)}`;
  const end = dayInWords(endDate, today);
  if (startDate === endDate) return end;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${weekdayAndDate(startDate)} – ${end}`;
  return `${yearOf(startDate) === yearOf(endDate) ? withMonth(startDate) : dayInWords(startDate)} – ${end}`;
}

export const spansInWords = (spans: readonly Span[], today?: Day): string =>
  spans.map((span) => spanInWords(span, today)).join(', ');
