import { addDays, type Day, dayOnDevice, noonOn } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { gregorianEaster } from 'date-easter';
import type { Day as Weekday } from 'date-fns';
import { nextDay } from 'date-fns/nextDay';
import { previousDay } from 'date-fns/previousDay';

/** A festival's days in a given year. */
export type CalendarRule = (year: number) => Span;

export const SUNDAY = 0;
export const MONDAY = 1;
export const TUESDAY = 2;
export const WEDNESDAY = 3;
export const SATURDAY = 6;

export const firstAfter = (day: Day, weekday: Weekday): Day => dayOnDevice(nextDay(noonOn(day), weekday));

export const lastBefore = (day: Day, weekday: Weekday): Day => dayOnDevice(previousDay(noonOn(day), weekday));

/** From `first` to `last` days after a day; negative for before. */
export const around = (day: Day, first = 0, last = first): Span => ({
  startDate: addDays(day, first),
  endDate: addDays(day, last),
});

/** The same dates every year, each as MM-DD. */
export const fixed =
  (first: string, last = first): CalendarRule =>
  (year) => ({ startDate: `${year}-${first}`, endDate: `${year}-${last}` });

export const fromEaster =
  (first: number, last = first): CalendarRule =>
  (year) =>
    around(gregorianEaster(year).toString(), first, last);
