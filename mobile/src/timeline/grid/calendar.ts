import { addDays, type Day, dayFromNumber, dayNumber, weekday } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { monthStart } from '@timeline/core/timeline/ranges';

/** The whole months that hold any of `days`. */
export function monthsIn(days: Span): Span[] {
  const months: Span[] = [];
  for (
    let startDate = monthStart(days.startDate);
    startDate <= days.endDate;
    startDate = monthStart(startDate, 1)
  )
    months.push({ startDate, endDate: addDays(monthStart(startDate, 1), -1) });
  return months;
}

/** Every day of `days`, or only those on one day of the week. */
export function eachDay(days: Span, onWeekday?: number): Day[] {
  const skip = onWeekday === undefined ? 0 : (onWeekday - weekday(days.startDate) + 7) % 7;
  const found: Day[] = [];
  for (
    let at = dayNumber(days.startDate) + skip;
    at <= dayNumber(days.endDate);
    at += onWeekday === undefined ? 1 : 7
  )
    found.push(dayFromNumber(at));
  return found;
}

export const oneDay = (day: Day): Span => ({ startDate: day, endDate: day });
