import { type Day, dayOnDevice } from '../days';
import type { Span } from '../spans';

/** One occurrence of an event. It never leaves the device. */
export interface CalendarEvent extends Span {
  /** Shared by all occurrences of a repeating event. */
  eventId: string;
  title: string;
  location: string;
  hours: number;
}

type DayReader = (instant: Date) => Day;

const MS_PER_HOUR = 3_600_000;

export const dayInUtc: DayReader = (instant) => instant.toISOString().slice(0, 10);

/** The days of an event as some clock shows them. One that ends at midnight does not reach the day then starting. */
export function eventDays(start: Date, end: Date, dayOf: DayReader = dayOnDevice): Span & { hours: number } {
  return {
    startDate: dayOf(start),
    endDate: dayOf(new Date(Math.max(start.getTime(), end.getTime() - 1))),
    hours: (end.getTime() - start.getTime()) / MS_PER_HOUR,
  };
}
