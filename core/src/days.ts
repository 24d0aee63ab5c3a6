import { z } from 'zod';

/** A calendar day as YYYY-MM-DD. Days compare correctly as strings and belong to no time zone. */
export type Day = string;

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day: Day): number =>
  Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / MS_PER_DAY;

// Formatting a Date is the slow step of drawing a timeline, and the same few thousand days recur.
const spelled = new Map<number, Day>();

export function dayFromNumber(number: number): Day {
  let day = spelled.get(number);
  if (day === undefined)
    spelled.set(number, (day = new Date(number * MS_PER_DAY).toISOString().slice(0, 10)));
  return day;
}

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

/** Positive when `to` is later. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** 0 for Sunday to 6 for Saturday. */
export const weekday = (day: Day): number => (((dayNumber(day) + 4) % 7) + 7) % 7;

/** The day that this device's clock shows at `instant`. */
export const dayOnDevice = (instant: Date): Day =>
  dayFromNumber(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / MS_PER_DAY);

/** The day at a longitude by the sun, which is within a few hours of the clocks there. */
export const dayAtLongitude = (instant: Date, longitude: number): Day =>
  dayFromNumber(Math.floor(instant.getTime() / MS_PER_DAY + longitude / 360));

/** Noon on the device's clock, for date pickers and date-fns. No clock change moves noon to another day. */
export const noonOn = (day: Day): Date => new Date(`${day}T12:00:00`);

export const daySchema = z.iso
  .date({ error: 'Give a real date as YYYY-MM-DD, such as 2027-03-12.', abort: true })
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'Choose a date between 1900 and 2199.');
